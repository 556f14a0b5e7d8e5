import { screen, waitFor } from '@testing-library/react-native';
import { getPerson } from '../../dev/server/core/people';
import { addComment as storeComment } from '../../dev/server/workItems/detail/comments';
import { prepareApp, pressButton } from '../support/app';
import {
  addComment,
  BUG,
  getServerWorkItem,
  openWorkItem,
  submitComment,
  TASK,
} from '../support/workItemDetail';

const COMMENT_POST = { method: 'POST', pathPattern: '/comments' };

async function openTaskWithOwnComments(texts, format = 'markdown') {
  const app = await prepareApp();
  const item = getServerWorkItem(app.server, TASK);
  texts.forEach(text => storeComment(item, { text, format, author: getPerson('maya') }));
  return openWorkItem(TASK, app);
}

async function pressCommentAction(name) {
  await pressButton('Comment actions');
  await pressButton(name);
}

test('keeps angle brackets in a sent comment visible', async () => {
  await openWorkItem(TASK);

  await addComment('Return List<string> & more');

  expect(screen.getByText('Return List<string> & more')).toBeOnTheScreen();
});

test('shows a mention by name and sends its identity id', async () => {
  const { user, waitForRequest } = await openWorkItem(TASK);

  await user.paste(screen.getByLabelText('Comment'), 'Ask @ken');
  await pressButton('Mention Kenji Mori');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Ask @Kenji Mori');
  await pressButton('Send');

  const { body } = await waitForRequest(COMMENT_POST);
  expect(body).toEqual({ text: `Ask @<${getPerson('kenji').id}>` });
});

test('sends the kept text when the user retries a failed comment', async () => {
  const { server } = await openWorkItem(TASK);
  server.addOverride({ ...COMMENT_POST, status: 500, count: 1 });
  await submitComment('Looks good');

  await pressButton('Retry');

  expect(await screen.findByText('Looks good')).toBeOnTheScreen();
});

test('keeps a draft across a relaunch', async () => {
  const { user, device, relaunch } = await openWorkItem(TASK);
  await user.paste(screen.getByLabelText('Comment'), 'Unsent text');
  await waitFor(() => expect([...device.storedItems.values()].join()).toContain('Unsent text'));

  relaunch();

  expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('Unsent text');
});

test('edits an HTML comment without losing its mention or its image', async () => {
  const { id } = getPerson('daniel');
  const html = `<a href="#" data-vss-mention="version:2.0,${id}">@Daniel Reyes</a> see <img src="https://a.example/b.png">`;
  const { user, waitForRequest } = await openTaskWithOwnComments([html], 'html');
  await pressCommentAction('Edit comment');
  const input = await screen.findByDisplayValue(/^@Daniel Reyes see/);

  await user.paste(input, input.props.value.replace('see', 'check'));
  await pressButton('Save');

  const { body } = await waitForRequest({ method: 'PATCH', pathPattern: '/comments/' });
  expect(body.text).toContain(`@<${id}> check`);
  expect(body.text).toContain('https://a.example/b.png');
});

test('deletes an own comment after a confirmation', async () => {
  await openTaskWithOwnComments(['Wrong item']);

  await pressCommentAction('Delete comment');
  await pressButton('Delete');

  expect(await screen.findByText(/^No comments yet/)).toBeOnTheScreen();
});

test("offers no actions on other people's comments", async () => {
  await openWorkItem(BUG);

  await screen.findByText(/^Found it/);

  expect(screen.queryByRole('button', { name: 'Comment actions' })).not.toBeOnTheScreen();
});

test("opens a comment's private image in the file viewer", async () => {
  const { device } = await openWorkItem(BUG);

  await pressButton('Cart with a total of $16.95');

  expect(device.openedFileNames).toEqual(['image.png']);
});

test('loads earlier comments on request', async () => {
  await openTaskWithOwnComments(Array.from({ length: 21 }, (_, index) => `Note ${index + 1}`));
  await screen.findByText('Note 21');
  expect(screen.queryByText('Note 1')).not.toBeOnTheScreen();

  await pressButton('Show earlier comments');

  expect(await screen.findByText('Note 1')).toBeOnTheScreen();
});
