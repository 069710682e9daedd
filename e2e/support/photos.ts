import type { Page } from '@playwright/test';

/** A JPEG APP1 segment with one EXIF entry: orientation 6, a clockwise quarter turn. */
const EXIF_ROTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);
const JPEG_START_MARKER_LENGTH = 2;

/**
 * Returns a portrait photo as a camera stores it: landscape pixels and an EXIF rotation. Upright,
 * its top half is red and its bottom half is blue. Noise keeps the file large.
 */
export async function createPortraitJpeg(page: Page, longSidePixels: number) {
  const dataUrl = await page.evaluate((width) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height: width * 0.75 });
    const image = new ImageData(canvas.width, canvas.height);
    for (let offset = 0; offset < image.data.length; offset += 4) {
      const isLeftHalf = (offset / 4) % width < width / 2;
      image.data[isLeftHalf ? offset : offset + 2] = 255;
      image.data[offset + 1] = Math.random() * 96;
      image.data[offset + 3] = 255;
    }
    canvas.getContext('2d')?.putImageData(image, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.98);
  }, longSidePixels);
  const jpeg = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return Buffer.concat([
    jpeg.subarray(0, JPEG_START_MARKER_LENGTH),
    EXIF_ROTATION_SEGMENT,
    jpeg.subarray(JPEG_START_MARKER_LENGTH),
  ]);
}

/** Decodes a copy of createPortraitJpeg's photo. */
export function inspectPortraitJpeg(page: Page, jpeg: Buffer) {
  return page.evaluate(async (base64) => {
    const response = await fetch(`data:image/jpeg;base64,${base64}`);
    const bitmap = await createImageBitmap(await response.blob());
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context?.drawImage(bitmap, 0, 0);
    const isTopEdgeRed = [0, width - 1].every((x) => {
      const [red = 0, , blue = 0] = context?.getImageData(x, 0, 1, 1).data ?? [];
      return red > blue;
    });
    return { width, height, isTopEdgeRed };
  }, jpeg.toString('base64'));
}

export async function addLibraryPhoto(page: Page, buffer: Buffer) {
  await page.getByRole('button', { name: 'Add photo', exact: true }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo from library' }).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
