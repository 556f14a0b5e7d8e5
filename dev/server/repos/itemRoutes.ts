import { posix } from 'node:path';
import { toList } from '../core/paging';
import { createRouter, type RouteContext } from '../core/routing';
import { ServiceError } from '../core/serviceError';
import { createItemNotFoundError, getFile, listParentDirectories, type Commit } from './git';
import { toDirectoryItem } from './responses';
import { getRepository, REPOSITORY_API, resolveVersion } from './store';

function listPaths(commit: Commit): string[] {
  const filePaths = [...commit.tree.keys()];
  return [...new Set(['/', ...filePaths.flatMap(listParentDirectories), ...filePaths])].sort();
}

function toItem(path: string, commit: Commit) {
  const file = commit.tree.get(path);
  return file
    ? { path, objectId: file.objectId, gitObjectType: 'blob' }
    : toDirectoryItem(path, commit);
}

/** `$format` takes precedence over the Accept header. */
function isJsonRequested(context: RouteContext): boolean {
  return (context.req.query('$format') ?? context.req.header('Accept') ?? '').includes('json');
}

function sendBytes(context: RouteContext, content: Buffer) {
  return context.body(new Uint8Array(content), 200, { 'Content-Type': 'application/octet-stream' });
}

export const itemRoutes = createRouter();

itemRoutes.get(`${REPOSITORY_API}/items`, context => {
  const commit = resolveVersion(context, 'versionDescriptor');
  const { path, scopePath = '/', recursionLevel } = context.req.query();
  const paths = listPaths(commit);
  if (!paths.includes(path ?? scopePath)) {
    throw createItemNotFoundError(path ?? scopePath);
  }
  if (path) {
    return isJsonRequested(context)
      ? context.json(toItem(path, commit))
      : sendBytes(context, getFile(commit.tree, path).content);
  }
  const childPaths = paths.filter(
    candidate => candidate !== '/' && posix.dirname(candidate) === scopePath,
  );
  // A directory lists itself first.
  const listedPaths = recursionLevel === 'oneLevel' ? [scopePath, ...childPaths] : [scopePath];
  return context.json(toList(listedPaths.map(listedPath => toItem(listedPath, commit))));
});

itemRoutes.get(`${REPOSITORY_API}/blobs/:objectId`, context => {
  const objectId = context.req.param('objectId').toLowerCase();
  const content = getRepository(context).blobs.get(objectId);
  if (!content) {
    const message = `TF401035: The object ${objectId} does not exist.`;
    throw new ServiceError(404, 'GitObjectDoesNotExistException', message);
  }
  return isJsonRequested(context)
    ? context.json({ objectId, size: content.length })
    : sendBytes(context, content);
});
