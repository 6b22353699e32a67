import setUpEmulators from './globalSetup.js';
import stopEmulators from './globalTeardown.js';

await setUpEmulators();
process.on('SIGTERM', stopEmulators);
console.log('The test emulators are ready, and `npm test` will reuse them. Press Ctrl-C to stop.');
