import { createGuid } from '../core/guid';
import type { Project } from '../core/organizations';
import { toList } from '../core/paging';
import { createRouter, getProject, PROJECT_API, type RouteContext } from '../core/routing';
import { getAreaPaths, getIterations } from './classification';
import { FIELD_DEFINITIONS, type FieldDefinition } from './fields';
import { getProcess, getWorkItemType, type WorkItemType } from './processes';

function toTypeField(field: FieldDefinition, type: WorkItemType) {
  const { referenceName, name, helpText, alwaysRequired = false } = field;
  const defaultValue = referenceName === 'System.State' ? type.states[0]?.name : field.defaultValue;
  return { referenceName, name, helpText, alwaysRequired, defaultValue: defaultValue ?? null };
}

function toTypeResponse(type: WorkItemType) {
  const { name, color, icon, isDisabled = false, states } = type;
  const targets = states.map(state => ({ to: state.name, actions: null }));
  const iconUrl = `https://tfsprodweu2.visualstudio.com/_apis/wit/workItemIcons/${icon}?color=${color}`;
  return {
    name,
    color,
    icon: { id: icon, url: iconUrl },
    isDisabled,
    states,
    transitions: {
      ...Object.fromEntries(states.map(state => [state.name, targets])),
      '': targets.slice(0, 1),
    },
    fields: type.fields.map(field => toTypeField(field, type)),
  };
}

function listCategories(project: Project) {
  const { types } = getProcess(project);
  const referenceNames = new Set(types.flatMap(({ category }) => category ?? []));
  return [...referenceNames].map(referenceName => {
    const workItemTypes = types
      .filter(({ category }) => category === referenceName)
      .map(({ name }) => ({ name }));
    return { referenceName, defaultWorkItemType: workItemTypes[0], workItemTypes };
  });
}

interface ChildNode {
  identifier: string;
  name: string;
  attributes?: Record<string, unknown>;
}

/** A node's `path` has an extra `Area` or `Iteration` segment, and so is not a field value. */
function sendNodeTree(context: RouteContext, structure: 'Area' | 'Iteration', nodes: ChildNode[]) {
  const project = getProject(context);
  const structureType = structure.toLowerCase();
  const path = `\\${project.name}\\${structure}`;
  const children = nodes.map((node, index) => ({
    ...node,
    id: index + 2,
    structureType,
    hasChildren: false,
    path: `${path}\\${node.name}`,
  }));
  const hasChildren = children.length > 0;
  return context.json({
    id: 1,
    identifier: createGuid(path),
    name: project.name,
    structureType,
    hasChildren,
    path,
    children: hasChildren && Number(context.req.query('$depth')) > 0 ? children : undefined,
  });
}

export const processRoutes = createRouter();

processRoutes.get(`${PROJECT_API}/wit/workitemtypes`, context =>
  context.json(toList(getProcess(getProject(context)).types.map(toTypeResponse))),
);

processRoutes.get(`${PROJECT_API}/wit/workitemtypecategories`, context =>
  context.json(toList(listCategories(getProject(context)))),
);

processRoutes.get(`${PROJECT_API}/wit/workitemtypes/:type/fields`, context => {
  const type = getWorkItemType(getProject(context), context.req.param('type'));
  const isExpanded = /^(all|allowedValues)$/i.test(context.req.query('$expand') ?? '');
  const fields = type.fields.map(field => ({
    ...toTypeField(field, type),
    allowedValues: isExpanded ? (field.allowedValues ?? []) : undefined,
  }));
  return context.json(toList(fields));
});

processRoutes.get(`${PROJECT_API}/wit/fields`, context => {
  const { types } = getProcess(getProject(context));
  const fields = FIELD_DEFINITIONS.filter(field => types.some(type => type.fields.includes(field)));
  const responses = fields.map(({ referenceName, name, type, readOnly, isIdentity }) => ({
    referenceName,
    name,
    type,
    readOnly: readOnly ?? false,
    isIdentity: isIdentity ?? false,
  }));
  return context.json(toList(responses));
});

processRoutes.get(`${PROJECT_API}/wit/classificationnodes/areas`, context => {
  const [rootPath = '', ...childPaths] = getAreaPaths(getProject(context));
  const nodes = childPaths.map(path => ({
    identifier: createGuid(path),
    name: path.slice(rootPath.length + 1),
  }));
  return sendNodeTree(context, 'Area', nodes);
});

processRoutes.get(`${PROJECT_API}/wit/classificationnodes/iterations`, context => {
  const nodes = getIterations(getProject(context)).map(({ id, name, startDate, finishDate }) => ({
    identifier: id,
    name,
    attributes: startDate ? { startDate, finishDate } : undefined,
  }));
  return sendNodeTree(context, 'Iteration', nodes);
});
