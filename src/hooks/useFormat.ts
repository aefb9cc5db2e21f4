import { useTranslation } from 'react-i18next';

import { getFormatter, type Formatter } from '@/i18n/formatter';

/** Returns the date, number and money formats of the current language. */
export function useFormat(): Formatter {
  return getFormatter(useTranslation().i18n.language);
}
