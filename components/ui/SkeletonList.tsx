import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

const ROW_COUNT = 3;

export function SkeletonList(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={48} height={48} radius={radii.tile} />
          <View style={styles.lines}>
            <Skeleton width="55%" height={16} />
            <Skeleton width="85%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.sm },
});
