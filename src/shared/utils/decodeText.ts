import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** The WHATWG "decode" algorithm: UTF-8, unless a byte order mark names UTF-16. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes);
}
