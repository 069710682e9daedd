import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldError } from '@/components/ui/FieldError';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useCategories } from '@/hooks/worker/useCategories';
import type { ProfileFormControl } from '@/hooks/worker/useProfileForm';
import { toggleItem } from '@/utils/selection';

export function SkillsField({ control }: { control: ProfileFormControl }): ReactElement {
  const categoriesQuery = useCategories();
  const { field, fieldState } = useController({ control, name: 'skills' });
  const { data: categories } = categoriesQuery;

  return (
    <>
      <SectionHeader title="Skills" trailingText={`${field.value.length} selected`} />
      <FieldError message={fieldState.error?.message} />
      {categories === undefined && <QueryFallback query={categoriesQuery} />}
      {categories?.length === 0 && (
        <NoticeCard
          icon="construct"
          title="No skills to choose yet"
          message="Your Fieldhop office hasn’t added any services."
          action={{ label: 'Check again', onPress: categoriesQuery.refetch }}
        />
      )}
      <ChipGroup>
        {categories?.map(({ id, name, icon }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            icon={`${icon}-outline`}
            isSelected={field.value.includes(id)}
            onPress={() => field.onChange(toggleItem(field.value, id))}
            style={styles.chip}
          />
        ))}
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({
  // Two columns. A longer name takes a whole row.
  chip: { minWidth: '48%' },
});
