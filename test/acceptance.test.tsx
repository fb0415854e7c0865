import { onlineManager } from '@tanstack/react-query';
import { screen, within } from '@testing-library/react-native';
import { buildEvent, buildInterval } from './eventBuilders';
import {
  advanceClock,
  enterText,
  getLetterBody,
  launchApp,
  openTab,
  pickValue,
  pressButton,
  relaunchApp,
  submitManualEvent,
} from './renderApp';
import { readStoredEvents } from './testServices';

async function addMixedEvents() {
  await submitManualEvent('2027-01-08', '14:00', '15:00');
  await submitManualEvent('2027-01-08', '23:00', '00:00');
  await pressButton('End on the next day (9 Jan)');
  await pressButton('Save');
}

afterEach(() => onlineManager.setOnline(true));

it('acceptance check 1: start and stop', async () => {
  const services = await launchApp({ now: '22:00' });

  await pressButton('Noise started');
  await advanceClock(services, 10_000);
  await pressButton('Noise ended');

  expect(screen.getByText('1 event · 10 s')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^22:00–22:00, 10 seconds/ })).toBeOnTheScreen();
});

it('acceptance check 2: quit while running', async () => {
  const services = await launchApp({ now: '22:00' });
  await pressButton('Noise started');

  services.clock.setTime('22:05');
  await relaunchApp(services);

  expect(screen.getByText('00:05:00')).toBeOnTheScreen();
  await pressButton('Noise ended');
  expect(await readStoredEvents(services)).toMatchObject([buildInterval('22:00', '22:05')]);
});

it('acceptance check 3: midnight split', async () => {
  await launchApp();
  await submitManualEvent('2027-01-09', '23:40', '00:20');
  await pressButton('Start on the previous day (8 Jan)');
  await pressButton('Save');

  await openTab('Summary');

  expect(screen.getByLabelText('23:00–24:00 · 20 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('00:00–01:00 · 20 min')).toBeOnTheScreen();
  expect(screen.getByText('100.0%')).toBeOnTheScreen();
});

it('acceptance check 4: mixed night share', async () => {
  await launchApp();
  await addMixedEvents();

  await openTab('Summary');

  expect(within(screen.getByLabelText(/^Total/)).getByText('2:00')).toBeOnTheScreen();
  expect(within(screen.getByLabelText(/^Average/)).getByText('60:00')).toBeOnTheScreen();
  expect(within(screen.getByLabelText(/^Night share/)).getByText('50.0%')).toBeOnTheScreen();
  expect(within(screen.getByLabelText(/^Peak hour/)).getByText('14:00–15:00')).toBeOnTheScreen();
});

it('acceptance check 5: 30-day window', async () => {
  await launchApp({
    events: [
      buildEvent('2026-12-09T12:00+09:00', '2026-12-09T12:10+09:00'),
      buildEvent('2027-01-07T12:00+09:00', '2027-01-07T12:10+09:00'),
    ],
  });

  await openTab('Summary');

  expect(screen.getByLabelText('Events: 1 on 1 day')).toBeOnTheScreen();
});

it('acceptance check 6: invalid times', async () => {
  const event = buildEvent('10:00', '10:30');
  const services = await launchApp({ events: [event] });
  await pressButton(/^10:00–10:30/);

  await pickValue('End time', '09:30');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('The end must be after the start.');
  expect(await readStoredEvents(services)).toEqual([event]);
});

it('acceptance check 7: overlap', async () => {
  const event = buildEvent('10:00', '10:30');
  const services = await launchApp({ events: [event] });

  await submitManualEvent('2027-01-09', '10:15', '10:45');

  expect(screen.getByRole('alert')).toHaveTextContent(/overlaps the event on 9 Jan, 10:00–10:30/);
  expect(await readStoredEvents(services)).toEqual([event]);
});

it('acceptance check 8: letter figures', async () => {
  await launchApp();
  await addMixedEvents();

  await openTab('Letter');

  expect(getLetterBody()).toContain('Number of events: 2 ');
  expect(getLetterBody()).toContain('50.0%');
  expect(getLetterBody()).toContain('14:00');
  expect(getLetterBody()).not.toMatch(/号室|(room|unit|flat|apt\.?|#) ?\d/i);
});

it('acceptance check 9: empty summary and letter', async () => {
  await launchApp();

  await openTab('Summary');
  expect(screen.getByText('Record at least one event to see a summary.')).toBeOnTheScreen();

  await openTab('Letter');
  expect(screen.getByText(/^There are no events in the last 30 days/)).toBeOnTheScreen();
  for (const name of ['Copy', 'Share', 'Email']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

it('acceptance check 10: emergency call', async () => {
  const { device } = await launchApp();
  await openTab('Guide');

  await pressButton('Feel unsafe? Call 110 now');

  expect(device.getState().dialedNumber).toBe('110');
});

it('acceptance check 11: works offline', async () => {
  const sendRequest = jest.fn();
  Object.assign(globalThis, {
    fetch: sendRequest,
    XMLHttpRequest: sendRequest,
    WebSocket: sendRequest,
  });
  onlineManager.setOnline(false);
  const services = await launchApp();

  await pressButton('Noise started');
  await advanceClock(services, 10_000);
  await pressButton('Noise ended');
  await pressButton(/^12:00–12:00/);
  await enterText('Note', 'Edited offline');
  await pressButton('Save');
  await openTab('Summary');
  expect(screen.getByLabelText('Events: 1 on 1 day')).toBeOnTheScreen();
  await openTab('Letter');
  await pressButton('Copy');
  await openTab('Guide');
  await pressButton(/^Keep a record/);

  expect(await readStoredEvents(services)).toMatchObject([{ note: 'Edited offline' }]);
  expect(services.loggedErrors).toEqual([]);
  expect(sendRequest).not.toHaveBeenCalled();
});

it('acceptance check 12: delete all data', async () => {
  await launchApp({ events: [buildEvent('08:00', '08:10'), buildEvent('10:00', '10:30')] });

  await pressButton('Settings');
  await pressButton('Delete all data');
  await enterText('Type DELETE', 'DELETE');
  await pressButton('Delete');

  await pressButton('All events');
  expect(screen.getByText('No events yet')).toBeOnTheScreen();
  await pressButton('Back');
  await openTab('Summary');
  expect(screen.getByText('Record at least one event to see a summary.')).toBeOnTheScreen();
});
