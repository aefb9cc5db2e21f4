import type { CaptureResult, PhotoService, UploadOptions } from '@/services/photos/types';

export class FakePhotos implements PhotoService {
  readonly files = new Map<string, Blob>();
  /** The content of the next captured photo. */
  image = new Blob(['photo'], { type: 'image/jpeg' });
  isCameraDenied = false;
  pendingPhotoName: string | null = null;
  /** Receives the uploads. */
  fetch: (request: Request) => Promise<Response> = () => Promise.reject(new TypeError('Offline'));
  private captureCount = 0;

  capturePhoto = async (): Promise<CaptureResult> => {
    if (this.isCameraDenied) return { outcome: 'denied' };
    const photoName = `photo-${++this.captureCount}.jpg`;
    this.files.set(photoName, this.image);
    return { outcome: 'captured', photoName };
  };

  recoverPhoto = async () => this.pendingPhotoName;
  getPhotoUri = (photoName: string) => `file:///photos/${photoName}`;
  readPhoto = async (photoName: string) => this.files.get(photoName) ?? null;
  deletePhoto = async (photoName: string) => void this.files.delete(photoName);
  postForm = (url: string, body: FormData, options: UploadOptions) =>
    this.fetch(new Request(url, { ...options, method: 'POST', body }));
}

export function createFakePhotos() {
  return new FakePhotos();
}
