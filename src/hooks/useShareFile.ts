import type { RemoteFile } from '@/services/files/types';

import { useServices } from './useRuntime';
import { useSave } from './useSave';
import { useSession } from './useSession';

interface ServerFile extends Pick<RemoteFile, 'fileName' | 'mimeType'> {
  /** The API path with its query string. */
  path: string;
}

const UNSAFE_FILE_NAME_CHARACTERS = /[^\w.-]+/g;

/** Downloads a file from the API and opens the share sheet. */
export function useShareFile() {
  const { apiUrl, sharing } = useServices();
  const token = useSession((state) => state.token ?? '');
  const { save, isSaving } = useSave({
    request: ({ path, fileName, mimeType }: ServerFile) =>
      sharing.shareFile({
        url: apiUrl + path,
        token,
        fileName: fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-'),
        mimeType,
      }),
  });
  return { shareFile: save, isSharing: isSaving };
}
