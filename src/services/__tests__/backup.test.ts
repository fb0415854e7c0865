import * as fc from 'fast-check';
import { buildLargeDataset } from '../../../dev/sampleEvents';
import {
  buildEvent,
  buildOpenEvent,
  parseInstant,
  TOKYO,
  VARIED_TIME_ZONES,
} from '../../../test/eventBuilders';
import backupV1 from '../../../test/fixtures/backup-v1.json';
import {
  createTestServices,
  readStoredEvents,
  setPickedFile,
  type TestServices,
} from '../../../test/testServices';
import {
  CATEGORIES,
  EVENT_SOURCES,
  MAX_EVENT_DURATION_MS,
  type NoiseEvent,
} from '../../domain/noiseEvent';
import { DAY_MS } from '../../domain/timeUnits';
import { pickBackup, restoreEvents, shareBackup } from '../backup';
import { deleteAllData } from '../deleteAllData';

const NOW = parseInstant('12:00');
const BACKUP_TEXT = JSON.stringify(backupV1, null, 2);
const event = buildEvent('10:00', '10:30');

async function restoreText(services: TestServices, text: string) {
  setPickedFile(services, text);
  const inspection = await pickBackup(services);
  return inspection?.status === 'valid'
    ? restoreEvents(services, inspection.events)
    : inspection?.error;
}

it('returns every event exactly after backup, delete-all and restore', async () => {
  // Starts within a day of now, so that many events overlap each other or lie in the future.
  const timestamps = fc.integer({ min: NOW - DAY_MS, max: NOW + DAY_MS });
  const eventArbitrary = fc
    .record({
      id: fc.uuid(),
      startAt: timestamps,
      durationMs: fc.integer({ min: 1000, max: MAX_EVENT_DURATION_MS }),
      timeZone: fc.constantFrom(...VARIED_TIME_ZONES),
      category: fc.constantFrom(...CATEGORIES),
      note: fc.oneof(
        fc.string({ unit: 'grapheme' }),
        fc.constantFrom(' a\r\n"b"\\\t', '音'.repeat(500)),
      ),
      source: fc.constantFrom(...EVENT_SOURCES),
      createdAt: timestamps,
      updatedAt: timestamps,
    })
    .map(({ durationMs, ...fields }) => ({ ...fields, endAt: fields.startAt + durationMs }));
  const indexById = (events: NoiseEvent[]) => new Map(events.map((item) => [item.id, item]));

  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(eventArbitrary, { minLength: 1, selector: ({ id }) => id }),
      async (events) => {
        const services = await createTestServices({ events });
        await shareBackup(services);
        const { text } = services.device.getState().sharedFile!;

        await deleteAllData(services);
        await restoreText(services, text);

        expect(indexById(await readStoredEvents(services))).toEqual(indexById(events));
      },
    ),
    { seed: 6, numRuns: 50 },
  );
});

it('shares one dated file of the closed events', async () => {
  const services = await createTestServices({ events: [event, buildOpenEvent('11:00')] });

  await shareBackup(services);

  const { name, text } = services.device.getState().sharedFile!;
  expect(name).toBe('monooto-backup-2027-01-09.json');
  expect(JSON.parse(text)).toEqual({
    format: 'monooto-backup',
    version: 1,
    exportedAt: NOW,
    events: [event],
  });
});

it.each([
  ['as saved', BACKUP_TEXT],
  ['with a byte order mark', `\uFEFF${BACKUP_TEXT}`],
  ['with CRLF line ends', BACKUP_TEXT.replaceAll('\n', '\r\n')],
])('restores a version 1 file %s', async (_variant, text) => {
  const services = await createTestServices();

  await restoreText(services, text);

  expect(await readStoredEvents(services)).toEqual(backupV1.events);
});

it('changes nothing on a second restore', async () => {
  const services = await createTestServices();
  await restoreText(services, BACKUP_TEXT);

  expect(await restoreText(services, BACKUP_TEXT)).toEqual({ addedCount: 0, skippedCount: 1 });
});

it.each([
  ['has a stored id', buildEvent('08:00', '08:10', { id: event.id })],
  ['overlaps a stored event', buildEvent('10:29', '10:40')],
  ['overlaps the open event', buildEvent('11:30', '11:40')],
])('skips an event that %s', async (_reason, conflictingEvent) => {
  const openEvent = buildOpenEvent('11:00');
  const adjacentEvent = buildEvent('10:30', '11:00');
  const services = await createTestServices({ events: [event, openEvent] });

  const counts = await restoreEvents(services, [conflictingEvent, adjacentEvent]);

  expect(counts).toEqual({ addedCount: 1, skippedCount: 1 });
  expect(await readStoredEvents(services)).toEqual([event, adjacentEvent, openEvent]);
});

it('adds an event that the file repeats once', async () => {
  const services = await createTestServices();

  expect(await restoreEvents(services, [event, event])).toEqual({ addedCount: 1, skippedCount: 1 });
});

it('adds nothing when a later batch fails', async () => {
  const services = await createTestServices();
  const events = buildLargeDataset(NOW, TOKYO, { eventCount: 600, windowEventCount: 100 });
  services.sqlite
    .run(`CREATE TRIGGER fail BEFORE INSERT ON events WHEN NEW.id = '${events.at(-1)!.id}'
    BEGIN SELECT RAISE(ABORT, 'Injected failure'); END`);

  await expect(restoreEvents(services, events)).rejects.toThrow('Injected failure');

  expect(await readStoredEvents(services)).toEqual([]);
});

it.each([
  ['a truncated file', BACKUP_TEXT.slice(0, -20), 'truncated'],
  ['an empty file', '', 'truncated'],
  ['a file without an events array', JSON.stringify({ ...backupV1, events: null }), 'truncated'],
  ['a PDF', '%PDF-1.7', 'foreign'],
  ['other JSON', '{"version": 1, "events": []}', 'foreign'],
  ['JSON null', 'null', 'foreign'],
  ['a newer version', JSON.stringify({ format: 'monooto-backup', version: 2 }), 'newerVersion'],
])('refuses %s', async (_description, text, code) => {
  expect(await restoreText(await createTestServices(), text)).toEqual({ code });
});

it.each([
  { endAt: null },
  { endAt: event.startAt + 999 },
  { endAt: event.startAt + MAX_EVENT_DURATION_MS + 1 },
  { startAt: String(event.startAt) },
  { createdAt: 1.5 },
  { timeZone: 'Asia/Nowhere' },
  { category: 'pets' },
  { note: undefined },
  { id: '' },
])('refuses the whole file when an event has %p', async (invalidFields) => {
  const services = await createTestServices();
  const text = JSON.stringify({
    ...backupV1,
    events: [buildEvent('08:00', '08:10'), { ...event, ...invalidFields }],
  });

  expect(await restoreText(services, text)).toEqual({ code: 'invalidEvent', eventNumber: 2 });
  expect(await readStoredEvents(services)).toEqual([]);
});

describe('a file over 50 MB', () => {
  const file = {
    sizeBytes: 50_000_001,
    readBytes: jest.fn(),
    deleteTemporaryCopy: jest.fn(async () => undefined),
  };
  const pickLargeFile = async () =>
    pickBackup({ ...(await createTestServices()), pickFile: async () => file });

  it('is refused before it is read', async () => {
    expect(await pickLargeFile()).toEqual({ status: 'invalid', error: { code: 'tooLarge' } });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('has its temporary copy deleted', async () => {
    await pickLargeFile();
    expect(file.deleteTemporaryCopy).toHaveBeenCalledTimes(1);
  });
});
