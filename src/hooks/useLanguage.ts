import { useTranslation } from 'react-i18next';

import type { Language } from '@/i18n/i18n';

/** Returns the language that the screens are showing. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
