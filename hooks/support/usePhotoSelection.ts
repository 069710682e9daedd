import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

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
  const { photoPicker } = useServices();
  // Not a form field: react-hook-form clones its values, and a native File cannot be cloned.
  const [photos, setPhotos] = useState<Photo[]>([]);
  const { mutate, data, isPending, isError } = useMutation({
    mutationFn: (source: PhotoSource) =>
      source === 'camera'
        ? photoPicker.takePhoto()
        : photoPicker.pickPhotos(MAX_PHOTO_COUNT - photos.length),
    onSuccess(result) {
      if (result.status === 'picked') {
        setPhotos((currentPhotos) => [...currentPhotos, ...result.photos]);
      }
    },
  });

  return {
    photos,
    pickPhotos: mutate,
    removePhoto: (removedPhoto) => setPhotos(photos.filter((photo) => photo !== removedPhoto)),
    isPicking: isPending,
    isPermissionDenied: data?.status === 'permission_denied',
    hasFailed: isError,
  };
}
