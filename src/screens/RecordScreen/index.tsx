import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { CardSegment } from '../../components/CardSegment';
import { EventRow } from '../../components/EventRow';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { usePreferences } from '../../contexts/PreferencesContext';
import { getLocalDate } from '../../domain/localTime';
import type { ClosedEvent } from '../../domain/noiseEvent';
import { useToday } from '../../hooks/useClockValue';
import { useDayEvents } from '../../hooks/useEventQueries';
import { useNotificationStopListener } from '../../hooks/useNotificationStopListener';
import { useJustSavedEvent } from '../../hooks/useTimer';
import { formatRelativeDate } from '../../i18n/dateFormat';
import { SPACING } from '../../styles/theme';
import { TimerPanel } from './components/TimerPanel';
import { TodayFooter } from './components/TodayFooter';
import { TodayHeader } from './components/TodayHeader';

export function RecordScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const navigation = useNavigation();
  const today = useToday();
  const todayQuery = useDayEvents(today);
  const justSavedEvent = useJustSavedEvent();
  const events = todayQuery.isSuccess ? todayQuery.data.events : [];
  // Record is the initial route and stays mounted under every other screen.
  useNotificationStopListener();

  function getDateLabel(event: ClosedEvent): string | undefined {
    const startDate = getLocalDate(event.startAt, event.timeZone);
    return startDate === today
      ? undefined
      : formatRelativeDate(startDate, today, 'short', language);
  }

  return (
    <Screen
      title={t('common.appName')}
      headerAction={
        <IconButton
          label={t('settings.title')}
          icon="settings-outline"
          color="textParagraph"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <FlatList
        data={events}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <TimerPanel today={today} justSavedEvent={justSavedEvent} />
            <TodayHeader events={events} />
          </>
        }
        renderItem={({ item: event, index }) => (
          <CardSegment index={index} rowCount={events.length}>
            <EventRow
              event={event}
              dateLabel={getDateLabel(event)}
              isHighlighted={event.id === justSavedEvent?.id}
            />
          </CardSegment>
        )}
        ListFooterComponent={<TodayFooter query={todayQuery} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
