const fs = require('node:fs');
const { join } = require('node:path');
const babelTransformer = require('babel-jest').createTransformer();

function getCacheDirectory(config) {
  const directory = join(config.cacheDirectory, 'shared-transforms');
  fs.mkdirSync(directory, { recursive: true });
  return directory;
}

function countCacheEntries(config) {
  return fs.readdirSync(getCacheDirectory(config)).length;
}

/** Leaves out the Jest configuration, which differs by platform and does not affect Babel. */
function getCacheKey(sourceText, sourcePath, options) {
  return babelTransformer.getCacheKey(sourceText, sourcePath, { ...options, configString: '' });
}

/** Runs babel-jest through a cache that both platforms share. Jest's own cache is per project. */
function transformSource(sourceText, sourcePath, options) {
  const cacheKey = getCacheKey(sourceText, sourcePath, options);
  const outputPath = join(getCacheDirectory(options.config), cacheKey);
  if (!fs.existsSync(outputPath)) {
    const output = babelTransformer.process(sourceText, sourcePath, options);
    // Another worker must not read a partial file.
    const temporaryPath = `${outputPath}.${process.pid}`;
    fs.writeFileSync(temporaryPath, JSON.stringify(output));
    fs.renameSync(temporaryPath, outputPath);
  }
  return JSON.parse(fs.readFileSync(outputPath, 'utf8'));
}

module.exports = { canInstrument: true, countCacheEntries, getCacheKey, process: transformSource };
