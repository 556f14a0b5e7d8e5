import { format } from 'node:util';
import { cleanup, configure } from '@testing-library/react-native';
import { closeServers } from './servers';

// The libraries' own mocks for their native modules.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 30_000 });

// Jest's 100 frames make each of React's element stacks expensive.
Error.stackTraceLimit = 10;

let consoleMessages = [];

beforeEach(() => {
  // Responses arrive over real HTTP, at times that no `act` scope can cover.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  await closeServers();
  if (consoleMessages.length > 0) {
    throw new Error(`The test wrote to the console:\n${consoleMessages.join('\n')}`);
  }
});
