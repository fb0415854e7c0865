import { expect, type Page } from '@playwright/test';
import { test } from '../appPage';
import { eventFlows } from './eventFlows';
import { settingsFlows } from './settingsFlows';
import { tabFlows } from './tabFlows';

const LOCALES = ['en-GB', 'ja-JP'];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

/** Repeats the screenshot until two in a row are equal, so that no transition is under way. */
async function captureStableScreenshot(page: Page, path: string) {
  let previousImage: Buffer | null = null;
  await expect
    .poll(
      async () => {
        const image = await page.screenshot({ path, animations: 'disabled' });
        const isStable = previousImage?.equals(image);
        previousImage = image;
        return isStable;
      },
      { intervals: [150] },
    )
    .toBe(true);
}

for (const locale of LOCALES) {
  for (const colorScheme of COLOR_SCHEMES) {
    for (const viewport of VIEWPORTS) {
      const variant = `${viewport.width}-${locale.slice(0, 2)}-${colorScheme}`;
      test.describe(variant, () => {
        test.use({ locale, colorScheme, viewport, contextOptions: { reducedMotion: 'reduce' } });

        for (const { name, scenarios, runFlow } of [...eventFlows, ...tabFlows, ...settingsFlows]) {
          test(name, async ({ app, page }) => {
            await app.launchApp({ scenarios });
            await runFlow(app, (stateName) =>
              captureStableScreenshot(page, `build/screenshots/${stateName}.${variant}.png`),
            );
          });
        }
      });
    }
  }
}
