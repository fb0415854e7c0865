import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import {
  getDurationText,
  type EventFormAction,
  type EventFormState,
} from '../../../domain/eventForm';
import type { EventFormError } from '../../../hooks/useEventForm';
import { DateTimeField } from './DateTimeField';
import { DurationField } from './DurationField';
import { FieldRow } from './FieldRow';

function findInvalidField(
  error: EventFormError | null,
  values: EventFormState,
): 'start' | 'end' | 'duration' | null {
  const isOpen = values.endAt === null;
  switch (error?.code) {
    case 'startInFuture':
      return 'start';
    case 'endInFuture':
    case 'endBeforeStart':
      return 'end';
    case 'tooShort':
    case 'tooLong':
    case 'invalidDuration':
      return isOpen ? 'start' : 'duration';
    case 'overlap':
      return isOpen || error.overlap.intersection.startAt === values.startAt ? 'start' : 'end';
    default:
      return null;
  }
}

interface TimesCardProps {
  values: EventFormState;
  error: EventFormError | null;
  dispatch: (action: EventFormAction) => void;
}

export function TimesCard({ values, error, dispatch }: TimesCardProps): ReactNode {
  const { t } = useTranslation();
  const { startAt, endAt, timeZone } = values;
  const invalidField = findInvalidField(error, values);
  return (
    <RowCard>
      <DateTimeField
        field="start"
        instant={startAt}
        timeZone={timeZone}
        hasError={invalidField === 'start'}
        onChange={(instant) => dispatch({ type: 'setStart', instant })}
      />
      {endAt === null ? (
        <FieldRow label={t('eventForm.end.label')}>
          <Icon name="ellipse" size={9} color="warning" />
          <AppText weight="semibold" color="warning">
            {t('eventForm.stillRunning')}
          </AppText>
        </FieldRow>
      ) : (
        <DateTimeField
          field="end"
          instant={endAt}
          timeZone={timeZone}
          hasError={invalidField === 'end'}
          onChange={(instant) => dispatch({ type: 'setEnd', instant })}
        />
      )}
      {endAt !== null && (
        <DurationField
          text={getDurationText(values)}
          durationMs={endAt - startAt}
          hasError={invalidField === 'duration'}
          onChange={(text) => dispatch({ type: 'setDuration', text })}
        />
      )}
    </RowCard>
  );
}
