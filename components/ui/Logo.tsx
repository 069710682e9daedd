import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors, textColors, tones } from '@/constants/theme';

interface LogoProps {
  size?: number;
}

export function Logo({ size = 88 }: LogoProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 88 88">
      <Rect width={88} height={88} rx={24} fill={colors.page} />
      <Path
        d="M19 64C22 45 40 44 49 66"
        fill="none"
        stroke={textColors.default}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle cx={19} cy={63} r={5.5} fill={textColors.default} />
      <Path
        d="M59 62C54 52 44 45 44 35a15 15 0 0 1 30 0C74 45 64 52 59 62Z"
        fill={tones.primary.fill}
        stroke={tones.primary.fill}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={59} cy={35} r={6} fill={colors.page} />
    </Svg>
  );
}
