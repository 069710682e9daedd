import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '@/constants/theme';
import type { IconName } from '@/types/icons';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { SummaryRow } from './SummaryRow';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** `danger` marks a destructive action: a red title and no chevron. */
  tone?: Tone;
  trailing?: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
}

export function ListRow({
  trailing,
  onPress,
  'aria-label': accessibleName,
  ...summaryProps
}: ListRowProps): ReactElement {
  const isDestructive = summaryProps.tone === 'danger';
  const content = (
    <SummaryRow
      {...summaryProps}
      titleColor={isDestructive ? 'danger' : 'default'}
      trailing={
        <View style={styles.trailing}>
          {trailing}
          {onPress && !isDestructive && <Icon name="chevron-forward" color="secondary" />}
        </View>
      }
    />
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <PressableScale aria-label={accessibleName} onPress={() => onPress()} style={styles.row}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
