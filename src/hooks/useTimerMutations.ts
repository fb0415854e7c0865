import { useNavigation } from '@react-navigation/native';
import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { usePreferences } from '../contexts/PreferencesContext';
import { useServices } from '../contexts/ServicesContext';
import { useTimerState } from '../contexts/TimerStateContext';
import { getDurationMs, type Category } from '../domain/noiseEvent';
import { formatDuration } from '../i18n/durationFormat';
import {
  dismissEndReview,
  startEvent,
  stopEvent,
  type StartResult,
  type StopOptions,
  type StopResult,
  type TimerState,
} from '../services/timer';
import { QUERY_KEYS } from './queryClient';
import { useExclusiveMutation } from './useExclusiveMutation';
import { useNotificationRequest } from './useNotificationPermission';
import { useRecordRefresh } from './useRecordRefresh';
import { useWriteErrorHandler } from './useWriteErrorHandler';

/** Publishes a committed change at once, so that the button does not wait for the refetch. */
function useTimerStateUpdate(): (changes: Partial<TimerState>) => void {
  const queryClient = useQueryClient();
  return (changes) =>
    queryClient.setQueryData<TimerState>(
      QUERY_KEYS.timerState,
      (state) => state && { ...state, ...changes },
    );
}

export function useStartMutation(): UseMutationResult<StartResult, Error, Category> {
  const services = useServices();
  const { t } = useTranslation();
  const { settings } = useTimerState();
  const updateTimerState = useTimerStateUpdate();
  const refreshRecord = useRecordRefresh();
  const requestNotification = useNotificationRequest();

  return useExclusiveMutation({
    mutationFn: (category) => startEvent(services, category),
    onSuccess: (result) => {
      if (result.status !== 'started') return;
      updateTimerState({ openEvent: result.event, lastStop: null });
      services.haptics.playStartFeedback().catch(services.logError);
      AccessibilityInfo.announceForAccessibility(t('record.startedAnnouncement'));
      if (settings.notificationsOn) void requestNotification();
      void refreshRecord();
    },
    onError: useWriteErrorHandler(),
  });
}

type StopRequest = StopOptions & { eventId: string };

export function useStopMutation(): UseMutationResult<StopResult, Error, StopRequest> {
  const services = useServices();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { language } = usePreferences();
  const updateTimerState = useTimerStateUpdate();
  const refreshRecord = useRecordRefresh();

  return useExclusiveMutation({
    mutationFn: ({ eventId, ...options }) => stopEvent(services, eventId, options),
    // A `stale` result needs no handling: StaleEventPrompt derives its visibility from the clock.
    onSuccess: (result, { eventId }) => {
      if (result.status === 'stopped') {
        updateTimerState({ openEvent: null, lastStop: result.lastStop });
        services.haptics.playStopFeedback().catch(services.logError);
        const duration = formatDuration(getDurationMs(result.lastStop.event), language, 'long');
        AccessibilityInfo.announceForAccessibility(t('record.savedAnnouncement', { duration }));
      } else if (result.status === 'clock-set-back') {
        navigation.navigate('EventForm', { eventId, isClosing: true });
      }
      void refreshRecord();
    },
    onError: useWriteErrorHandler(),
  });
}

export function useEndReviewDismissal(): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useExclusiveMutation({
    mutationFn: (eventId: string) => dismissEndReview(services, eventId),
    onSuccess: useRecordRefresh(),
    onError: useWriteErrorHandler(),
  });
}
