import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

interface DividerProps {
  startInset?: number;
}

export function Divider({ startInset = 0 }: DividerProps): ReactElement {
  return <View style={[styles.divider, { marginStart: startInset }]} />;
}

const styles = StyleSheet.create({
  divider: { alignSelf: 'stretch', height: 1, backgroundColor: colors.border },
});
