import type { Identity } from '../../../shared/api';
import { groupBy } from '../../../shared/utils/groupBy';

/** Identifies a person across sources. Their `id` differs between a search result and a member. */
export function getPersonKey(person: Identity): string {
  return (person.uniqueName || person.id).toLowerCase();
}

/** Keeps the first entry of each person. */
export function deduplicatePeople(people: Identity[]): Identity[] {
  return [...groupBy(people, getPersonKey).values()].flatMap(entries => entries.slice(0, 1));
}

/** A subject descriptor has the form `aad.<base64>`. An identity id is a GUID. */
export function isSubjectDescriptor(id: string): boolean {
  return id.includes('.');
}
