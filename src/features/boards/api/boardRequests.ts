import { apiPath, type HttpClient } from '../../../shared/api';
import { buildTeamWiql, listStates, type BacklogLevel, type TeamSettings } from '../../sprints';
import {
  fetchWorkItemIds,
  fetchWorkItems,
  quoteWiqlString,
  type StateCategory,
  type WorkItem,
} from '../../workItems';
import type { Board } from '../model/board';
import { mapBoardDefinition, type BoardResponse } from './boardMappers';

export interface BoardRequest {
  team: TeamSettings;
  level: BacklogLevel;
}

interface CardQuery {
  categories: StateCategory[];
  maxCount: number;
  conditions?: string[];
  orderBy?: string;
}

/** Separate queries, so that a long backlog or history cannot displace the work in progress. */
const CARD_QUERIES: CardQuery[] = [
  { categories: ['Proposed'], maxCount: 1000 },
  { categories: ['InProgress', 'Resolved'], maxCount: 1000 },
  {
    categories: ['Completed'],
    maxCount: 400,
    // The service's own boards hide completed items after the same time.
    conditions: ['[System.ChangedDate] >= @Today - 183'],
    orderBy: '[System.ChangedDate] DESC',
  },
];

async function fetchCardIds(client: HttpClient, { team, level }: BoardRequest, query: CardQuery) {
  const { categories, maxCount, conditions = [], orderBy } = query;
  const states = listStates(team, level.types, categories);
  if (states.length === 0) {
    return { ids: [], truncatedStates: [] };
  }
  const backlogCondition = `[System.IterationPath] UNDER ${quoteWiqlString(team.backlogIterationPath)}`;
  const wiql = buildTeamWiql(team, {
    types: level.types,
    states,
    conditions: [backlogCondition, ...conditions],
    orderBy,
  });
  const ids = await fetchWorkItemIds(client, { project: team.project, wiql, top: maxCount + 1 });
  return { ids: ids.slice(0, maxCount), truncatedStates: ids.length > maxCount ? states : [] };
}

/** An item has no rank until someone reorders the backlog. The service lists such items last. */
function sortByBacklogOrder(workItems: WorkItem[], orderField: string): WorkItem[] {
  const getRank = ({ fields }: WorkItem) => Number(fields[orderField] ?? Number.MAX_VALUE);
  return [...workItems].sort((left, right) => getRank(left) - getRank(right) || left.id - right.id);
}

/** No route returns the cards of a board, so they are queried from the team's settings. */
export async function fetchBoard(client: HttpClient, request: BoardRequest): Promise<Board> {
  const { project, teamId, orderField, effortField } = request.team;
  const [response, ...results] = await Promise.all([
    client.get<BoardResponse>(
      apiPath`/${project}/${teamId}/_apis/work/boards/${request.level.name}`,
    ),
    ...CARD_QUERIES.map(query => fetchCardIds(client, request, query)),
  ]);
  const definition = mapBoardDefinition(response);
  const { column, isDone, lane } = definition.fields;

  const workItems = await fetchWorkItems(client, {
    project,
    ids: results.flatMap(result => result.ids),
    extraFields: [column, isDone, lane, orderField, ...(effortField ? [effortField] : [])],
  });
  return {
    ...definition,
    workItems: sortByBacklogOrder(workItems, orderField),
    truncatedStates: results.flatMap(result => result.truncatedStates),
  };
}
