const { readdirSync, readFileSync } = require('node:fs');
const { availableParallelism } = require('node:os');
const { join } = require('node:path');
const { Worker } = require('jest-worker');
const { countCacheEntries } = require('./app');

const SOURCE_DIRECTORIES = ['src', 'dev/server', 'dev/services'];

function listSourcePaths(directory) {
  return readdirSync(directory, { recursive: true })
    .filter(path => /\.tsx?$/.test(path))
    .map(path => join(directory, path));
}

/** On the first run, divides the app's files among the cores. Each worker would transform all. */
module.exports = async function fillCache(_globalConfig, config) {
  const sourcePaths = SOURCE_DIRECTORIES.flatMap(name =>
    listSourcePaths(join(config.rootDir, name)),
  );
  if (countCacheEntries(config) >= sourcePaths.length) {
    return;
  }
  const workerPool = new Worker(require.resolve('./app'), { numWorkers: availableParallelism() });

  // A file that fails here fails again, with a better report, in the test that imports it.
  await Promise.allSettled(
    sourcePaths.map(path => workerPool.process(readFileSync(path, 'utf8'), path, { config })),
  );
  await workerPool.end();
};
