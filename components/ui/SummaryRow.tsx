import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, spacing, type TextColor, type Tone } from '@/constants/theme';
import type { IconName } from '@/types/icons';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

// With less width for the text, `trailing` wraps to its own line.
const MIN_TEXT_WIDTH = 72;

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
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_TEXT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} size={isLarge ? 'large' : 'medium'} />}
      <View style={[styles.text, { flexBasis }]}>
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
