import { Mutex } from 'async-mutex';
import { getTranslator } from '../i18n';
import { formatTime } from '../i18n/timeFormat';
import { loadPreferences } from './preferences';
import { loadTimerState } from './timer';
import type { AppServices } from './types';

// Presentation is asynchronous: unordered, an earlier post could land after a later dismissal.
const syncMutex = new Mutex();

async function applyNotificationState(services: AppServices): Promise<void> {
  const { notifier } = services;
  const { openEvent, settings } = await loadTimerState(services);
  if (!openEvent || !settings.notificationsOn || (await notifier.getPermission()) !== 'granted') {
    await notifier.dismissNotification();
    return;
  }
  const t = getTranslator((await loadPreferences(services)).language);
  await notifier.showNotification({
    eventId: openEvent.id,
    title: t('notification.title'),
    body: t('record.startedToday', { time: formatTime(openEvent.startAt, openEvent.timeZone) }),
    stopLabel: t('notification.stop'),
    channelName: t('notification.channelName'),
  });
}

/** Leaves exactly one notification while an event is open, and none otherwise. Never rejects. */
export function syncNotification(services: AppServices): Promise<void> {
  return syncMutex.runExclusive(() => applyNotificationState(services)).catch(services.logError);
}

/** Shows the system prompt if it was never shown, and returns whether it did. Never rejects. */
export async function requestNotificationPermissionOnce(services: AppServices): Promise<boolean> {
  try {
    if ((await services.notifier.getPermission()) !== 'undetermined') return false;
    await services.notifier.requestPermission();
    return true;
  } catch (error) {
    services.logError(error);
    return false;
  }
}
