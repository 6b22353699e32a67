const babelJest = require('babel-jest');

/** babel-jest, without the Jest config in its cache key, so projects with equal Babel options share output. */
exports.createTransformer = (babelOptions) => {
  const { getCacheKey, process } = babelJest.createTransformer(babelOptions);
  return {
    canInstrument: true,
    getCacheKey: (sourceText, sourcePath, options) =>
      getCacheKey(sourceText, sourcePath, { ...options, configString: '' }),
    process,
  };
};
