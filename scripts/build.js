/** Bundles index.js and compiles it to Hermes bytecode, as Xcode and Gradle do for a release. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { assertBytecodeSize, assertNoDevelopmentModules } = require('./releaseChecks');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const HOST = `${process.platform}-${process.arch}`;

const HERMESC_FLAGS = ['-O', '-w', '-emit-binary', '-output-source-map'];
const HERMESC_BY_HOST = {
  'darwin-arm64': 'hermesc/osx-bin/hermesc',
  'darwin-x64': 'hermesc/osx-bin/hermesc',
  'linux-x64': 'hermesc/linux64-bin/hermesc',
  'win32-x64': 'hermesc/win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName, filePath) {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), filePath);
}

function runCommand(command, args) {
  execFileSync(command, args, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

/** Returns the paths of the bundled modules. */
function writeBundle(platform, bundlePath) {
  const sourceMapPath = `${bundlePath}.map`;
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
  return JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sources;
}

/** Returns the size of the bytecode, in bytes. */
function compileBundle(bundlePath, bytecodePath) {
  const hermescPath = resolvePackageFile('hermes-compiler', HERMESC_BY_HOST[HOST]);
  runCommand(hermescPath, [...HERMESC_FLAGS, '-out', bytecodePath, bundlePath]);
  return fs.statSync(bytecodePath).size;
}

function buildPlatform(platform) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  assertNoDevelopmentModules(writeBundle(platform, bundlePath), PROJECT_DIRECTORY);

  if (!HERMESC_BY_HOST[HOST]) {
    console.warn(`${platform}: bundled but not compiled, because hermesc has no ${HOST} binary.`);
    return;
  }
  const byteCount = compileBundle(bundlePath, path.join(outputDirectory, 'index.hbc'));
  assertBytecodeSize(byteCount);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);
}

buildPlatform('ios');
buildPlatform('android');
