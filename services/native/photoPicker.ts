import * as ImagePicker from 'expo-image-picker';

import type { Photo, PhotoPicker, PhotoPickResult } from '@/services/appServices';

import { compressPhoto } from './compressPhoto';

/** `openFile` turns a compressed photo's URI into the `Blob` that is uploaded. */
export function createPhotoPicker(openFile: (uri: string) => Promise<Blob>): PhotoPicker {
  async function compressSelection(
    selection: ImagePicker.ImagePickerResult,
    maxCount: number,
  ): Promise<PhotoPickResult> {
    if (selection.canceled) return { status: 'cancelled' };

    const photos: Photo[] = [];
    // Some Android pickers ignore selectionLimit. Sequential decoding bounds memory use.
    for (const asset of selection.assets.slice(0, maxCount)) {
      const uri = await compressPhoto(asset.uri);
      photos.push({ uri, file: await openFile(uri) });
    }
    return { status: 'picked', photos };
  }

  return {
    async takePhoto() {
      const permission = await ImagePicker.requestCameraPermissionsAsync();
      if (!permission.granted) return { status: 'permission_denied' };
      return compressSelection(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }), 1);
    },

    // The system photo picker needs no permission.
    async pickPhotos(maxCount) {
      const selection = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      });
      return compressSelection(selection, maxCount);
    },
  };
}
