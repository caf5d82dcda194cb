import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { pickPhoto } from './pickPhoto';

const mockContext = { resize: jest.fn(), renderAsync: jest.fn() };
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///original.heic' }] })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

function setImageSize(width: number, height: number) {
  const saveAsync = async () => ({ uri: 'file:///resized.jpg', base64: '/9j/' });
  mockContext.renderAsync.mockResolvedValue({ width, height, saveAsync });
}

it('limits the longer edge of a large photo', async () => {
  setImageSize(3_000, 4_000);

  await pickPhoto('library');

  expect(mockContext.resize).toHaveBeenCalledWith({ height: 1_600 });
});

it('does not enlarge a small photo', async () => {
  setImageSize(800, 600);

  await pickPhoto('library');

  expect(mockContext.resize).not.toHaveBeenCalled();
});

it('returns the JPEG bytes', async () => {
  setImageSize(800, 600);

  expect(await pickPhoto('library')).toEqual({
    status: 'picked',
    uri: 'file:///resized.jpg',
    bytes: new Uint8Array([0xff, 0xd8, 0xff]),
  });
});

it('reports a denied camera permission', async () => {
  expect(await pickPhoto('camera')).toEqual({ status: 'permissionDenied' });
});

it('opens the library without asking for the camera', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await pickPhoto('library')).toEqual({ status: 'cancelled' });
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a file that cannot be decoded', async () => {
  mockContext.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  expect(await pickPhoto('library')).toEqual({ status: 'unreadable' });
});
