import { screen } from '@testing-library/react-native';
import { buildEvent, buildOpenEvent } from '../../../../test/eventBuilders';
import {
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  setAppState,
} from '../../../../test/renderApp';
import { readStoredEvents, type TestOptions } from '../../../../test/testServices';

const RUNNING: TestOptions = { events: [buildOpenEvent('11:50')], permission: 'granted' };

async function openSettings(options?: TestOptions) {
  const services = await launchApp(options);
  await pressButton('Settings');
  return services;
}

it('changes the language of the app and the notification at once', async () => {
  const { device } = await openSettings(RUNNING);

  await pressControl('radio', '日本語');

  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
  expect(device.getState().notification).toMatchObject({ body: '11:50に開始' });
});

it('keeps the chosen language after a relaunch', async () => {
  const services = await openSettings();
  await pressControl('radio', '日本語');

  await relaunchApp(services);

  expect(screen.getByRole('heading', { name: 'ものおと' })).toBeOnTheScreen();
});

it('applies the dark appearance to the app and to native views', async () => {
  const { device } = await openSettings();

  await pressButton('Appearance, Automatic');
  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#E6ECF3' });
  expect(device.getState()).toMatchObject({ appearance: 'dark', backgroundColor: '#0B1220' });
});

it('preselects the default category on Record', async () => {
  await openSettings();

  await pressButton('Default category, Other');
  await pressControl('radio', 'Voices');
  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'Voices' })).toBeChecked();
});

it('shows the version', async () => {
  await openSettings();

  expect(screen.getByText(/^Monooto \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

describe('the notification toggle', () => {
  const toggleNotification = () => pressControl('switch', /^Notification/);

  async function startWithNotificationOff() {
    const services = await openSettings();
    await toggleNotification();
    await pressButton('Back');
    await pressButton('Noise started');
    return services;
  }

  it('removes the notification of the open event', async () => {
    const { device } = await openSettings(RUNNING);

    await toggleNotification();

    expect(device.getState().notification).toBeNull();
  });

  it('prevents the permission prompt while it is off', async () => {
    const { device } = await startWithNotificationOff();

    expect(device.getState().permissionRequestCount).toBe(0);
  });

  it('asks and posts when it is turned on during an event', async () => {
    const { device } = await startWithNotificationOff();
    await pressButton('Settings');

    await toggleNotification();

    expect(device.getState().notification).toMatchObject({ body: 'Started at 12:00' });
  });

  it('links to the system settings when the system denies notifications', async () => {
    const { device } = await openSettings({ permission: 'denied' });

    await pressButton('Open phone settings');

    expect(device.getState().hasOpenedSystemSettings).toBe(true);
  });

  it('reflects a permission granted in the system settings', async () => {
    const { device } = await openSettings({ permission: 'denied' });
    await setAppState('background');
    device.setState({ permission: 'granted' });

    await setAppState('active');

    expect(screen.getByText('Shown while timing')).toBeOnTheScreen();
  });
});

describe('delete all data', () => {
  const events = [buildEvent('10:00', '10:30'), buildOpenEvent('11:50')];

  async function confirmDeleteAll() {
    await pressButton('Delete all data');
    await enterText('Type DELETE', ' ＤＥＬＥＴＥ ');
    await pressButton('Delete');
  }

  it('says how many events it removes', async () => {
    await openSettings({ events });

    await pressButton('Delete all data');

    expect(screen.getByText(/removes 2 events and your letter/)).toBeOnTheScreen();
  });

  it('is disabled until DELETE is typed', async () => {
    await openSettings({ events });
    await pressButton('Delete all data');

    await enterText('Type DELETE', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  it('clears a letter that is open in its tab', async () => {
    await launchApp({ events });
    await openTab('Letter');
    await enterText('Letter text', 'Private text');
    await openTab('Record');
    await pressButton('Settings');

    await confirmDeleteAll();

    await openTab('Letter');
    expect(screen.getByText('Your letter will appear here')).toBeOnTheScreen();
  });

  it('reports a failure and keeps the events', async () => {
    const services = await openSettings({ events, faults: ['write-error'] });

    await confirmDeleteAll();

    expect(screen.getByRole('alert')).toHaveTextContent(/Nothing was removed/);
    expect(await readStoredEvents(services)).toEqual(events);
  });
});
