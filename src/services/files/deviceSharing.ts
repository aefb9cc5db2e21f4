import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

import { NetworkError } from '@/services/api/errors';

import type { Sharing } from './types';

export const deviceSharing: Sharing = {
  async shareFile({ url, token, fileName, mimeType }) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
      headers: { Authorization: `Bearer ${token}` },
      idempotent: true,
    }).catch((cause: unknown) => {
      throw new NetworkError(cause);
    });
    await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  },
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
};
