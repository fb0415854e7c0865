import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from '../../components/MessageView';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useEventSnapshot } from '../../hooks/useEventQueries';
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
  const query = useEventSnapshot(eventId);
  return (
    <QueryView query={query}>
      {(event) =>
        event ? (
          <EventForm event={event} isClosing={isClosing} />
        ) : (
          <MessageView icon="trash-outline" title={t('eventForm.errors.eventMissing')} />
        )
      }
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
