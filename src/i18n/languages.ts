import type { Language } from './i18n';

/** Each language is named in itself, so that its readers find it from any other. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];
