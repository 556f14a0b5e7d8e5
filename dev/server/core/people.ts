import peopleFixture from '../fixtures/people.json';
import { createGuid } from './guid';

export interface Person {
  /** The name by which fixtures refer to the person. */
  alias: string;
  /** The identity id within organizations. It differs from `profileId`, as a guest's does. */
  id: string;
  profileId: string;
  descriptor: string;
  displayName: string;
  uniqueName: string;
}

export const PEOPLE: Person[] = peopleFixture.map(({ alias, displayName }) => ({
  alias,
  displayName,
  id: createGuid(`identity/${alias}`),
  profileId: createGuid(`profile/${alias}`),
  descriptor: `aad.${Buffer.from(createGuid(`descriptor/${alias}`)).toString('base64url')}`,
  uniqueName: `${alias}@northwind.example`,
}));

/** The author of system comments, and the requester of triggered runs. */
export const SERVICE_IDENTITY = {
  id: createGuid('identity/service'),
  displayName: 'Microsoft.VisualStudio.Services.TFS',
};

export function getPerson(alias: string): Person {
  const person = PEOPLE.find(candidate => candidate.alias === alias);
  if (!person) {
    throw new Error(`people.json has no alias "${alias}".`);
  }
  return person;
}

export function toIdentityRef(person: Person, organizationName: string) {
  const { id, descriptor, displayName, uniqueName } = person;
  const imageUrl = `https://dev.azure.com/${organizationName}/_apis/GraphProfile/MemberAvatars/${descriptor}`;
  return {
    id,
    descriptor,
    displayName,
    uniqueName,
    imageUrl,
    _links: { avatar: { href: imageUrl } },
  };
}
