import { deleteAllRows } from '../src/database/deleteAllRows';
import { insertEvents } from '../src/database/eventWrites';
import type { NoiseEvent } from '../src/domain/noiseEvent';
import type { Language } from '../src/domain/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/domain/timeUnits';
import { loadPreferences } from '../src/services/preferences';
import type { AppServices } from '../src/services/types';
import { buildLargeDataset, buildSampleEvent, buildSampleMonth } from './sampleEvents';

interface ScenarioContext {
  now: number;
  timeZone: string;
  language: Language;
  parameters: URLSearchParams;
}

function buildWithOpenEvent(
  { now, timeZone, language }: ScenarioContext,
  elapsedMs: number,
): NoiseEvent[] {
  const startAt = now - elapsedMs;
  return [
    ...buildSampleMonth(Math.min(now, startAt), timeZone, language),
    buildSampleEvent({ startAt, endAt: null }, timeZone),
  ];
}

export const DATA_SCENARIOS: Record<string, (context: ScenarioContext) => NoiseEvent[]> = {
  empty: () => [],
  'sample-events': ({ now, timeZone, language }) => buildSampleMonth(now, timeZone, language),
  'open-event': (context) => buildWithOpenEvent(context, 12 * MINUTE_MS),
  'long-event': (context) => buildWithOpenEvent(context, 6.5 * HOUR_MS),
  'stale-event': (context) => buildWithOpenEvent(context, 22 * HOUR_MS),
  'clock-set-back': (context) => buildWithOpenEvent(context, -HOUR_MS),
  'old-events': ({ now, timeZone, language }) =>
    buildSampleMonth(now - 40 * DAY_MS, timeZone, language),
  'large-dataset': ({ now, timeZone, parameters }) =>
    buildLargeDataset(now, timeZone, {
      eventCount: Number(parameters.get('eventCount') ?? 50_000),
      windowEventCount: Number(parameters.get('windowEventCount') ?? 1000),
    }),
};

/** Replaces the stored data with the scenario `name`. */
export async function loadDataScenario(
  services: AppServices,
  name: string,
  parameters: URLSearchParams,
): Promise<void> {
  const buildEvents = DATA_SCENARIOS[name];
  if (!buildEvents) throw new Error(`Unknown scenario "${name}"`);
  const events = buildEvents({
    now: services.clock.getCurrentTimeMs(),
    timeZone: services.clock.getTimeZone(),
    language: (await loadPreferences(services)).language,
    parameters,
  });
  await services.database.write(async (connection) => {
    await deleteAllRows(connection);
    await insertEvents(connection, events);
  });
}
