import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_PHOTO_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

/**
 * Re-encodes the image at `sourceUri` as an upright JPEG and returns the new file's URI.
 * The size comes from the decoded image, because a picker's size can ignore EXIF rotation.
 */
export async function compressPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const sourceImage = await context.renderAsync();
  const { width, height } = sourceImage;
  if (Math.max(width, height) > MAX_PHOTO_SIDE_PIXELS) {
    context.resize(
      width >= height ? { width: MAX_PHOTO_SIDE_PIXELS } : { height: MAX_PHOTO_SIDE_PIXELS },
    );
  }
  const resizedImage = await context.renderAsync();
  const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  // A decoded photo holds tens of megabytes of native memory until it is released.
  sourceImage.release();
  resizedImage.release();
  context.release();
  return uri;
}
