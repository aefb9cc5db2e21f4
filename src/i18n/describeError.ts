import { ApiError, NetworkError } from '@/services/api/errors';

import { i18n } from './i18n';

// For replies without an error code, such as a proxy's.
const KEYS_BY_STATUS = {
  401: 'errors.unauthenticated',
  403: 'errors.forbidden',
  404: 'errors.not_found',
  408: 'errors.network',
  413: 'errors.too_large',
  429: 'errors.rate_limited',
} as const;

function describeStatus(status: number): string {
  if (status in KEYS_BY_STATUS)
    return i18n.t(KEYS_BY_STATUS[status as keyof typeof KEYS_BY_STATUS]);
  return i18n.t(status >= 500 ? 'errors.server' : 'errors.unknown');
}

/** Returns the sentence that a user sees for `error`. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError) return i18n.t('errors.network');
  if (!(error instanceof ApiError)) return i18n.t('errors.unknown');
  return i18n.t(`errors.${error.code}`, {
    defaultValue: describeStatus(error.status),
    replace: error.params,
  });
}
