import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from '../../components/MessageView';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { NoiseEvent } from '../../domain/noiseEvent';
import { useEvent } from '../../hooks/useEventQueries';
import type { StackScreenProps } from '../../navigation/routes';
import { EventForm } from './components/EventForm';

function StoredEventForm({
  eventId,
  isClosing,
}: {
  eventId: string;
  isClosing: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const query = useEvent(eventId);
  // Once loaded, the form stays mounted, so that a failed refetch loses no input.
  const [initialEvent, setInitialEvent] = useState<NoiseEvent | null>(null);
  if (!initialEvent && query.data) setInitialEvent(query.data);

  if (initialEvent) {
    return <EventForm event={initialEvent} latestEvent={query.data} isClosing={isClosing} />;
  }
  return (
    <QueryView query={query}>
      {() => <MessageView icon="trash-outline" title={t('eventForm.errors.eventMissing')} />}
    </QueryView>
  );
}

export function EventFormScreen({ route }: StackScreenProps<'EventForm'>): ReactNode {
  const { t } = useTranslation();
  const { eventId, isClosing = false } = route.params;
  return (
    <Screen title={t(eventId ? 'eventForm.editTitle' : 'eventForm.addTitle')}>
      {eventId ? (
        <StoredEventForm eventId={eventId} isClosing={isClosing} />
      ) : (
        <EventForm event={null} isClosing={false} />
      )}
    </Screen>
  );
}
