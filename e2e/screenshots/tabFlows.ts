import { getArticle } from '../../src/content/guide';
import type { ScreenshotFlow } from './types';

export const tabFlows: ScreenshotFlow[] = [
  {
    name: 'empty tabs',
    scenarios: [],
    async runFlow(app, captureState) {
      await app.openTab('Summary');
      await captureState('summary-empty');
      await app.openTab('Letter');
      await captureState('letter-empty');
    },
  },
  {
    name: 'one short event',
    scenarios: ['no-mail'],
    async runFlow(app, captureState) {
      await app.pressButton(app.t('events.addManually'));
      await app.getTextbox(app.t('eventForm.durationInputs.minutes.label')).fill('0');
      await app.getTextbox(app.t('eventForm.durationInputs.seconds.label')).fill('10');
      await app.pressButton(app.t('eventForm.save'));
      await app.openTab('Summary');
      await captureState('summary-one-event');
      await app.openTab('Letter');
      await captureState('letter-no-mail');
    },
  },
  {
    name: 'summary and report',
    scenarios: ['sample-events'],
    async runFlow(app, captureState) {
      await app.openTab('Summary');
      await captureState('summary');
      await app.pressButton(/^23:00.24:00/);
      await captureState('summary-hour-selected');
      await app.getText(app.t('report.openDetail')).scrollIntoViewIfNeeded();
      await captureState('summary-bottom');
      await app.pressRow(app.t('report.open'));
      await captureState('report');
    },
  },
  {
    name: 'old events',
    scenarios: ['old-events'],
    async runFlow(app, captureState) {
      await captureState('record-nothing-today');
      await app.openTab('Summary');
      await captureState('summary-outside-window');
      await app.pressButton(app.t('report.open'));
      await app.page.getByRole('radio', { name: app.t('report.periods.last30Days') }).click();
      await captureState('report-empty-period');
    },
  },
  {
    name: 'letter',
    scenarios: ['sample-events'],
    async runFlow(app, captureState) {
      await app.openTab('Letter');
      const body = app.getTextbox(app.t('letter.body'));
      const generatedBody = await body.inputValue();
      await captureState('letter');
      await body.fill(`${generatedBody}\nSato`);
      await body.press('Enter');
      await captureState('letter-bottom');
      await app.getTextbox(app.t('letter.building')).fill('さくらハイツ 301号室');
      await captureState('letter-warnings');
      await app.pressButton(app.t('letter.regenerate'));
      await captureState('letter-regenerate');
    },
  },
  {
    name: 'failed letter write',
    scenarios: ['sample-events', 'write-error'],
    async runFlow(app, captureState) {
      await app.openTab('Letter');
      await app.getTextbox(app.t('letter.signOff')).fill('Sato');
      await captureState('letter-write-error');
    },
  },
  {
    name: 'guide',
    scenarios: ['device-error'],
    async runFlow(app, captureState) {
      const disclaimer = app.getText(app.t('guide.disclaimer'));
      await app.openTab('Guide');
      await captureState('guide');
      await disclaimer.scrollIntoViewIfNeeded();
      await captureState('guide-bottom');
      for (const articleId of ['notifyManagement', 'voices', 'bangingBack'] as const) {
        await app.pressRow(getArticle(articleId, app.language).title);
        await captureState(`article-${articleId}`);
        await disclaimer.scrollIntoViewIfNeeded();
        await captureState(`article-${articleId}-bottom`);
        await app.pressButton(app.t('common.back'));
      }
      await app.pressButton(app.t('guide.emergency'));
      await captureState('guide-dialer-error');
    },
  },
  {
    name: 'failed reads',
    scenarios: ['read-error'],
    async runFlow(app, captureState) {
      await captureState('record-read-error');
      await app.openTab('Summary');
      await captureState('summary-read-error');
      await app.openTab('Letter');
      await captureState('letter-read-error');
      await app.openTab('Record');
      await app.pressButton(app.t('events.title'));
      await captureState('list-read-error');
    },
  },
];
