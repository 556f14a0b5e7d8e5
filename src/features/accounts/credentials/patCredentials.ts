import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { Credentials } from '../../../shared/api';

/** A PAT is sent as HTTP Basic with an empty user name, and cannot be refreshed. */
export function createPatCredentials(token: Promise<string | null>): Credentials {
  return {
    getAuthorization: async () => `Basic ${toBase64(utf8fromStringLoose(`:${await token}`))}`,
    refreshAuthorization: () => Promise.resolve(false),
  };
}
