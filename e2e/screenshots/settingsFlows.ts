import { buildSampleMonth } from '../../dev/sampleEvents';
import { serializeBackup } from '../../src/domain/backup';
import type { ScreenshotFlow } from './types';

const EXPORTED_AT = Date.parse('2026-12-25T12:00+09:00');
const BACKUP_TEXT = serializeBackup(buildSampleMonth(EXPORTED_AT, 'Asia/Tokyo', 'en'), EXPORTED_AT);

export const settingsFlows: ScreenshotFlow[] = [
  {
    name: 'settings',
    scenarios: ['sample-events'],
    async runFlow(app, captureState) {
      await app.pressButton(app.t('settings.title'));
      await captureState('settings');
      await app.pressRow(app.t('settings.appearance'));
      await captureState('settings-appearance');
      await app.pressButton(app.t('common.close'));
      await app.pressRow(app.t('settings.defaultCategory'));
      await captureState('settings-category');
      await app.pressButton(app.t('common.close'));
      await app.getText(app.t('settings.tagline')).scrollIntoViewIfNeeded();
      await captureState('settings-bottom');
      await app.pressButton(app.t('deleteAll.action'));
      await captureState('settings-delete-all');
    },
  },
  {
    name: 'restore',
    scenarios: ['sample-events'],
    async runFlow(app, captureState) {
      await app.pressButton(app.t('settings.title'));
      await app.pickBackupFile('name,date');
      await app.getText(app.t('backup.failedTitle')).waitFor();
      await captureState('restore-error');
      await app.pressButton(app.t('common.close'));
      await app.pickBackupFile(BACKUP_TEXT);
      await app.getButton(app.t('backup.confirm')).waitFor();
      await captureState('restore-confirm');
      await app.pressButton(app.t('backup.confirm'));
      await app.getText(app.t('backup.doneTitle')).waitFor();
      await captureState('restore-result');
    },
  },
  {
    name: 'settings faults',
    scenarios: ['sample-events', 'notifications-denied', 'write-error'],
    async runFlow(app, captureState) {
      await app.pressButton(app.t('settings.title'));
      await captureState('settings-notifications-denied');
      await app.deleteAllData();
      await captureState('settings-delete-all-error');
    },
  },
  {
    name: 'pending exports',
    scenarios: ['sample-events', 'share-pending'],
    async runFlow(app, captureState) {
      await app.pressButton(app.t('settings.title'));
      await app.pressRow(app.t('backup.save'));
      await captureState('settings-backup-pending');
      await app.pressButton(app.t('common.back'));
      await app.openTab('Summary');
      await app.pressRow(app.t('report.open'));
      await app.pressButton(app.t('report.create'));
      await captureState('report-pending');
    },
  },
];
