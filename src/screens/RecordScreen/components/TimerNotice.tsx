import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { usePreferences } from '../../../contexts/PreferencesContext';
import { useTimerState } from '../../../contexts/TimerStateContext';
import { getDurationMs } from '../../../domain/noiseEvent';
import { useHasOpenEventStatus } from '../../../hooks/useClockValue';
import { useEndReviewDismissal } from '../../../hooks/useTimerMutations';
import { formatDuration } from '../../../i18n/durationFormat';

/** Warns of times that may be wrong: a clock set back, or an unusually long event. */
export function TimerNotice(): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const navigation = useNavigation();
  const { openEvent, lastStop } = useTimerState();
  const isClockSetBack = useHasOpenEventStatus('clock-set-back');
  const dismissal = useEndReviewDismissal();

  if (openEvent && isClockSetBack) {
    return (
      <Notice
        tone="warning"
        icon="time-outline"
        title={t('record.clockSetBackTitle')}
        message={t('record.clockSetBackMessage')}
        actions={[
          {
            label: t('record.correctTimes'),
            onPress: () =>
              navigation.navigate('EventForm', { eventId: openEvent.id, isClosing: true }),
          },
        ]}
      />
    );
  }

  if (lastStop?.needsEndReview) {
    const { event } = lastStop;
    return (
      <Notice
        tone="warning"
        icon="bed-outline"
        title={t('endReview.title')}
        message={t('endReview.message', {
          duration: formatDuration(getDurationMs(event), language),
        })}
        actions={[
          {
            label: t('endReview.changeEnd'),
            onPress: () => navigation.navigate('EventForm', { eventId: event.id }),
          },
          { label: t('endReview.dismiss'), onPress: () => dismissal.mutate(event.id) },
        ]}
      />
    );
  }

  return null;
}
