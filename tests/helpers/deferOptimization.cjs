// Preloaded in each Node process of a test run. Jest discards a test file's code after a few seconds, so
// optimizing it at V8's default threshold takes a fifth of a worker's CPU time and saves none.
const v8 = require('node:v8');

// Later Node versions do not have this flag.
if (process.version.startsWith('v20.')) v8.setFlagsFromString('--interrupt-budget=1000000');
