import sharp from 'sharp';

import { ProblemError, type ProblemCode } from '../../core/errors.js';
import { MAX_PHOTO_BYTES } from './tickets.validation.js';

const MAX_PHOTO_MEGAPIXELS = 50;
/** Keeps the stored JPEG below MAX_PHOTO_BYTES, whatever the upload's format and content. */
const MAX_STORED_EDGE_PIXELS = 2048;

// Uploads are untrusted, so no other decoder (SVG, TIFF, ...) may parse even their header.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

async function encodePhoto(file: File, index: number): Promise<Buffer> {
  function rejectPhoto(code: ProblemCode, reason: string): never {
    const path = `photos.${index}`;
    const message = `Photo ${index + 1} (${file.name}) ${reason}`;
    throw new ProblemError(code, `${path}: ${message}`, { errors: [{ path, message }] });
  }
  function rejectUnreadablePhoto(): never {
    rejectPhoto('validation_failed', 'is not a readable JPEG, PNG or WebP image');
  }

  if (file.size > MAX_PHOTO_BYTES) {
    rejectPhoto('payload_too_large', `exceeds ${MAX_PHOTO_BYTES / 1024 ** 2} MB`);
  }
  if (file.size === 0) {
    rejectPhoto('validation_failed', 'is empty');
  }
  // The pixel limit is checked from the header below, so that it gets a message of its own.
  const image = sharp(await file.arrayBuffer(), { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectUnreadablePhoto);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
    rejectPhoto('validation_failed', `exceeds ${MAX_PHOTO_MEGAPIXELS} megapixels`);
  }
  return image
    .autoOrient()
    .resize(MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(rejectUnreadablePhoto);
}

/** Returns upright JPEGs without metadata. Decodes one file at a time, which bounds memory use. */
export async function encodePhotos(files: File[]): Promise<Buffer[]> {
  const jpegs = [];
  for (const [index, file] of files.entries()) {
    jpegs.push(await encodePhoto(file, index));
  }
  return jpegs;
}
