import { createPhotoPicker } from './photoPicker';

jest.mock('expo-image-picker');
jest.mock('./compressPhoto', () => ({ compressPhoto: async (uri: string) => `compressed-${uri}` }));
const imagePicker = jest.requireMock('expo-image-picker');

const file = new Blob(['jpeg']);
const photoPicker = createPhotoPicker(async () => file);

function createSelection(...uris: string[]) {
  return { canceled: false, assets: uris.map((uri) => ({ uri })) };
}

it('returns the compressed copy of a camera photo', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  imagePicker.launchCameraAsync.mockResolvedValue(createSelection('a'));

  expect(await photoPicker.takePhoto()).toEqual({
    status: 'picked',
    photos: [{ uri: 'compressed-a', file }],
  });
});

it('reports a refused camera permission', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.takePhoto()).toEqual({ status: 'permission_denied' });
});

it('keeps at most maxCount photos when the picker returns more', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(createSelection('a', 'b', 'c'));

  expect(await photoPicker.pickPhotos(2)).toMatchObject({
    photos: [{ uri: 'compressed-a' }, { uri: 'compressed-b' }],
  });
});

it('reports a cancelled pick', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos(3)).toEqual({ status: 'cancelled' });
});
