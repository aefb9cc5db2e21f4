export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Encrypted storage for session tokens. */
export type SecretStorage = Omit<KeyValueStorage, 'getAllKeys'>;
