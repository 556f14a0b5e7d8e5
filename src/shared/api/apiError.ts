export type ApiErrorKind =
  | 'unauthorized'
  | 'forbidden'
  | 'notFound'
  | 'conflict'
  | 'throttled'
  | 'badRequest'
  | 'server'
  | 'timeout'
  | 'network'
  | 'aborted'
  | 'unexpected';

/** A failed request as a serializable value. Unlike an `AxiosError`, it holds no token. */
export interface ApiError {
  kind: ApiErrorKind;
  status?: number;
  /** The service's own reason. */
  message?: string;
  /** The service's exception name, such as `RuleValidationException`. */
  typeKey?: string;
  customProperties?: Record<string, unknown>;
  /** Set when the token is valid but lacks this scope. */
  missingScope?: string;
}

/** Carries an `ApiError` through request code. Endpoints unwrap it with `toApiError`. */
export class RequestError extends Error {
  readonly apiError: ApiError;

  constructor(apiError: ApiError) {
    super(`Request failed: kind=${apiError.kind}, status=${apiError.status ?? 'none'}`);
    this.apiError = apiError;
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof RequestError) {
    return error.apiError;
  }
  const isApiError = typeof error === 'object' && error !== null && 'kind' in error;
  return isApiError ? (error as ApiError) : { kind: 'unexpected' };
}

/** True when repeating the same request may succeed. */
export function isTransientError(error: unknown): boolean {
  return ['server', 'timeout', 'throttled'].includes(toApiError(error).kind);
}
