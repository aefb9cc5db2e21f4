import { fetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { CaptureResult, PhotoService } from './types';

const DIRECTORY_NAME = 'ticket-photos';
/** Keeps a scale ticket legible in a file of a few hundred kilobytes. */
const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.7;

// iOS moves the documents directory on an app update, so only the name is ever stored.
function getPhotoFile(photoName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, photoName);
}

/** Resizes a capture and moves it out of the cache, which the system may clear. */
async function storePhoto({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PX) {
    context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const image = await context.renderAsync();
  const resized = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  const photoName = `${randomUUID()}.jpg`;
  new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
  await new File(resized.uri).move(getPhotoFile(photoName));
  return photoName;
}

async function capturePhoto(): Promise<CaptureResult> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return { outcome: 'denied' };
  const asset = (await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] })).assets?.[0];
  if (!asset) return { outcome: 'cancelled' };
  return { outcome: 'captured', photoName: await storePhoto(asset) };
}

async function recoverPhoto(): Promise<string | null> {
  const result = await ImagePicker.getPendingResultAsync();
  const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
  return asset ? storePhoto(asset) : null;
}

export function createDevicePhotos(): PhotoService {
  return {
    capturePhoto,
    recoverPhoto,
    getPhotoUri: (photoName) => getPhotoFile(photoName).uri,
    async readPhoto(photoName) {
      const file = getPhotoFile(photoName);
      return file.exists ? file : null;
    },
    async deletePhoto(photoName) {
      const file = getPhotoFile(photoName);
      if (file.exists) file.delete();
    },
    postForm: (url, body, options) => fetch(url, { ...options, method: 'POST', body }),
  };
}
