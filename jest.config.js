const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 5;

/** Name prefixes of the packages that ship JSX or ES modules, which Jest has to transform. */
const UNTRANSPILED_PACKAGES = [
  '@dr.pogodin',
  '@exodus/bytes',
  '@iconify-icons',
  '@native-html',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'ccount',
  'character-',
  'collapse-white-space',
  'comma-separated-tokens',
  'decode-named-character-reference',
  'devlop',
  'entities',
  'hast',
  'html-void-elements',
  'immer',
  'is-(alpha|decimal|hexadecimal)',
  'longest-streak',
  'markdown-table',
  'marked',
  'mdast',
  'micromark',
  'parse-entities',
  'parse5',
  'property-information',
  'react-native',
  'react-redux',
  'refractor',
  'rehype',
  'space-separated-tokens',
  'standard-navigation',
  'stringify-entities',
  'trim-',
  'unist',
  'vfile',
  'web-namespaces',
  'zwitch',
];

/** These need Babel: for Flow types, for hoisting `jest.mock`, or to test `babel.config.js` on marked. */
const BABEL_PATHS = ['react-native/', '@react-native/', '.*jest', 'marked/'];
const SOURCE_EXTENSION = '\\.(js|mjs|ts|tsx)$';
const TRANSFORMERS = '<rootDir>/__tests__/support/transformers';

/** Reading a global of Jest's sandbox is slow. Jest passes these to each module as parameters. */
const INJECTED_GLOBALS = ['Array', 'Error', 'JSON', 'Map', 'Math', 'Object', 'Set'];

function createProject(platform, testPatterns) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    testEnvironment: '<rootDir>/__tests__/support/environment.js',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    // Metro's entry point. Gesture Handler imports from `src`, so `lib` would load a second copy.
    moduleNameMapper: { '^react-native-reanimated$': 'react-native-reanimated/src' },
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    testMatch: testPatterns.map(pattern => `<rootDir>/__tests__/${pattern}.test.{ts,tsx}`),
    // Animated keeps its last immediate. Clearing a fake one on real timers stalls Node's queue.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/__tests__/support/stopReactClock.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    transform: {
      [`node_modules/(?!${BABEL_PATHS.join('|')}).*${SOURCE_EXTENSION}`]: `${TRANSFORMERS}/library.js`,
      [SOURCE_EXTENSION]: `${TRANSFORMERS}/app.js`,
    },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Tests also wait for timers and responses, so one worker per core would leave the cores idle.
  maxWorkers: Math.min(availableParallelism() + 1, MAX_WORKER_COUNT),
  globalSetup: `${TRANSFORMERS}/fillCache.js`,
  projects: [createProject('ios', ['**/*']), createProject('android', ['acceptance', 'native/*'])],
};
