import setUpEmulators from './globalSetup.js';

await setUpEmulators();
console.log('The test emulators are ready, and `npm test` will reuse them. Press Ctrl-C to stop.');
