import * as v from 'valibot';
import { compareText } from '../../../shared/utils/compareText';

const organizationSchema = v.object({
  /** Lower case. */
  name: v.string(),
  /** Set when the user typed the name. The service can omit organizations of other tenants. */
  isUnlisted: v.optional(v.boolean()),
  /** Kept per organization, because one tenant can refuse a sign-in that another accepts. */
  isTokenRejected: v.optional(v.boolean()),
});

export const accountSchema = v.object({
  id: v.string(),
  kind: v.picklist(['oauth', 'pat']),
  displayName: v.fallback(v.string(), ''),
  email: v.fallback(v.string(), ''),
  avatarUrl: v.optional(v.fallback(v.string(), '')),
  /** The id by which the service lists the organizations of an OAuth account. */
  memberId: v.optional(v.string()),
  /** The key of the account's secret in secure storage. */
  tokenRef: v.string(),
  /** A PAT account has exactly one. */
  organizations: v.array(organizationSchema),
  /** Absent until an OAuth account has chosen an organization. */
  activeOrg: v.optional(v.string()),
});

export type Account = v.InferOutput<typeof accountSchema>;
export type Organization = v.InferOutput<typeof organizationSchema>;

export function findOrganization(account: Account, organizationName: string | undefined) {
  return account.organizations.find(({ name }) => name === organizationName);
}

export function needsSignIn(account: Account, organizationName = account.activeOrg): boolean {
  return findOrganization(account, organizationName)?.isTokenRejected ?? false;
}

/** Returns the listed organizations, plus the active one and those that the user typed. */
export function mergeOrganizations(account: Account, listedNames: string[]): Organization[] {
  const keptNames = account.organizations
    .filter(({ name, isUnlisted }) => isUnlisted || name === account.activeOrg)
    .map(({ name }) => name);

  return [...new Set([...listedNames, ...keptNames])]
    .sort(compareText)
    .map(name => findOrganization(account, name) ?? { name });
}

/** Returns the first account that has the organization, preferring one whose token works. */
export function findAccountForOrganization(accounts: Account[], organizationName: string) {
  const members = accounts.filter(account => findOrganization(account, organizationName));
  return members.find(account => !needsSignIn(account, organizationName)) ?? members[0];
}
