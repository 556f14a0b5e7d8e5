const { transformSync } = require('esbuild');

const LOADER_BY_EXTENSION = { js: 'jsx', mjs: 'jsx', ts: 'ts', tsx: 'tsx' };

/** Converts a library to CommonJS, many times faster than Babel. */
function transformSource(sourceText, sourcePath) {
  const { code } = transformSync(sourceText, {
    sourcefile: sourcePath,
    loader: LOADER_BY_EXTENSION[sourcePath.split('.').at(-1)],
    format: 'cjs',
    jsx: 'automatic',
  });
  return { code };
}

module.exports = { process: transformSource };
