import { screen } from '@testing-library/react-native';
import { buildInterval, buildOpenEvent } from '../../../../test/eventBuilders';
import {
  advanceClock,
  enterText,
  launchApp,
  pickValue,
  pressButton,
  pressNotificationStop,
} from '../../../../test/renderApp';
import { readStoredEvents } from '../../../../test/testServices';
import { HOUR_MS } from '../../../domain/timeUnits';

async function openRunningForm() {
  const services = await launchApp({ now: '22:05', events: [buildOpenEvent('22:00')] });
  await pressButton('Started at 22:00');
  return services;
}

it('keeps running from its corrected start', async () => {
  await openRunningForm();

  await pickValue('Start time', '21:50');
  await pressButton('Save');

  expect(screen.getByRole('timer')).toHaveTextContent('00:15:00');
});

it('is not reopened by a save after the notification stopped it', async () => {
  const services = await openRunningForm();
  await enterText('Note', 'Loud');

  await pressNotificationStop(services, 'open');
  await pressButton('Save');

  expect(await readStoredEvents(services)).toMatchObject([
    { ...buildInterval('22:00', '22:05'), note: 'Loud' },
  ]);
});

it('shows the end that the notification set', async () => {
  const services = await openRunningForm();

  await pressNotificationStop(services, 'open');

  expect(screen.getByLabelText('End time, 22:05')).toBeOnTheScreen();
});

it.each([[['Delete event', 'Delete']], [['Set end time', 'Delete event', 'Delete']]])(
  'closes its form when "Still going?" deletes it through %j',
  async (labels) => {
    const services = await openRunningForm();
    await advanceClock(services, 12 * HOUR_MS);

    for (const label of labels) await pressButton(label);

    expect(screen.getByRole('button', { name: 'Noise started' })).toBeOnTheScreen();
  },
);
