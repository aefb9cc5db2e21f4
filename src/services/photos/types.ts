export type CaptureResult =
  { outcome: 'captured'; photoName: string } | { outcome: 'cancelled' } | { outcome: 'denied' };

/** Ticket photos, kept on the phone by name until they are uploaded. */
export interface PhotoService {
  capturePhoto(): Promise<CaptureResult>;
  /** Returns the name of a photo that was taken after Android had destroyed the app. */
  recoverPhoto(): Promise<string | null>;
  getPhotoUri(photoName: string): string;
  /** Returns the photo as a form part, or null when its file is gone. */
  readPhoto(photoName: string): Promise<Blob | null>;
  deletePhoto(photoName: string): Promise<void>;
  /** Posts a form that holds a part from `readPhoto`. */
  postForm(url: string, form: FormData, init: UploadOptions): Promise<Response>;
}

export interface UploadOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
}
