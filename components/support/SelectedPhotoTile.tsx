import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { colors, radii, sizes } from '@/constants/theme';

interface SelectedPhotoTileProps {
  uri: string;
  index: number;
  disabled: boolean;
  onRemove: () => void;
}

export function SelectedPhotoTile({
  uri,
  index,
  disabled,
  onRemove,
}: SelectedPhotoTileProps): ReactElement {
  return (
    <>
      <Image
        accessible
        accessibilityLabel={`Photo ${index + 1}`}
        source={uri}
        cachePolicy="none"
        style={styles.image}
      />
      <PressableScale
        aria-label={`Remove photo ${index + 1}`}
        disabled={disabled}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" />
        </View>
      </PressableScale>
    </>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, backgroundColor: colors.card },
  removeButton: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    backgroundColor: colors.page,
  },
});
