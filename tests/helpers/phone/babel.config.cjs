module.exports = {
  extends: '../../../babel.config.cjs',
  overrides: [
    {
      // Reanimated's index imports about 300 modules, and the app uses a quarter of them.
      test: /node_modules[/\\]react-native-reanimated[/\\]/,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
