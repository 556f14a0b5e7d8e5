import { apiPath, type HttpClient } from '../../../shared/api';

interface ProfileResponse {
  id: string;
  publicAlias: string;
  displayName?: string;
  emailAddress?: string;
}

export function fetchProfile(client: HttpClient): Promise<ProfileResponse> {
  return client.get(apiPath`/_apis/profile/profiles/me`, { host: 'globalIdentity' });
}

/** Returns lower-case names. The service calls an organization an account. */
export async function fetchOrganizationNames(
  client: HttpClient,
  memberId: string,
): Promise<string[]> {
  const organizations = await client.getList<{ accountName: string }>(apiPath`/_apis/accounts`, {
    host: 'globalIdentity',
    params: { memberId },
  });
  return organizations.map(({ accountName }) => accountName.toLowerCase());
}

/** Returns the token's user once it is certain that the token can also list projects. */
export async function verifyOrganizationAccess(client: HttpClient) {
  const [user] = await Promise.all([
    client.getAuthenticatedUser(),
    client.getList(apiPath`/_apis/projects`, { params: { $top: 1 } }),
  ]);
  return user;
}
