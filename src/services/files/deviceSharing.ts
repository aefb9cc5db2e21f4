import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

import { ApiError, NetworkError } from '@/services/api/errors';

import type { Sharing } from './types';

// expo-file-system rejects a reply outside 2xx without writing it, and gives the status only in
// the message. Android puts a colon before the number and iOS does not.
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;

function throwDownloadError(cause: unknown): never {
  const status = HTTP_STATUS_PATTERN.exec(String(cause))?.[1];
  throw status ? new ApiError(Number(status)) : new NetworkError(cause);
}

export const deviceSharing: Sharing = {
  async shareFile({ url, token, fileName, mimeType }) {
    // The cache is the only private directory that react-native-share exposes on Android.
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
      headers: { Authorization: `Bearer ${token}` },
      idempotent: true,
    }).catch(throwDownloadError);
    await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  },
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
};
