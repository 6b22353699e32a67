// Importing this module makes each test fail if the app reports an error that the test does not take.
const reportedErrors = [];

/** The reportError that tests pass to the app. */
export function reportError(error) {
  reportedErrors.push(error);
}

/** Removes and returns the errors reported so far. */
export function takeReportedErrors() {
  return reportedErrors.splice(0);
}

afterEach(() => {
  const stackTraces = takeReportedErrors().map((error) => error.stack ?? JSON.stringify(error));
  if (stackTraces.length > 0) throw new Error(`Unexpected reportError calls:\n${stackTraces.join('\n')}`);
});
