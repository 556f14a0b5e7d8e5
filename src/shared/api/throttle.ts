import type { AxiosResponse } from 'axios';
import { RequestError } from './apiError';

const DEFAULT_RETRY_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Retry-After holds either a number of seconds or an HTTP date. */
function getRetryDelayMs({ status, headers }: AxiosResponse): number {
  const retryAfter: unknown = headers['retry-after'];
  if (typeof retryAfter !== 'string') {
    return status === 429 ? DEFAULT_RETRY_DELAY_MS : 0;
  }
  const seconds = Number(retryAfter);
  return (Number.isNaN(seconds) ? Date.parse(retryAfter) - Date.now() : seconds * 1000) || 0;
}

/** Postpones requests until the latest Retry-After has passed. The service also sends it on 200. */
export function createThrottle() {
  let resumeAt = 0;

  return {
    recordResponse(response: AxiosResponse): void {
      const delayMs = getRetryDelayMs(response);
      // Recording the present would block every request after the device's clock is set back.
      if (delayMs > 0) {
        resumeAt = Math.max(resumeAt, Date.now() + delayMs);
      }
    },

    /** Rejects with `throttled` instead of waiting longer than `MAX_DELAY_MS`. */
    async waitUntilAllowed(): Promise<void> {
      const delayMs = resumeAt - Date.now();
      if (delayMs > MAX_DELAY_MS) {
        throw new RequestError({ kind: 'throttled' });
      }
      if (delayMs > 0) {
        await new Promise<void>(resolve => setTimeout(resolve, delayMs));
      }
    },
  };
}
