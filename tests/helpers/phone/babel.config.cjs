module.exports = {
  extends: '../../../babel.config.cjs',
  overrides: [
    {
      // Each module loads on first use, so a test file neither transforms nor runs the modules it does not need.
      // tests/ is excluded because its helpers register Jest hooks when they load.
      exclude: '../..',
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
