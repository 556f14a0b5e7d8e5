const path = require('node:path');

const MAX_BYTECODE_BYTES = 8_000_000;
const DEVELOPMENT_MODULE_PATTERN = /^(?:dev|__tests__)\/|(?:^|\/)node_modules\/react-native-web\//;

/** Throws if a module in `modulePaths` belongs to the fake, the preview or the tests. */
function assertNoDevelopmentModules(modulePaths, projectDirectory) {
  const developmentModules = modulePaths
    .map(modulePath => path.relative(projectDirectory, modulePath).replaceAll(path.sep, '/'))
    .filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath));
  if (developmentModules.length > 0) {
    throw new Error(`The bundle contains development modules:\n${developmentModules.join('\n')}`);
  }
}

function assertBytecodeSize(byteCount) {
  if (byteCount >= MAX_BYTECODE_BYTES) {
    throw new Error(
      `The bytecode has ${byteCount} bytes. It must stay under ${MAX_BYTECODE_BYTES}.`,
    );
  }
}

module.exports = { assertBytecodeSize, assertNoDevelopmentModules };
