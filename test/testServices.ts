import { randomUUID } from 'node:crypto';
import { createFakeDevice, type Fault } from '../dev/fakes/fakeDevice';
import { openFaultyConnection } from '../dev/fakes/faultyConnection';
import { createDatabase } from '../src/database/database';
import { findOpenEvent, listEventsInInterval } from '../src/database/eventQueries';
import { insertEvents } from '../src/database/eventWrites';
import { ALL_TIME, type NoiseEvent } from '../src/domain/noiseEvent';
import type { AppServices, NotificationPermission } from '../src/services/types';
import { parseInstant, TOKYO } from './eventBuilders';
import { createSqlJsConnection, createSqlJsDatabase, type Statement } from './sqlJsConnection';

export interface TestOptions {
  /** In any form that `parseInstant` accepts. */
  now?: string;
  timeZone?: string;
  deviceLanguageCodes?: string[];
  events?: NoiseEvent[];
  faults?: Fault[];
  permission?: NotificationPermission;
}

function createFakeClock(initialTime: string, initialTimeZone: string) {
  let currentTimeMs = parseInstant(initialTime);
  let currentTimeZone = initialTimeZone;
  return {
    getCurrentTimeMs: () => currentTimeMs,
    getTimeZone: () => currentTimeZone,
    setTime(time: string) {
      currentTimeMs = parseInstant(time);
    },
    advanceTime(durationMs: number) {
      currentTimeMs += durationMs;
    },
    setTimeZone(timeZone: string) {
      currentTimeZone = timeZone;
    },
  };
}

export async function createTestServices(options: TestOptions = {}) {
  const { now = '12:00', timeZone = TOKYO, deviceLanguageCodes = ['en'], events = [] } = options;
  const faults = new Set<Fault>();
  const device = createFakeDevice(faults);
  device.setState({ permission: options.permission ?? 'undetermined' });
  const clock = createFakeClock(now, timeZone);
  const sqlite = await createSqlJsDatabase();
  const statements: Statement[] = [];
  const loggedErrors: unknown[] = [];
  const preferences = new Map<string, string>();
  const openConnection = async () =>
    createSqlJsConnection(sqlite, (statement) => statements.push(statement));
  /** A new, unopened Database on the same data, as after a process restart. */
  const reopenDatabase = () => createDatabase(() => openFaultyConnection(openConnection, faults));

  await reopenDatabase().write((connection) => insertEvents(connection, events));
  statements.length = 0;
  options.faults?.forEach((fault) => faults.add(fault));

  const services: AppServices = {
    ...device.services,
    database: reopenDatabase(),
    clock,
    preferenceStore: {
      getItem: async (key) => preferences.get(key) ?? null,
      setItem: async (key, value) => void preferences.set(key, value),
    },
    DateTimePicker: () => null,
    pickFile: async () => null,
    createId: randomUUID,
    getDeviceLanguageCodes: () => deviceLanguageCodes,
    logError: (error) => void loggedErrors.push(error),
  };
  return { ...services, clock, device, faults, sqlite, statements, loggedErrors, reopenDatabase };
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** The closed events, oldest first, followed by the open event. */
export function readStoredEvents({
  database,
}: Pick<AppServices, 'database'>): Promise<NoiseEvent[]> {
  return database.read(async (connection) => {
    const closedEvents = await listEventsInInterval(connection, ALL_TIME);
    const openEvent = await findOpenEvent(connection);
    return openEvent ? [...closedEvents, openEvent] : closedEvents;
  });
}

export function setPickedFile(services: AppServices, text: string) {
  const bytes = new TextEncoder().encode(text);
  services.pickFile = async () => ({
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    deleteTemporaryCopy: async () => undefined,
  });
}
