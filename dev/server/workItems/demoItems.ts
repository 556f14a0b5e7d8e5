import { getFixtureBoardFields } from '../boards/boardRules';
import { getFixtureTime, type Organization, type Project } from '../core/organizations';
import { getPerson } from '../core/people';
import { getIterationPath } from './classification';
import { createDemoRelations } from './detail/demoRelations';
import { getFieldDefinition } from './fields';
import { escapeMarkdown, mergeTags, parseFieldValue } from './fieldValues';
import { readDescriptionFile, readItemFixtures, type ItemFixture } from './itemFixtures';
import { createLink, createReciprocalLink, PARENT_LINK, RELATED_LINK } from './links';
import { getProcess, getWorkItemType } from './processes';
import { applyStateRules, getDefaultFields } from './rules';
import { createWorkItem, saveRevision, type Fields, type WorkItem } from './workItem';

const REMAINING_WORK_FIELD = 'Microsoft.VSTS.Scheduling.RemainingWork';
const STACK_RANK_STEP = 1000;

function getDescriptionField({ type }: ItemFixture): string {
  return type === 'Bug' ? 'Microsoft.VSTS.TCM.ReproSteps' : 'System.Description';
}

function hasMarkdownDescription({ descriptionFile = '' }: ItemFixture): boolean {
  return descriptionFile.endsWith('.md');
}

function readDescription(fixture: ItemFixture): string | undefined {
  if (!fixture.descriptionFile) {
    return fixture.description;
  }
  const text = readDescriptionFile(fixture.descriptionFile);
  return hasMarkdownDescription(fixture) ? escapeMarkdown(text) : text;
}

function getInitialFields(project: Project, fixture: ItemFixture): Fields {
  const { orderField, effortField } = getProcess(project);
  const type = getWorkItemType(project, fixture.type);
  const criteria = fixture.acceptanceCriteria?.map(text => `<li>${text}</li>`).join('');
  const values: Fields = {
    'System.Title': fixture.title,
    'System.State': fixture.state,
    'System.AssignedTo': fixture.assignedTo && getPerson(fixture.assignedTo),
    'System.AreaPath': fixture.area && `${project.name}\\${fixture.area}`,
    'System.IterationPath': getIterationPath(project, fixture.sprintOffset),
    'System.Parent': fixture.parentId,
    'System.Tags': mergeTags(fixture.tags),
    'Microsoft.VSTS.Common.Priority': fixture.priority,
    'Microsoft.VSTS.Common.AcceptanceCriteria': criteria && `<ul>${criteria}</ul>`,
    'Microsoft.VSTS.Scheduling.OriginalEstimate': fixture.remainingWork,
    [REMAINING_WORK_FIELD]: fixture.remainingWork,
    [effortField]: fixture.effort,
    [orderField]: fixture.id * STACK_RANK_STEP,
    [getDescriptionField(fixture)]: readDescription(fixture),
  };
  for (const [name, text] of Object.entries(fixture.fields ?? {})) {
    values[name] = parseFieldValue(getFieldDefinition(name), text);
  }

  const fields = getDefaultFields(project, type);
  for (const { referenceName } of type.fields) {
    if (values[referenceName] !== undefined) {
      fields[referenceName] = values[referenceName];
    }
  }
  return fields;
}

function saveHistory(item: WorkItem, fixture: ItemFixture): void {
  const { project } = item;

  function saveFields(fields: Fields, alias: string, daysAgo: number) {
    const time = getFixtureTime(project.organization, daysAgo * 24);
    const ruledFields = applyStateRules(project, item.fields, fields, time);
    saveRevision(item, { fields: ruledFields }, getPerson(alias), time);
  }

  saveFields(getInitialFields(project, fixture), fixture.createdBy, fixture.daysAgo);
  for (const change of fixture.history ?? []) {
    const fields = {
      ...item.fields,
      'System.State': change.state ?? item.fields['System.State'],
      'System.Tags': mergeTags(item.fields['System.Tags'], change.tags),
      [REMAINING_WORK_FIELD]: change.remainingWork ?? item.fields[REMAINING_WORK_FIELD],
    };
    saveFields(fields, fixture.assignedTo ?? fixture.createdBy, change.daysAgo);
  }
  Object.assign(item.fields, getFixtureBoardFields(project, item.id));
}

/** Links items that have no revision yet, so that the first revision of each holds its links. */
function addLinks(items: Map<number, WorkItem>, source: WorkItem, rel: string, ids: number[]) {
  for (const targetId of ids) {
    const target = items.get(targetId);
    if (!target) {
      throw new Error(`Fixture item ${source.id} links to the unknown item ${targetId}.`);
    }
    source.relations.push(createLink(rel, target));
    target.relations.push(createReciprocalLink(rel, source));
  }
}

export function createDemoItems(organization: Organization): Map<number, WorkItem> {
  const entries = organization.projects.flatMap(project =>
    readItemFixtures(project).map(fixture => ({
      fixture,
      item: createWorkItem(fixture.id, project),
    })),
  );
  const items = new Map(entries.map(({ item }) => [item.id, item]));

  for (const { fixture, item } of entries) {
    addLinks(items, item, PARENT_LINK, fixture.parentId ? [fixture.parentId] : []);
    addLinks(items, item, RELATED_LINK, fixture.relatedIds ?? []);
    item.relations.push(...createDemoRelations(item));
    item.markdownFields = hasMarkdownDescription(fixture) ? [getDescriptionField(fixture)] : [];
    item.mentionedPeople = new Set(fixture.mentions?.map(getPerson));
  }
  entries.forEach(({ fixture, item }) => saveHistory(item, fixture));
  return items;
}
