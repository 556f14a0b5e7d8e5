import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getPerson } from '../../dev/server/core/people';
import { listWorkItems } from '../../dev/server/workItems/store';
import { saveRevision } from '../../dev/server/workItems/workItem';
import { launchApp, prepareApp, pressButton, pressControl } from './app';

export const GIFT_CARD_STORY = 'Pay with a gift card at checkout';
export const ROUNDING_BUG = 'Cart total is one cent off with a percentage discount';

export const CREATE_REQUEST = { method: 'POST', pathPattern: '/workitems/\\$' };
export const UPDATE_REQUEST = { method: 'PATCH', pathPattern: '/workitems/\\d' };

/** Adds functions that read and change the fake server's work items of `project`. */
function addItemAccessors(app, project = 'Storefront') {
  /** Returns the fake server's items that have `title`. */
  function findStoredItems(title) {
    const items = listWorkItems(app.server.getProject(project));
    return items.filter(({ fields }) => fields['System.Title'] === title);
  }

  return {
    ...app,
    findStoredItems,
    getStoredFields: title => findStoredItems(title)[0].fields,
    /** Saves a revision as if the person `alias` had made it in another client. */
    saveRemoteRevision: (title, alias, fields) =>
      saveRevision(findStoredItems(title)[0], { fields }, getPerson(alias)),
  };
}

export async function openWorkTab({ dataset, project } = {}) {
  const app = await launchApp({ tab: 'work', dataset, project });
  await screen.findByLabelText('New work item');
  return addItemAccessors(app, project);
}

/** Opens the sheet of a chip or a form field, and selects one of its options. */
export async function selectOption(controlName, optionName) {
  await pressButton(controlName);
  await pressControl('radio', optionName);
  await waitFor(() => expect(screen.queryAllByRole('radio').length).toBe(0));
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function saveAndWaitForDetail() {
  await pressButton('Save');
  await screen.findByLabelText('Edit');
}

export async function openNewItemEditor(project = 'Storefront') {
  const app = await openWorkTab({ dataset: 'empty', project });
  await pressButton('New work item');
  await screen.findByLabelText('Tags');
  return app;
}

export async function openItemEditor(title) {
  const app = addItemAccessors(await prepareApp());
  app.setLaunchPath(`/_workitems/edit/${app.findStoredItems(title)[0].id}`);
  app.launch();
  await pressButton('Edit');
  await screen.findByLabelText('Tags');
  return app;
}
