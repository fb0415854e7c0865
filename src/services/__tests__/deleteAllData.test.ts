import { buildEvent, buildOpenEvent } from '../../../test/eventBuilders';
import {
  createTestServices,
  readStoredEvents,
  type TestServices,
} from '../../../test/testServices';
import { EMPTY_LETTER_DRAFT } from '../../domain/letter';
import { shareBackup } from '../backup';
import { deleteAllData } from '../deleteAllData';
import { deleteEvent } from '../eventEditing';
import { saveLetterDraft } from '../letter';
import { syncNotification } from '../notification';
import { loadPreferences, savePreferences } from '../preferences';
import { updateSettings } from '../settings';
import { loadTimerState } from '../timer';

const PRIVATE_TEXT = 'could not sleep all night';
const closedEvent = buildEvent('10:00', '10:30', { note: PRIVATE_TEXT });
const events = [closedEvent, buildOpenEvent('11:00')];

function hasPrivateTextInFile({ sqlite }: TestServices): boolean {
  return Buffer.from(sqlite.export()).includes(PRIVATE_TEXT);
}

it('removes closed and open events', async () => {
  const services = await createTestServices({ events });

  await deleteAllData(services);

  expect(await readStoredEvents(services)).toEqual([]);
});

it('leaves no text of a note or the letter in the database bytes', async () => {
  const services = await createTestServices({ events });
  expect(hasPrivateTextInFile(services)).toBe(true);
  await saveLetterDraft(services, { ...EMPTY_LETTER_DRAFT, edited: true, body: PRIVATE_TEXT });

  await deleteAllData(services);

  expect(hasPrivateTextInFile(services)).toBe(false);
});

it('leaves no text of a single deleted event in the database bytes', async () => {
  const services = await createTestServices({ events });

  await deleteEvent(services, closedEvent.id);

  expect(hasPrivateTextInFile(services)).toBe(false);
});

it('removes the notification', async () => {
  const services = await createTestServices({ events });
  services.device.setState({ permission: 'granted' });
  await syncNotification(services);

  await deleteAllData(services);

  expect(services.device.getState().notification).toBeNull();
});

it('removes the shared files', async () => {
  const services = await createTestServices({ events });
  await shareBackup(services);

  await deleteAllData(services);

  expect(services.device.getState().sharedFile).toBeNull();
});

it('resets the settings apart from language and appearance', async () => {
  const services = await createTestServices();
  await updateSettings(services, { defaultCategory: 'bass', notificationsOn: false });
  await savePreferences(services, { language: 'ja', appearance: 'dark' });

  await deleteAllData(services);

  expect((await loadTimerState(services)).settings).toEqual({
    defaultCategory: 'other',
    notificationsOn: true,
  });
  expect(await loadPreferences(services)).toEqual({ language: 'ja', appearance: 'dark' });
});

it('keeps every event when deleting the last table fails', async () => {
  const services = await createTestServices({ events });
  await updateSettings(services, { defaultCategory: 'bass' });
  services.sqlite.run(
    "CREATE TRIGGER fail BEFORE DELETE ON settings BEGIN SELECT RAISE(ABORT, 'Injected failure'); END",
  );

  await expect(deleteAllData(services)).rejects.toThrow('Injected failure');

  expect(await readStoredEvents(services)).toEqual(events);
});
