import { Directory, File, Paths } from 'expo-file-system';

import type { TemporaryFiles } from '@/services/appServices';

const SHARED_DIRECTORY_NAME = 'Shared';
const PICKER_DIRECTORY_NAME = 'ImagePicker';
// expo-image-picker, expo-image-manipulator and expo-print each write to a cache subdirectory.
// The rest of the cache is left alone, because it holds files that other libraries have open.
const DIRECTORY_NAMES = [SHARED_DIRECTORY_NAME, PICKER_DIRECTORY_NAME, 'ImageManipulator', 'Print'];

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** Returns the location for a file to share, in a directory that `deleteAllFiles` covers. */
export function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const temporaryFiles: TemporaryFiles = {
  async deletePhotos(uris) {
    uris.forEach((uri) => deleteEntry(new File(uri)));
    deleteEntry(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
  },

  async deleteAllFiles() {
    DIRECTORY_NAMES.forEach((name) => deleteEntry(new Directory(Paths.cache, name)));
  },
};
