/** Imported on first use, so that functions without visual search start faster. */
export function importMatching() {
  return import('./matching/index.js');
}
