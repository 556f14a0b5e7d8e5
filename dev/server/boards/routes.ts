import { toList } from '../core/paging';
import {
  createRouter,
  findByIdOrName,
  getProject,
  getTeam,
  TEAM_API,
  type RouteContext,
} from '../core/routing';
import { ServiceError } from '../core/serviceError';
import type { Iteration } from '../workItems/classification';
import { toBacklogConfiguration } from './backlogs';
import { getBoards, toBoardResponse } from './boards';
import { getTeamFixture } from './teamFixtures';
import {
  listTeamIterations,
  toCapacities,
  toDateRanges,
  toIterationResponse,
  toTeamFieldValues,
  toTeamSettings,
} from './teamSettings';

const SETTINGS_API = `${TEAM_API}/work/teamsettings`;

function getIteration(context: RouteContext): Iteration {
  const iterationId = context.req.param('iterationId');
  const iterations = listTeamIterations(getTeam(context), getProject(context));
  const iteration = iterations.find(({ id }) => id === iterationId);
  if (!iteration) {
    const message = `The team has no iteration with the id ${iterationId}.`;
    throw new ServiceError(404, 'IterationNotFoundException', message);
  }
  return iteration;
}

export const boardRoutes = createRouter();

boardRoutes.get(`${TEAM_API}/work/boards/:board`, context => {
  const team = getTeam(context);
  const boards = getBoards(getProject(context)).filter(board => board.team === team);
  const board = findByIdOrName(boards, context.req.param('board'));
  if (!board) {
    throw new ServiceError(404, 'BoardDoesNotExistException', 'The board does not exist.');
  }
  return context.json(toBoardResponse(board));
});

boardRoutes.get(`${TEAM_API}/work/backlogconfiguration`, context =>
  context.json(toBacklogConfiguration(getTeam(context), getProject(context))),
);

boardRoutes.get(SETTINGS_API, context =>
  context.json(toTeamSettings(getTeam(context), getProject(context))),
);

boardRoutes.get(`${SETTINGS_API}/teamfieldvalues`, context =>
  context.json(toTeamFieldValues(getTeam(context), getProject(context))),
);

boardRoutes.get(`${SETTINGS_API}/iterations`, context => {
  const iterations = listTeamIterations(getTeam(context), getProject(context));
  return context.json(toList(iterations.map(toIterationResponse)));
});

boardRoutes.get(`${SETTINGS_API}/iterations/:iterationId/capacities`, context =>
  context.json(toCapacities(getTeam(context), getProject(context), getIteration(context))),
);

boardRoutes.get(`${SETTINGS_API}/iterations/:iterationId/teamdaysoff`, context => {
  const { daysOff } = getTeamFixture(getTeam(context));
  return context.json({ daysOff: toDateRanges(getIteration(context), daysOff) });
});
