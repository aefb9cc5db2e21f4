import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync } from 'expo-image-picker';

import type { PhotoService } from '@/services/photos/types';

const KEY_PREFIX = 'dev.photo.';
// localStorage holds about 5 MB.
const WIDTH_PX = 900;

/** Takes photos from the browser's file chooser, and keeps them in localStorage as data URLs. */
export function createPreviewPhotos(): PhotoService {
  const getPhotoUri = (photoName: string) => localStorage.getItem(KEY_PREFIX + photoName) ?? '';

  return {
    async capturePhoto() {
      const asset = (await launchCameraAsync({ mediaTypes: ['images'] })).assets?.[0];
      if (!asset) return { outcome: 'cancelled' };
      const context = ImageManipulator.manipulate(asset.uri).resize({ width: WIDTH_PX });
      const image = await context.renderAsync();
      const { base64 } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: 0.7,
        base64: true,
      });
      const photoName = `${randomUUID()}.jpg`;
      localStorage.setItem(KEY_PREFIX + photoName, `data:image/jpeg;base64,${base64}`);
      return { outcome: 'captured', photoName };
    },
    recoverPhoto: async () => null,
    getPhotoUri,
    async readPhoto(photoName) {
      const uri = getPhotoUri(photoName);
      return uri ? (await fetch(uri)).blob() : null;
    },
    deletePhoto: async (photoName) => localStorage.removeItem(KEY_PREFIX + photoName),
    postForm: (url, body, options) => fetch(url, { ...options, method: 'POST', body }),
  };
}
