import axios from 'axios';
import { REQUEST_TIMEOUT_MS, RequestError } from '../../../shared/api';
import type { ServiceUrls } from '../../../shared/services';

const GUID_PATTERN = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/i;
const PERSONAL_ACCOUNT_TENANT_ID = '00000000-0000-0000-0000-000000000000';

/** Returns the Entra tenant of `organization`, or undefined if it has none. Sends no token. */
export async function discoverTenantId(
  serviceUrls: ServiceUrls,
  organization: string,
): Promise<string | undefined> {
  const { status, headers } = await axios
    .head(`${serviceUrls.identity}/${encodeURIComponent(organization)}`, {
      timeout: REQUEST_TIMEOUT_MS,
      withCredentials: false,
      // The normal answer is 404.
      validateStatus: null,
    })
    .catch(() => {
      throw new RequestError({ kind: 'network' });
    });

  if (status === 429 || status >= 500) {
    throw new RequestError({ kind: status === 429 ? 'throttled' : 'server', status });
  }
  const tenantId = GUID_PATTERN.exec(String(headers['x-vss-resourcetenant']))?.[0];
  return tenantId === PERSONAL_ACCOUNT_TENANT_ID ? undefined : tenantId;
}
