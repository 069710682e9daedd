import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { mapColors } from '@/constants/mapStyle';
import { textColors } from '@/constants/theme';

export const WORKER_MARKER_SIZE = 60;
const CENTER = WORKER_MARKER_SIZE / 2;

/** With `hasHeading` it shows an arrow that points north; the map rotates the whole marker. */
export function WorkerMarker({ hasHeading }: { hasHeading: boolean }): ReactElement {
  return (
    <Svg width={WORKER_MARKER_SIZE} height={WORKER_MARKER_SIZE}>
      <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={mapColors.routeCasing} />
      <Circle cx={CENTER} cy={CENTER} r={20} fill={textColors.default} />
      <Circle cx={CENTER} cy={CENTER} r={16} fill={mapColors.route} />
      {hasHeading ? (
        <Path d="M30 19l8 19-8-4-8 4z" fill={textColors.onAccent} />
      ) : (
        <Circle cx={CENTER} cy={CENTER} r={5} fill={textColors.onAccent} />
      )}
    </Svg>
  );
}
