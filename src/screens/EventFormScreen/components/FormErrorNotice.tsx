import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { usePreferences } from '../../../contexts/PreferencesContext';
import { getLocalDate } from '../../../domain/localTime';
import { getDurationMs, type Interval } from '../../../domain/noiseEvent';
import { MINUTE_MS } from '../../../domain/timeUnits';
import type { EventFormError } from '../../../hooks/useEventForm';
import { formatDate } from '../../../i18n/dateFormat';
import { formatEventDateAndTime } from '../../../i18n/eventFormat';

interface FormErrorNoticeProps {
  error: EventFormError;
  timeZone: string;
  onCorrect: (interval: Interval) => void;
}

export function FormErrorNotice({ error, timeZone, onCorrect }: FormErrorNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();

  if (error.code === 'overlap') {
    const { event, intersection } = error.overlap;
    // An overlap of under a minute can be invisible in hh:mm.
    const precision = getDurationMs(intersection) < MINUTE_MS ? 'seconds' : 'minutes';
    const time = formatEventDateAndTime(event, language, precision);
    return <ErrorNotice message={t('eventForm.errors.overlap', { time })} />;
  }

  const message = t(`eventForm.errors.${error.code}`);
  if (error.code === 'endBeforeStart' && error.correction) {
    const { correction } = error;
    const shiftedInstant = correction.kind === 'endNextDay' ? correction.endAt : correction.startAt;
    const date = formatDate(getLocalDate(shiftedInstant, timeZone), 'short', language);
    const label = t(`eventForm.corrections.${correction.kind}`, { date });
    return (
      <ErrorNotice message={message} actions={[{ label, onPress: () => onCorrect(correction) }]} />
    );
  }
  return <ErrorNotice message={message} />;
}
