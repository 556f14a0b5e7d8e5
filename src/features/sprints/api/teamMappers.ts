import type { StateCategory } from '../../workItems';
import type { BacklogLevel, TeamReference, TeamSettings } from '../model/team';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const BUG_TYPE = 'Bug';

/** `path` omits the project: it is "\Sprint 1", and empty or absent at the root. */
interface RelativeIterationResponse {
  path?: string | null;
}

export interface TeamSettingsResponse {
  backlogIteration?: RelativeIterationResponse | null;
  defaultIteration?: RelativeIterationResponse | null;
  bugsBehavior: 'off' | 'asRequirements' | 'asTasks';
  workingDays?: string[];
}

export interface TeamFieldValuesResponse {
  defaultValue?: string | null;
  values?: { value: string; includeChildren?: boolean }[];
}

interface BacklogLevelResponse {
  id: string;
  name: string;
  rank: number;
  workItemTypes: { name: string }[];
  defaultWorkItemType: { name: string };
}

export interface BacklogConfigurationResponse {
  taskBacklog: BacklogLevelResponse;
  requirementBacklog: BacklogLevelResponse;
  portfolioBacklogs?: BacklogLevelResponse[];
  hiddenBacklogs?: string[];
  backlogFields: { typeFields: { Order: string; Effort?: string } };
  workItemTypeMappedStates: { workItemTypeName: string; states: Record<string, StateCategory> }[];
}

interface TeamResponses {
  settings: TeamSettingsResponse;
  fieldValues: TeamFieldValuesResponse;
  backlogs: BacklogConfigurationResponse;
}

function mapIterationPath(project: string, iteration?: RelativeIterationResponse | null): string {
  return [project, ...(iteration?.path?.split('\\') ?? [])].filter(Boolean).join('\\');
}

/** A level lists the types of the process. Where bugs belong is the team's own choice. */
function mapTypes(levels: BacklogLevelResponse[], includesBugs: boolean): string[] {
  const types = levels
    .flatMap(level => level.workItemTypes.map(type => type.name))
    .filter(type => type !== BUG_TYPE);
  return includesBugs ? [...types, BUG_TYPE] : types;
}

function mapBacklogTypes({ settings, backlogs }: TeamResponses) {
  const { taskBacklog, requirementBacklog, portfolioBacklogs = [], hiddenBacklogs = [] } = backlogs;
  // The Basic process has no bugs, whatever the team's setting says.
  const hasBugs = backlogs.workItemTypeMappedStates.some(
    ({ workItemTypeName }) => workItemTypeName === BUG_TYPE,
  );
  const bugsBehavior = hasBugs ? settings.bugsBehavior : 'off';

  const backlogLevels = [requirementBacklog, ...portfolioBacklogs]
    .filter(level => !hiddenBacklogs.includes(level.id))
    .sort((left, right) => left.rank - right.rank)
    .map((level): BacklogLevel => ({
      name: level.name,
      types: mapTypes([level], level === requirementBacklog && bugsBehavior === 'asRequirements'),
      defaultType: level.defaultWorkItemType.name,
    }));
  return {
    backlogLevels,
    sprintTypes: mapTypes([requirementBacklog, taskBacklog], bugsBehavior !== 'off'),
    taskTypes: mapTypes([taskBacklog], bugsBehavior === 'asTasks'),
  };
}

export function mapTeamSettings(team: TeamReference, responses: TeamResponses): TeamSettings {
  const { settings, fieldValues, backlogs } = responses;
  const backlogIterationPath = mapIterationPath(team.project, settings.backlogIteration);
  const defaultIterationPath = mapIterationPath(team.project, settings.defaultIteration);
  const isDefaultInBacklog = defaultIterationPath.startsWith(`${backlogIterationPath}\\`);

  return {
    ...team,
    ...mapBacklogTypes(responses),
    areas: (fieldValues.values ?? []).map(({ value, includeChildren = false }) => ({
      path: value,
      includesChildren: includeChildren,
    })),
    defaultAreaPath: fieldValues.defaultValue ?? team.project,
    backlogIterationPath,
    // An item created outside the backlog iteration would not appear on the team's board.
    defaultIterationPath: isDefaultInBacklog ? defaultIterationPath : backlogIterationPath,
    workingWeekdays: WEEKDAYS.flatMap((weekday, index) =>
      settings.workingDays?.includes(weekday) ? [index] : [],
    ),
    stateCategories: Object.fromEntries(
      backlogs.workItemTypeMappedStates.map(type => [type.workItemTypeName, type.states]),
    ),
    orderField: backlogs.backlogFields.typeFields.Order,
    effortField: backlogs.backlogFields.typeFields.Effort,
  };
}
