import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../support/app';
import { BUG, getServerWorkItem, openWorkItem, STORY } from '../support/workItemDetail';

test('removes an attachment and keeps the other one', async () => {
  await openWorkItem(STORY);
  await pressButton('Remove an attachment');
  // The sheet precedes the attachment's tile in the tree.
  const [menuRow] = await screen.findAllByLabelText('payment-step.png');
  await userEvent.press(menuRow);

  await pressButton('Remove attachment');

  await screen.findByText('Attachment removed');
  expect(screen.queryByText('payment-step.png')).not.toBeOnTheScreen();
  expect(screen.getByText('staging-gift-cards.csv')).toBeOnTheScreen();
});

test('removes the chosen link although its index has changed on the service', async () => {
  const { server } = await openWorkItem(STORY);
  const story = getServerWorkItem(server, STORY);
  await pressButton('Remove a link');
  await pressButton(`Related #${BUG.id}`);
  story.relations = [
    { rel: 'Hyperlink', url: 'https://a.example', attributes: {} },
    ...story.relations,
  ];
  const expectedRelations = story.relations.filter(({ url }) => !url.endsWith(`/${BUG.id}`));

  await pressButton('Remove link');

  await screen.findByText('Link removed');
  expect(story.relations).toEqual(expectedRelations);
});
