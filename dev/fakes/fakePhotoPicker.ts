import type { Photo, PhotoPicker, PhotoPickResult } from '@/services/appServices';

export interface FakePhotoPicker extends PhotoPicker {
  /** Sets the result of the next pick. Without one, a pick returns one new photo. */
  setNextResult(result: PhotoPickResult): void;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  let nextResult: PhotoPickResult | null = null;
  let photoCount = 0;

  function createPhoto(): Photo {
    photoCount += 1;
    return {
      uri: `file:///photos/${photoCount}.jpg`,
      file: new Blob([`photo ${photoCount}`], { type: 'image/jpeg' }),
    };
  }

  async function pickPhotos(maxCount: number): Promise<PhotoPickResult> {
    const result = nextResult ?? { status: 'picked', photos: [createPhoto()] };
    nextResult = null;
    if (result.status !== 'picked') return result;
    return { status: 'picked', photos: result.photos.slice(0, maxCount) };
  }

  return {
    setNextResult(result) {
      nextResult = result;
    },
    pickPhotos,
    takePhoto: () => pickPhotos(1),
  };
}
