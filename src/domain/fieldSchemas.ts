import * as z from 'zod/mini';

import { parseHundredths } from './decimals';

// Each message is a translation key, which the form fields translate.

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 1000;

export function createTextSchema(maxLength: number, requiredMessage = 'common.field.required') {
  return z
    .string()
    .check(
      z.trim(),
      z.minLength(1, requiredMessage),
      z.maxLength(maxLength, 'common.field.tooLong'),
    );
}

/** Parses a typed number into hundredths from 1 to `max`. */
export function createHundredthsSchema(message: string, max = Infinity, tooLargeMessage = message) {
  return z.pipe(
    z.pipe(z.string(), z.transform(parseHundredths)),
    z.number(message).check(z.positive(message), z.lte(max, tooLargeMessage)),
  );
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const emailSchema = z.pipe(
  z.string().check(z.trim(), z.toLowerCase()),
  z.email('common.field.invalidEmail'),
);
