import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifier } from '../notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(async () => []),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(Notifications);
const notification = {
  eventId: 'event-1',
  title: 'Timing a noise',
  body: 'Started at 22:00',
  stopLabel: 'Stop',
  channelName: 'Running timer',
};

function buildResponse(actionIdentifier: string) {
  const request = { content: { data: { eventId: 'event-1' } } };
  return {
    actionIdentifier,
    notification: { request },
  } as unknown as Notifications.NotificationResponse;
}

function setSystemPermission(granted: boolean, canAskAgain: boolean) {
  library.getPermissionsAsync.mockResolvedValue({
    granted,
    canAskAgain,
    status: granted ? 'granted' : 'denied',
  } as Notifications.NotificationPermissionsStatus);
}

function expectCalledBefore(
  first: { mock: { invocationCallOrder: number[] } },
  second: typeof first,
) {
  expect(first.mock.invocationCallOrder[0]).toBeLessThan(second.mock.invocationCallOrder[0]!);
}

function callForegroundHandler() {
  const [handler] = library.setNotificationHandler.mock.calls[0]!;
  return handler!.handleNotification({} as Notifications.Notification);
}

beforeEach(() => AsyncStorage.clear());

it('lists a foreground notification without a banner, sound or badge', async () => {
  createNotifier();

  expect(await callForegroundHandler()).toEqual({
    shouldShowList: true,
    shouldShowBanner: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  });
});

it('posts a silent, sticky notification with a fixed identifier', async () => {
  await createNotifier().showNotification(notification);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'timer',
    content: {
      title: 'Timing a noise',
      body: 'Started at 22:00',
      data: { eventId: 'event-1' },
      categoryIdentifier: 'timer',
      sticky: true,
      autoDismiss: false,
      sound: false,
      interruptionLevel: 'passive',
    },
    trigger: { channelId: 'timer' },
  });
});

it('creates a silent channel of default importance on Android only', async () => {
  await createNotifier().showNotification(notification);

  const channel = {
    name: 'Running timer',
    importance: 5,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  };
  expect(library.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: [['timer', channel]], ios: [] }),
  );
});

it('registers the category before posting', async () => {
  await createNotifier().showNotification(notification);

  expectCalledBefore(library.setNotificationCategoryAsync, library.scheduleNotificationAsync);
});

it('registers a Stop action that opens the app, with the latest label', async () => {
  const notifier = createNotifier();
  await notifier.showNotification(notification);

  await notifier.showNotification({ ...notification, stopLabel: '停止' });

  expect(library.setNotificationCategoryAsync).toHaveBeenLastCalledWith('timer', [
    { identifier: 'stop', buttonTitle: '停止', options: { opensAppToForeground: true } },
  ]);
});

it('does not post again what is already presented', async () => {
  const content = { ...notification, data: { eventId: 'event-1' } };
  (library.getPresentedNotificationsAsync as jest.Mock).mockResolvedValueOnce([
    { request: { content } },
  ]);

  await createNotifier().showNotification(notification);

  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('does not present a post that a dismissal has overtaken', async () => {
  const notifier = createNotifier();

  await notifier.showNotification(notification);
  await notifier.dismissNotification();

  expect(await callForegroundHandler()).toMatchObject({ shouldShowList: false });
});

it('dismisses the notification by its identifier', async () => {
  await createNotifier().dismissNotification();

  expect(library.dismissNotificationAsync).toHaveBeenCalledWith('timer');
});

it.each([
  [true, true, 'granted'],
  [false, true, 'undetermined'],
  [false, false, 'denied'],
])(
  'reads granted=%s, canAskAgain=%s as %s before the first prompt',
  async (granted, canAskAgain, expectedPermission) => {
    setSystemPermission(granted, canAskAgain);

    expect(await createNotifier().getPermission()).toBe(expectedPermission);
  },
);

it('reads a refusal as denied even if the system could ask again', async () => {
  setSystemPermission(false, true);

  await createNotifier().requestPermission();

  expect(await createNotifier().getPermission()).toBe('denied');
});

it.each([
  ['stop', [['event-1']]],
  ['expo.modules.notifications.actions.DEFAULT', []],
])('reports the action %s as %j', (actionIdentifier, expectedCalls) => {
  const listener = jest.fn();
  createNotifier().subscribeToStop(listener);

  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.calls[0]!;
  emitResponse(buildResponse(actionIdentifier));

  expect(listener.mock.calls).toEqual(expectedCalls);
});

it('consumes the Stop response that launched the app', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(buildResponse('stop'));
  const listener = jest.fn();

  createNotifier().subscribeToStop(listener);

  expect(listener).toHaveBeenCalledWith('event-1');
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('subscribes before it reads the launch response', () => {
  createNotifier().subscribeToStop(jest.fn());

  expectCalledBefore(
    library.addNotificationResponseReceivedListener,
    library.getLastNotificationResponse,
  );
});
