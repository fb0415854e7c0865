/** Renders the icon and splash images in assets/ from the app's mark. */
import { chromium } from '@playwright/test';
import { MARK } from '../src/styles/mark';
import { THEMES } from '../src/styles/theme';
import { findChromium } from './findChromium';

const { light, dark } = THEMES;

const IMAGES = [
  { name: 'icon', size: 1024, markRatio: 0.62, color: '#FFFFFF', background: light.colors.brand },
  // Also the monochrome icon, of which Android uses only the alpha channel.
  { name: 'adaptive-icon', size: 1024, markRatio: 0.44, color: '#FFFFFF' },
  { name: 'notification-icon', size: 96, markRatio: 1, color: '#FFFFFF' },
  { name: 'splash-light', size: 512, markRatio: 1, color: light.colors.brand },
  { name: 'splash-dark', size: 512, markRatio: 1, color: dark.colors.brand },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, markRatio, color, background = 'transparent' } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <svg width="${size * markRatio}" viewBox="${MARK.viewBox}">
          <path d="${MARK.path}" stroke="${color}" stroke-width="${MARK.strokeWidth}" stroke-linecap="round"/>
        </svg>
      </body>`);
    await page.screenshot({
      path: `assets/${name}.png`,
      omitBackground: background === 'transparent',
    });
  }
  await browser.close();
}

void renderIcons();
