import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';

import { requireSuccess } from '../support/apiClient.js';
import { queryRows } from '../support/database.js';
import { createWorker } from '../support/factories.js';
import { backOffice, server } from '../support/server.js';
import { createImage, createPhoto, createTicket, submitTicket } from '../support/tickets.js';

const MEGABYTE = 1024 * 1024;
const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>';
const validPhoto = await createPhoto();

/** Decoders ignore bytes after the end of a JPEG, so the result is still a valid image. */
function createPaddedPhoto(byteCount: number) {
  return new File([validPhoto, Buffer.alloc(byteCount - validPhoto.size)], 'large.jpg');
}

/** Stored as 40 × 20 pixels, with an EXIF orientation that displays it as 20 × 40. */
function createRotatedPhotoWithGps() {
  const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '40/1 16/1 38/1' };
  return createPhoto(
    createImage(40, 20).withMetadata({ orientation: 6 }).withExifMerge({ IFD3: gpsTags }).jpeg(),
  );
}

async function uploadAndDownload(photo: File) {
  const { worker, ticket } = await createTicket({ photos: [photo] });
  return worker.client.get(ticket.photoUrls[0]);
}

function countStoredRows() {
  return queryRows(
    'select (select count(*) from tickets) as tickets, (select count(*) from ticket_photos) as photos',
  );
}

/** Sends only the headers of an upload, so a response shows that the body was not awaited. */
async function getStatusBeforeBody(token: string, contentLength: number) {
  const upload = request(`${server.url}/api/tickets`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=boundary',
      'content-length': contentLength,
    },
  });
  onTestFinished(() => void upload.destroy());
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  return response.statusCode;
}

describe.each([
  {
    description: 'a text file named .jpg',
    photos: [validPhoto, new File(['Not an image'], 'notes.jpg', { type: 'image/jpeg' })],
    status: 400,
    path: 'photos.1',
    message: 'Photo 2 (notes.jpg) is not a readable JPEG, PNG or WebP image',
  },
  {
    description: 'an SVG image',
    photos: [new File([SVG], 'drawing.jpg')],
    status: 400,
    path: 'photos.0',
    message: 'Photo 1 (drawing.jpg) is not a readable JPEG, PNG or WebP image',
  },
  {
    description: 'a truncated JPEG',
    photos: [new File([validPhoto.slice(0, -10)], 'partial.jpg')],
    status: 400,
    path: 'photos.0',
    message: 'Photo 1 (partial.jpg) is not a readable JPEG, PNG or WebP image',
  },
  {
    description: 'an empty file',
    photos: [new File([], 'empty.jpg')],
    status: 400,
    path: 'photos.0',
    message: 'Photo 1 (empty.jpg) is empty',
  },
  {
    description: 'a fourth photo',
    photos: Array(4).fill(validPhoto),
    status: 400,
    path: 'photos',
    message: 'Must hold at most 3 photos',
  },
  {
    description: 'a photo over 5 MB',
    photos: [validPhoto, createPaddedPhoto(5 * MEGABYTE + 1)],
    status: 413,
    path: 'photos.1',
    message: 'Photo 2 (large.jpg) exceeds 5 MB',
  },
  {
    description: 'a photo over 50 megapixels',
    photos: [await createPhoto(createImage(10_000, 5001).jpeg(), 'panorama.jpg')],
    status: 400,
    path: 'photos.0',
    message: 'Photo 1 (panorama.jpg) exceeds 50 megapixels',
  },
])('a ticket with $description', ({ photos, status, path, message }) => {
  it('gets an error that names the cause', async () => {
    const response = await submitTicket(await createWorker(), { photos });

    expect(response.body).toMatchObject({ status, errors: [{ path, message }] });
  });

  it('stores nothing', async () => {
    const initialCounts = await countStoredRows();

    await submitTicket(await createWorker(), { photos });

    expect(await countStoredRows()).toEqual(initialCounts);
  });
});

it('accepts three photos of exactly 5 MB', async () => {
  const photos = Array(3).fill(createPaddedPhoto(5 * MEGABYTE));

  const { ticket } = await createTicket({ photos });

  expect(ticket.photoUrls).toHaveLength(3);
});

it('rejects an unknown token before reading the body', async () => {
  expect(await getStatusBeforeBody('unknown-token', MEGABYTE)).toBe(401);
});

it('rejects a form larger than three full photos before reading the body', async () => {
  const worker = await createWorker();

  expect(await getStatusBeforeBody(worker.token, 16 * MEGABYTE)).toBe(413);
});

it.each(['png', 'webp'] as const)('converts a %s image to JPEG', async (format) => {
  const { bytes } = await uploadAndDownload(await createPhoto(createImage().toFormat(format)));

  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg' });
});

it('stores a rotated photo upright', async () => {
  const { bytes } = await uploadAndDownload(await createRotatedPhotoWithGps());

  expect(await sharp(bytes).metadata()).toMatchObject({ width: 20, height: 40 });
});

it('strips the EXIF metadata that holds the GPS position', async () => {
  const { bytes } = await uploadAndDownload(await createRotatedPhotoWithGps());

  expect(await sharp(bytes).metadata()).not.toHaveProperty('exif');
});

it('stores at most 5 MB for a heavily compressed photo of noise', async () => {
  const raw = { width: 4000, height: 4000, channels: 3 } as const;
  const noise = sharp(randomBytes(raw.width * raw.height * raw.channels), { raw });

  const { bytes } = await uploadAndDownload(await createPhoto(noise.jpeg({ quality: 20 })));

  expect(bytes.length).toBeLessThanOrEqual(5 * MEGABYTE);
});

it('lists photoUrls in upload order', async () => {
  const widths = [30, 10, 20];
  const photos = await Promise.all(widths.map((width) => createPhoto(createImage(width).jpeg())));
  const { worker, ticket } = await createTicket({ photos });

  const responses = await Promise.all(ticket.photoUrls.map(worker.client.get));

  const images = await Promise.all(responses.map(({ bytes }) => sharp(bytes).metadata()));
  expect(images.map((image) => image.width)).toEqual(widths);
});

it('serves a photo with headers that forbid sniffing, scripts and caching', async () => {
  const { headers } = await uploadAndDownload(validPhoto);

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'x-content-type-options': 'nosniff',
    'content-security-policy': "default-src 'none'; sandbox",
    'cache-control': 'private, no-store',
  });
});

it('gives the back office photoUrls that its own key opens', async () => {
  const { ticket } = await createTicket({ photos: [validPhoto] });
  const { photoUrls } = await requireSuccess(
    backOffice.get(`/api/back-office/tickets/${ticket.id}`),
  );

  const { bytes } = await backOffice.get(photoUrls[0]);

  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 40 });
});
