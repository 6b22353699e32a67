// The .mjs extension keeps Jest from transforming this file, so import() below is Node's own.
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';

/** The Admin SDK rejects a Date from the test's realm, so each function receives clones of its arguments. */
function wrapExport([name, value]) {
  return [name, typeof value === 'function' ? (...args) => value(...structuredClone(args)) : value];
}

export default class PhoneEnvironment extends ReactNativeEnvironment {
  #timers = [];

  async setup() {
    await super.setup();
    // Outside the sandbox the Admin SDK gets Node's export conditions and globals, and loads once per run.
    const backend = await import('./backend.js');
    this.global.nodeBackend = Object.fromEntries(Object.entries(backend).map(wrapExport));

    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.#timers.push(timer);
      return timer;
    };
  }

  /** RTK Query's cache expiry timers outlive the app, and would delay Jest's exit by a minute. */
  async teardown() {
    this.#timers.splice(0).forEach((timer) => clearTimeout(timer));
    // A response that is parsed after this point would start another.
    this.global.setTimeout = () => {};
    await super.teardown();
  }
}
