import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  DROP_AFTER_ROUTE,
  DROPPED_CONNECTION,
  forEachFault,
  READ_FAULTS,
  runWithFault,
  SERVER_ERROR,
  TIMEOUT_AFTER_ROUTE,
  WRITE_FAULTS,
} from './faultTable';
import { APPROVALS, COMMENTS, LIST_SEQUENCES, PROJECTS, RUNS } from './listTable';
import { prepareLocation, pressTexts, waitForTextRemoval } from './screenActions';
import { countRecords } from './serverRecords';
import {
  CREATING_WRITES,
  OTHER_WRITES,
  REPRESENTATIVE_WRITES,
  TYPED_TEXT,
  waitForEmptyField,
  WORK_ITEM_COMMENT,
} from './writeTable';

const OFFLINE_BANNER = "You're offline — can't reach Azure DevOps";
const PROBE_INTERVAL_MS = 5000;

function waitForReconnection() {
  act(() => jest.advanceTimersByTime(PROBE_INTERVAL_MS));
  return waitForTextRemoval(OFFLINE_BANNER);
}

/** Returning to the foreground refetches every query in use. */
function returnToForeground({ appLifecycle }) {
  act(() => appLifecycle.emitValue(false));
  act(() => appLifecycle.emitValue(true));
}

async function loadList(list) {
  const app = await prepareLocation(list);
  app.launch();
  await list.openList?.();
  await screen.findAllByText(list.row);
  return app;
}

async function launchWrite(write) {
  const app = await prepareLocation(write);
  app.launch();
  await write.prepareForm?.(app);
  return app;
}

/** Submits `write`, waits for the message of `fault`, and lets later requests succeed. */
function failWrite(server, write, fault) {
  return runWithFault(server, fault, [write.request], async () => {
    await write.submitForm();
    await screen.findAllByText(fault.message);
  });
}

test.each(LIST_SEQUENCES.map(lists => [lists.map(({ name }) => name).join(', '), lists]))(
  'loads on Retry after a failed first request: %s',
  async (_names, lists) => {
    const { server, launch } = await prepareLocation(lists[0]);
    const faults = lists.map(list => ({
      name: `500 on ${list.name}`,
      list,
      removeOverride: server.addOverride({ pathPattern: list.pathPattern, status: 500 }),
    }));
    launch();

    await forEachFault(faults, async ({ list, removeOverride }) => {
      await list.openList?.();
      await screen.findAllByText(SERVER_ERROR.message);
      removeOverride();
      await pressTexts('Retry');
      expect((await screen.findAllByText(list.row))[0]).toBeOnTheScreen();
    });
  },
);

// One list for each component that shows a failed refresh.
test.each([
  { ...PROJECTS, faults: READ_FAULTS },
  { ...COMMENTS, faults: READ_FAULTS },
  // An optional section names the missing token scope instead, and offers no Retry.
  { ...APPROVALS, faults: READ_FAULTS.filter(({ kind }) => kind !== 'unauthorized') },
])('names each failed refresh, keeps the rows, and recovers: $name', async list => {
  const { server, services } = await loadList(list);

  await forEachFault(list.faults, async fault => {
    const isUnreachable = fault === DROPPED_CONNECTION;
    const pathPattern = isUnreachable ? '' : list.pathPattern;
    await runWithFault(server, fault, [{ pathPattern }], () => {
      returnToForeground(services);
      return screen.findAllByText(isUnreachable ? OFFLINE_BANNER : fault.message);
    });
    expect(screen.getAllByText(list.row)[0]).toBeOnTheScreen();

    if (isUnreachable) {
      return waitForReconnection();
    }
    // A timeout also expires the other pending requests of the screen.
    screen.getAllByText('Retry').forEach(button => fireEvent.press(button));
    await waitForTextRemoval(fault.message);
  });
});

test('a failed next page keeps the loaded rows and loads on Retry', async () => {
  const nextPageRequest = { pathPattern: 'builds.*continuationToken' };
  const { server } = await loadList(RUNS);
  server.addOverride({ ...nextPageRequest, ...SERVER_ERROR.override, count: 1 });
  fireEvent(await screen.findByTestId('run-list'), 'endReached');
  await screen.findByText(SERVER_ERROR.message);
  expect(screen.getAllByText(RUNS.row)[0]).toBeOnTheScreen();

  await pressTexts('Retry');

  await waitFor(() => expect(server.getRequests(nextPageRequest).length).toBe(2));
  await waitForTextRemoval(SERVER_ERROR.message);
});

test.each(REPRESENTATIVE_WRITES)(
  '$name names each fault, loses nothing, and recovers',
  async write => {
    const app = await launchWrite(write);

    await forEachFault(WRITE_FAULTS, async fault => {
      await failWrite(app.server, write, fault);
      await write.expectUnchanged();
      if (fault.isTransient) {
        expect(screen.getAllByText('Retry').at(-1)).toBeOnTheScreen();
      }
      if (fault === DROPPED_CONNECTION) {
        await waitForReconnection();
      }
    });
    await pressTexts('Retry');

    await write.waitForSuccess(app);
  },
);

test.each(OTHER_WRITES)('$name succeeds on Retry after a 500', async write => {
  const app = await launchWrite(write);
  await failWrite(app.server, write, SERVER_ERROR);
  await write.expectUnchanged?.();

  await pressTexts('Retry');

  await write.waitForSuccess(app);
  expect(app.server.getRequests(write.request).length).toBe(2);
});

test.each(CREATING_WRITES)(
  '$name is applied once when Retry follows a lost response',
  async write => {
    const app = await launchWrite(write);
    const initialCount = countRecords(app.server)[write.recordKind];
    await failWrite(app.server, write, TIMEOUT_AFTER_ROUTE);

    await pressTexts('Retry');

    await write.waitForSuccess(app);
    expect(countRecords(app.server)[write.recordKind]).toBe(initialCount + 1);
  },
);

test('a comment whose response was lost is not posted again after a relaunch', async () => {
  const { server, relaunch } = await launchWrite(WORK_ITEM_COMMENT);
  await failWrite(server, WORK_ITEM_COMMENT, DROP_AFTER_ROUTE);

  relaunch();
  await screen.findByDisplayValue(TYPED_TEXT);
  await pressTexts('Send');

  await waitForEmptyField();
  expect(server.getRequests(WORK_ITEM_COMMENT.request).length).toBe(1);
});
