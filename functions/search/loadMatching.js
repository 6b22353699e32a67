/** Imported on first use, so that functions without visual search start faster. */
export function loadMatching() {
  return import('./matching/index.js');
}
