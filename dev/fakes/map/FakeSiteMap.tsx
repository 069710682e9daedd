import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { mapColors } from '@/constants/mapStyle';
import type { SiteMapProps } from '@/services/appServices';
import { getMapCamera, type MapSize } from '@/services/native/map/mapCamera';

import { MapCanvas } from './MapCanvas';

/** Draws the route and markers to scale on a grid. A drag calls `onPan` and moves nothing. */
export function FakeSiteMap(props: SiteMapProps): ReactElement {
  const { cameraMode, onPan, onTilesLoaded, accessibilityLabel } = props;
  // Jest fires no layout event, so the map starts with the window's size.
  const [size, setSize] = useState<MapSize>(useWindowDimensions());
  // In `free` mode the camera keeps the props that it last followed.
  const [cameraProps, setCameraProps] = useState(props);
  if (cameraMode !== 'free' && cameraProps !== props) setCameraProps(props);

  useEffect(() => {
    onTilesLoaded?.();
  }, [onTilesLoaded]);

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={styles.map}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      onStartShouldSetResponder={() => onPan !== undefined}
      onResponderMove={() => onPan?.()}
    >
      <MapCanvas content={props} camera={getMapCamera(cameraProps, size)} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.land },
});
