import type { Project } from '../core/organizations';
import { ServiceError } from '../core/serviceError';
import processesFixture from '../fixtures/workItems/processes.json';
import { FIELD_DEFINITIONS, type FieldDefinition } from './fields';
import { toText, type Fields } from './workItem';

export interface WorkItemType {
  name: string;
  /** Such as `Microsoft.RequirementCategory`. */
  category?: string;
  color: string;
  icon: string;
  isDisabled?: boolean;
  /** The first state is the initial one. */
  states: { name: string; category: string; color?: string }[];
  fields: FieldDefinition[];
}

export interface Process {
  name: string;
  /** The field that sorts backlogs. */
  orderField: string;
  /** The field that holds the estimate of a requirement. */
  effortField: string;
  types: WorkItemType[];
}

interface TypeFixture extends Omit<WorkItemType, 'states' | 'fields'> {
  /** State categories by state name. */
  states: Record<string, string | undefined>;
  /** The fields other than `System.*`, which every type has. */
  fields: string[];
}

const STATE_COLORS: Record<string, string> = {
  Proposed: 'b2b2b2',
  InProgress: '007acc',
  Resolved: 'ff9d00',
  Completed: '339933',
  Removed: 'ffffff',
};

function createType(fixture: TypeFixture): WorkItemType {
  return {
    ...fixture,
    states: Object.entries(fixture.states).map(([name, category = '']) => ({
      name,
      category,
      color: STATE_COLORS[category],
    })),
    fields: FIELD_DEFINITIONS.filter(
      ({ referenceName }) =>
        referenceName.startsWith('System.') || fixture.fields.includes(referenceName),
    ),
  };
}

/** An inherited process has its parent's types, except those that it redefines. */
const PROCESSES: Process[] = processesFixture.map(({ parent, types, ...process }) => {
  const parentTypes = processesFixture.find(({ name }) => name === parent)?.types ?? [];
  const typesByName = new Map([...parentTypes, ...types].map(type => [type.name, type]));
  return { ...process, types: [...typesByName.values()].map(createType) };
});

export function getProcess(project: Project): Process {
  const process = PROCESSES.find(({ name }) => name === project.process);
  if (!process) {
    throw new Error(`processes.json has no process "${project.process}".`);
  }
  return process;
}

export function getWorkItemType(project: Project, typeName = ''): WorkItemType {
  const type = getProcess(project).types.find(
    ({ name }) => name.toLowerCase() === typeName.toLowerCase(),
  );
  if (!type) {
    const message = `VS402323: Work item type ${typeName} does not exist in project ${project.id}.`;
    throw new ServiceError(404, 'WorkItemTypeNotFoundException', message);
  }
  return type;
}

export function getStateCategory(project: Project, fields: Fields): string | undefined {
  const { states } = getWorkItemType(project, toText(fields['System.WorkItemType']));
  return states.find(({ name }) => name === fields['System.State'])?.category;
}
