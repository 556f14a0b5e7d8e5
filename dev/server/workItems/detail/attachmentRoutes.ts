import { randomUUID } from 'node:crypto';
import { getMimeType } from 'hono/utils/mime';
import { createRouter, getProject, PROJECT_API } from '../../core/routing';
import { ServiceError } from '../../core/serviceError';
import { getAttachment, storeAttachment } from './attachments';

const MAX_ATTACHMENT_BYTES = 60 * 1024 * 1024;
const BINARY_CONTENT_TYPE = 'application/octet-stream';

export const attachmentRoutes = createRouter();

attachmentRoutes.post(`${PROJECT_API}/wit/attachments`, async context => {
  if (context.req.header('Content-Type') !== BINARY_CONTENT_TYPE) {
    const message = `Valid content types for this method are: ${BINARY_CONTENT_TYPE}.`;
    throw new ServiceError(400, 'VssRequestContentTypeNotSupportedException', message);
  }
  const content = new Uint8Array(await context.req.arrayBuffer());
  if (content.length > MAX_ATTACHMENT_BYTES) {
    const message = 'TF237082: The file is bigger than the supported file upload size.';
    throw new ServiceError(400, 'WorkItemAttachmentExceedsMaxSizeException', message);
  }
  const id = randomUUID();
  const name = context.req.query('fileName') ?? id;
  return context.json(
    { id, url: storeAttachment(getProject(context), { id, name, content }) },
    201,
  );
});

attachmentRoutes.get(`${PROJECT_API}/wit/attachments/:attachmentId`, context => {
  const { name, content } = getAttachment(getProject(context), context.req.param('attachmentId'));
  return context.body(content, 200, { 'Content-Type': getMimeType(name) ?? BINARY_CONTENT_TYPE });
});
