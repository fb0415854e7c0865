import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildEvent, buildInterval, LONDON, NEW_YORK } from '../../../../test/eventBuilders';
import {
  enterText,
  flushUpdates,
  launchApp,
  pickValue,
  pressButton,
  pressControl,
  submitManualEvent,
} from '../../../../test/renderApp';
import { readStoredEvents, type TestOptions } from '../../../../test/testServices';

const event = buildEvent('10:00', '10:30');

async function openEditForm(options: TestOptions = {}) {
  const services = await launchApp({ events: [event], ...options });
  await pressButton(/^10:00–10:30/);
  return services;
}

it('changes a category beside a close event and moves no timestamp', async () => {
  const events = [
    buildEvent('23:10:05.111', '23:10:20.222', { category: 'impact' }),
    buildEvent('23:10:40.333', '23:10:55.444'),
  ];
  const services = await launchApp({ now: '23:30', events });
  await pressButton(/^23:10–23:10.*Footsteps/);

  await pressControl('radio', 'Voices');
  await pressButton('Save');

  expect(await readStoredEvents(services)).toMatchObject([
    events[0],
    { ...buildInterval('23:10:40.333', '23:10:55.444'), category: 'voices' },
  ]);
});

describe('01:50 EDT to 01:10 EST', () => {
  const [start, end] = ['2026-11-01T01:50-04:00', '2026-11-01T01:10-05:00'];
  const IN_NEW_YORK = { now: '2026-11-01T09:00-05:00', timeZone: NEW_YORK };

  it('saves as 20 minutes', async () => {
    const services = await launchApp(IN_NEW_YORK);
    await pressButton('+ Add manually');

    await pickValue('Start time', '01:50');
    await enterText('Minutes', '20');
    await pressButton('Save');

    expect(await readStoredEvents(services)).toMatchObject([buildInterval(start, end)]);
  });

  it('stays 20 minutes after its note is edited', async () => {
    const services = await launchApp({
      ...IN_NEW_YORK,
      events: [buildEvent(start, end, { timeZone: NEW_YORK })],
    });
    await pressButton(/^01:50–01:10, 20 minutes/);

    await enterText('Note', 'Loud');
    await pressButton('Save');

    expect(await readStoredEvents(services)).toMatchObject([
      { ...buildInterval(start, end), note: 'Loud' },
    ]);
  });
});

it('shows a skipped time moved forward before Save', async () => {
  await launchApp({ now: '2026-03-08T09:00-04:00', timeZone: NEW_YORK });
  await pressButton('+ Add manually');

  await pickValue('Start time', '02:30');

  expect(screen.getByLabelText('Start time, 03:30')).toBeOnTheScreen();
});

it('shows the times in the zone where the event was recorded', async () => {
  await launchApp({ now: '23:30', timeZone: LONDON, events: [buildEvent('23:00', '23:10')] });

  await pressButton(/^23:00–23:10/);

  expect(screen.getByLabelText('Start time, 23:00')).toBeOnTheScreen();
  expect(screen.getByText(/Asia\/Tokyo/)).toBeOnTheScreen();
});

it.each([
  ['live', 'Timed live'],
  ['manual', 'Added manually'],
] as const)('labels a %s event', async (source, expectedLabel) => {
  await openEditForm({ events: [{ ...event, source }] });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('shows the duration as a time changes', async () => {
  await openEditForm();

  await pickValue('End time', '11:05');

  expect(screen.getByText('1 h 5 min')).toBeOnTheScreen();
});

it('corrects an event to 10 seconds', async () => {
  const services = await openEditForm();

  await enterText('Minutes', '');
  await enterText('Seconds', '１０');
  await pressButton('Save');

  expect(await readStoredEvents(services)).toMatchObject([buildInterval('10:00', '10:00:10')]);
});

it('announces a duration that is not a whole number', async () => {
  await openEditForm();

  await enterText('Minutes', '1.5');
  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Enter the minutes and seconds as whole numbers.',
  );
});

it('counts the characters of the note', async () => {
  await openEditForm();

  await enterText('Note', 'Loud');

  expect(screen.getByText('4 / 500')).toBeOnTheScreen();
});

it('shows seconds in the overlap error when the clash lies in them', async () => {
  await launchApp({ events: [buildEvent('10:00:05', '10:30:20')] });

  await submitManualEvent('2027-01-09', '10:30', '10:45');

  expect(screen.getByRole('alert')).toHaveTextContent(/10:00:05–10:30:20/);
});

it('keeps the input after a refused save', async () => {
  await launchApp({ events: [event] });

  await submitManualEvent('2027-01-09', '10:15', '10:45');

  expect(screen.getByLabelText('End time, 10:45')).toBeOnTheScreen();
});

it('keeps the input and the stored row after a failed write', async () => {
  const services = await openEditForm({ faults: ['write-error'] });

  await enterText('Note', 'Loud');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Loud');
  expect(await readStoredEvents(services)).toEqual([event]);
});

it('writes once for a double tap on Save', async () => {
  const services = await openEditForm();
  const write = jest.spyOn(services.database, 'write');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await flushUpdates();

  expect(write).toHaveBeenCalledTimes(1);
});

describe('leaving', () => {
  it('does not ask when nothing changed', async () => {
    await openEditForm();

    await pressButton('Back');

    expect(screen.queryByText('Edit event')).not.toBeOnTheScreen();
  });

  it('keeps unsaved changes on "Keep editing"', async () => {
    await openEditForm();
    await enterText('Note', 'Loud');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Loud');
  });

  it('stores nothing on "Discard"', async () => {
    const services = await openEditForm();
    await enterText('Note', 'Loud');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.queryByText('Edit event')).not.toBeOnTheScreen();
    expect(await readStoredEvents(services)).toEqual([event]);
  });

  it('does not ask after the event is deleted', async () => {
    await openEditForm();
    await enterText('Note', 'Loud');

    await pressButton('Delete event');
    await pressButton('Delete');

    expect(screen.getByText(/^No noise recorded yet/)).toBeOnTheScreen();
  });
});
