import { Image } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { FIXED_SHAPE_FONT_SCALE, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useAppRuntime';
import { useSession } from '@/hooks/useSession';
import { useConnectivityStore } from '@/stores/connectivityStore';

interface TicketPhotoProps {
  /** An entry of `ticket.photoUrls`. */
  path: string;
  contentFit: 'cover' | 'contain';
}

export function TicketPhoto({ path, contentFit }: TicketPhotoProps): ReactElement {
  const { apiUrl } = useServices();
  const { token } = useSession();
  const isConnected = useConnectivityStore((state) => state.isConnected);
  const [failure, setFailure] = useState<{ wasConnected: boolean } | null>(null);
  const source = useMemo(
    () => ({ uri: `${apiUrl}${path}`, headers: { Authorization: `Bearer ${token}` } }),
    [apiUrl, path, token],
  );

  // A change of connectivity mounts the image again, which retries the download.
  if (failure?.wasConnected === isConnected) {
    return (
      <View style={styles.failure}>
        <Icon name="cloud-offline-outline" color="secondary" />
        <AppText
          variant="caption"
          color="secondary"
          align="center"
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
        >
          Photo not loaded
        </AppText>
      </View>
    );
  }
  return (
    <Image
      accessibilityLabel="Ticket photo"
      source={source}
      // A photo may show the customer's home, and a disk cache would outlive a sign-out.
      cachePolicy="memory"
      contentFit={contentFit}
      onLoad={() => setFailure(null)}
      onError={() => setFailure({ wasConnected: isConnected })}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  failure: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
