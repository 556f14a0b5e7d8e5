import { quoteWiqlString } from '../../workItems';
import type { TeamSettings } from '../model/team';

interface TeamWiqlOptions {
  types: string[];
  states: string[];
  /** Further WIQL conditions, all of which must hold. */
  conditions: string[];
  /** Defaults to the backlog order. */
  orderBy?: string;
}

function formatList(values: string[]): string {
  return `(${values.map(quoteWiqlString).join(', ')})`;
}

/** Returns a query for work items in the areas of `team`, which must have at least one. */
export function buildTeamWiql(team: TeamSettings, options: TeamWiqlOptions): string {
  const { types, states, conditions, orderBy = `[${team.orderField}] ASC` } = options;
  const areaConditions = team.areas.map(
    ({ path, includesChildren }) =>
      `[System.AreaPath] ${includesChildren ? 'UNDER' : '='} ${quoteWiqlString(path)}`,
  );
  const filter = [
    '[System.TeamProject] = @project',
    `(${areaConditions.join(' OR ')})`,
    `[System.WorkItemType] IN ${formatList(types)}`,
    `[System.State] IN ${formatList(states)}`,
    ...conditions,
  ].join(' AND ');

  return `SELECT [System.Id] FROM WorkItems WHERE ${filter} ORDER BY ${orderBy}, [System.Id] ASC`;
}
