import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/useAppRuntime';
import type { Photo } from '@/services/appServices';
import { MAX_PHOTO_COUNT } from '@/utils/tickets';

type PhotoSource = 'camera' | 'library';

export interface PhotoSelection {
  photos: Photo[];
  pickPhotos: (source: PhotoSource) => void;
  removePhoto: (photo: Photo) => void;
  isPicking: boolean;
  isPermissionDenied: boolean;
  hasFailed: boolean;
}

export function usePhotoSelection(): PhotoSelection {
  const { photoPicker, temporaryFiles, crashReporter } = useServices();
  // Not a form field: react-hook-form clones its values, and a native File cannot be cloned.
  const [photos, setPhotos] = useState<Photo[]>([]);
  // Includes the photos that were removed from the form.
  const pickedUris = useRef<string[]>([]);
  const { mutate, data, isPending, isError } = useMutation({
    mutationFn: (source: PhotoSource) =>
      source === 'camera'
        ? photoPicker.takePhoto()
        : photoPicker.pickPhotos(MAX_PHOTO_COUNT - photos.length),
    onSuccess(result) {
      if (result.status === 'picked') {
        pickedUris.current = [...pickedUris.current, ...result.photos.map(({ uri }) => uri)];
        setPhotos((currentPhotos) => [...currentPhotos, ...result.photos]);
      }
    },
  });

  // A photo may show the customer's home, so its file is deleted when the form closes.
  useEffect(
    () => () => {
      temporaryFiles.deletePhotos(pickedUris.current).catch(crashReporter.reportError);
    },
    [temporaryFiles, crashReporter],
  );

  return {
    photos,
    pickPhotos: mutate,
    removePhoto: (removedPhoto) => setPhotos(photos.filter((photo) => photo !== removedPhoto)),
    isPicking: isPending,
    isPermissionDenied: data?.status === 'permission_denied',
    hasFailed: isError,
  };
}
