// Without this, Expo's fetch stub fails every Firebase call on the phone presets.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function createNodeProject(directoryName) {
  return {
    displayName: directoryName,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/tests/${directoryName}/**/*.test.js`],
    transform: {
      '\\.js$': [
        'babel-jest',
        {
          configFile: false,
          plugins: [
            '@babel/plugin-transform-modules-commonjs',
            'babel-plugin-transform-import-meta',
            '@babel/plugin-transform-dynamic-import',
          ],
        },
      ],
    },
  };
}

export default {
  globalSetup: '<rootDir>/tests/helpers/globalSetup.js',
  globalTeardown: '<rootDir>/tests/helpers/globalTeardown.js',
  // Test files share one set of emulators and reset its data.
  maxWorkers: 1,
  testTimeout: 60_000,
  projects: ['domain', 'rules', 'functions'].map(createNodeProject),
};
