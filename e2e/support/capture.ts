const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_DURATION_MS = 450;

const VIEWPORTS = {
  portrait: { width: 390, height: 844 },
  narrow: { width: 320, height: 640 },
  landscape: { width: 844, height: 390 },
};

async function saveScreenshot(page, fileName) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
}

/** Saves `<name>.light.png` and `<name>.dark.png`. `name` is `<feature>/<screen>-<state>`. */
export async function captureState(page, name) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, `${name}.dark`);
  await page.emulateMedia({ colorScheme: 'light' });
  await saveScreenshot(page, `${name}.light`);
}

/** Captures a content state in both themes, and also at 320 dp and in landscape. */
export async function captureContent(page, name) {
  await captureState(page, name);
  for (const layout of ['narrow', 'landscape']) {
    await page.setViewportSize(VIEWPORTS[layout]);
    await saveScreenshot(page, `${name}.${layout}`);
  }
  await page.setViewportSize(VIEWPORTS.portrait);
}
