const getSystemTime = Date.now;

/** Moves the app's Date.now() to the ISO timestamp, from where it keeps running. The emulators keep system time. */
export function setPhoneTime(timestamp) {
  const offsetMs = Date.parse(timestamp) - getSystemTime();
  Date.now = () => getSystemTime() + offsetMs;
}

export function resetPhoneTime() {
  Date.now = getSystemTime;
}

/** Runs operation, then fires at once each timer of timeoutMs that started meanwhile. Returns its result. */
export async function expireTimersAfter(operation, timeoutMs) {
  const setSystemTimeout = globalThis.setTimeout;
  const callbacksByTimer = new Map();
  globalThis.setTimeout = (callback, delayMs, ...args) => {
    const timer = setSystemTimeout(callback, delayMs, ...args);
    if (delayMs === timeoutMs) callbacksByTimer.set(timer, callback);
    return timer;
  };
  const result = await operation().finally(() => (globalThis.setTimeout = setSystemTimeout));
  for (const [timer, callback] of callbacksByTimer) {
    clearTimeout(timer);
    callback();
  }
  return result;
}
