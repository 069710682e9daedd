import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { colors, tones } from '@/constants/theme';
import type { PhotoSelection } from '@/hooks/support/usePhotoSelection';
import { useServices } from '@/hooks/useAppRuntime';
import { MAX_PHOTO_COUNT, MAX_PHOTO_MEGABYTES } from '@/utils/tickets';

import { PhotoActionTile } from './PhotoActionTile';
import { PhotoRow } from './PhotoRow';
import { SelectedPhotoTile } from './SelectedPhotoTile';

const PHOTO_SOURCES = [
  { source: 'camera', label: 'Camera', icon: 'camera-outline' },
  { source: 'library', label: 'Library', icon: 'images-outline' },
] as const;

interface PhotosFieldProps {
  selection: PhotoSelection;
  disabled: boolean;
}

function PhotoTiles({ selection, disabled }: PhotosFieldProps): ReactElement {
  const { photos, pickPhotos, removePhoto, isPicking } = selection;
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  useAnnouncement(isChoosingSource ? 'Choose the camera or your library' : null);

  // Not a sheet: iOS cannot present a picker while a Modal is being dismissed.
  if (isChoosingSource) {
    return (
      <PhotoRow>
        {PHOTO_SOURCES.map(({ source, label, icon }) => (
          <PhotoActionTile
            key={source}
            icon={icon}
            label={label}
            aria-label={`Add photo from ${source}`}
            disabled={disabled}
            onPress={() => {
              setIsChoosingSource(false);
              pickPhotos(source);
            }}
          />
        ))}
        <PhotoActionTile
          icon="close"
          label="Cancel"
          disabled={disabled}
          onPress={() => setIsChoosingSource(false)}
        />
      </PhotoRow>
    );
  }
  return (
    <PhotoRow>
      {photos.map((photo, index) => (
        <SelectedPhotoTile
          key={photo.uri}
          uri={photo.uri}
          index={index}
          disabled={disabled}
          onRemove={() => removePhoto(photo)}
        />
      ))}
      {isPicking && (
        <ActivityIndicator
          aria-label="Adding photo"
          color={tones.primary.text}
          style={styles.progress}
        />
      )}
      {!isPicking && photos.length < MAX_PHOTO_COUNT && (
        <PhotoActionTile
          icon="camera-outline"
          label="Add photo"
          disabled={disabled}
          onPress={() => setIsChoosingSource(true)}
        />
      )}
    </PhotoRow>
  );
}

export function PhotosField({ selection, disabled }: PhotosFieldProps): ReactElement {
  const { systemSettings } = useServices();
  const { photos, isPermissionDenied, hasFailed } = selection;

  return (
    <>
      <SectionHeader
        title="Photos"
        trailingText={`${photos.length} of ${MAX_PHOTO_COUNT} · up to ${MAX_PHOTO_MEGABYTES} MB each`}
      />
      {hasFailed && <FieldError message="That photo couldn’t be opened. Try another one." />}
      {isPermissionDenied && (
        <NoticeCard
          icon="camera"
          title="Camera access is off"
          message="Allow it in Settings, or choose a photo from your library."
          action={{ label: 'Open settings', onPress: systemSettings.openAppSettings }}
        />
      )}
      <PhotoTiles selection={selection} disabled={disabled} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, backgroundColor: colors.card },
});
