import { File, Paths } from 'expo-file-system';

import { prepareSharedFile, temporaryFiles } from './temporaryFiles';

function createCacheFile(path: string) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

describe('deletePhotos', () => {
  it('deletes only the given compressed photos', async () => {
    const deletedPhoto = createCacheFile('ImageManipulator/1.jpg');
    const retainedPhoto = createCacheFile('ImageManipulator/2.jpg');

    await temporaryFiles.deletePhotos([deletedPhoto.uri]);

    expect([deletedPhoto.exists, retainedPhoto.exists]).toEqual([false, true]);
  });

  it('deletes the full-size copies that the picker made', async () => {
    const pickerCopy = createCacheFile('ImagePicker/1.heic');

    await temporaryFiles.deletePhotos([]);

    expect(pickerCopy.exists).toBe(false);
  });

  it('ignores a photo that is already deleted', async () => {
    const { uri } = new File(Paths.cache, 'missing.jpg');

    await expect(temporaryFiles.deletePhotos([uri])).resolves.toBeUndefined();
  });
});

describe('deleteAllFiles', () => {
  it.each(['ImagePicker/1.heic', 'ImageManipulator/1.jpg', 'Print/1.pdf'])(
    'deletes %s',
    async (path) => {
      const file = createCacheFile(path);

      await temporaryFiles.deleteAllFiles();

      expect(file.exists).toBe(false);
    },
  );

  it('deletes a shared file', async () => {
    const file = prepareSharedFile('earnings.csv');
    file.write('33.00');

    await temporaryFiles.deleteAllFiles();

    expect(file.exists).toBe(false);
  });

  it('keeps the files of other libraries', async () => {
    const file = createCacheFile('sentry/envelope');

    await temporaryFiles.deleteAllFiles();

    expect(file.exists).toBe(true);
  });
});
