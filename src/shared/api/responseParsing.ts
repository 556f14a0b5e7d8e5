import { decodeText } from '../utils/decodeText';
import { RequestError, type ApiError, type ApiErrorKind } from './apiError';

interface ErrorBody {
  message?: string;
  typeKey?: string;
  customProperties?: Record<string, unknown>;
  /** Holds the reason for a malformed patch document. */
  value?: { Message?: string };
}

const CONCURRENT_SAVE_CODE = 'TF26071';

const ERROR_KIND_BY_STATUS: Partial<Record<number, ApiErrorKind>> = {
  // The service answers a bad token with 203 and an HTML sign-in page.
  203: 'unauthorized',
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  409: 'conflict',
  412: 'conflict',
  429: 'throttled',
};

/** Returns undefined when `text` is not JSON. Some responses start with a byte order mark. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    return undefined;
  }
}

export function parseJsonBody(status: number, text: string): unknown {
  const body = parseJson(text);
  if (text && body === undefined) {
    throw new RequestError({ kind: 'unexpected', status });
  }
  return body;
}

function getErrorKind(status: number, message = ''): ApiErrorKind {
  if (message.startsWith(CONCURRENT_SAVE_CODE)) {
    return 'conflict';
  }
  return ERROR_KIND_BY_STATUS[status] ?? (status >= 500 ? 'server' : 'badRequest');
}

export function parseErrorResponse(status: number, data?: string | ArrayBuffer | null): ApiError {
  const text = data && typeof data !== 'string' ? decodeText(new Uint8Array(data)) : data;
  const body = parseJson(text ?? '') as ErrorBody | undefined;
  const message = body?.message ?? body?.value?.Message;
  return {
    kind: getErrorKind(status, message),
    status,
    message,
    typeKey: body?.typeKey,
    customProperties: body?.customProperties,
  };
}
