import {
  buildEvent,
  buildInterval,
  buildOpenEvent,
  parseInstant,
  TOKYO,
} from '../../../test/eventBuilders';
import {
  createTestServices,
  readStoredEvents,
  type TestServices,
} from '../../../test/testServices';
import { addManualEvent, updateEvent } from '../eventEditing';
import { loadEventSectionPage } from '../eventLists';
import { stopEvent } from '../timer';

const SAVED = { status: 'saved' };
const OVERLAP = { error: { code: 'overlap' } };

function addEvent(services: TestServices, start: string, end: string, note = '') {
  return addManualEvent(services, { ...buildInterval(start, end), category: 'other', note }, TOKYO);
}

describe('addManualEvent', () => {
  it.each([
    ['10:00', '09:00', 'endBeforeStart', undefined],
    ['10:00', '10:00', 'endBeforeStart', undefined],
    ['10:00', '10:00:00.999', 'tooShort', undefined],
    ['01:00', '13:00:00.001', 'tooLong', undefined],
    [
      '18:01',
      '18:05',
      'startInFuture',
      {
        kind: 'bothPreviousDay',
        date: '2027-01-08',
        ...buildInterval('2027-01-08T18:01+09:00', '2027-01-08T18:05+09:00'),
      },
    ],
    ['17:55', '18:00:00.001', 'endInFuture', undefined],
  ])('refuses %s–%s at 18:00 with %s', async (start, end, code, correction) => {
    const services = await createTestServices({ now: '18:00' });

    expect(await addEvent(services, start, end)).toEqual({
      status: 'refused',
      error: { code, correction },
    });
    expect(await readStoredEvents(services)).toEqual([]);
  });

  it.each([
    ['10:00', '10:00:01'],
    ['06:00', '18:00'],
  ])('saves %s–%s at 18:00', async (start, end) => {
    const services = await createTestServices({ now: '18:00' });

    await addEvent(services, start, end);

    expect(await readStoredEvents(services)).toMatchObject([
      { ...buildInterval(start, end), source: 'manual' },
    ]);
  });

  it('refuses a note of 501 characters', async () => {
    const services = await createTestServices();

    expect(await addEvent(services, '10:00', '10:30', 'あ'.repeat(501))).toMatchObject({
      error: { code: 'noteTooLong' },
    });
  });

  it('stores a note with SQL syntax as typed', async () => {
    const services = await createTestServices();

    await addEvent(services, '10:00', '10:30', "'); DROP TABLE events; -- 😴");

    expect(await readStoredEvents(services)).toMatchObject([
      { note: "'); DROP TABLE events; -- 😴" },
    ]);
  });

  it.each([
    ['09:30', '10:00'],
    ['10:30', '11:00'],
  ])('saves %s–%s next to 10:00–10:30', async (start, end) => {
    const services = await createTestServices({ events: [buildEvent('10:00', '10:30')] });

    expect(await addEvent(services, start, end)).toEqual(SAVED);
  });

  it('finds an overlap with the last second of a 12-hour event', async () => {
    const services = await createTestServices({
      now: '18:00',
      events: [buildEvent('00:00', '12:00')],
    });

    expect(await addEvent(services, '11:59:59', '12:10')).toMatchObject(OVERLAP);
  });

  it('refuses an event inside the open event, which can still be stopped', async () => {
    const services = await createTestServices({ now: '22:30', events: [buildOpenEvent('22:00')] });

    expect(await addEvent(services, '22:10', '22:20')).toMatchObject(OVERLAP);
    expect((await stopEvent(services, 'open')).status).toBe('stopped');
  });
});

describe('an end before the start', () => {
  const [start, end] = ['2027-01-07T23:40+09:00', '2027-01-07T00:20+09:00'];

  it('offers nothing when no one-day shift is valid', async () => {
    const services = await createTestServices();

    expect(await addEvent(services, '10:00', '09:00')).toEqual({
      status: 'refused',
      error: { code: 'endBeforeStart' },
    });
  });

  it('offers to end on the next day', async () => {
    const services = await createTestServices();

    expect(await addEvent(services, start, end)).toMatchObject({
      error: {
        correction: { kind: 'endNextDay', ...buildInterval(start, '2027-01-08T00:20+09:00') },
      },
    });
  });

  it('offers to start on the previous day when the next day would overlap', async () => {
    const services = await createTestServices({
      events: [buildEvent('2027-01-08T00:00+09:00', '2027-01-08T00:10+09:00')],
    });

    expect(await addEvent(services, start, end)).toMatchObject({
      error: {
        correction: { kind: 'startPreviousDay', ...buildInterval('2027-01-06T23:40+09:00', end) },
      },
    });
  });
});

describe('updateEvent', () => {
  const event = buildEvent('10:00', '10:30');

  it('does not count the event as overlapping itself', async () => {
    const services = await createTestServices({ events: [event] });

    expect(await updateEvent(services, event.id, { endAt: parseInstant('10:40') })).toEqual(SAVED);
  });

  it('refuses to lengthen an event into another', async () => {
    const services = await createTestServices({ events: [event, buildEvent('10:35', '10:50')] });

    expect(await updateEvent(services, event.id, { endAt: parseInstant('10:40') })).toMatchObject(
      OVERLAP,
    );
  });

  it('shortens an event that still overlaps another', async () => {
    const services = await createTestServices({ events: [event, buildEvent('10:10', '10:50')] });

    expect(await updateEvent(services, event.id, { endAt: parseInstant('10:20') })).toEqual(SAVED);
  });

  it('changes the note of an overlapping event in the future', async () => {
    const services = await createTestServices({
      now: '08:00',
      events: [event, buildEvent('10:10', '10:50')],
    });

    expect(await updateEvent(services, event.id, { note: 'Loud' })).toEqual(SAVED);
  });

  it('validates a new start against the end that the notification set', async () => {
    const services = await createTestServices({ now: '11:10', events: [buildOpenEvent('11:00')] });
    await stopEvent(services, 'open');
    services.clock.setTime('11:30');

    expect(await updateEvent(services, 'open', { startAt: parseInstant('11:20') })).toMatchObject({
      error: { code: 'endBeforeStart' },
    });
  });

  it.each([
    ['10:20', 'overlap'],
    ['12:01', 'startInFuture'],
    ['2027-01-08T23:59+09:00', 'tooLong'],
  ])('refuses to move the start of the open event to %s with %s', async (start, code) => {
    const services = await createTestServices({ events: [event, buildOpenEvent('11:00')] });

    expect(await updateEvent(services, 'open', { startAt: parseInstant(start) })).toMatchObject({
      error: { code },
    });
  });

  it('reports a deleted event', async () => {
    const services = await createTestServices();

    expect(await updateEvent(services, event.id, { note: 'Loud' })).toMatchObject({
      error: { code: 'eventMissing' },
    });
  });

  it('lists an event under its new date', async () => {
    const services = await createTestServices({
      events: [event, buildEvent('2027-01-07T10:00+09:00', '2027-01-07T10:30+09:00')],
    });

    await updateEvent(
      services,
      event.id,
      buildInterval('2027-01-05T10:00+09:00', '2027-01-05T10:30+09:00'),
    );

    const { sections } = await loadEventSectionPage(services, null);
    expect(sections.map((section) => section.key)).toEqual(['2027-01-07', '2027-01-05']);
  });
});
