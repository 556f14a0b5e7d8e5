import { toList } from '../core/paging';
import { PEOPLE, toIdentityRef, type Person } from '../core/people';
import {
  createRouter,
  getOrganization,
  IDENTITY_API,
  requirePreviewVersion,
} from '../core/routing';
import { ServiceError } from '../core/serviceError';

/** A graph subject carries no identity id. Its `originId` is the directory's own. */
function toGraphUser(person: Person, organizationName: string) {
  const { descriptor, displayName, uniqueName, _links } = toIdentityRef(person, organizationName);
  return {
    subjectKind: 'user',
    origin: 'aad',
    originId: person.profileId,
    principalName: uniqueName,
    mailAddress: uniqueName,
    descriptor,
    displayName,
    _links,
  };
}

function matchesPrefix({ displayName, uniqueName }: Person, prefix: string): boolean {
  return [displayName, uniqueName, ...displayName.split(' ')].some(name =>
    name.toLowerCase().startsWith(prefix.toLowerCase()),
  );
}

export const peopleRoutes = createRouter();

peopleRoutes.post(`${IDENTITY_API}/graph/subjectquery`, async context => {
  requirePreviewVersion(context);
  const { query } = await context.req.json<{ query?: string }>();
  if (!query) {
    throw new ServiceError(400, 'ArgumentException', 'The query must not be empty.');
  }
  const { name } = getOrganization(context);
  const people = PEOPLE.filter(person => matchesPrefix(person, query));
  return context.json(toList(people.map(person => toGraphUser(person, name))));
});

peopleRoutes.get(`${IDENTITY_API}/graph/storagekeys/:descriptor`, context => {
  const descriptor = context.req.param('descriptor');
  const person = PEOPLE.find(candidate => candidate.descriptor === descriptor);
  if (!person) {
    const message = `The subject ${descriptor} was not found.`;
    throw new ServiceError(404, 'GraphSubjectNotFoundException', message);
  }
  return context.json({ value: person.id });
});

peopleRoutes.get(`${IDENTITY_API}/identities`, context => {
  const identityIds = context.req.query('identityIds')?.toLowerCase().split(',') ?? [];
  const identities = identityIds.map(id => {
    const person = PEOPLE.find(candidate => candidate.id === id);
    return person ? { id, providerDisplayName: person.displayName, isActive: true } : null;
  });
  return context.json(toList(identities));
});
