import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { Credentials } from '../../../shared/api';
import type { SecretStore } from './secretStore';

/** A PAT is sent as HTTP Basic with an empty user name. */
export function createPatCredentials(secretStore: SecretStore): Credentials {
  async function getAuthorization(): Promise<string> {
    return `Basic ${toBase64(utf8fromStringLoose(`:${await secretStore.readSecret()}`))}`;
  }

  return {
    getAuthorization,
    // A PAT cannot be refreshed, but the user can have entered a new one since the request started.
    refreshAuthorization: async rejectedAuthorization =>
      rejectedAuthorization !== (await getAuthorization()),
  };
}
