import { screen } from '@testing-library/react-native';
import { buildEvent, buildOpenEvent, LONDON } from '../../../../test/eventBuilders';
import { advanceClock, launchApp, pressButton, setAppState } from '../../../../test/renderApp';

const yesterdayEvent = buildEvent('2027-01-08T23:00+09:00', '2027-01-08T23:10+09:00');

it('invites the first tap when the database is empty', async () => {
  await launchApp();

  expect(screen.getByText('No noise recorded yet. Tap when a noise begins.')).toBeOnTheScreen();
});

it('says that today is empty when only other days have events', async () => {
  await launchApp({ events: [yesterdayEvent] });

  expect(screen.getByText('No noise recorded today.')).toBeOnTheScreen();
});

it('lists an event that started before midnight', async () => {
  await launchApp({ now: '00:20', events: [buildOpenEvent('2027-01-08T23:40+09:00')] });

  await pressButton('Noise ended');

  expect(screen.getByText('23:40–00:20')).toBeOnTheScreen();
});

it('empties at midnight', async () => {
  const services = await launchApp({ now: '23:59:58', events: [buildEvent('10:00', '10:30')] });

  await advanceClock(services, 2000);

  expect(screen.getByText('No noise recorded today.')).toBeOnTheScreen();
});

it('follows a new device time zone on foreground', async () => {
  const services = await launchApp({ now: '02:00', events: [yesterdayEvent] });
  await setAppState('background');
  services.clock.setTimeZone(LONDON);

  await setAppState('active');

  expect(screen.getByText('23:00–23:10')).toBeOnTheScreen();
});

it('shows an error and no empty state when the events fail to load', async () => {
  await launchApp({ faults: ['read-error'] });

  expect(screen.getByText('Couldn’t load today’s events.')).toBeOnTheScreen();
  expect(screen.queryByText(/^No noise recorded/)).not.toBeOnTheScreen();
});
