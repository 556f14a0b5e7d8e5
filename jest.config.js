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
  'character-',
  'comma-separated-tokens',
  'decode-named-character-reference',
  'hast',
  'immer',
  'is-(alpha|decimal|hexadecimal)',
  'marked',
  'parse-entities',
  'property-information',
  'react-native',
  'react-redux',
  'refractor',
  'space-separated-tokens',
  'standard-navigation',
  'stringify-entities',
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
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('ios', ['__tests__']),
    createProject('android', ['__tests__/acceptance', '__tests__/native']),
  ],
};
