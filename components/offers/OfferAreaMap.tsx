import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useAppRuntime';
import type { Offer } from '@/types/models';

// The pin is the centre of a 500 m grid cell, and this radius reaches the cell's corners.
const AREA_RADIUS_METERS = 360;
const MAP_HEIGHT = 152;

export function OfferAreaMap({ offer }: { offer: Offer }): ReactElement {
  const { SiteMap } = useServices();

  return (
    <Card style={styles.card}>
      <View style={styles.map}>
        <SiteMap
          site={offer.approximateLocation}
          siteIcon={offer.category.icon}
          areaRadiusMeters={AREA_RADIUS_METERS}
          cameraMode="overview"
          accessibilityLabel={`Map of the approximate area in ${offer.addressArea}`}
        />
      </View>
      <View style={styles.caption}>
        <Icon name="lock-closed-outline" size={16} color="secondary" />
        <AppText variant="secondary" color="secondary" style={styles.captionText}>
          Approximate area until you accept
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: MAP_HEIGHT },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  captionText: { flex: 1 },
});
