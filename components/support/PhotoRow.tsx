import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { MAX_PHOTO_COUNT } from '@/utils/tickets';

/** Lays out its children as square tiles, whose size does not depend on their count. */
export function PhotoRow({ children }: { children: ReactNode }): ReactElement {
  const tiles = Children.toArray(children);

  return (
    <View style={styles.row}>
      {Array.from({ length: MAX_PHOTO_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          {tiles[index]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1, aspectRatio: 1, borderRadius: radii.tile, overflow: 'hidden' },
});
