/** Tiles, pins and labels are drawn in workers, with no signal that the app's page can observe. */
const DRAWING_DURATION_MS = 2500;

/** Waits until the visible map has loaded and has had time to draw. */
async function waitForMap(page) {
  await page.locator('[role="img"][aria-busy="false"]:visible').last().waitFor();
  await page.waitForTimeout(DRAWING_DURATION_MS);
}

module.exports = { waitForMap };
