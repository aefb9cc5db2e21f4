const PLAIN_NUMBER = /^(\d*)(?:[.,](\d{0,2}))?$/;
const COMMA_GROUPED_NUMBER = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;
// "1.200" alone could be 1.2 or 1,200, so dots group digits only before a decimal comma.
const DOT_GROUPED_NUMBER = /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2})$/;

/**
 * Parses a typed quantity or amount, such as "18,5" or "$1,200.50", into exact hundredths.
 * Returns null when `text` is not a non-negative number with at most two decimal places.
 */
export function parseHundredths(text: string): number | null {
  const digits = text.trim().replace(/^[$€£]\s*|\s*[$€£]$/g, '');
  const match =
    PLAIN_NUMBER.exec(digits) ??
    COMMA_GROUPED_NUMBER.exec(digits) ??
    DOT_GROUPED_NUMBER.exec(digits);
  if (!match || !/\d/.test(digits)) return null;
  const [, whole = '', fraction = ''] = match;
  const hundredths = Number(whole.replace(/[.,]/g, '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(hundredths) ? hundredths : null;
}

/** Converts hundredths to the API's decimal format, such as "18.50". */
export function formatHundredths(hundredths: number): string {
  return (hundredths / 100).toFixed(2);
}
