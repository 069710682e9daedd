import type { TemporaryFiles } from '@/services/appServices';

/** Neither Jest's fakes nor a browser write files, so there is nothing to delete. */
export function createFakeTemporaryFiles(): TemporaryFiles {
  return { deletePhotos: () => Promise.resolve(), deleteAllFiles: () => Promise.resolve() };
}
