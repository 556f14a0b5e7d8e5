/** Scope names as the service's "New token" form shows them. The first match applies. */
const SCOPE_BY_ROUTE: [RegExp, string][] = [
  [/_apis\/(wit|work)\//, 'Work Items (Read & write)'],
  [/_apis\/(git|policy)\//, 'Code (Read & write)'],
  [/_apis\/build\//, 'Build (Read & execute)'],
  [/_apis\/pipelines\/approvals/, 'Build (Read & execute) + Pipeline Resources (Use)'],
  [/_apis\/release\//, 'Release (Read, write, execute & manage)'],
  [/_apis\/test\//, 'Test Management (Read & write)'],
  [/_apis\/graph\//, 'Graph (Read)'],
  [/_apis\/(projects|teams)/, 'Project and Team (Read)'],
  [/_apis\/(profile|accounts)/, 'User Profile (Read)'],
];

export function getRequiredScope(routeTemplate: string): string | undefined {
  return SCOPE_BY_ROUTE.find(([pattern]) => pattern.test(routeTemplate))?.[1];
}
