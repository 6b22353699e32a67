// Preloaded in each Node process of a test run, which includes the Auth and Functions emulators. A server closes a
// connection after 5 idle seconds. A worker that Babel has blocked for that long misses the close and reuses the socket.
const diagnosticsChannel = require('node:diagnostics_channel');

diagnosticsChannel.subscribe('http.server.request.start', ({ server }) => {
  server.keepAliveTimeout = 0;
});
