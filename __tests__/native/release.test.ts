import fs from 'node:fs';
import path from 'node:path';
import { version } from '../../package.json';
import { assertBytecodeSize, assertNoDevelopmentModules } from '../../scripts/releaseChecks';
import { darkColors, fonts, lightColors } from '../../src/shared/theme/tokens';

const XCODE_PROJECT_PATH = 'ios/Pipit.xcodeproj/project.pbxproj';

function resolveProjectPath(filePath) {
  return path.resolve(__dirname, '../..', filePath);
}

function readProjectFile(filePath) {
  return fs.readFileSync(resolveProjectPath(filePath), 'utf8');
}

test.each(['dev/server/testLogins.ts', 'node_modules/react-native-web/dist/index.js'])(
  'refuses a bundle that contains %s',
  modulePath => {
    expect(() => assertNoDevelopmentModules([`/pipit/${modulePath}`], '/pipit')).toThrow(
      modulePath,
    );
  },
);

test('accepts other directories named dev', () => {
  const modulePaths = ['/home/dev/pipit/index.js', '/home/dev/pipit/node_modules/a/dev/index.js'];

  expect(() => assertNoDevelopmentModules(modulePaths, '/home/dev/pipit')).not.toThrow();
});

test('limits the bytecode to less than 8 MB', () => {
  expect(() => assertBytecodeSize(7_999_999)).not.toThrow();
  expect(() => assertBytecodeSize(8_000_000)).toThrow('8000000 bytes');
});

test.each(Object.values(fonts))('both native projects include the font %s', fontName => {
  const fileName = `${fontName}.ttf`;

  expect(readProjectFile('ios/Pipit/Info.plist')).toContain(`<string>${fileName}</string>`);
  expect(readProjectFile(XCODE_PROJECT_PATH)).toContain(`${fileName} in Resources`);
  expect(fs.readdirSync(resolveProjectPath('android/app/src/main/assets/fonts'))).toContain(
    fileName,
  );
});

test.each([
  ['values', lightColors],
  ['values-night', darkColors],
])('the Android splash in %s has the background of the theme', (directory, colors) => {
  expect(readProjectFile(`android/app/src/main/res/${directory}/colors.xml`)).toContain(
    `<color name="background">${colors.background}</color>`,
  );
});

test('the iOS version is the version of package.json', () => {
  const settings = readProjectFile(XCODE_PROJECT_PATH).match(/MARKETING_VERSION = .*;/g);

  expect([...new Set(settings)]).toEqual([`MARKETING_VERSION = ${version};`]);
});
