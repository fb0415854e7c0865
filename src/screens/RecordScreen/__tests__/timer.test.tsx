import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildEvent, buildOpenEvent } from '../../../../test/eventBuilders';
import {
  advanceClock,
  flushUpdates,
  launchApp,
  pressButton,
  pressControl,
  setAppState,
} from '../../../../test/renderApp';
import { readStoredEvents } from '../../../../test/testServices';
import { AppText } from '../../../components/AppText';

const RUNNING = { now: '22:05', events: [buildOpenEvent('22:00')] };

describe('start', () => {
  it('shows the start time and the elapsed time', async () => {
    const services = await launchApp({ now: '22:00' });

    await pressButton('Noise started');
    await advanceClock(services, 3000);

    expect(screen.getByText('Started at 22:00')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('00:00:03');
  });

  it('gives haptic and spoken feedback', async () => {
    const { device } = await launchApp();

    await pressButton('Noise started');

    expect(device.getState().lastHaptic).toBe('start');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Timing started');
  });

  it('succeeds when the haptics and the notifier fail', async () => {
    await launchApp({ faults: ['device-error'] });

    await pressButton('Noise started');

    expect(screen.getByRole('button', { name: 'Noise ended' })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('ignores a tap while the write is pending', async () => {
    const services = await launchApp();
    const write = jest
      .spyOn(services.database, 'write')
      .mockReturnValue(new Promise(() => undefined));

    fireEvent.press(screen.getByRole('button', { name: 'Noise started' }));
    fireEvent.press(screen.getByRole('button', { name: 'Noise started' }));
    await flushUpdates();

    expect(write).toHaveBeenCalledTimes(1);
  });

  it('keeps running after a double tap', async () => {
    const services = await launchApp();
    await pressButton('Noise started');
    await advanceClock(services, 200);

    await pressButton('Noise ended');

    expect(screen.getByRole('button', { name: 'Noise ended' })).toBeOnTheScreen();
  });
});

describe('stop', () => {
  it('shows Saved with the duration and highlights the row', async () => {
    await launchApp(RUNNING);

    await pressButton('Noise ended');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('00:05:00');
    expect(
      within(screen.getByLabelText(/^22:00–22:05/)).getByTestId('event-row-highlight'),
    ).toBeOnTheScreen();
  });

  it('gives haptic and spoken feedback', async () => {
    const { device } = await launchApp(RUNNING);

    await pressButton('Noise ended');

    expect(device.getState().lastHaptic).toBe('stop');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved: 5 minutes');
  });

  it('returns to idle after 30 seconds', async () => {
    const services = await launchApp(RUNNING);
    await pressButton('Noise ended');

    await advanceClock(services, 30_000);

    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('00:00:00');
  });

  it('starts no new event after a double tap', async () => {
    const services = await launchApp(RUNNING);
    await pressButton('Noise ended');
    await advanceClock(services, 200);

    await pressButton('Noise started');

    expect(await readStoredEvents(services)).toHaveLength(1);
  });
});

it.each([
  ['Noise started', []],
  ['Noise ended', RUNNING.events],
])('shows a toast and changes nothing when the write for "%s" fails', async (label, events) => {
  const services = await launchApp({ now: '22:05', events, faults: ['write-error'] });

  await pressButton(label);

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  expect(screen.getByRole('button', { name: label })).toBeOnTheScreen();
  expect(await readStoredEvents(services)).toEqual(events);
});

describe('category chips', () => {
  it('set the category of the next event', async () => {
    const services = await launchApp();

    await pressControl('radio', 'Voices');
    await pressButton('Noise started');

    expect(await readStoredEvents(services)).toMatchObject([{ category: 'voices' }]);
  });

  it('change the category of the open event', async () => {
    const services = await launchApp(RUNNING);

    await pressControl('radio', 'Impact');

    expect(await readStoredEvents(services)).toMatchObject([{ category: 'impact', endAt: null }]);
  });

  it('return to the default after Stop', async () => {
    const services = await launchApp();
    await pressControl('radio', 'Voices');
    await pressButton('Noise started');
    await advanceClock(services, 2000);

    await pressButton('Noise ended');

    expect(screen.getByRole('radio', { name: 'Other' })).toBeChecked();
  });

  it('do not change the event that was just saved', async () => {
    const services = await launchApp(RUNNING);
    await pressButton('Noise ended');

    await pressControl('radio', 'Impact');

    expect(await readStoredEvents(services)).toMatchObject([{ category: 'footsteps' }]);
  });

  it('change the saved event from "Change type", even once the 30 seconds have passed', async () => {
    const services = await launchApp(RUNNING);
    await pressButton('Noise ended');
    await pressButton('Change type');
    await advanceClock(services, 31_000);

    await pressControl('radio', 'Impact');

    expect(await readStoredEvents(services)).toMatchObject([{ category: 'impact' }]);
  });
});

describe('the tick', () => {
  it('re-renders only the digits', async () => {
    const services = await launchApp({
      ...RUNNING,
      events: [...RUNNING.events, buildEvent('10:00', '10:30')],
    });
    // An element gets a new props object whenever its parent renders.
    const listTextProps = () => screen.UNSAFE_getAllByType(AppText).map((element) => element.props);
    const previousProps = listTextProps();

    await advanceClock(services, 1000);

    const newProps = listTextProps().filter((props) => !previousProps.includes(props));
    expect(newProps).toMatchObject([{ children: '00:05:01' }]);
  });

  it('is not announced', async () => {
    const services = await launchApp(RUNNING);

    await advanceClock(services, 3000);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it('does not run in the background', async () => {
    const services = await launchApp(RUNNING);
    await setAppState('background');
    const getCurrentTimeMs = jest.spyOn(services.clock, 'getCurrentTimeMs');

    await advanceClock(services, 60_000);

    expect(getCurrentTimeMs).not.toHaveBeenCalled();
  });

  it('catches up on foreground', async () => {
    const services = await launchApp(RUNNING);
    await setAppState('background');
    services.clock.setTime('22:45');

    await setAppState('active');

    expect(screen.getByRole('timer')).toHaveTextContent('00:45:00');
  });
});
