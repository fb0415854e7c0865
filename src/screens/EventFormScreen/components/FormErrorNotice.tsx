import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { usePreferences } from '../../../contexts/PreferencesContext';
import type { EventTimes } from '../../../domain/noiseEvent';
import type { EventFormError } from '../../../hooks/useEventForm';
import { formatDate } from '../../../i18n/dateFormat';
import { formatEventDateAndTime } from '../../../i18n/eventFormat';
import { selectPrecision } from '../../../i18n/timeFormat';

interface FormErrorNoticeProps {
  error: EventFormError;
  onCorrect: (times: EventTimes) => void;
}

export function FormErrorNotice({ error, onCorrect }: FormErrorNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();

  if (error.code === 'overlap') {
    const { event, intersection } = error.overlap;
    const time = formatEventDateAndTime(event, language, selectPrecision(intersection));
    return <ErrorNotice message={t('eventForm.errors.overlap', { time })} />;
  }

  const message = t(`eventForm.errors.${error.code}`);
  if ('correction' in error && error.correction) {
    const { correction } = error;
    const date = formatDate(correction.date, 'short', language);
    const label = t(`eventForm.corrections.${correction.kind}`, { date });
    return (
      <ErrorNotice message={message} actions={[{ label, onPress: () => onCorrect(correction) }]} />
    );
  }
  return <ErrorNotice message={message} />;
}
