import { apiPath, type ApiPath } from '../../../../shared/api';
import type { WorkItemRelation } from '../../model/workItem';

export const ATTACHMENT_RELATION = 'AttachedFile';
export const MAX_ATTACHMENT_BYTES = 60 * 1024 * 1024;
export const MAX_ATTACHMENT_COUNT = 100;
/** The service has no thumbnails, so showing one downloads the whole image. */
const MAX_THUMBNAIL_BYTES = 8 * 1024 * 1024;

export interface Attachment {
  id: string;
  name: string;
  byteCount: number;
}

/** Returns the attachments among `relations`, last attached first. */
export function getAttachments(relations: WorkItemRelation[]): Attachment[] {
  return relations.toReversed().flatMap(({ rel, url, attributes }) => {
    const id = /\/attachments\/([\da-f-]{36})/i.exec(url)?.[1]?.toLowerCase();
    return rel === ATTACHMENT_RELATION && id
      ? { id, name: attributes?.name ?? id, byteCount: attributes?.resourceSize ?? 0 }
      : [];
  });
}

export function getAttachmentPath(project: string, { id, name }: Attachment): ApiPath {
  return apiPath`/${project}/_apis/wit/attachments/${id}?fileName=${name}&api-version=7.1`;
}

export function getFileExtension(fileName: string): string | undefined {
  return /\.(\w{1,5})$/.exec(fileName)?.[1]?.toLowerCase();
}

export function hasThumbnail({ name, byteCount }: Attachment): boolean {
  return /\.(?:png|jpe?g|gif|webp)$/i.test(name) && byteCount <= MAX_THUMBNAIL_BYTES;
}
