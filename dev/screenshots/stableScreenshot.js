const SAMPLE_INTERVAL_MS = 150;
const STABILITY_TIMEOUT_MS = 8000;

/** Returns a live set of the unfinished GET requests of page. Images and fonts use GET; data calls use POST. */
export function trackPendingDownloads(page) {
  const pendingDownloads = new Set();
  page.on('request', (request) => {
    if (request.method() === 'GET') pendingDownloads.add(request);
  });
  page.on('requestfinished', (request) => pendingDownloads.delete(request));
  page.on('requestfailed', (request) => pendingDownloads.delete(request));
  return pendingDownloads;
}

/**
 * Returns a PNG once pendingDownloads is empty and two consecutive screenshots are equal. Pixels are
 * compared because JavaScript animations are invisible to document.getAnimations(). A loading state never
 * becomes stable, so its last screenshot is returned after STABILITY_TIMEOUT_MS.
 */
export async function captureStableScreenshot(page, pendingDownloads) {
  const deadline = Date.now() + STABILITY_TIMEOUT_MS;
  let screenshot = await page.screenshot();
  while (Date.now() < deadline) {
    const previousScreenshot = screenshot;
    const wasIdle = pendingDownloads.size === 0;
    await page.waitForTimeout(SAMPLE_INTERVAL_MS);
    screenshot = await page.screenshot();
    if (wasIdle && pendingDownloads.size === 0 && screenshot.equals(previousScreenshot)) break;
  }
  return screenshot;
}
