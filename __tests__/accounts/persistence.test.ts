import { waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/services/createFakeServices';
import { loadDeviceStore } from '../../src/app/store/deviceStore';
import { activateAccount, addAccount } from '../../src/features/accounts/accountsSlice';
import { parseOAuthSecret } from '../../src/features/accounts/credentials/oauthSecret';
import { draftsSlice, recordExchange, setForeground } from '../../src/shared/device';
import storedState from './storedStateVersion1.json';

const SLICE_NAMES = ['accounts', 'settings', 'diagnostics', 'drafts', 'preferences'];
const [patAccount, oauthAccount] = storedState.items['device/accounts'].state.accounts;

const CORRUPT_TEXTS = [
  '{"version":1,"state":{"accou',
  'null',
  '{"version":1,"state":null}',
  '{"version":1,"state":{"accounts":7,"theme":7,"entries":7}}',
];

/** Returns a device that holds a literal copy of what format version 1 stores. */
function prepareDevice() {
  const services = createFakeServices('');
  const onWriteFailure = jest.fn();
  for (const [key, value] of Object.entries(storedState.items)) {
    services.device.storedItems.set(key, JSON.stringify(value));
  }
  return {
    ...services.device,
    storage: services.keyValueStorage,
    onWriteFailure,
    loadStore: () => loadDeviceStore(services, onWriteFailure),
  };
}

function setDraft(value) {
  return draftsSlice.actions.setValue({ accountId: patAccount.id, key: 'northwind/note', value });
}

test.each(SLICE_NAMES)('opens the %s stored in format version 1', async sliceName => {
  const store = await prepareDevice().loadStore();

  expect(store.getState()[sliceName]).toMatchObject(storedState.items[`device/${sliceName}`].state);
});

test('opens the OAuth secret stored in format version 1', () => {
  const { oauthSecret } = storedState;

  expect(parseOAuthSecret(JSON.stringify(oauthSecret))).toEqual(oauthSecret);
});

test.each(CORRUPT_TEXTS)('starts with defaults when every slice holds %s', async text => {
  const { storedItems, loadStore } = prepareDevice();
  storedItems.clear();
  const defaultState = (await loadStore()).getState();

  SLICE_NAMES.forEach(sliceName => storedItems.set(`device/${sliceName}`, text));

  expect((await loadStore()).getState()).toEqual(defaultState);
});

test.each(CORRUPT_TEXTS)('restores the accounts when their entry holds %s', async text => {
  const { storedItems, secrets, loadStore } = prepareDevice();
  (await loadStore()).dispatch(activateAccount({ accountId: patAccount.id }));
  await waitFor(() => expect(secrets.has('device/accounts')).toBe(true));

  storedItems.set('device/accounts', text);

  expect((await loadStore()).getState().accounts.accounts).toEqual([patAccount, oauthAccount]);
});

test('does not overwrite accounts that could not be read at launch', async () => {
  const { storage, onWriteFailure, loadStore } = prepareDevice();
  const getItem = jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Database is busy.'));
  const store = await loadStore();
  getItem.mockRestore();

  store.dispatch(addAccount({ ...patAccount, id: 'pat.fabrikam.1' }));

  await waitFor(() => expect(onWriteFailure).toHaveBeenCalled());
  expect((await loadStore()).getState().accounts.accounts).toEqual([patAccount, oauthAccount]);
});

test('reports consecutive failed writes once', async () => {
  const { storage, onWriteFailure, loadStore } = prepareDevice();
  const store = await loadStore();
  const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk is full.'));

  store.dispatch(setDraft('First'));
  store.dispatch(setDraft('Second'));

  await waitFor(() => expect(setItem).toHaveBeenCalledTimes(2));
  expect(onWriteFailure).toHaveBeenCalledTimes(1);
});

test('repeats a failed write when the app leaves the foreground', async () => {
  const { storage, storedItems, onWriteFailure, loadStore } = prepareDevice();
  const store = await loadStore();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk is full.'));
  store.dispatch(setDraft('Typed on a full disk'));
  await waitFor(() => expect(onWriteFailure).toHaveBeenCalled());

  store.dispatch(setForeground(false));

  await waitFor(() => expect(storedItems.get('device/drafts')).toContain('Typed on a full disk'));
});

test('keeps the stored drafts instead of writing a value that Android cannot read', async () => {
  const { storedItems, onWriteFailure, loadStore } = prepareDevice();
  const storedText = storedItems.get('device/drafts');

  (await loadStore()).dispatch(setDraft('字'.repeat(700_000)));

  await waitFor(() => expect(onWriteFailure).toHaveBeenCalled());
  expect(storedItems.get('device/drafts')).toBe(storedText);
});

test('keeps the newest 200 diagnostics entries', async () => {
  const store = await prepareDevice().loadStore();
  const exchange = {
    method: 'GET',
    host: 'devOps',
    routeTemplate: '/_apis/projects',
    outcome: 200,
  };

  for (let durationMs = 1; durationMs <= 250; durationMs++) {
    store.dispatch(recordExchange({ ...exchange, durationMs }));
  }

  const { entries } = store.getState().diagnostics;
  expect(entries).toHaveLength(200);
  expect(entries[0].durationMs).toBe(250);
});
