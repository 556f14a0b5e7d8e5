import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createGuid } from '../../core/guid';
import { defineStore, type Organization, type Project } from '../../core/organizations';
import { ServiceError } from '../../core/serviceError';
import type { Relation } from '../workItem';

interface Attachment {
  id: string;
  name: string;
  content: Uint8Array<ArrayBuffer>;
}

const FIXTURE_DIRECTORY = join(__dirname, '../../fixtures/workItems/attachments');

const getAttachmentStore = defineStore<Organization, Map<string, Attachment>>(() => new Map());

/** Returns the URL of the stored attachment. */
export function storeAttachment(project: Project, attachment: Attachment): string {
  getAttachmentStore(project.organization).set(attachment.id, attachment);
  return `${getAttachmentUrl(project, attachment)}?fileName=${encodeURIComponent(attachment.name)}`;
}

export function storeFixtureAttachment(project: Project, name: string): string {
  const content = new Uint8Array(readFileSync(join(FIXTURE_DIRECTORY, name)));
  return storeAttachment(project, { id: createGuid(`attachment/${name}`), name, content });
}

export function getAttachment({ organization }: Project, id = ''): Attachment {
  const attachment = getAttachmentStore(organization).get(id.toLowerCase());
  if (!attachment) {
    const message = `Attachment ${id} does not exist, or you do not have permission to read it.`;
    throw new ServiceError(404, 'WorkItemAttachmentNotFoundException', message);
  }
  return attachment;
}

function getAttachmentUrl(project: Project, { id }: Attachment): string {
  return `https://dev.azure.com/${project.organization.name}/${project.id}/_apis/wit/attachments/${id}`;
}

/** Returns the stored form of an `AttachedFile` relation: its URL loses the query. */
export function createAttachmentRelation(project: Project, url: string): Relation {
  const attachment = getAttachment(project, /\/attachments\/([\w-]+)/i.exec(url)?.[1]);
  return {
    rel: 'AttachedFile',
    url: getAttachmentUrl(project, attachment),
    attributes: { name: attachment.name, resourceSize: attachment.content.length },
  };
}
