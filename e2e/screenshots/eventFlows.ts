import type { ScreenshotFlow } from './types';

export const eventFlows: ScreenshotFlow[] = [
  {
    name: 'no events',
    scenarios: [],
    async runFlow(app, captureState) {
      await captureState('record-empty');
      await app.pressButton(app.t('events.title'));
      await captureState('list-empty');
      await app.pressButton(app.t('events.addManually'));
      await captureState('form-new');
      await app.pressRow(app.t('eventForm.start.time'));
      await captureState('form-picker');
    },
  },
  {
    name: 'timer',
    scenarios: ['open-event'],
    async runFlow(app, captureState) {
      await captureState('record-running');
      await app.pressButton(app.t('record.startedToday', { time: '23:41' }));
      await captureState('form-open-event');
      await app.pressButton(app.t('common.back'));
      await app.pressButton(app.t('record.stop'));
      await app.getButton(app.t('record.changeType')).waitFor();
      await captureState('record-saved');
      await app.pressButton(app.t('record.changeType'));
      await captureState('record-change-type');
    },
  },
  {
    name: 'long event',
    scenarios: ['long-event'],
    async runFlow(app, captureState) {
      await app.pressButton(app.t('record.stop'));
      await app.getText(app.t('endReview.title')).waitFor();
      await captureState('record-end-review');
    },
  },
  {
    name: 'stale event',
    scenarios: ['stale-event'],
    async runFlow(app, captureState) {
      await captureState('record-stale');
      await app.pressButton(app.t('staleEvent.setEnd'));
      await captureState('form-set-end');
    },
  },
  {
    name: 'clock set back',
    scenarios: ['clock-set-back'],
    async runFlow(app, captureState) {
      await captureState('record-clock-set-back');
      await app.pressButton(app.t('record.stop'));
      await app.getButton(app.t('eventForm.save')).waitFor();
      await captureState('form-clock-set-back');
    },
  },
  {
    name: 'list and form',
    scenarios: ['sample-events'],
    async runFlow(app, captureState) {
      await captureState('record-idle');
      await app.pressButton(app.t('events.title'));
      await captureState('list');
      await app.swipeRowLeft(app.getEventRows().nth(1));
      await captureState('list-swiped');
      await app.pressButton(app.t('common.delete'));
      await captureState('list-delete');
      await app.pressButton(app.t('common.cancel'));
      await app.getEventRows().first().click();
      await captureState('form-edit');
      await app.pickValue('start', 'time', '13:00');
      await app.pressButton(app.t('eventForm.save'));
      await captureState('form-overlap');
      await app.pressButton(app.t('common.back'));
      await captureState('form-discard');
      await app.pressButton(app.t('eventForm.discard'));
      await app.submitManualEvent('2026-11-25', '23:40', '00:20');
      await captureState('form-end-before-start');
    },
  },
  {
    name: 'failed event writes',
    scenarios: ['open-event', 'write-error', 'notifications-denied'],
    async runFlow(app, captureState) {
      await captureState('record-notifications-denied');
      await app.pressButton(app.t('events.title'));
      await app.getEventRows().first().click();
      await app.pressButton(app.t('events.delete'));
      await app.pressButton(app.t('common.delete'));
      await captureState('form-delete-error');
      await app.page.reload();
      await app.pressButton(app.t('record.stop'));
      await captureState('record-write-error');
    },
  },
  {
    name: 'launch error',
    scenarios: ['open-error'],
    runFlow: (_app, captureState) => captureState('launch-error'),
  },
  {
    name: 'render error',
    scenarios: ['render-error'],
    async runFlow(app, captureState) {
      await app.pressButton(app.t('events.addManually'));
      await app.pressRow(app.t('eventForm.start.time'));
      await captureState('render-error');
    },
  },
];
