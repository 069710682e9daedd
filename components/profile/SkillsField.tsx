import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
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
      <View style={styles.chips}>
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
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
