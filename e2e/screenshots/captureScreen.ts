import { test } from '../support/fixtures';

const ANIMATION_DURATION_MS = 700;

/** Writes build/screenshots/<phone size>/<name>.png. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `build/screenshots/${test.info().project.name}/${name}.png` });
}
