import type { WorkItemType } from '../../model/process';

/** The backlog levels, from the top. A process can lack one: Basic has no features. */
const BACKLOG_CATEGORIES = [
  'Microsoft.EpicCategory',
  'Microsoft.FeatureCategory',
  'Microsoft.RequirementCategory',
  'Microsoft.TaskCategory',
];

/** Returns the type one backlog level below `parentTypeName`, and otherwise the task type. */
export function getDefaultType(
  types: WorkItemType[],
  parentTypeName?: string,
): WorkItemType | undefined {
  const creatableTypes = types.filter(({ isCreatable }) => isCreatable);
  const parentType = types.find(({ name }) => name === parentTypeName);
  const parentLevel = BACKLOG_CATEGORIES.findIndex(name => parentType?.categories.includes(name));
  const lowerCategories = parentLevel === -1 ? [] : BACKLOG_CATEGORIES.slice(parentLevel + 1);

  const [type] = [...lowerCategories, 'Microsoft.TaskCategory'].flatMap(category =>
    creatableTypes.filter(
      // A team that plans bugs as requirements has Bug in that category too.
      ({ categories }) =>
        categories.includes(category) && !categories.includes('Microsoft.BugCategory'),
    ),
  );
  return type ?? creatableTypes[0];
}
