import { File } from 'expo-file-system';
import Share from 'react-native-share';

import { ApiError, NetworkError } from '@/services/api/errors';

import { deviceSharing } from '../deviceSharing';

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    static downloadFileAsync = jest.fn();
    uri;
    constructor(directory: string, name: string) {
      this.uri = `${directory}/${name}`;
    }
  },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const download = jest.mocked(File.downloadFileAsync);
const PDF = {
  url: 'https://api.example.com/invoices/1/pdf',
  token: 'token-1',
  fileName: 'INV-0001.pdf',
  mimeType: 'application/pdf',
} as const;

beforeEach(() => {
  jest.clearAllMocks();
  download.mockImplementation(async (_url, destination) => destination as File);
});

test('downloads with the session token, over any earlier copy in the cache', async () => {
  await deviceSharing.shareFile(PDF);

  expect(download).toHaveBeenCalledWith(
    PDF.url,
    { uri: 'file:///cache/INV-0001.pdf' },
    { headers: { Authorization: 'Bearer token-1' }, idempotent: true },
  );
});

test('shares the downloaded file, and treats a dismissed sheet as success', async () => {
  await deviceSharing.shareFile(PDF);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/INV-0001.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test.each([
  ['Android', 'Unable to download a file: response has status: 403', 403],
  ['iOS', 'Unable to download a file: response has status 503', 503],
])('an HTTP error on %s is reported and not shared', async (_platform, message, status) => {
  download.mockRejectedValue(new Error(message));

  const error = await deviceSharing.shareFile(PDF).catch((cause) => cause);

  expect(error).toBeInstanceOf(ApiError);
  expect(error.status).toBe(status);
  expect(Share.open).not.toHaveBeenCalled();
});

test('an interrupted download is reported and not shared', async () => {
  download.mockRejectedValue(new Error('unexpected end of stream'));

  await expect(deviceSharing.shareFile(PDF)).rejects.toBeInstanceOf(NetworkError);
  expect(Share.open).not.toHaveBeenCalled();
});

test('shares text as a message', async () => {
  await deviceSharing.shareText('Invite code');

  expect(Share.open).toHaveBeenCalledWith({ message: 'Invite code', failOnCancel: false });
});
