import { buildEvent, buildOpenEvent, parseInstant, TOKYO } from '../../../test/eventBuilders';
import { createTestServices, type TestServices } from '../../../test/testServices';
import { restoreEvents } from '../../services/backup';
import { addManualEvent, deleteEvent, updateEvent } from '../../services/eventEditing';
import { loadDayEvents, loadEventSectionPage } from '../../services/eventLists';
import { loadReportIntervals } from '../../services/report';
import { loadSummary } from '../../services/summary';
import { loadTimerState, startEvent, stopEvent } from '../../services/timer';

const OPERATIONS: Record<string, (services: TestServices) => Promise<unknown>> = {
  startEvent: (services) => startEvent(services, 'other'),
  stopEvent: (services) => stopEvent(services, 'open'),
  loadTimerState,
  loadDayEvents: (services) => loadDayEvents(services, '2027-01-09', TOKYO),
  addManualEvent: (services) => addManualEvent(services, buildEvent('09:00', '09:10'), TOKYO),
  updateEvent: (services) => updateEvent(services, 'open', { startAt: parseInstant('10:50') }),
  deleteEvent: (services) => deleteEvent(services, 'open'),
  loadEventSectionPage: (services) => loadEventSectionPage(services, null),
  loadSummary,
  loadReportIntervals,
  restoreEvents: (services) => restoreEvents(services, [buildEvent('09:00', '09:10')]),
};

it.each(Object.entries(OPERATIONS))(
  '%s scans no table and no whole index',
  async (_name, runOperation) => {
    const services = await createTestServices({ events: [buildOpenEvent('11:00')] });

    await runOperation(services);

    const planSteps = services.statements
      .flatMap(({ sql, parameters }) =>
        services.sqlite.exec(`EXPLAIN QUERY PLAN ${sql}`, parameters),
      )
      .flatMap((plan) => plan.values.map((row) => String(row.at(-1))));
    expect(planSteps).toContainEqual(expect.stringMatching(/^SEARCH/));
    expect(planSteps.filter((step) => /^SCAN (events|last_stop|settings)/.test(step))).toEqual([]);
  },
);
