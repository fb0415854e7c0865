import { expect } from '@playwright/test';
import { test } from './appPage';

const EXPECTED_FIGURES = {
  'en-GB': /7 \(on 7 days\).*4 hours 40 minutes.*100\.0%/s,
  'ja-JP': /7回（計7日）.*4時間40分.*100\.0%/s,
};

for (const [locale, expectedFigures] of Object.entries(EXPECTED_FIGURES)) {
  test.describe(locale, () => {
    test.use({ locale });

    test('turns a week of nights, each with a relaunch, into a letter', async ({ app, page }) => {
      for (let day = 1; day <= 7; day += 1) {
        await page.clock.setFixedTime(`2027-01-0${day}T23:40+09:00`);
        await page.goto('/');
        await app.startTimer();
        await page.clock.setFixedTime(`2027-01-0${day + 1}T00:20+09:00`);
        await page.reload();
        await app.pressButton(app.t('record.stop'));
        await app.getText(app.t('record.saved')).waitFor();
      }

      await app.openTab('Letter');

      await expect(app.getTextbox(app.t('letter.body'))).toHaveValue(expectedFigures);
    });
  });
}
