import {
  buildEvent,
  buildInterval,
  buildOpenEvent,
  LONDON,
  parseInstant,
} from '../../../test/eventBuilders';
import { createTestServices, readStoredEvents } from '../../../test/testServices';
import { loadTimerState, startEvent, stopEvent } from '../timer';

function createRunningServices(now: string) {
  return createTestServices({ now, events: [buildOpenEvent('10:00')] });
}

describe('startEvent', () => {
  it('stores an open event with the current time and zone', async () => {
    const services = await createTestServices({ now: '22:00:01.234', timeZone: LONDON });

    await startEvent(services, 'bass');

    expect(await readStoredEvents(services)).toMatchObject([
      {
        startAt: parseInstant('22:00:01.234'),
        endAt: null,
        timeZone: LONDON,
        category: 'bass',
        source: 'live',
      },
    ]);
  });

  it('starts one event for two concurrent calls', async () => {
    const services = await createTestServices();

    const results = await Promise.all([
      startEvent(services, 'other'),
      startEvent(services, 'other'),
    ]);

    expect(results.map((result) => result.status)).toEqual(['started', 'ignored']);
  });

  it.each([
    [-1, 'started'],
    [0, 'ignored'],
    [499, 'ignored'],
    [500, 'started'],
  ])('at %i ms after a stop returns %s', async (elapsedMs, expectedStatus) => {
    const services = await createRunningServices('10:05');
    await stopEvent(services, 'open');
    services.clock.advanceTime(elapsedMs);

    expect((await startEvent(services, 'other')).status).toBe(expectedStatus);
  });

  it('starts inside an event that lies in the future', async () => {
    const services = await createTestServices({
      now: '12:00',
      events: [buildEvent('11:00', '13:00')],
    });

    expect((await startEvent(services, 'other')).status).toBe('started');
  });
});

describe('stopEvent', () => {
  it.each([
    ['09:59:59.999', 'clock-set-back'],
    ['10:00:00.000', 'too-short'],
    ['10:00:00.999', 'too-short'],
    ['22:00:00.001', 'stale'],
  ])('at %s returns %s and keeps the event open', async (now, expectedStatus) => {
    const services = await createRunningServices(now);

    expect(await stopEvent(services, 'open')).toEqual({ status: expectedStatus });
    expect(await readStoredEvents(services)).toMatchObject([{ endAt: null }]);
  });

  it.each(['10:00:01', '22:00'])('closes the event at %s', async (now) => {
    const services = await createRunningServices(now);

    await stopEvent(services, 'open');

    expect(await readStoredEvents(services)).toMatchObject([buildInterval('10:00', now)]);
  });

  it('clamps a stale event to 12 hours on request', async () => {
    const services = await createRunningServices('23:30');

    await stopEvent(services, 'open', { clampToMaxDuration: true });

    expect(await readStoredEvents(services)).toMatchObject([buildInterval('10:00', '22:00')]);
  });

  it('does not close an event with another id', async () => {
    const services = await createRunningServices('10:05');

    expect(await stopEvent(services, 'earlier')).toEqual({ status: 'not-open' });
  });

  it('stops inside an event that lies in the future', async () => {
    const services = await createTestServices({
      now: '12:00',
      events: [buildEvent('11:00', '13:00'), buildOpenEvent('11:50')],
    });

    expect((await stopEvent(services, 'open')).status).toBe('stopped');
  });

  it.each([
    ['11:00:00.000', false],
    ['11:00:00.001', true],
  ])('at %s sets needsEndReview to %s', async (now, needsEndReview) => {
    const services = await createRunningServices(now);

    await stopEvent(services, 'open');

    expect((await loadTimerState(services)).lastStop).toMatchObject({ needsEndReview });
  });
});
