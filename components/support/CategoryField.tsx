import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { TicketFieldProps } from '@/hooks/support/useTicketForm';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { APPEARANCE_BY_CATEGORY, TICKET_CATEGORIES } from '@/utils/tickets';

export function CategoryField({ control, disabled }: TicketFieldProps): ReactElement {
  const { field } = useController({ control, name: 'category' });
  const isNarrow = useIsNarrowWindow();

  return (
    <>
      <SectionHeader title="Category" />
      <ChipGroup role="radiogroup" aria-label="Category">
        {TICKET_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={APPEARANCE_BY_CATEGORY[category].label}
            isSelected={field.value === category}
            disabled={disabled}
            onPress={() => field.onChange(category)}
            style={isNarrow && styles.halfWidthChip}
          />
        ))}
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({
  halfWidthChip: { minWidth: '48%' },
});
