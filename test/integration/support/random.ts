import { createHash } from 'node:crypto';

/** Returns a pseudorandom generator whose sequence depends only on `seed`. */
export function createRandom(seed: string) {
  let counter = 0;
  const getBytes = () => createHash('sha256').update(`${seed}:${counter++}`).digest();
  const getFraction = () => getBytes().readUInt32BE() / 2 ** 32;
  const getInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));

  return {
    /** Returns 32 bytes. */
    getBytes,
    /** `min` and `max` are inclusive. */
    getInteger,
    getBoolean: (probability: number) => getFraction() < probability,
    chooseItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)]!,
  };
}

export type Random = ReturnType<typeof createRandom>;
