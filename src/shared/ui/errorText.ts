import type { TFunction } from 'i18next';
import { toApiError, type ApiErrorKind } from '../api';

export interface ErrorText {
  message: string;
  /** The service's own reason, or advice when it gave none. */
  reason?: string;
}

const ADVICE_KEYS: Partial<Record<ApiErrorKind, 'checkConnection' | 'tryAgainSoon'>> = {
  network: 'checkConnection',
  timeout: 'checkConnection',
  server: 'tryAgainSoon',
};

export function getErrorText(error: unknown, t: TFunction): ErrorText {
  const { kind, message, missingScope } = toApiError(error);
  const adviceKey = ADVICE_KEYS[kind];
  const advice = adviceKey && t(adviceKey);

  return {
    message: t(`errors.${kind}`),
    reason: missingScope ? t('missingScope', { scope: missingScope }) : (message ?? advice),
  };
}
