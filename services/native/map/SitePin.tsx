import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { mapColors } from '@/constants/mapStyle';
import { textColors } from '@/constants/theme';
import type { IconName } from '@/types/icons';

export const SITE_PIN_WIDTH = 42;
export const SITE_PIN_HEIGHT = 54;

/** The pin's tip is at the bottom center of the view. */
export function SitePin({ icon }: { icon: IconName }): ReactElement {
  return (
    <View collapsable={false} style={styles.pin}>
      <Svg width={SITE_PIN_WIDTH} height={SITE_PIN_HEIGHT}>
        <Path
          d="M21 52C14 43 2 33 2 21a19 19 0 0 1 38 0c0 12-12 22-19 31z"
          fill={mapColors.site}
          stroke={mapColors.land}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <Ionicons name={icon} size={20} color={textColors.onAccent} style={styles.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { width: SITE_PIN_WIDTH, height: SITE_PIN_HEIGHT, alignItems: 'center' },
  icon: { position: 'absolute', top: 11 },
});
