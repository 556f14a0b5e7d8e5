import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import { PEOPLE, type Person } from '../core/people';

export const LIFETIME_MS_BY_KIND = {
  code: 10 * millisecondsInMinute,
  access: millisecondsInHour,
  refresh: 90 * millisecondsInDay,
};

type TokenKind = keyof typeof LIFETIME_MS_BY_KIND;

interface TokenClaims {
  person: Person;
  tenantId: string;
}

/** A token carries its own claims, so that a sign-in survives a restart of the server. */
export function issueToken(kind: TokenKind, { person, tenantId }: TokenClaims): string {
  const expiresAt = Date.now() + LIFETIME_MS_BY_KIND[kind];
  return [`dev-${kind}`, person.alias, tenantId, expiresAt, randomUUID()].join('.');
}

/** Returns undefined unless `token` is an unexpired token of `kind`. */
export function readToken(kind: TokenKind, token = ''): TokenClaims | undefined {
  const [prefix, alias, tenantId = '', expiresAt] = token.split('.');
  const person = PEOPLE.find(candidate => candidate.alias === alias);
  const isValid = prefix === `dev-${kind}` && Number(expiresAt) > Date.now();
  return person && isValid ? { person, tenantId } : undefined;
}
