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

function createProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: testDirectories.map(directory => `<rootDir>/${directory}/**/*.test.{ts,tsx}`),
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    transform: { '\\.(js|mjs|ts|tsx)$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Tests also wait for timers and responses, so one worker per core would leave the cores idle.
  maxWorkers: Math.min(availableParallelism() + 1, MAX_WORKER_COUNT),
  workerIdleMemoryLimit: '2GB',
  projects: [
    createProject('ios', ['__tests__']),
    createProject('android', ['__tests__/acceptance', '__tests__/native']),
  ],
};
