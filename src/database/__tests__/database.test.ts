import { readFileSync } from 'node:fs';
import { buildEvent, buildInterval, buildOpenEvent } from '../../../test/eventBuilders';
import { createSqlJsConnection, createSqlJsDatabase } from '../../../test/sqlJsConnection';
import { createTestServices, readStoredEvents } from '../../../test/testServices';
import { createDatabase } from '../database';
import { insertEvents } from '../eventWrites';
import { readLastStop } from '../lastStopRepository';
import { readLetterDraft } from '../letterDraftRepository';
import { readSettings } from '../settingsRepository';

const event = buildEvent('10:00', '10:30');

it.each([
  'end_at = start_at + 999',
  'end_at = start_at + 43200001',
  "category = 'pets'",
  "source = 'import'",
  "note = printf('%.501c', 'a')",
])('rejects %s', async (assignment) => {
  const { sqlite } = await createTestServices({ events: [event] });
  expect(() => sqlite.run(`UPDATE events SET ${assignment}`)).toThrow('CHECK constraint failed');
});

it('rejects a second open event', async () => {
  const { sqlite } = await createTestServices({ events: [event, buildOpenEvent('11:00')] });
  expect(() => sqlite.run('UPDATE events SET end_at = NULL')).toThrow('UNIQUE constraint failed');
});

it('hides a write that rolls back from a concurrent read', async () => {
  const services = await createTestServices();

  const results = await Promise.allSettled([
    services.database.write(async (connection) => {
      await insertEvents(connection, [event]);
      throw new Error('Injected failure');
    }),
    readStoredEvents(services),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: [] }]);
});

it('refuses a newer schema and leaves its bytes unchanged', async () => {
  const services = await createTestServices({ events: [event] });
  services.sqlite.run('PRAGMA user_version = 99');
  const expectedBytes = services.sqlite.export();

  await expect(readStoredEvents(services)).rejects.toThrow('Unsupported schema version 99');

  expect(Buffer.compare(services.sqlite.export(), expectedBytes)).toBe(0);
});

it('opens a database of schema version 1 with all of its data', async () => {
  const sqlite = await createSqlJsDatabase();
  sqlite.exec(readFileSync('test/fixtures/schema-v1.sql', 'utf8'));
  const database = createDatabase(async () => createSqlJsConnection(sqlite));

  expect(await readStoredEvents({ database })).toMatchObject([
    {
      id: 'closed',
      ...buildInterval('10:00', '10:30'),
      timeZone: 'Asia/Tokyo',
      category: 'bass',
      note: '低い音',
      source: 'manual',
    },
    { id: 'open', endAt: null },
  ]);
  expect(await database.read(readSettings)).toEqual({
    defaultCategory: 'voices',
    notificationsOn: false,
  });
  expect(await database.read(readLastStop)).toMatchObject({
    eventId: 'closed',
    needsEndReview: true,
  });
  expect(await database.read(readLetterDraft)).toMatchObject({
    language: 'ja',
    building: 'さくらハイツ',
    signOff: '佐藤',
    body: '編集した本文',
    edited: true,
  });
});
