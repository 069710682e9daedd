import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { textColors, type TextColor } from '@/constants/theme';
import type { IconName } from '@/types/icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

export function Icon({ name, size = 20, color = 'default' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={textColors[color]} />;
}
