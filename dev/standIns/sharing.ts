import { toast } from 'sonner-native';

import { ApiError, NetworkError } from '@/services/api/errors';
import type { Sharing } from '@/services/files/types';

/** Downloads a file and shows shared text in a toast, in place of the share sheet. */
export const browserSharing: Sharing = {
  async shareFile({ url, token, fileName }) {
    const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } }).catch(
      (cause: unknown) => {
        throw new NetworkError(cause);
      },
    );
    if (!response.ok) throw new ApiError(response.status);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
  },
  async shareText(text) {
    toast('Share sheet', { description: text });
  },
};
