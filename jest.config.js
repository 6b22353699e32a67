// Without this, Expo's fetch stub fails every Firebase call on the phone presets.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function createNodeProject(directoryName) {
  return {
    displayName: directoryName,
    testEnvironment: 'node',
    // Global lookups are slow in Jest's sandbox, and the image code calls Math for every pixel.
    sandboxInjectedGlobals: ['Math'],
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

// Name prefixes of the packages that ship ES modules, JSX or Flow.
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?firebase/',
  '@hookform',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'nanoid',
  'p-timeout',
  'react-redux',
  'standard-navigation',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/tests/helpers/phone/PhoneEnvironment.mjs',
    testMatch: ['<rootDir>/tests/screens/**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // Metro reads the package's react-native field, but Jest reads main.
    moduleNameMapper: { '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src' },
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/tests/helpers/phone/mockModules.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/helpers/phone/setUpTests.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
  };
}

export default {
  globalSetup: '<rootDir>/tests/helpers/globalSetup.js',
  globalTeardown: '<rootDir>/tests/helpers/globalTeardown.js',
  // Test files share one set of emulators and reset its data.
  maxWorkers: 1,
  testTimeout: 60_000,
  projects: [
    ...['domain', 'rules', 'functions', 'browser'].map(createNodeProject),
    ...['ios', 'android'].map(createPhoneProject),
  ],
};
