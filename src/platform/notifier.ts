import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier, TimerNotification } from '../services/types';

const NOTIFICATION_ID = 'timer';
const CHANNEL_ID = 'timer';
const CATEGORY_ID = 'timer';
const STOP_ACTION_ID = 'stop';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

async function isPresented({ eventId, title, body }: TimerNotification): Promise<boolean> {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  return notifications.some(
    ({ request: { content } }) =>
      content.data?.eventId === eventId && content.title === title && content.body === body,
  );
}

export function createNotifier(): Notifier {
  // A post resolves before it is presented, so a dismissal can overtake it.
  let isDismissed = false;

  // Without a handler, a notification that is posted in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowList: !isDismissed,
      shouldShowBanner: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      // Android reports `denied` before the first prompt and `canAskAgain` after the first
      // refusal, so only a stored flag tells the two apart.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      const wasRequested = (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
      return canAskAgain && !wasRequested ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowBadge: false, allowSound: false },
      });
      await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    },

    openSystemSettings: openSettings,

    async showNotification(notification) {
      isDismissed = false;
      if (await isPresented(notification)) return;

      const { eventId, title, body, stopLabel, channelName } = notification;
      // The channel and the category are set on every post, because their text follows the language.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.DEFAULT,
          sound: null,
          enableVibrate: false,
          showBadge: false,
        });
      }
      await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
        // A background action is lost or late once the process is dead.
        {
          identifier: STOP_ACTION_ID,
          buttonTitle: stopLabel,
          options: { opensAppToForeground: true },
        },
      ]);
      await Notifications.scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: {
          title,
          body,
          data: { eventId },
          categoryIdentifier: CATEGORY_ID,
          sticky: true,
          autoDismiss: false,
          sound: false,
          interruptionLevel: 'passive',
        },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    async dismissNotification() {
      isDismissed = true;
      await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
    },

    subscribeToStop(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const eventId = response.notification.request.content.data?.eventId;
        if (response.actionIdentifier === STOP_ACTION_ID && typeof eventId === 'string') {
          listener(eventId);
        }
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      // A response that launched the app does not reach the listener.
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
