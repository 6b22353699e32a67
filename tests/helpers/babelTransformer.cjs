const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest');

function getCachedResult(cachePath, createResult) {
  if (existsSync(cachePath)) return JSON.parse(readFileSync(cachePath, 'utf8'));

  const result = createResult();
  // Another worker can read cachePath at any time.
  const temporaryPath = `${cachePath}.${process.pid}`;
  mkdirSync(path.dirname(cachePath), { recursive: true });
  writeFileSync(temporaryPath, JSON.stringify(result));
  renameSync(temporaryPath, cachePath);
  return result;
}

/** babel-jest, with one cache for all projects. Jest's own cache would compile each file once per platform. */
exports.createTransformer = (babelOptions) => {
  const transformer = babelJest.createTransformer(babelOptions);
  const iosTransformer = babelJest.createTransformer({
    ...babelOptions,
    caller: { ...babelOptions.caller, platform: 'ios' },
  });

  function getCacheKey(sourceText, sourcePath, options) {
    // In tests, babel-preset-expo's output for Android and iOS differs only in process.env.EXPO_OS.
    const keyTransformer = sourceText.includes('EXPO_OS') ? transformer : iosTransformer;
    return keyTransformer.getCacheKey(sourceText, sourcePath, { ...options, configString: '' });
  }

  function transformSource(sourceText, sourcePath, options) {
    const cacheKey = getCacheKey(sourceText, sourcePath, options);
    return getCachedResult(path.join(options.config.cacheDirectory, 'babel', cacheKey), () =>
      transformer.process(sourceText, sourcePath, options),
    );
  }

  return { canInstrument: true, getCacheKey, process: transformSource };
};
