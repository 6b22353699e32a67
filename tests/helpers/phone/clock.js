const getSystemTime = Date.now;

/** Moves the app's Date.now() to the ISO timestamp, from where it keeps running. The emulators keep system time. */
export function setPhoneTime(timestamp) {
  const offsetMs = Date.parse(timestamp) - getSystemTime();
  Date.now = () => getSystemTime() + offsetMs;
}

export function resetPhoneTime() {
  Date.now = getSystemTime;
}
