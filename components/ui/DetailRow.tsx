import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TextColor } from '@/constants/theme';

import { AppText } from './AppText';

const VARIANTS = {
  default: { labelVariant: 'body', labelColor: 'secondary', valueVariant: 'body' },
  item: { labelVariant: 'body', labelColor: 'default', valueVariant: 'body' },
  strong: { labelVariant: 'bodyStrong', labelColor: 'default', valueVariant: 'heading' },
  total: { labelVariant: 'heading', labelColor: 'default', valueVariant: 'title' },
} as const;

interface DetailRowProps {
  label: string;
  value: string;
  hint?: string;
  variant?: keyof typeof VARIANTS;
  valueColor?: TextColor;
}

export function DetailRow({
  label,
  value,
  hint,
  variant = 'default',
  valueColor,
}: DetailRowProps): ReactElement {
  const { labelVariant, labelColor, valueVariant } = VARIANTS[variant];

  return (
    <View accessible>
      <View style={styles.row}>
        <AppText variant={labelVariant} color={labelColor}>
          {label}
        </AppText>
        <AppText variant={valueVariant} color={valueColor} align="right" style={styles.value}>
          {value}
        </AppText>
      </View>
      {hint ? (
        <AppText variant="secondary" color="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  value: { flexGrow: 1, flexShrink: 1 },
});
