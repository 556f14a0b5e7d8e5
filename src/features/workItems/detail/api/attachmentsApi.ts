import type { AxiosProgressEvent } from 'axios';
import { Platform } from 'react-native';
import {
  apiPath,
  invalidateOnSuccess,
  type HttpClient,
  type OperationContext,
} from '../../../../shared/api';
import type { PickedFile } from '../../../../shared/services';
import { WORK_ITEM_LIST_TAG } from '../../api/tags';
import { fetchWorkItem, type WorkItemReference } from '../../api/workItemRequests';
import { createSaveFn, workItemsApi } from '../../api/workItemsApi';
import { patchWorkItem } from '../../api/workItemWrites';
import type { WorkItemDetail } from '../../model/workItem';
import { ATTACHMENT_RELATION, getAttachments } from '../model/attachments';

/** A file that the service has stored, but that no work item refers to yet. */
export interface StoredFile {
  id: string;
  url: string;
}

interface AttachFileArgument extends WorkItemReference {
  file: PickedFile;
  /** The result of an earlier attempt's upload. With it, the upload is skipped. */
  storedFile?: StoredFile;
  onProgress: (sentByteCount: number) => void;
  onStored: (storedFile: StoredFile) => void;
}

/** React Native on Android counts each byte twice, and axios clamps its `loaded` to the total. */
function getSentByteCount({ loaded, event }: AxiosProgressEvent): number {
  return Platform.OS === 'android' ? (event as { loaded: number }).loaded / 2 : loaded;
}

async function uploadFile(
  client: HttpClient,
  { project, file, onProgress }: AttachFileArgument,
  { scope, signal }: OperationContext,
): Promise<StoredFile> {
  const { body } = await client.request<StoredFile>({
    method: 'POST',
    path: apiPath`/${project}/_apis/wit/attachments`,
    params: { fileName: file.name },
    uploadBody: await scope.services.fileSystem.createUploadBody(file.uri),
    onUploadProgress: event => onProgress(getSentByteCount(event)),
    signal,
  });
  return { id: body.id.toLowerCase(), url: body.url };
}

function linkFile(
  client: HttpClient,
  { project, workItemId }: WorkItemReference,
  { url }: StoredFile,
) {
  const value = { rel: ATTACHMENT_RELATION, url };
  return patchWorkItem(client, {
    project,
    workItemId,
    operations: [{ op: 'add', path: '/relations/-', value }],
  });
}

async function attachFile(
  client: HttpClient,
  argument: AttachFileArgument,
  context: OperationContext,
): Promise<WorkItemDetail> {
  const { storedFile } = argument;
  if (storedFile) {
    // The earlier attempt may have linked the file and lost only the response.
    const workItem = await fetchWorkItem(client, argument);
    const isLinked = getAttachments(workItem.relations).some(({ id }) => id === storedFile.id);
    return isLinked ? workItem : linkFile(client, argument, storedFile);
  }
  const uploadedFile = await uploadFile(client, argument, context);
  argument.onStored(uploadedFile);
  return linkFile(client, argument, uploadedFile);
}

export const { useAttachFileMutation } = workItemsApi.injectEndpoints({
  endpoints: build => ({
    attachFile: build.mutation<WorkItemDetail, AttachFileArgument>({
      queryFn: createSaveFn(attachFile),
      invalidatesTags: invalidateOnSuccess(() => [WORK_ITEM_LIST_TAG]),
    }),
  }),
});
