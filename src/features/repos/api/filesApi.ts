import { apiPath, createQueryFn, syncListCache, type HttpClient } from '../../../shared/api';
import { compareText } from '../../../shared/utils/compareText';
import { MAX_FILE_BYTES, parseFileContent, type FileContent } from '../model/fileContent';
import type { PathReference, RepositoryReference, TreeEntry } from '../model/repository';
import { BRANCH_LIST_TAG, taggedApi } from './tags';

/** Shorter than the default, because one entry can hold megabytes. */
const KEEP_UNUSED_BLOBS_SECONDS = 120;

const EMPTY_CONTENT: FileContent = { kind: 'text', byteCount: 0, text: '' };
const KIND_BY_OBJECT_TYPE = { tree: 'directory', commit: 'submodule', blob: 'file' } as const;

interface ItemResponse {
  path: string;
  objectId: string;
  gitObjectType: keyof typeof KIND_BY_OBJECT_TYPE;
}

interface BlobsArgument extends RepositoryReference {
  /** An undefined id yields empty text, as for the old version of an added file. */
  objectIds: (string | undefined)[];
}

function mapTreeEntry({ path, objectId, gitObjectType }: ItemResponse): TreeEntry {
  return { path, objectId, kind: KIND_BY_OBJECT_TYPE[gitObjectType] };
}

/** Directories go first. */
function compareEntries(left: TreeEntry, right: TreeEntry): number {
  const kindOrder = Number(left.kind === 'file') - Number(right.kind === 'file');
  return kindOrder || compareText(left.path, right.path);
}

async function fetchDirectory(client: HttpClient, reference: PathReference): Promise<TreeEntry[]> {
  const { project, repository, branch, path } = reference;
  const items = await client.getList<ItemResponse>(
    apiPath`/${project}/_apis/git/repositories/${repository}/items`,
    {
      params: {
        scopePath: path,
        recursionLevel: 'oneLevel',
        'versionDescriptor.version': branch,
        'versionDescriptor.versionType': 'branch',
      },
    },
  );
  // The response includes the directory itself.
  return items
    .filter(item => item.path !== path)
    .map(mapTreeEntry)
    .sort(compareEntries);
}

/** Listings carry no sizes. Requests the size beside the content, and aborts an oversized one. */
async function fetchBlob(
  client: HttpClient,
  { project, repository }: RepositoryReference,
  objectId: string,
): Promise<FileContent> {
  const path = apiPath`/${project}/_apis/git/repositories/${repository}/blobs/${objectId}`;
  const controller = new AbortController();
  const download = Promise.allSettled([
    client.request<ArrayBuffer>({
      method: 'GET',
      path,
      params: { $format: 'octetstream' },
      responseType: 'arraybuffer',
      signal: controller.signal,
    }),
  ]);

  try {
    // The service omits a size of 0.
    const { size = 0 } = await client.get<{ size?: number }>(path, { params: { $format: 'json' } });
    if (size > MAX_FILE_BYTES) {
      return { kind: 'oversized', byteCount: size };
    }
    const [result] = await download;
    if (result.status === 'rejected') {
      throw result.reason;
    }
    return parseFileContent(new Uint8Array(result.value.body));
  } finally {
    controller.abort();
  }
}

function fetchBlobs(client: HttpClient, { objectIds, ...reference }: BlobsArgument) {
  return Promise.all(
    objectIds.map(async objectId =>
      objectId ? fetchBlob(client, reference, objectId) : EMPTY_CONTENT,
    ),
  );
}

export const { useListDirectoryQuery, useLazyListDirectoryQuery, useGetBlobsQuery } =
  taggedApi.injectEndpoints({
    endpoints: build => ({
      listDirectory: build.query<TreeEntry[], PathReference>({
        queryFn: createQueryFn(fetchDirectory),
        providesTags: [BRANCH_LIST_TAG],
        onQueryStarted: syncListCache,
      }),
      getBlobs: build.query<FileContent[], BlobsArgument>({
        queryFn: createQueryFn(fetchBlobs),
        keepUnusedDataFor: KEEP_UNUSED_BLOBS_SECONDS,
      }),
    }),
  });
