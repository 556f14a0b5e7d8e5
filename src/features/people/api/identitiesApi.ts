import {
  apiPath,
  baseApi,
  createQueryFn,
  mapIdentity,
  readQuery,
  type HttpClient,
  type Identity,
  type IdentityResponse,
  type ListResponse,
  type OperationContext,
} from '../../../shared/api';
import { membersApi } from './membersApi';

interface GraphUserResponse extends Pick<IdentityResponse, 'displayName' | '_links'> {
  descriptor: string;
  principalName?: string;
  mailAddress?: string;
}

interface IdentityRecordResponse {
  id: string;
  providerDisplayName: string;
  customDisplayName?: string;
}

interface DisplayNamesArgument {
  project: string;
  identityIds: string[];
}

/** The graph returns no identity id, so each result's `id` is its subject descriptor. */
async function searchPeople(client: HttpClient, searchText: string): Promise<Identity[]> {
  const { value: users } = await client.post<ListResponse<GraphUserResponse>>(
    apiPath`/_apis/graph/subjectquery`,
    { query: searchText, subjectKind: ['User'] },
    { host: 'identity', params: { 'api-version': '7.1-preview.1' } },
  );
  return users.map(user =>
    mapIdentity({
      ...user,
      id: user.descriptor,
      uniqueName: user.principalName ?? user.mailAddress,
    }),
  );
}

async function fetchIdentityId(client: HttpClient, descriptor: string): Promise<string> {
  const storageKey = await client.get<{ value: string }>(
    apiPath`/_apis/graph/storagekeys/${descriptor}`,
    { host: 'identity' },
  );
  return storageKey.value;
}

async function fetchIdentities(client: HttpClient, identityIds: string[]) {
  if (identityIds.length === 0) {
    return [];
  }
  const records = await client.getList<IdentityRecordResponse | null>(apiPath`/_apis/identities`, {
    host: 'identity',
    params: { identityIds: identityIds.join(',') },
  });
  return records
    .filter(record => record !== null)
    .map(record => ({
      id: record.id,
      displayName: record.customDisplayName ?? record.providerDisplayName,
    }));
}

/**
 * Looks among the project's members first, because the identities route needs a scope that many
 * tokens lack. An id that neither source resolves is absent from the result.
 */
async function fetchDisplayNames(
  client: HttpClient,
  { project, identityIds }: DisplayNamesArgument,
  context: OperationContext,
): Promise<Record<string, string>> {
  const { listProjectMembers } = membersApi.endpoints;
  const members = await readQuery(context, listProjectMembers, project).catch(() => []);
  const matchingMembers = members.filter(member => identityIds.includes(member.id));
  const otherIds = identityIds.filter(id => !matchingMembers.some(member => member.id === id));
  const otherPeople = await fetchIdentities(client, otherIds).catch(() => []);
  return Object.fromEntries(
    [...matchingMembers, ...otherPeople].map(person => [person.id, person.displayName]),
  );
}

export const identitiesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    searchPeople: build.query<Identity[], string>({ queryFn: createQueryFn(searchPeople) }),
    getIdentityId: build.query<string, string>({ queryFn: createQueryFn(fetchIdentityId) }),
    getDisplayNames: build.query<Record<string, string>, DisplayNamesArgument>({
      queryFn: createQueryFn(fetchDisplayNames),
    }),
  }),
});

export const { useSearchPeopleQuery, useGetDisplayNamesQuery } = identitiesApi;
