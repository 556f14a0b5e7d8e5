import { apiPath, type HttpClient } from '../../../../shared/api';
import type { SavedQuery } from '../model/filters';

interface QueryNodeResponse {
  id: string;
  name: string;
  isFolder?: boolean;
  hasChildren?: boolean;
  children?: QueryNodeResponse[];
}

interface QueryResultResponse {
  /** Present for a flat query. */
  workItems?: { id: number }[];
  /** Present for a tree or link query. */
  workItemRelations?: { target: { id: number } }[];
}

type QueryLeaf = Omit<SavedQuery, 'teamId'>;

/** The service expands at most two levels of folders per request. */
const TREE_OPTIONS = { params: { $depth: 2 } };

async function fetchQueryLeaves(client: HttpClient, project: string): Promise<QueryLeaf[]> {
  async function collectLeaves(node: QueryNodeResponse, folders: string[]): Promise<QueryLeaf[]> {
    if (!node.isFolder) {
      return [{ id: node.id, name: node.name, folder: folders.join(' / ') }];
    }
    const folderPath = apiPath`/${project}/_apis/wit/queries/${node.id}`;
    const isCollapsed = node.hasChildren && !node.children;
    const { children = [] } = isCollapsed
      ? await client.get<QueryNodeResponse>(folderPath, TREE_OPTIONS)
      : node;
    const leaves = children.map(child => collectLeaves(child, [...folders, node.name]));
    return (await Promise.all(leaves)).flat();
  }

  const rootsPath = apiPath`/${project}/_apis/wit/queries`;
  const roots = await client.getList<QueryNodeResponse>(rootsPath, TREE_OPTIONS);
  return (await Promise.all(roots.map(root => collectLeaves(root, [])))).flat();
}

export async function fetchSavedQueries(
  client: HttpClient,
  project: string,
): Promise<SavedQuery[]> {
  const [leaves, { defaultTeam }] = await Promise.all([
    fetchQueryLeaves(client, project),
    client.get<{ defaultTeam: { id: string } }>(apiPath`/_apis/projects/${project}`),
  ]);
  return leaves.map(leaf => ({ ...leaf, teamId: defaultTeam.id }));
}

/** Returns the ids in the query's order. A tree is flattened, with parents before children. */
export async function fetchSavedQueryIds(
  client: HttpClient,
  { project, savedQuery, top }: { project: string; savedQuery: SavedQuery; top: number },
): Promise<number[]> {
  const { workItems, workItemRelations } = await client.get<QueryResultResponse>(
    apiPath`/${project}/${savedQuery.teamId}/_apis/wit/wiql/${savedQuery.id}`,
    { params: { $top: top } },
  );
  const references = workItemRelations?.map(({ target }) => target) ?? workItems ?? [];
  return [...new Set(references.map(({ id }) => id))].slice(0, top);
}
