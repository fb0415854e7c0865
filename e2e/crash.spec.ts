import { chromium, expect, test } from '@playwright/test';
import { findChromium } from '../scripts/findChromium';
import { AppPage } from './appPage';

async function launchWithProfile(profileDirectory: string) {
  const context = await chromium.launchPersistentContext(profileDirectory, {
    executablePath: findChromium(),
  });
  const app = new AppPage(await context.newPage());
  await app.page.goto('/');
  return app;
}

async function killBrowserProcesses({ page }: AppPage) {
  const session = await page.context().browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const browserProcess = processInfo.find(({ type }) => type === 'browser')!;
  const contextClosed = page.context().waitForEvent('close');
  // The negative pid selects the process group, so no child process can flush its data.
  process.kill(-browserProcess.id, 'SIGKILL');
  await contextClosed;
}

test('finds the event running after the browser is killed', async () => {
  const profileDirectory = test.info().outputPath('profile');
  const app = await launchWithProfile(profileDirectory);
  await app.startTimer();

  await killBrowserProcesses(app);

  const relaunchedApp = await launchWithProfile(profileDirectory);
  await expect(relaunchedApp.getButton('Noise ended')).toBeVisible();
  await relaunchedApp.page.context().close();
});
