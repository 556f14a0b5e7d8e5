import { RequestError, type ApiErrorKind } from './apiError';
import type { ApiRequest, Exchange } from './httpTypes';

export const REQUEST_TIMEOUT_MS = 30_000;

interface AttemptControls {
  signal: AbortSignal;
  /** Restarts the timeout. A transfer calls it on progress. */
  restartTimeout: () => void;
}

export interface AttemptRunner {
  /** Runs one HTTP attempt. Rejects with `timeout`, `aborted` or `network` if no response came. */
  runAttempt<Response extends { status: number }>(
    request: ApiRequest,
    send: (controls: AttemptControls) => Promise<Response>,
  ): Promise<Response>;
  close(): void;
}

/**
 * Owns the timeout and cancellation of attempts. It keeps its own timer because Android reports
 * the native timeout as a network error, and applies it to the whole of an upload.
 */
export function createAttemptRunner(onExchange?: (exchange: Exchange) => void): AttemptRunner {
  const pendingControllers = new Set<AbortController>();
  let isClosed = false;

  return {
    async runAttempt({ method, host = 'devOps', path, signal }, send) {
      if (isClosed || signal?.aborted) {
        throw new RequestError({ kind: 'aborted' });
      }
      const controller = new AbortController();
      const startedAt = Date.now();
      let timer: ReturnType<typeof setTimeout> | undefined;
      let abortKind: ApiErrorKind = 'aborted';

      const abortAttempt = () => controller.abort();

      function restartTimeout() {
        clearTimeout(timer);
        if (pendingControllers.has(controller)) {
          timer = setTimeout(() => {
            abortKind = 'timeout';
            abortAttempt();
          }, REQUEST_TIMEOUT_MS);
        }
      }

      function reportOutcome(outcome: Exchange['outcome']) {
        const durationMs = Date.now() - startedAt;
        onExchange?.({ method, host, routeTemplate: path.template, outcome, durationMs });
      }

      pendingControllers.add(controller);
      signal?.addEventListener('abort', abortAttempt);
      restartTimeout();
      try {
        const response = await send({ signal: controller.signal, restartTimeout });
        reportOutcome(response.status);
        return response;
      } catch {
        const kind = controller.signal.aborted ? abortKind : 'network';
        reportOutcome(kind);
        throw new RequestError({ kind });
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abortAttempt);
        pendingControllers.delete(controller);
      }
    },

    close() {
      isClosed = true;
      pendingControllers.forEach(controller => controller.abort());
    },
  };
}
