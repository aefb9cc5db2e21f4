import * as SecureStore from 'expo-secure-store';

import { deviceSecretStorage } from '../deviceSecretStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const OPTIONS = { keychainAccessible: 'afterFirstUnlock' };

test('a secret is readable on a locked phone, and never moves to another phone', async () => {
  await deviceSecretStorage.setItem('key', 'secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'secret', OPTIONS);
});

test('a read returns the stored secret', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValueOnce('secret');
  await expect(deviceSecretStorage.getItem('key')).resolves.toBe('secret');
});

test('a read error is not reported as a missing secret', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Keychain is locked.'));
  await expect(deviceSecretStorage.getItem('key')).rejects.toThrow('Keychain is locked.');
});

test('a removal deletes the secret', async () => {
  await deviceSecretStorage.removeItem('key');
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('key', OPTIONS);
});
