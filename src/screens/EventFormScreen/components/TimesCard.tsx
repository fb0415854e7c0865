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

function listInvalidFields(
  error: EventFormError | null,
  values: EventFormState,
): ('start' | 'end' | 'duration')[] {
  switch (error?.code) {
    case 'startInFuture':
      return ['start'];
    case 'endInFuture':
    case 'endBeforeStart':
      return ['end'];
    case 'tooShort':
    case 'tooLong':
    case 'invalidDuration':
      return [values.endAt === null ? 'start' : 'duration'];
    case 'overlap': {
      const { intersection } = error.overlap;
      if (intersection.startAt === values.startAt) return ['start'];
      return intersection.endAt === values.endAt ? ['end'] : ['start', 'end'];
    }
    default:
      return [];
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
  const invalidFields = listInvalidFields(error, values);
  return (
    <RowCard>
      <DateTimeField
        field="start"
        instant={startAt}
        timeZone={timeZone}
        hasError={invalidFields.includes('start')}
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
          hasError={invalidFields.includes('end')}
          onChange={(instant) => dispatch({ type: 'setEnd', instant })}
        />
      )}
      {endAt !== null && (
        <DurationField
          text={getDurationText(values)}
          durationMs={endAt - startAt}
          hasError={invalidFields.includes('duration')}
          onChange={(text) => dispatch({ type: 'setDuration', text })}
        />
      )}
    </RowCard>
  );
}
