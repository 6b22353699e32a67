/** Returns { promise, resolve, reject }, for a stub whose response the test delivers later. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}
