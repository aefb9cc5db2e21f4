import type { KeyValueStorage } from '@/services/storage/types';

const STORED_FORMAT_VERSION = 1;

/** Returns the data of a stored value, or null when this release cannot read it. */
function parseRecord<Data>(text: string | null): Data | null {
  try {
    const record = JSON.parse(text ?? 'null');
    return record?.version === STORED_FORMAT_VERSION ? record.data : null;
  } catch {
    return null;
  }
}

/**
 * One user's versioned records. A failed read throws, so that it is never mistaken for an empty
 * queue. An unreadable record is skipped and left in place.
 */
export function createRecords(storage: KeyValueStorage, userId: string) {
  const prefix = `driver.${userId}.`;

  async function readRecord<Data>(name: string): Promise<Data | null> {
    return parseRecord<Data>(await storage.getItem(prefix + name));
  }

  async function readRecords<Data>(namePrefix: string): Promise<Data[]> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix + namePrefix));
    const texts = await Promise.all(keys.map((key) => storage.getItem(key)));
    return texts.map((text) => parseRecord<Data>(text)).filter((data) => data !== null);
  }

  function writeRecord(name: string, data: object): Promise<void> {
    return storage.setItem(prefix + name, JSON.stringify({ version: STORED_FORMAT_VERSION, data }));
  }

  function removeRecord(name: string): Promise<void> {
    return storage.removeItem(prefix + name);
  }

  return { readRecord, readRecords, writeRecord, removeRecord };
}

export type Records = ReturnType<typeof createRecords>;
