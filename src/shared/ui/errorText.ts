import type { TFunction } from 'i18next';
import { toApiError } from '../api';

export interface ErrorText {
  message: string;
  /** The service's own reason, or advice when it gave none. */
  reason?: string;
}

export function getErrorText(error: unknown, t: TFunction): ErrorText {
  const { kind, message, missingScope } = toApiError(error);
  const advice = kind === 'network' || kind === 'timeout' ? t('checkConnection') : undefined;

  return {
    message: t(`errors.${kind}`),
    reason: missingScope ? t('missingScope', { scope: missingScope }) : (message ?? advice),
  };
}
