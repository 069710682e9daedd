import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TextColor, type Tone } from '@/constants/theme';
import type { IconName } from '@/types/icons';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface SummaryRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  titleColor?: TextColor;
  isLarge?: boolean;
  trailing?: ReactNode;
}

/** An icon tile, a title and a subtitle, without padding: the first row of most cards. */
export function SummaryRow({
  title,
  subtitle,
  icon,
  tone,
  titleColor,
  isLarge = false,
  trailing,
}: SummaryRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} size={isLarge ? 'large' : 'medium'} />}
      <View style={styles.text}>
        <AppText variant={isLarge ? 'heading' : 'bodyStrong'} color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
