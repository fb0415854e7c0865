import { fireEvent, screen } from '@testing-library/react-native';
import { buildLargeDataset } from '../../../../dev/sampleEvents';
import { buildEvent, LONDON, parseInstant, TOKYO } from '../../../../test/eventBuilders';
import { enterText, flushUpdates, launchApp, pressButton } from '../../../../test/renderApp';
import {
  readStoredEvents,
  type TestOptions,
  type TestServices,
} from '../../../../test/testServices';

const event = buildEvent('10:00', '10:30');
const midnightEvent = buildEvent('2027-01-08T23:40+09:00', '00:20', {
  category: 'bass',
  note: 'Woke me\nup',
});

async function openList(options: TestOptions) {
  const services = await launchApp(options);
  services.statements.length = 0;
  await pressButton('All events');
  return services;
}

function requestDeleteAction() {
  fireEvent(screen.getByLabelText(/^10:00–/), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

function countReadRows({ statements }: TestServices): number {
  return statements.reduce((rowCount, statement) => rowCount + statement.returnedRowCount, 0);
}

it('groups events under their start dates, newest first, with each count and total', async () => {
  await openList({ events: [midnightEvent, buildEvent('07:00', '07:05'), event] });

  expect(
    screen.getAllByText(/Today|Yesterday|\d events?|–/).map((text) => text.props.children),
  ).toEqual([
    'Today',
    '2 events · 35 min',
    '10:00–10:30',
    '07:00–07:05',
    'Yesterday',
    '1 event · 40 min',
    '23:40–00:20',
  ]);
});

it('describes a row with its next-day mark, duration, night mark, category and note', async () => {
  await openList({ events: [midnightEvent] });

  expect(
    screen.getByLabelText(
      '23:40–00:20, Ends the next day, 40 minutes, Night, Bass/music, Woke me up',
    ),
  ).toHaveTextContent(/\+1/);
});

it('shows an event in the zone where it was recorded', async () => {
  await openList({ now: '23:30', timeZone: LONDON, events: [buildEvent('23:00', '23:10')] });

  expect(screen.getByText('23:00–23:10')).toBeOnTheScreen();
});

it('lists an event that lies in the future', async () => {
  await openList({ now: '2027-01-05T12:00+09:00', events: [event] });

  expect(screen.getByText('10:00–10:30')).toBeOnTheScreen();
});

it('shows an edit after returning from the form', async () => {
  await openList({ events: [event] });

  await pressButton(/^10:00–10:30/);
  await enterText('Note', 'Loud');
  await pressButton('Save');

  expect(screen.getByText('Footsteps · Loud')).toBeOnTheScreen();
});

it('stores nothing when the second tap of a double tap on Add lands on Save', async () => {
  const services = await openList({});

  await pressButton('+ Add manually');
  await pressButton('Save');

  expect(await readStoredEvents(services)).toEqual([]);
});

it('stores the default times on a deliberate Save', async () => {
  const services = await openList({});
  await pressButton('+ Add manually');
  services.clock.advanceTime(500);

  await pressButton('Save');

  expect(screen.getByText('11:55–12:00')).toBeOnTheScreen();
});

it('names the time of the event in the delete confirmation', async () => {
  await openList({ events: [event] });

  requestDeleteAction();

  expect(
    screen.getByText('This permanently removes the event on 9 Jan, 10:00–10:30.'),
  ).toBeOnTheScreen();
});

it('names the seconds of a short event in the delete confirmation', async () => {
  await openList({ events: [buildEvent('10:00:05', '10:00:15')] });

  requestDeleteAction();

  expect(screen.getByText(/9 Jan, 10:00:05–10:00:15/)).toBeOnTheScreen();
});

it.each([
  ['Delete', 0],
  ['Cancel', 1],
])('after %s has %i stored events', async (label, expectedCount) => {
  const services = await openList({ events: [event] });
  requestDeleteAction();

  await pressButton(label);

  expect(await readStoredEvents(services)).toHaveLength(expectedCount);
});

it('reports a failed delete in the dialog', async () => {
  await openList({ events: [event], faults: ['write-error'] });
  requestDeleteAction();

  await pressButton('Delete');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t delete/);
});

it('recovers from a load error with Retry', async () => {
  const services = await openList({ events: [event], faults: ['read-error'] });
  services.faults.clear();

  await pressButton('Retry');

  expect(screen.getByText('10:00–10:30')).toBeOnTheScreen();
});

describe('with 5,000 events', () => {
  const events = buildLargeDataset(parseInstant('12:00'), TOKYO, {
    eventCount: 5000,
    windowEventCount: 300,
  });

  it('reads only the first page on opening', async () => {
    expect(countReadRows(await openList({ events }))).toBeLessThan(70);
  });

  it('reads one more page at the end of the list', async () => {
    const services = await openList({ events });
    services.statements.length = 0;

    fireEvent(screen.getByTestId('event-list'), 'endReached');
    await flushUpdates();

    expect(countReadRows(services)).toBeGreaterThanOrEqual(50);
    expect(countReadRows(services)).toBeLessThan(70);
  });
});
