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
import { DOUBLE_TAP_INTERVAL_MS } from '../domain/timer';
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

export interface EventFormOptions {
  /** The event as it was when the form opened; `null` for a new event. */
  event: NoiseEvent | null;
  /** The same event as it is stored now; `null` once deleted. */
  latestEvent?: NoiseEvent | null;
  isClosing: boolean;
}

interface EventForm {
  values: EventFormState;
  error: EventFormError | null;
  isDirty: boolean;
  isSaving: boolean;
  /** True once the event has been saved or deleted. */
  isFinished: boolean;
  dispatch: (action: EventFormAction) => void;
  submitForm: () => void;
}

export function useEventForm({ event, latestEvent, isClosing }: EventFormOptions): EventForm {
  const services = useServices();
  const { t } = useTranslation();
  const { settings } = useTimerState();
  const refreshRecord = useRecordRefresh();

  const [openedAt] = useState(() => services.clock.getCurrentTimeMs());
  const [initialValues] = useState(() =>
    event
      ? createEditEventForm(event, openedAt, isClosing)
      : createNewEventForm(openedAt, services.clock.getTimeZone(), settings.defaultCategory),
  );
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
    },
    onError: useWriteErrorHandler(),
  });

  const isDirty = Object.keys(getChangedFields(initialValues, values)).length > 0;
  const isSaved = save.data?.status === 'saved';

  return {
    // The notification or the stale-event prompt can close the event while the form is open.
    values: { ...values, endAt: values.endAt ?? latestEvent?.endAt ?? null },
    error,
    isDirty,
    // Stays true while the screen animates out, so that a second tap saves nothing.
    isSaving: save.isPending || isSaved,
    isFinished: isSaved || latestEvent === null,
    dispatch: (action) => {
      setError(null);
      dispatch(action);
    },
    submitForm: () => {
      // Save lies where the list's Add button was, so a double tap there would store the defaults.
      const openMs = Math.abs(services.clock.getCurrentTimeMs() - openedAt);
      if (!event && !isDirty && openMs < DOUBLE_TAP_INTERVAL_MS) return;
      if (hasInvalidDurationText(values)) setError({ code: 'invalidDuration' });
      else save.mutate();
    },
  };
}
