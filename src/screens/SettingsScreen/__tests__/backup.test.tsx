import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../../test/eventBuilders';
import { launchApp, pressButton } from '../../../../test/renderApp';
import { readStoredEvents, setPickedFile, type TestOptions } from '../../../../test/testServices';
import { serializeBackup } from '../../../domain/backup';

const storedEvent = buildEvent('10:00', '10:30');
const BACKUP_TEXT = serializeBackup(
  [buildEvent('07:00', '07:10'), buildEvent('08:00', '08:10'), storedEvent],
  0,
);

async function openSettings(options: TestOptions = {}) {
  const services = await launchApp({ events: [storedEvent], ...options });
  await pressButton('Settings');
  return services;
}

async function pickBackupFile(text: string, options?: TestOptions) {
  const services = await openSettings(options);
  setPickedFile(services, text);
  await pressButton(/^Restore from a backup/);
  return services;
}

it('shows progress and refuses a second tap while a backup is shared', async () => {
  const { device } = await openSettings({ faults: ['share-pending'] });

  await pressButton(/^Save a backup/);
  await pressButton('Save a backup, Preparing the file…');

  expect(device.getState().shareCount).toBe(1);
});

it('says so when there is nothing to back up', async () => {
  await openSettings({ events: [] });

  await pressButton(/^Save a backup/);

  expect(screen.getByRole('alert')).toHaveTextContent(/no finished events/);
});

it('reports a backup that cannot be shared', async () => {
  await openSettings({ faults: ['device-error'] });

  await pressButton(/^Save a backup/);

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t share/);
});

it('says how many events it will add before it writes', async () => {
  const services = await pickBackupFile(BACKUP_TEXT);

  expect(screen.getByText('Add 2 events?')).toBeOnTheScreen();
  expect(await readStoredEvents(services)).toEqual([storedEvent]);
});

it('reports how many events it added and skipped', async () => {
  await pickBackupFile(BACKUP_TEXT);

  await pressButton('Restore');

  expect(screen.getByText('Added: 2. Skipped: 1.')).toBeOnTheScreen();
});

it('shows the restored events on Record', async () => {
  await pickBackupFile(BACKUP_TEXT);

  await pressButton('Restore');
  await pressButton('Close');
  await pressButton('Back');

  expect(screen.getByText('3 events · 50 min')).toBeOnTheScreen();
});

it('reports a failed restore in the dialog', async () => {
  await pickBackupFile(BACKUP_TEXT, { faults: ['write-error'] });

  await pressButton('Restore');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
});

it.each([
  [/incomplete or damaged/, BACKUP_TEXT.slice(0, 100)],
  [/not a Monooto backup/, 'date,time'],
  [/newer version/, BACKUP_TEXT.replace('"version":1', '"version":2')],
  [/^Event 1 in the file/, BACKUP_TEXT.replace('footsteps', 'pets')],
  [/Nothing new to add/, serializeBackup([storedEvent], 0)],
])('explains why it restores nothing with %s', async (expectedMessage, text) => {
  await pickBackupFile(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('shows no dialog when the picker is cancelled', async () => {
  await openSettings();

  await pressButton(/^Restore from a backup/);

  expect(screen.queryByRole('button', { name: /^(Close|Cancel)$/ })).not.toBeOnTheScreen();
});
