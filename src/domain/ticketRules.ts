import { parseHundredths } from './decimals';

export const UNITS = ['t', 'yd3'] as const;

export type Unit = (typeof UNITS)[number];

export const MAX_SCALE_TICKET_NUMBER_LENGTH = 40;
export const DECIMAL_KEY = '.';
export const BACKSPACE_KEY = 'backspace';

const MAX_CAPACITY_RATIO = 1.5;
const KEYPAD_QUANTITY = /^\d{0,3}(\.\d{0,2})?$/;

/** Returns the heaviest accepted load, in hundredths of a ton. */
export function getMaxHundredths(capacityTons: number | string): number {
  return Math.floor(Math.round(Number(capacityTons) * 100) * MAX_CAPACITY_RATIO);
}

export function findQuantityProblem(
  quantityText: string,
  unit: Unit,
  capacityTons: number | string,
): 'missing' | 'overCapacity' | null {
  const hundredths = parseHundredths(quantityText);
  if (!hundredths) return 'missing';
  return unit === 't' && hundredths > getMaxHundredths(capacityTons) ? 'overCapacity' : null;
}

/** Returns `text` after a keypad press. A key that would make an invalid quantity is ignored. */
export function applyKeypadKey(text: string, key: string): string {
  if (key === BACKSPACE_KEY) return text.slice(0, -1);
  const nextText = (text + key).replace(/^0(?=\d)/, '').replace(/^\./, '0.');
  return KEYPAD_QUANTITY.test(nextText) ? nextText : text;
}

/** Returns the time to record for a dump, which must follow the load even if the clock was reset. */
export function getDumpTime(loadedAt: number, at: number): number {
  return Math.max(at, loadedAt + 1000);
}
