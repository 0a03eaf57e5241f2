const CAMERA_START_DELAY_MS = 500;
// The first map of a run also waits for Metro to bundle maplibre-gl.
const MAP_IDLE_TIMEOUT_MS = 180_000;

/** Resolves when the camera has stopped and every tile and label is drawn. */
export async function waitForMapIdle(page) {
  await page.waitForTimeout(CAMERA_START_DELAY_MS);
  await page
    .locator('[data-testid="machine-map"][aria-busy="false"]')
    .waitFor({ timeout: MAP_IDLE_TIMEOUT_MS });
}
