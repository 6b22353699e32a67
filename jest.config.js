import { fileURLToPath } from 'node:url';
import { areEmulatorsRunning, TEST_BASE_PORT } from './tests/helpers/testEnvironment.js';

const getHelperPath = (fileName) => fileURLToPath(new URL(`tests/helpers/${fileName}`, import.meta.url));

// Without this, Expo's fetch stub fails every Firebase call on the phone presets.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// The phone's time zone is the same on every machine, and differs from the test company's.
process.env.TZ = 'UTC';
// Otherwise the JVM's optimising compiler and concurrent collector use half of the Firestore emulator's CPU time.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';
// A larger young generation halves the garbage collection time of Babel and React in the workers.
process.env.NODE_OPTIONS ??= '--max-semi-space-size=64';
for (const fileName of ['deferOptimization.cjs', 'disableIdleTimeout.cjs']) {
  process.env.NODE_OPTIONS += ` --require=${JSON.stringify(getHelperPath(fileName))}`;
}
// Workers inherit execArgv. Each test file loads its modules again, so their code is cold and its bytecode worth keeping.
process.execArgv.push(
  '--always-sparkplug',
  '--no-flush-bytecode',
  '--min-semi-space-size=64',
  // The emulators need the other cores.
  '--single-threaded-gc',
  `--require=${getHelperPath('fastGlobals.cjs')}`,
);

const GENERATED_DIRECTORIES = ['<rootDir>/dist/', '<rootDir>/dev/.cache/'];

const TRANSFORMER_PATH = '<rootDir>/tests/helpers/babelTransformer.cjs';

function createNodeProject(directoryName) {
  return {
    // Projects with one id share a transform cache.
    id: 'node',
    displayName: directoryName,
    testEnvironment: 'node',
    setupFiles: ['<rootDir>/tests/helpers/sharePackages.js'],
    modulePathIgnorePatterns: GENERATED_DIRECTORIES,
    testMatch: [`<rootDir>/tests/${directoryName}/**/*.test.js`],
    transformIgnorePatterns: ['/node_modules/(?!p-timeout)'],
    transform: {
      '\\.js$': [
        TRANSFORMER_PATH,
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
  '@react-navigation',
  'immer',
  'nanoid',
  'p-timeout',
  'react-redux',
  'standard-navigation',
];

// The parts of those packages that Node runs unchanged.
const COMMONJS_DIRECTORIES = [
  '@firebase/auth',
  '@react-native/babel-preset',
  'react-native/Libraries/Renderer/implementations',
  'react-native-(reanimated|worklets)/plugin',
  'react-native-(screens|svg)/lib/commonjs',
];

/** Metro names the engine and jest-expo does not. Without it, Babel also compiles classes and async functions. */
function createPhoneBabelOptions(platform) {
  return {
    babelrc: false,
    configFile: './tests/helpers/phone/babel.config.cjs',
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  };
}

// The acceptance checks, and the files that reach platform-specific code. iOS runs every file.
const ANDROID_TEST_NAMES = ['acceptance/*', 'attachments', 'phone', 'platformFeatures'];

function createPhoneProject(platform) {
  return {
    id: platform,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/tests/helpers/phone/PhoneEnvironment.mjs',
    modulePathIgnorePatterns: GENERATED_DIRECTORIES,
    resolver: 'react-native-worklets/jest/resolver.js',
    // Metro reads the package's react-native field, but Jest reads main.
    moduleNameMapper: { '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src' },
    setupFiles: [
      '<rootDir>/tests/helpers/phone/fastReact.js',
      'react-native-gesture-handler/jestSetup.js',
      '<rootDir>/tests/helpers/phone/mockModules.js',
    ],
    transform: { '\\.(mjs|[jt]sx?)$': [TRANSFORMER_PATH, createPhoneBabelOptions(platform)] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      `/node_modules/(${COMMONJS_DIRECTORIES.join('|')})/`,
    ],
  };
}

function createComponentProject(platform) {
  return {
    ...createPhoneProject(platform),
    testMatch: ['<rootDir>/tests/components/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/helpers/components/setUpTests.js'],
  };
}

function createScreenProject(platform, testNames) {
  return {
    ...createPhoneProject(platform),
    testMatch: testNames.map((testName) => `<rootDir>/tests/screens/${testName}.test.js`),
    setupFilesAfterEnv: ['<rootDir>/tests/helpers/phone/setUpTests.js'],
  };
}

export default async function createConfig() {
  return {
    globalSetup: '<rootDir>/tests/helpers/globalSetup.js',
    globalTeardown: '<rootDir>/tests/helpers/globalTeardown.js',
    // Tests reset the data, so each worker needs its own emulator set. `npm run test:emulators` runs one set.
    // A worker often waits for a timer or a Firestore lock, so it takes three to keep two cores busy.
    maxWorkers: (await areEmulatorsRunning(TEST_BASE_PORT)) ? 1 : 3,
    testSequencer: '<rootDir>/tests/helpers/ProjectSequencer.cjs',
    // A worker retains about 20 MB per test file. The limit also counts garbage, and a restart costs seconds.
    workerIdleMemoryLimit: '1800MB',
    // The longest test takes about 30 s, and several times that on a shared machine.
    testTimeout: 300_000,
    projects: [
      ...['domain', 'rules', 'functions', 'browser'].map(createNodeProject),
      {
        ...createNodeProject('services'),
        setupFilesAfterEnv: ['<rootDir>/tests/helpers/services/setUpTests.js'],
      },
      ...['ios', 'android'].map(createComponentProject),
      createScreenProject('ios', ['**/*']),
      createScreenProject('android', ANDROID_TEST_NAMES),
    ],
  };
}
