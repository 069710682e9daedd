import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { useCategories } from '@/hooks/worker/useCategories';
import type { ProfileFormControl } from '@/hooks/worker/useProfileForm';
import { toggleItem } from '@/utils/selection';

const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

export function SkillsField({ control }: { control: ProfileFormControl }): ReactElement {
  const categoriesQuery = useCategories();
  const { field, fieldState } = useController({ control, name: 'skills' });
  const { data: categories } = categoriesQuery;
  const { fontScale } = useWindowDimensions();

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
            style={fontScale > MAX_TWO_COLUMN_FONT_SCALE ? styles.fullWidthChip : styles.chip}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  chip: { width: '48.5%' },
  fullWidthChip: { width: '100%' },
});
