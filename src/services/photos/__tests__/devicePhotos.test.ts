import { fetch } from 'expo/fetch';
import * as ImagePicker from 'expo-image-picker';

import { createDevicePhotos } from '../devicePhotos';

const mockFiles = new Set<string>();
const mockResize = jest.fn();

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'id-1' }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({ saveAsync: async () => ({ uri: 'cache/resized.jpg' }) }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  Directory: class {
    create() {}
  },
  File: class {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    async move(destination: { uri: string }) {
      mockFiles.add(destination.uri);
    }
    delete() {
      if (!mockFiles.delete(this.uri)) throw new Error('The file does not exist.');
    }
  },
}));

const picker = ImagePicker as unknown as Record<keyof typeof ImagePicker, jest.Mock>;
const photos = createDevicePhotos();
const PORTRAIT = { assets: [{ uri: 'cache/raw.jpg', width: 3000, height: 4000 }] };

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue(PORTRAIT);
});

test('a capture is resized and stored in the documents directory under a relative name', async () => {
  expect(await photos.capturePhoto()).toEqual({ outcome: 'captured', photoName: 'id-1.jpg' });
  expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
  expect([...mockFiles]).toEqual(['documents/ticket-photos/id-1.jpg']);
});

test('a denied permission does not open the camera', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photos.capturePhoto()).toEqual({ outcome: 'denied' });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a closed camera is a cancellation', async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.capturePhoto()).toEqual({ outcome: 'cancelled' });
});

test.each([
  [PORTRAIT, 'id-1.jpg'],
  [{ code: 'ERR_FAILED', message: 'Failed' }, null],
  [null, null],
])('the pending result %j is recovered as %s', async (result, expected) => {
  picker.getPendingResultAsync.mockResolvedValue(result);

  expect(await photos.recoverPhoto()).toBe(expected);
});

test('a deleted photo reads as null, and can be deleted again', async () => {
  await photos.capturePhoto();

  await photos.deletePhoto('id-1.jpg');
  await photos.deletePhoto('id-1.jpg');

  expect(await photos.readPhoto('id-1.jpg')).toBeNull();
});

test('a form is posted through expo/fetch, which can read a file part', async () => {
  const body = new FormData();
  const options = { headers: { 'Operation-Id': 'a' }, signal: new AbortController().signal };

  await photos.postForm('https://api.example.com/photo', body, options);

  expect(fetch).toHaveBeenCalledWith('https://api.example.com/photo', {
    ...options,
    method: 'POST',
    body,
  });
});
