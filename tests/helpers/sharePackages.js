// These take half a second per test file to load, so each worker loads them once, outside the sandbox. Most are
// dependencies of the Admin SDK, which itself stays inside because it rejects a Date from another realm.
const SHARED_MODULE_NAMES = [
  '@firebase/rules-unit-testing',
  '@opentelemetry/api',
  'google-auth-library',
  'google-gax',
  'google-gax/build/src/fallback',
  'jsonwebtoken',
  'jwks-rsa',
];

// Jest replaces the createRequire of an imported node:module.
const requireInWorker = process.getBuiltinModule('node:module').createRequire(import.meta.url);

for (const moduleName of SHARED_MODULE_NAMES) {
  jest.doMock(moduleName, () => requireInWorker(moduleName));
}
