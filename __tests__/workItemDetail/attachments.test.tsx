import { act, screen, waitFor } from '@testing-library/react-native';
import { getAttachment } from '../../dev/server/workItems/detail/attachments';
import { getPatAuthorization, prepareAppWithTwoAccounts } from '../support/accounts';
import { pressButton } from '../support/app';
import {
  BUG,
  getServerWorkItem,
  openWorkItem,
  pickAttachment,
  TASK,
} from '../support/workItemDetail';
import { UPDATE_REQUEST } from '../support/workItems';

const UPLOAD = { method: 'POST', pathPattern: '/attachments' };
const SECOND_ACCOUNT_LINK = 'pipit://dev.azure.com/fabrikam/Fleet%20Tracker/_workitems/edit/101';

function listServerAttachments(server) {
  const { project, relations } = getServerWorkItem(server, TASK);
  return relations
    .filter(({ rel }) => rel === 'AttachedFile')
    .map(({ url }) => getAttachment(project, url.split('/').at(-1)));
}

function listTemporaryFiles({ fileSystem }) {
  return [...fileSystem.filesByUri.values()].filter(({ path }) => path.startsWith('picked/'));
}

test('uploads the raw bytes under the name of the file', async () => {
  const app = await openWorkItem(TASK);
  const name = 'Q&A 报告 #2.bin';
  const bytes = [0, 255, 13, 10, 128];

  await pickAttachment(app, 'Files', new File([new Uint8Array(bytes)], name));

  await screen.findByRole('button', { name });
  expect([...listServerAttachments(app.server)[0].content]).toEqual(bytes);
});

test('deletes the temporary copy once the file is attached', async () => {
  const app = await openWorkItem(TASK);

  await pickAttachment(app, 'Camera');

  await screen.findByRole('button', { name: 'photo.jpg' });
  await waitFor(() => expect(listTemporaryFiles(app.services)).toEqual([]));
});

test('refuses a file over 60 MB before any request', async () => {
  const app = await openWorkItem(TASK);

  await pickAttachment(app, 'Files', new File([new Uint8Array(60 * 1024 * 1024 + 1)], 'dump.zip'));

  expect(await screen.findByText('Attachments can be at most 60 MB each')).toBeOnTheScreen();
  expect(app.server.getRequests(UPLOAD)).toEqual([]);
  expect(listTemporaryFiles(app.services)).toEqual([]);
});

test('offers Files when camera access is denied', async () => {
  const app = await openWorkItem(TASK);
  app.device.permissionStatus = 'blocked';

  await pickAttachment(app, 'Camera');
  await pressButton('Choose from Files');

  expect(await screen.findByRole('button', { name: 'photo.jpg' })).toBeOnTheScreen();
});

test('leaves nothing behind after a canceled upload', async () => {
  const app = await openWorkItem(TASK);
  app.server.holdRequests(UPLOAD);
  await pickAttachment(app);
  await app.waitForRequest(UPLOAD);

  await pressButton('Cancel upload');

  await screen.findByRole('button', { name: 'Add attachment' });
  expect(app.server.getRequests(UPDATE_REQUEST)).toEqual([]);
  expect(listTemporaryFiles(app.services)).toEqual([]);
});

test.each([
  ['was refused', { status: 500 }],
  ['lost its response', { dropConnection: 'afterRoute' }],
])('uploads and links once when retried after the link request %s', async (_fault, override) => {
  const app = await openWorkItem(TASK);
  app.server.addOverride({ ...UPDATE_REQUEST, ...override, count: 1 });
  await pickAttachment(app);

  await pressButton('Retry');

  await screen.findByRole('button', { name: 'Add attachment' });
  expect(app.server.getRequests(UPLOAD)).toHaveLength(1);
  expect(listServerAttachments(app.server)).toHaveLength(1);
});

test('links an upload as the first account after a switch to another', async () => {
  const app = await openWorkItem(TASK, await prepareAppWithTwoAccounts());
  const releaseUpload = app.server.holdRequests(UPLOAD);
  await pickAttachment(app);
  await app.waitForRequest(UPLOAD);

  act(() => app.services.urlHandler.emitValue(SECOND_ACCOUNT_LINK));
  await screen.findByText('Warn when a van leaves its route');
  releaseUpload();

  const { url, headers } = await app.waitForRequest(UPDATE_REQUEST);
  expect(url).toContain('/northwind/Storefront/');
  expect(headers.authorization).toBe(getPatAuthorization());
});

test('downloads an attachment and opens it in the file viewer', async () => {
  const { device } = await openWorkItem(BUG);

  await pressButton('affected-orders.csv');

  await waitFor(() => expect(device.openedFileNames).toEqual(['affected-orders.csv']));
});
