import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Project } from '../core/organizations';

interface ChangeFixture {
  daysAgo: number;
  state?: string;
  remainingWork?: number;
  tags?: string;
}

/** People are aliases of people.json. */
export interface ItemFixture extends ChangeFixture {
  id: number;
  type: string;
  title: string;
  createdBy: string;
  assignedTo?: string;
  /** The name of the team whose area holds the item. Defaults to the root area. */
  area?: string;
  /** 0 is the current sprint. Without it, the item is in no sprint. */
  sprintOffset?: number;
  priority?: number;
  effort?: number;
  parentId?: number;
  relatedIds?: number[];
  mentions?: string[];
  /** HTML. */
  description?: string;
  /** The name of an HTML or Markdown file in the descriptions directory. */
  descriptionFile?: string;
  acceptanceCriteria?: string[];
  /** Other fields by reference name. */
  fields?: Record<string, string>;
  /** Later saves, oldest first. */
  history?: ChangeFixture[];
}

const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/workItems');

const LARGE_PROJECT_NAME = 'Storefront';
const LARGE_ITEM_COUNT = 25_000;
const LARGE_CARD_COUNT = 1000;
const FIRST_GENERATED_ID = 1001;

const TITLE_VERBS = [
  'Translate',
  'Speed up',
  'Add tests for',
  'Restyle',
  'Audit',
  'Cache',
  'Monitor',
];
const TITLE_OBJECTS = ['the cart', 'search results', 'order history', 'the gift guide', 'returns'];

function selectElement<Element>(elements: Element[], index: number): Element {
  return elements[index % elements.length] as Element;
}

function isBoardCard({ type, history }: ItemFixture): boolean {
  return ['User Story', 'Bug'].includes(type) && history?.at(-1)?.state !== 'Removed';
}

/** The stories fill the default team's board. The other items are tasks outside every sprint. */
function generateFixtures(project: Project, demoFixtures: ItemFixture[]): ItemFixture[] {
  const storyCount = LARGE_CARD_COUNT - demoFixtures.filter(isBoardCard).length;
  const aliases = project.teams.flatMap(({ members }) => members.map(({ alias }) => alias));
  return Array.from({ length: LARGE_ITEM_COUNT - demoFixtures.length }, (_, index) => ({
    id: FIRST_GENERATED_ID + index,
    type: index < storyCount ? 'User Story' : 'Task',
    title: `${selectElement(TITLE_VERBS, index)} ${selectElement(TITLE_OBJECTS, index)} for store ${index + 1}`,
    state: selectElement(['New', 'Active', 'New', 'Closed'], index),
    createdBy: selectElement(aliases, index + 1),
    assignedTo: selectElement(aliases, index),
    daysAgo: 10 + index / 100,
  }));
}

export function readItemFixtures(project: Project): ItemFixture[] {
  const { dataset } = project.organization;
  const fileName = `${project.name.toLowerCase().replaceAll(' ', '-')}.json`;
  const filePath = join(FIXTURE_DIRECTORY, 'items', fileName);
  if (dataset === 'empty' || !existsSync(filePath)) {
    return [];
  }
  const fixtures = JSON.parse(readFileSync(filePath, 'utf8')) as ItemFixture[];
  return dataset === 'large' && project.name === LARGE_PROJECT_NAME
    ? fixtures.concat(generateFixtures(project, fixtures))
    : fixtures;
}

export function readDescriptionFile(fileName: string): string {
  return readFileSync(join(FIXTURE_DIRECTORY, 'descriptions', fileName), 'utf8').trim();
}
