export interface RemoteFile {
  url: string;
  token: string;
  fileName: string;
  mimeType: 'application/pdf' | 'text/csv';
}

export interface Sharing {
  /** Downloads the file and opens the share sheet. Throws ApiError or NetworkError. */
  shareFile(file: RemoteFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
