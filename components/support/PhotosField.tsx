import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { PressableScale } from '@/components/ui/PressableScale';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { colors, radii, sizes, spacing, tones } from '@/constants/theme';
import type { PhotoSelection } from '@/hooks/support/usePhotoSelection';
import { useServices } from '@/hooks/useAppRuntime';
import { MAX_PHOTO_COUNT } from '@/utils/tickets';

import { PhotoRow } from './PhotoRow';

// Buttons instead of a sheet: iOS cannot present a picker while a Modal is being dismissed.
const PHOTO_SOURCES = [
  { source: 'camera', label: 'Camera', icon: 'camera-outline' },
  { source: 'library', label: 'Library', icon: 'images-outline' },
] as const;

interface PhotosFieldProps {
  selection: PhotoSelection;
  disabled: boolean;
}

export function PhotosField({ selection, disabled }: PhotosFieldProps): ReactElement {
  const { systemSettings } = useServices();
  const { photos, pickPhotos, removePhoto, isPicking, isPermissionDenied, hasFailed } = selection;

  return (
    <>
      <SectionHeader title="Photos" trailingText={`${photos.length} of ${MAX_PHOTO_COUNT}`} />
      {(photos.length > 0 || isPicking) && (
        <PhotoRow>
          {photos.map((photo, index) => (
            <View key={photo.uri} style={styles.tile}>
              <Image
                accessible
                accessibilityLabel={`Photo ${index + 1}`}
                source={photo.uri}
                cachePolicy="none"
                style={styles.tile}
              />
              <PressableScale
                aria-label={`Remove photo ${index + 1}`}
                disabled={disabled}
                onPress={() => removePhoto(photo)}
                style={styles.removeButton}
              >
                <View style={styles.removeIcon}>
                  <Icon name="close" />
                </View>
              </PressableScale>
            </View>
          ))}
          {isPicking && (
            <ActivityIndicator
              aria-label="Adding photo"
              color={tones.primary.text}
              style={styles.tile}
            />
          )}
        </PhotoRow>
      )}
      {hasFailed && <FieldError message="That photo couldn’t be opened. Try another one." />}
      {isPermissionDenied && (
        <NoticeCard
          icon="camera"
          title="Camera access is off"
          message="Allow it in Settings, or choose a photo from your library."
          action={{ label: 'Open settings', onPress: systemSettings.openAppSettings }}
        />
      )}
      {photos.length < MAX_PHOTO_COUNT && (
        <View style={styles.sources}>
          {PHOTO_SOURCES.map(({ source, label, icon }) => (
            <Button
              key={source}
              variant="outline"
              isCompact
              label={label}
              icon={icon}
              aria-label={`Add photo from ${source}`}
              disabled={disabled || isPicking}
              onPress={() => pickPhotos(source)}
              style={styles.sourceButton}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, backgroundColor: colors.card },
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
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  sourceButton: { flexGrow: 1 },
});
