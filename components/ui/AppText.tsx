import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  LIMITED_FONT_SCALE,
  MAX_FONT_SCALE,
  textColors,
  typography,
  type TextColor,
  type TextVariant,
} from '@/constants/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'default',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={variant === 'display' ? LIMITED_FONT_SCALE : MAX_FONT_SCALE}
      style={[typography[variant], { color: textColors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
