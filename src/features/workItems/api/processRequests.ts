import { apiPath, type HttpClient } from '../../../shared/api';
import { compareText } from '../../../shared/utils/compareText';
import { FIELD } from '../model/fieldNames';
import type {
  FieldDataType,
  FieldDefinition,
  TypeField,
  WorkItemState,
  WorkItemType,
} from '../model/process';

interface TypeResponse {
  name: string;
  color?: string;
  icon?: { id: string };
  isDisabled?: boolean;
  fields?: { referenceName: string }[];
  states?: WorkItemState[];
  /** The empty key lists the state of a new item. */
  transitions?: Record<string, { to: string }[]>;
}

interface CategoryResponse {
  referenceName: string;
  workItemTypes: { name: string }[];
}

interface FieldResponse {
  referenceName: string;
  name: string;
  type: string;
  isIdentity?: boolean;
}

type RuleValueResponse = string | number | boolean | object | null;

interface TypeFieldResponse {
  referenceName: string;
  name: string;
  alwaysRequired?: boolean;
  /** The values of an identity field are objects. */
  allowedValues?: RuleValueResponse[];
  defaultValue?: RuleValueResponse;
}

interface NodeResponse {
  name: string;
  attributes?: { startDate?: string; finishDate?: string };
  children?: NodeResponse[];
}

export interface PathNode {
  /** The value of the area or iteration field. */
  path: string;
  /** Calendar days as `yyyy-MM-dd`. Only a scheduled iteration has them. */
  startDay?: string;
  finishDay?: string;
}

export interface TypeReference {
  project: string;
  type: string;
}

export interface PathTreeReference {
  project: string;
  kind: 'areas' | 'iterations';
}

const MAX_TREE_DEPTH = 14;

const DATA_TYPES: Partial<Record<string, FieldDataType>> = {
  plainText: 'plainText',
  html: 'html',
  history: 'html',
  integer: 'integer',
  picklistInteger: 'integer',
  double: 'double',
  picklistDouble: 'double',
  boolean: 'boolean',
  dateTime: 'dateTime',
  identity: 'identity',
  treePath: 'treePath',
};

/** The service omits the `#`, and some colors start with two alpha digits. */
function mapColor(color: string | undefined): string | undefined {
  return color ? `#${color.slice(-6)}` : undefined;
}

function mapType(response: TypeResponse, allCategories: CategoryResponse[]): WorkItemType {
  const { name, states = [], transitions = {} } = response;
  const hasReproSteps = response.fields?.some(field => field.referenceName === FIELD.reproSteps);
  const categories = allCategories
    .filter(({ workItemTypes }) => workItemTypes.some(type => type.name === name))
    .map(({ referenceName }) => referenceName);

  return {
    name,
    color: mapColor(response.color),
    iconId: response.icon?.id,
    isCreatable: !response.isDisabled && !categories.includes('Microsoft.HiddenCategory'),
    categories,
    descriptionField: hasReproSteps ? FIELD.reproSteps : FIELD.description,
    states: states.map(state => ({ ...state, color: mapColor(state.color) })),
    initialState: transitions['']?.[0]?.to,
    transitions: Object.fromEntries(
      Object.entries(transitions).map(([state, targets]) => [state, targets.map(({ to }) => to)]),
    ),
  };
}

function mapRuleValues(values: RuleValueResponse[]): string[] {
  return values.flatMap(value => (typeof value === 'object' ? [] : String(value)));
}

/** A node's own `path` has an extra segment, so the field value is built from the names. */
function flattenNode({ name, attributes, children = [] }: NodeResponse, prefix = ''): PathNode[] {
  const path = prefix + name;
  const startDay = attributes?.startDate?.slice(0, 10);
  const finishDay = attributes?.finishDate?.slice(0, 10);
  return [
    { path, startDay, finishDay },
    ...children.flatMap(child => flattenNode(child, `${path}\\`)),
  ];
}

export async function fetchTypes(client: HttpClient, project: string): Promise<WorkItemType[]> {
  const [types, categories] = await Promise.all([
    client.getList<TypeResponse>(apiPath`/${project}/_apis/wit/workitemtypes`),
    client.getList<CategoryResponse>(apiPath`/${project}/_apis/wit/workitemtypecategories`),
  ]);
  return types
    .map(type => mapType(type, categories))
    .sort((left, right) => compareText(left.name, right.name));
}

export async function fetchFieldDefinitions(
  client: HttpClient,
  project: string,
): Promise<FieldDefinition[]> {
  const fields = await client.getList<FieldResponse>(apiPath`/${project}/_apis/wit/fields`);
  return fields.map(({ referenceName, name, type, isIdentity }) => ({
    referenceName,
    name,
    dataType: isIdentity ? 'identity' : (DATA_TYPES[type] ?? 'string'),
  }));
}

export async function fetchTypeFields(
  client: HttpClient,
  { project, type }: TypeReference,
): Promise<TypeField[]> {
  const fields = await client.getList<TypeFieldResponse>(
    apiPath`/${project}/_apis/wit/workitemtypes/${type}/fields`,
    { params: { $expand: 'allowedValues' } },
  );
  return fields.map(field => ({
    referenceName: field.referenceName,
    name: field.name,
    isRequired: field.alwaysRequired ?? false,
    allowedValues: mapRuleValues(field.allowedValues ?? []),
    defaultValue: mapRuleValues([field.defaultValue ?? null])[0],
  }));
}

export async function fetchPaths(
  client: HttpClient,
  { project, kind }: PathTreeReference,
): Promise<PathNode[]> {
  const root = await client.get<NodeResponse>(
    apiPath`/${project}/_apis/wit/classificationnodes/${kind}`,
    { params: { $depth: MAX_TREE_DEPTH } },
  );
  return flattenNode(root);
}
