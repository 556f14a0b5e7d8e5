import { RequestError } from './apiError';
import { apiPath } from './apiPath';
import type { ApiRequest } from './httpTypes';
import type { Identity } from './identity';
import { getWebUrl } from './organizationUrls';

export interface ConnectionDataResponse {
  authenticatedUser: {
    id: string;
    subjectDescriptor?: string;
    providerDisplayName: string;
    customDisplayName?: string;
    properties?: { Account?: { $value: string } };
  };
}

const ANONYMOUS_USER_ID = 'aaaaaaaa-aaaa-aaaa-aaaa-aaaaaaaaaaaa';

/** The one route that accepts every valid token, whatever its scopes. */
export const CONNECTION_DATA_REQUEST: ApiRequest = {
  method: 'GET',
  path: apiPath`/_apis/connectionData`,
  params: { 'api-version': '7.1-preview.1' },
};

/** Throws for the anonymous user, which an organization with public projects gives a bad token. */
export function mapAuthenticatedUser(
  { authenticatedUser: user }: ConnectionDataResponse,
  organization: string,
): Identity {
  if (user.id === ANONYMOUS_USER_ID) {
    throw new RequestError({ kind: 'unauthorized' });
  }
  return {
    id: user.id,
    displayName: user.customDisplayName ?? user.providerDisplayName,
    uniqueName: user.properties?.Account?.$value ?? '',
    imageUrl:
      user.subjectDescriptor &&
      getWebUrl(organization, apiPath`/_apis/GraphProfile/MemberAvatars/${user.subjectDescriptor}`),
  };
}
