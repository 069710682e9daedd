import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import type { Job } from '@/types/models';

const MAX_STAR_COUNT = 5;

export function CustomerRating({ rating }: Pick<Job, 'rating'>): ReactElement {
  return (
    <>
      <SectionHeader title="Customer’s rating" />
      <Card>
        {rating === null ? (
          <AppText color="secondary">Not rated yet</AppText>
        ) : (
          <View
            accessible
            role="img"
            aria-label={`${rating.stars} out of ${MAX_STAR_COUNT} stars`}
            style={styles.stars}
          >
            {Array.from({ length: MAX_STAR_COUNT }, (_, index) => (
              <Icon
                key={index}
                name={index < rating.stars ? 'star' : 'star-outline'}
                size={22}
                color="warning"
              />
            ))}
          </View>
        )}
        {rating?.comment ? <AppText color="label">{rating.comment}</AppText> : null}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: spacing.xs },
});
