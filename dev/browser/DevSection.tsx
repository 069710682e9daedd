import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';

interface DevSectionProps {
  title: string;
  detail?: string;
  children?: ReactNode;
}

export function DevSection({ title, detail, children }: DevSectionProps): ReactElement {
  return (
    <View role="group" accessibilityLabel={title}>
      <AppText variant="label">{title}</AppText>
      {detail && (
        <AppText variant="secondary" color="secondary">
          {detail}
        </AppText>
      )}
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
