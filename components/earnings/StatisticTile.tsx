import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { radii, spacing, type Tone } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { IconName } from '@/types/icons';

interface StatisticTileProps {
  label: string;
  value: string;
  icon: IconName;
  tone?: Tone;
  onPress?: () => void;
}

export function StatisticTile({
  label,
  value,
  icon,
  tone,
  onPress,
}: StatisticTileProps): ReactElement {
  const isNarrow = useIsNarrowWindow();

  return (
    <Card onPress={onPress} style={styles.tile}>
      {!isNarrow && <IconTile icon={icon} tone={tone} size="small" />}
      <View accessible={onPress === undefined} style={styles.text}>
        <AppText
          variant={isNarrow ? 'bodyStrong' : 'heading'}
          color={isNarrow ? tone : 'default'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </AppText>
        <AppText variant="caption" color="secondary">
          {label}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    borderRadius: radii.button,
  },
  text: { flex: 1 },
});
