import { compressPhoto } from './compressPhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockDecodedImage(width: number, height: number) {
  const saveAsync = async ({ format }: { format: string }) => ({ uri: `file:///output.${format}` });
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
  };
  jest.requireMock('expo-image-manipulator').ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

it.each([
  [3024, 4032, { height: 1600 }],
  [4032, 3024, { width: 1600 }],
])('limits the long side of a %d by %d photo', async (width, height, expectedSize) => {
  const context = mockDecodedImage(width, height);

  await compressPhoto('file:///photo.jpg');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a small photo', async () => {
  const context = mockDecodedImage(800, 600);

  await compressPhoto('file:///photo.jpg');

  expect(context.resize).not.toHaveBeenCalled();
});

it('re-encodes a file named .jpg, whose content can be HEIC', async () => {
  mockDecodedImage(600, 800);

  expect(await compressPhoto('file:///photo.jpg')).toBe('file:///output.jpeg');
});
