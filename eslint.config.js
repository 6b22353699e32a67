import expoConfig from 'eslint-config-expo/flat.js';
import jestPlugin from 'eslint-plugin-jest';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const BARREL_IMPORTS = {
  regex: '^(date-fns|@expo/vector-icons)$',
  message: 'Import by subpath: the package index adds every module to the bundle.',
};
const FULL_FIRESTORE_SDK = {
  regex: '^@?firebase/firestore$',
  message: 'Import firebase/firestore/lite: the full SDK queues offline writes.',
};
const CLIENT_SDK = {
  regex: '^@?firebase(/|$)',
  message: 'Only services/ and the entries import firebase/*.',
};
const SERVER_SDK = {
  regex: '^firebase-(admin|functions)(/|$)',
  message: 'Only functions/ imports the server SDKs.',
};
const UI_FRAMEWORKS = {
  regex: '^@?(react|expo)(?!-google-fonts)([-/]|$)',
  message: 'This module must load in plain Node.',
};

function restrictDirectories(directoryNames) {
  return {
    regex: `^(\\.\\.?/)+(${directoryNames.join('|')})/`,
    message:
      'Imports run one way: navigation → screens → components → hooks → store → services → domain, ' +
      'and functions → domain. Only tests/ and benchmarks/ import dev/.',
  };
}

/** A later config object replaces a rule's options, so each one carries the common patterns. */
function restrictImports(files, patterns) {
  const commonPatterns = [
    BARREL_IMPORTS,
    FULL_FIRESTORE_SDK,
    restrictDirectories(['dev', 'tests', 'benchmarks']),
  ];
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [...commonPatterns, ...patterns] }] },
  };
}

const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'services', 'domain'];

function restrictLayersAbove(directoryName) {
  const layersAbove = APP_LAYERS.slice(0, APP_LAYERS.indexOf(directoryName));
  return restrictDirectories([...layersAbove, 'functions', 'migrations']);
}

const importRestrictions = [
  { rules: { 'no-restricted-imports': ['error', { patterns: [BARREL_IMPORTS] }] } },
  restrictImports(['index.js'], [SERVER_SDK, restrictDirectories(['functions'])]),
  restrictImports(
    ['App.js', 'config/**', 'theme/**'],
    [CLIENT_SDK, SERVER_SDK, restrictDirectories(['functions'])],
  ),
  ...['navigation', 'screens', 'components', 'hooks', 'store'].map((directoryName) =>
    restrictImports([`${directoryName}/**`], [CLIENT_SDK, SERVER_SDK, restrictLayersAbove(directoryName)]),
  ),
  restrictImports(
    ['components/ui/**'],
    [CLIENT_SDK, SERVER_SDK, restrictLayersAbove('components'), restrictDirectories(['store', 'services'])],
  ),
  restrictImports(['services/**'], [SERVER_SDK, restrictLayersAbove('services')]),
  restrictImports(['domain/**'], [CLIENT_SDK, SERVER_SDK, UI_FRAMEWORKS, restrictLayersAbove('domain')]),
  restrictImports(['functions/**'], [CLIENT_SDK, UI_FRAMEWORKS, restrictLayersAbove('domain')]),
  restrictImports(['scripts/**', 'app.config.js'], []),
];

// Tests run on Node, which has these APIs, so only the linter can keep them off the phone.
const hermesRestrictions = {
  files: ['{components,domain,hooks,navigation,screens,services,store,theme}/**'],
  rules: {
    'no-restricted-properties': [
      'error',
      ...[
        ...[
          'DisplayNames',
          'ListFormat',
          'Locale',
          'PluralRules',
          'RelativeTimeFormat',
          'Segmenter',
          'supportedValuesOf',
        ].map((property) => ({ object: 'Intl', property })),
        ...['formatRange', 'formatToParts', 'toSorted'].map((property) => ({ property })),
      ].map((restriction) => ({ ...restriction, message: 'Hermes lacks it on at least one platform.' })),
    ],
  },
};

// navigation/guardScreen.js stops a closed screen from navigating or opening dialogs. These rules forbid bypassing it.
const screenGuardRestrictions = {
  files: ['{components,hooks,navigation,screens}/**'],
  rules: {
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'JSXOpeningElement[name.object.name="Stack"] > JSXAttribute[name.name="component"] > * > ' +
          'Identifier[name!=/^Guarded|Navigator$/]',
        message: 'Register guardScreen(Screen), so that a closed screen cannot navigate.',
      },
      {
        selector:
          'MemberExpression[property.name="getParent"], ImportSpecifier[imported.name=/NavigationContainerRef/]',
        message: 'Navigate through the navigation prop or useNavigation(), which guardScreen wraps.',
      },
      {
        selector:
          'ImportDeclaration[source.value=/^expo-(sharing|image-picker|document-picker|intent-launcher)$|services.device/], ' +
          'ImportDeclaration[source.value="react-native"] > ImportSpecifier[imported.name=/^(Alert|Modal|Share)$/]',
        message: 'Open a dialog through useOpenSheet() or useServices().device, which guardScreen wraps.',
      },
    ],
  },
};

export default defineConfig([
  globalIgnores(['dist/', 'android/', 'ios/', '**/.expo/', 'dev/.cache/', 'dev/.data/']),
  expoConfig,
  importRestrictions,
  hermesRestrictions,
  screenGuardRestrictions,
  {
    rules: { curly: ['error', 'multi-line'], 'import/named': 'error' },
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['{benchmarks,dev,functions,scripts,tests}/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['tests/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*'] }] },
  },
]);
