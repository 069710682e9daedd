import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import type { TicketFieldProps } from '@/hooks/support/useTicketForm';
import { APPEARANCE_BY_CATEGORY, TICKET_CATEGORIES } from '@/utils/tickets';

export function CategoryField({ control, disabled }: TicketFieldProps): ReactElement {
  const { field } = useController({ control, name: 'category' });

  return (
    <>
      <SectionHeader title="Category" />
      <View role="radiogroup" aria-label="Category" style={styles.chips}>
        {TICKET_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={APPEARANCE_BY_CATEGORY[category].label}
            isSelected={field.value === category}
            disabled={disabled}
            onPress={() => field.onChange(category)}
            style={styles.chip}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexGrow: 1 },
});
