import { createGuid } from '../core/guid';
import { defineStore, type Project } from '../core/organizations';
import { ServiceError } from '../core/serviceError';
import queriesFixture from '../fixtures/workItems/queries.json';

interface QueryFixture {
  name: string;
  /** Present on a folder. */
  children?: QueryFixture[];
  wiql?: string;
  /** With `tree`, `wiql` selects the roots, and the result includes their descendants. */
  queryType?: string;
}

export interface QueryNode extends QueryFixture {
  id: string;
  path: string;
  children?: QueryNode[];
}

const FIXTURES_BY_PROJECT: Record<string, QueryFixture[]> = queriesFixture;
const EMPTY_ROOTS = ['My Queries', 'Shared Queries'].map(name => ({ name, children: [] }));

function createNode(project: Project, fixture: QueryFixture, parentPath = ''): QueryNode {
  const path = parentPath + fixture.name;
  return {
    ...fixture,
    id: createGuid(`query/${project.id}/${path}`),
    path,
    children: fixture.children?.map(child => createNode(project, child, `${path}/`)),
  };
}

export const getQueryRoots = defineStore((project: Project) => {
  const isEmpty = project.organization.dataset === 'empty';
  const fixtures = (isEmpty ? undefined : FIXTURES_BY_PROJECT[project.name]) ?? EMPTY_ROOTS;
  return fixtures.map(fixture => createNode(project, fixture));
});

function flattenNodes(nodes: QueryNode[] = []): QueryNode[] {
  return nodes.flatMap(node => [node, ...flattenNodes(node.children)]);
}

export function getQueryNode(project: Project, id: string | undefined): QueryNode {
  const node = flattenNodes(getQueryRoots(project)).find(candidate => candidate.id === id);
  if (!node) {
    const message = `TF401243: The query ${id} does not exist, or you do not have permission to read it.`;
    throw new ServiceError(404, 'QueryItemNotFoundException', message);
  }
  return node;
}

/** A folder deeper than `depth` has `hasChildren` but no `children`. */
export function toQueryResponse(node: QueryNode, depth: number): object {
  const { id, name, path, children, queryType = 'flat' } = node;
  if (!children) {
    return { id, name, path, queryType };
  }
  const hasChildren = children.length > 0;
  const isExpanded = hasChildren && depth > 0;
  return {
    id,
    name,
    path,
    isFolder: true,
    hasChildren,
    children: isExpanded ? children.map(child => toQueryResponse(child, depth - 1)) : undefined,
  };
}
