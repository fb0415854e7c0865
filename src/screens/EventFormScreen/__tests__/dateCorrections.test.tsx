import {
  buildEvent,
  buildInterval,
  buildOpenEvent,
  parseInstant,
} from '../../../../test/eventBuilders';
import { launchApp, pickValue, pressButton, submitManualEvent } from '../../../../test/renderApp';
import { readStoredEvents } from '../../../../test/testServices';

const START = '2027-01-08T23:55+09:00';

it('offers the previous day for an end that is picked before midnight', async () => {
  const services = await launchApp({ now: '06:31', events: [buildEvent(START, '06:30')] });
  await pressButton(/^23:55–06:30/);
  await pickValue('End time', '23:58');
  await pressButton('Save');

  await pressButton('End on the previous day (8 Jan)');
  await pressButton('Save');

  expect(await readStoredEvents(services)).toMatchObject([
    buildInterval(START, '2027-01-08T23:58+09:00'),
  ]);
});

it('offers the previous day for the start of the open event', async () => {
  const services = await launchApp({ now: '00:05', events: [buildOpenEvent('00:04')] });
  await pressButton('Started at 00:04');
  await pickValue('Start time', '23:55');
  await pressButton('Save');

  await pressButton('Start on the previous day (8 Jan)');
  await pressButton('Save');

  expect(await readStoredEvents(services)).toMatchObject([
    { startAt: parseInstant(START), endAt: null },
  ]);
});

it('offers the previous day for last night’s event added in the morning', async () => {
  const services = await launchApp({ now: '08:00' });
  await submitManualEvent('2027-01-09', '23:55', '00:20');

  await pressButton('Move to the previous day (8 Jan)');
  await pressButton('Save');

  expect(await readStoredEvents(services)).toMatchObject([buildInterval(START, '00:20')]);
});
