import * as ImagePicker from 'expo-image-picker';

import { imagePicker } from './imagePicker';

const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({
        release: jest.fn(),
        saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }),
      }),
    }),
  },
}));

function pickFromLibrary(width, height) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///photo.heic', width, height }],
  });
  return imagePicker.pickImages({ source: 'library', selectionLimit: 1 });
}

beforeEach(() => jest.clearAllMocks());

it('returns a JPEG file part', async () => {
  const uri = 'file:///photo.heic.jpeg';

  expect(await pickFromLibrary(800, 600)).toEqual({
    status: 'picked',
    images: [{ uri, filePart: { uri, name: 'photo.jpg', type: 'image/jpeg' } }],
  });
});

it.each([
  [4000, 3000, [[{ width: 2048 }]]],
  [3000, 4000, [[{ height: 2048 }]]],
  [800, 600, []],
])('limits the longer edge of a %i×%i photo', async (width, height, expectedCalls) => {
  await pickFromLibrary(width, height);

  expect(mockResize.mock.calls).toEqual(expectedCalls);
});

it('reports a refused camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await imagePicker.pickImages({ source: 'camera', selectionLimit: 1 })).toEqual({
    status: 'denied',
  });
});

it('reports a cancelled pick', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true });

  expect(await imagePicker.pickImages({ source: 'library', selectionLimit: 1 })).toEqual({
    status: 'cancelled',
  });
});
