import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { useServices } from '../contexts/ServicesContext';
import { useTimerState } from '../contexts/TimerStateContext';
import {
  createEditEventForm,
  createNewEventForm,
  getChangedFields,
  hasInvalidDurationText,
  reduceEventForm,
  type EventFormAction,
  type EventFormState,
} from '../domain/eventForm';
import type { NoiseEvent } from '../domain/noiseEvent';
import {
  addManualEvent,
  updateEvent,
  type SaveError,
  type SaveResult,
} from '../services/eventEditing';
import { useExclusiveMutation } from './useExclusiveMutation';
import { useRecordRefresh } from './useRecordRefresh';
import { useWriteErrorHandler } from './useWriteErrorHandler';

export type EventFormError = SaveError | { code: 'invalidDuration' };

interface EventFormOptions {
  /** `null` for a new event. */
  event: NoiseEvent | null;
  isClosing: boolean;
  onSaved: () => void;
}

interface EventForm {
  values: EventFormState;
  error: EventFormError | null;
  isDirty: boolean;
  isSaving: boolean;
  dispatch: (action: EventFormAction) => void;
  submitForm: () => void;
}

export function useEventForm({ event, isClosing, onSaved }: EventFormOptions): EventForm {
  const services = useServices();
  const { t } = useTranslation();
  const { settings } = useTimerState();
  const refreshRecord = useRecordRefresh();

  const [initialValues] = useState(() => {
    const now = services.clock.getCurrentTimeMs();
    return event
      ? createEditEventForm(event, now, isClosing)
      : createNewEventForm(now, services.clock.getTimeZone(), settings.defaultCategory);
  });
  const [values, dispatch] = useReducer(reduceEventForm, initialValues);
  const [error, setError] = useState<EventFormError | null>(null);

  function saveValues(): Promise<SaveResult> {
    if (event) return updateEvent(services, event.id, getChangedFields(event, values));
    const { startAt, endAt, category, note, timeZone } = values;
    if (endAt === null) throw new Error('endAt must not be null for a manual event');
    return addManualEvent(services, { startAt, endAt, category, note }, timeZone);
  }

  const save = useExclusiveMutation({
    mutationFn: saveValues,
    onSuccess: async (result) => {
      if (result.status === 'refused') {
        setError(result.error);
        return;
      }
      await refreshRecord();
      showToast('success', t('eventForm.saved'));
      onSaved();
    },
    onError: useWriteErrorHandler(),
  });

  return {
    values,
    error,
    isDirty: Object.keys(getChangedFields(initialValues, values)).length > 0,
    // Stays true while the screen animates out, so that a second tap saves nothing.
    isSaving: save.isPending || save.data?.status === 'saved',
    dispatch: (action) => {
      setError(null);
      dispatch(action);
    },
    submitForm: () => {
      if (hasInvalidDurationText(values)) setError({ code: 'invalidDuration' });
      else save.mutate();
    },
  };
}
