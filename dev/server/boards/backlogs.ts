import type { Project, Team } from '../core/organizations';
import { getProcess, type WorkItemType } from '../workItems/processes';
import { getTeamFixture } from './teamFixtures';

export const REQUIREMENT_CATEGORY = 'Microsoft.RequirementCategory';
export const BUG_CATEGORY = 'Microsoft.BugCategory';

/** From the lowest level to the highest. */
const LEVEL_CATEGORIES = [
  'Microsoft.TaskCategory',
  REQUIREMENT_CATEGORY,
  'Microsoft.FeatureCategory',
  'Microsoft.EpicCategory',
];

const IRREGULAR_LEVEL_NAMES: Record<string, string> = {
  'User Story': 'Stories',
  'Product Backlog Item': 'Backlog items',
};

export interface BacklogLevel {
  /** The category of `type`. */
  id: string;
  name: string;
  type: WorkItemType;
}

export function listCategoryTypes(project: Project, category: string): WorkItemType[] {
  return getProcess(project).types.filter(type => type.category === category);
}

/** The task level is first. */
export function listBacklogLevels(project: Project): BacklogLevel[] {
  return LEVEL_CATEGORIES.flatMap(id =>
    listCategoryTypes(project, id).map(type => ({
      id,
      name: IRREGULAR_LEVEL_NAMES[type.name] ?? `${type.name}s`,
      type,
    })),
  );
}

/** Backlogs and boards know nothing of removed states. */
export function listBacklogStates(type: WorkItemType) {
  return type.states.filter(state => state.category !== 'Removed');
}

/** The levels never list bugs here, so a client has to apply `bugsBehavior` itself. */
export function toBacklogConfiguration(team: Team, project: Project) {
  const { orderField, effortField } = getProcess(project);
  const { bugsBehavior, hiddenBacklogs = [] } = getTeamFixture(team);
  const levels = listBacklogLevels(project);
  const types = [...levels.map(level => level.type), ...listCategoryTypes(project, BUG_CATEGORY)];
  const [taskBacklog, requirementBacklog, ...portfolioBacklogs] = levels.map((level, index) => ({
    id: level.id,
    name: level.name,
    rank: index + 1,
    workItemTypes: [{ name: level.type.name }],
    defaultWorkItemType: { name: level.type.name },
  }));

  return {
    taskBacklog,
    requirementBacklog,
    portfolioBacklogs: portfolioBacklogs.toReversed(),
    hiddenBacklogs,
    bugsBehavior,
    backlogFields: { typeFields: { Order: orderField, Effort: effortField } },
    workItemTypeMappedStates: types.map(type => ({
      workItemTypeName: type.name,
      states: Object.fromEntries(
        listBacklogStates(type).map(state => [state.name, state.category]),
      ),
    })),
  };
}
