import * as fc from 'fast-check';
import { VARIED_TIME_ZONES } from '../../../test/eventBuilders';
import {
  createTestServices,
  readStoredEvents,
  type TestServices,
} from '../../../test/testServices';
import { getDurationMs, isClosedEvent, type NoiseEvent } from '../../domain/noiseEvent';
import { HOUR_MS } from '../../domain/timeUnits';
import { syncNotification } from '../notification';
import { loadTimerState, startEvent, stopEvent } from '../timer';

const stepArbitrary = fc.record({
  action: fc.constantFrom('start', 'stop', 'endNow', 'notificationStop', 'relaunch'),
  clockJumpMs: fc.oneof(
    fc.constantFrom(0, 499, 500, 999, 1000, 12 * HOUR_MS, 12 * HOUR_MS + 1),
    fc.integer({ min: -6 * HOUR_MS, max: 14 * HOUR_MS }),
  ),
  timeZone: fc.constantFrom(...VARIED_TIME_ZONES),
  doesWriteFail: fc.constantFrom(false, false, false, true),
  /** 0 is the notification of the latest event; a higher value is an old response. */
  notificationAge: fc.nat(2),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Returns the event whose write was acknowledged, if any. */
async function runAction(
  services: TestServices,
  step: Step,
  startedIds: string[],
): Promise<NoiseEvent | null> {
  if (step.action === 'relaunch') {
    services.database = services.reopenDatabase();
    return null;
  }
  if (step.action === 'start') {
    const result = await startEvent(services, 'other');
    return result.status === 'started' ? result.event : null;
  }
  const { openEvent } = await loadTimerState(services);
  const eventId =
    step.action === 'notificationStop' ? startedIds.at(-1 - step.notificationAge) : openEvent?.id;
  const result = await stopEvent(services, eventId ?? 'unknown', {
    clampToMaxDuration: step.action === 'endNow',
  });
  return result.status === 'stopped' ? result.lastStop.event : null;
}

async function expectInvariants(
  services: TestServices,
  acknowledgedEvents: Map<string, NoiseEvent>,
) {
  const storedEvents = await readStoredEvents(services);
  const openIds =
    services.sqlite.exec('SELECT id FROM events WHERE end_at IS NULL')[0]?.values.flat() ?? [];

  expect(openIds.length).toBeLessThanOrEqual(1);
  for (const durationMs of storedEvents.filter(isClosedEvent).map(getDurationMs)) {
    expect(durationMs).toBeGreaterThanOrEqual(1000);
    expect(durationMs).toBeLessThanOrEqual(12 * HOUR_MS);
  }
  expect(new Map(storedEvents.map((event) => [event.id, event]))).toEqual(acknowledgedEvents);
  expect(services.device.getState().notification?.eventId).toBe(openIds[0]);
}

it('keeps the timer invariants after every step of any sequence', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 40 }), async (steps) => {
      const services = await createTestServices();
      services.device.setState({ permission: 'granted' });
      const acknowledgedEvents = new Map<string, NoiseEvent>();

      for (const step of steps) {
        services.clock.advanceTime(step.clockJumpMs);
        services.clock.setTimeZone(step.timeZone);
        services.faults.clear();
        if (step.doesWriteFail) services.faults.add('write-error');

        const event = await runAction(services, step, [...acknowledgedEvents.keys()]).catch(
          (error: Error) => {
            expect(error.message).toBe('Injected fault: write-error');
          },
        );
        if (event) acknowledgedEvents.set(event.id, event);
        await syncNotification(services);

        await expectInvariants(services, acknowledgedEvents);
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});
