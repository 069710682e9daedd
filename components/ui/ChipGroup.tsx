import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

export function ChipGroup(
  props: Pick<ViewProps, 'children' | 'role' | 'aria-label'>,
): ReactElement {
  return <View {...props} style={styles.group} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
