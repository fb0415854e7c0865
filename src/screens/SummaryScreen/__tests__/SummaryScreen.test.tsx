import { screen, within } from '@testing-library/react-native';
import { buildEvent } from '../../../../test/eventBuilders';
import {
  launchApp,
  openTab,
  pressButton,
  setAppState,
  submitManualEvent,
} from '../../../../test/renderApp';
import type { TestOptions } from '../../../../test/testServices';
import { DAY_MS } from '../../../domain/timeUnits';

const OUTSIDE_WINDOW = /all your events are outside that period/;

async function openSummary(options: TestOptions = {}) {
  const services = await launchApp({ events: [buildEvent('10:00', '11:05:08')], ...options });
  await openTab('Summary');
  return services;
}

it('shows the longest event with its date', async () => {
  await openSummary();

  expect(screen.getByLabelText('Longest: 1 hour 5 minutes, 9 Jan')).toHaveTextContent(
    /9 Jan1 h 5 min/,
  );
});

it('shows a total under one minute in seconds', async () => {
  await openSummary({ events: [buildEvent('10:00', '10:00:10')] });

  expect(within(screen.getByLabelText(/^Total/)).getByText('10 s')).toBeOnTheScreen();
});

it('shows the exact time of a tapped hour', async () => {
  await openSummary();

  await pressButton(/^11:00–12:00/);

  expect(screen.getByText('11:00–12:00 · 5 min 8 s')).toBeOnTheScreen();
});

it('gives screen readers a value for each of the 24 hours', async () => {
  await openSummary();

  expect(screen.getAllByLabelText(/^\d\d:00–\d\d:00 · \d/)).toHaveLength(24);
});

it('refreshes after an event is added', async () => {
  await openSummary();
  await openTab('Record');
  await submitManualEvent('2027-01-08', '10:00', '10:10');

  await openTab('Summary');

  expect(screen.getByLabelText('Events: 2 on 2 days')).toBeOnTheScreen();
});

it('moves the window on focus', async () => {
  const { clock } = await openSummary();
  await openTab('Guide');
  clock.advanceTime(31 * DAY_MS);

  await openTab('Summary');

  expect(screen.getByText(OUTSIDE_WINDOW)).toBeOnTheScreen();
});

it('moves the window on foreground', async () => {
  const { clock } = await openSummary();
  await setAppState('background');
  clock.advanceTime(31 * DAY_MS);

  await setAppState('active');

  expect(screen.getByText(OUTSIDE_WINDOW)).toBeOnTheScreen();
});

it('opens Record from the empty state', async () => {
  await openSummary({ events: [] });

  await pressButton('Go to Record');

  expect(screen.getByRole('button', { name: 'Noise started' })).toBeOnTheScreen();
});

it('shows an error when the events fail to load', async () => {
  await openSummary({ faults: ['read-error'] });

  expect(screen.getByText('Couldn’t load this screen')).toBeOnTheScreen();
});
