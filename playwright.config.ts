import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const PORT = 8082;

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'bench', testDir: 'bench', testMatch: 'browser.ts', timeout: 1_200_000 },
  ],
  webServer: {
    command: `npm run build --workspace dev && sirv dev/build --port ${PORT} --quiet`,
    port: PORT,
    reuseExistingServer: !process.env.CI,
    timeout: 900_000,
  },
});
