import { test as baseTest, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { DatasetSize } from '../dev/sampleEvents';
import type { Language } from '../src/domain/settings';
import { getTranslator } from '../src/i18n';
import type { TabRoutes } from '../src/navigation/routes';

interface LaunchOptions {
  scenarios?: string[];
  datasetSize?: DatasetSize;
  /** The clock starts at this time and keeps running. */
  now?: string;
}

/** The page object of the preview. */
export class AppPage {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly language: Language = 'en',
  ) {
    this.t = getTranslator(language);
  }

  async launchApp({
    scenarios = [],
    datasetSize,
    now = '2027-01-09T23:53+09:00',
  }: LaunchOptions = {}) {
    await this.page.clock.setSystemTime(new Date(now));
    const parameters = [
      ...scenarios.map((name) => `scenario=${name}`),
      ...Object.entries(datasetSize ?? {}).map((entry) => entry.join('=')),
    ];
    await this.page.goto(`/?${parameters.join('&')}`);
    await this.page.locator('#root').getByRole('heading').first().waitFor();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getTextbox(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getEventRows(): Locator {
    return this.getButton(/^\d\d:\d\d[–〜]\d\d:\d\d,/);
  }

  /** A modal is last in the document, so its button wins over one of the same name below it. */
  async pressButton(name: string | RegExp) {
    await this.getButton(name).last().click();
  }

  /** Presses a row, whose label continues with its subtitle or value. */
  async pressRow(title: string) {
    await this.page.getByRole('button', { name: `${title},` }).click();
  }

  async openTab(name: keyof TabRoutes) {
    await this.page.getByRole('tab', { name: this.t(`tabs.${name}`), exact: true }).click();
  }

  /** Resolves once the button has changed, which is after the write. */
  async startTimer() {
    await this.pressButton(this.t('record.start'));
    await this.getButton(this.t('record.stop')).waitFor();
  }

  async pickValue(field: 'start' | 'end', mode: 'date' | 'time', value: string) {
    await this.pressRow(this.t(`eventForm.${field}.${mode}`));
    await this.page.locator('input.picker').fill(value);
    await this.pressButton(this.t('common.done'));
  }

  /** Starts on Record or on the event list. */
  async submitManualEvent(date: string, startTime: string, endTime: string) {
    await this.pressButton(this.t('events.addManually'));
    await this.pickValue('start', 'date', date);
    await this.pickValue('start', 'time', startTime);
    await this.pickValue('end', 'time', endTime);
    await this.pressButton(this.t('eventForm.save'));
  }

  async swipeRowLeft(row: Locator) {
    await row.hover();
    const box = (await row.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + 10, box.y + box.height / 2, { steps: 10 });
    await this.page.mouse.up();
  }

  /** Starts on Settings. */
  async pickBackupFile(text: string) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressRow(this.t('backup.restore'));
    await (
      await fileChooser
    ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
  }

  /** Starts on Settings. */
  async deleteAllData() {
    await this.pressButton(this.t('deleteAll.action'));
    await this.getTextbox(this.t('deleteAll.inputLabel')).fill('DELETE');
    await this.pressButton(this.t('common.delete'));
  }

  readSharedFile(): Promise<string> {
    return this.page.locator('#shared-file').inputValue();
  }
}

export const test = baseTest.extend<{ app: AppPage }>({
  app: ({ page, locale }, provideFixture) =>
    provideFixture(new AppPage(page, locale === 'ja-JP' ? 'ja' : 'en')),
});
