import { useState, type ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { CardSegment } from '../../../components/CardSegment';
import { DeleteEventDialog } from '../../../components/DeleteEventDialog';
import type { ClosedEvent } from '../../../domain/noiseEvent';
import { useToday } from '../../../hooks/useClockValue';
import type { EventSection } from '../../../services/eventLists';
import { SPACING } from '../../../styles/theme';
import { DayHeader } from './DayHeader';
import { SwipeableEventRow } from './SwipeableEventRow';

/** In screen heights: rows further than two screens from the viewport are unmounted. */
const RENDER_WINDOW_SIZE = 5;

interface EventSectionListProps {
  sections: EventSection[];
  onEndReached: () => void;
}

export function EventSectionList({ sections, onEndReached }: EventSectionListProps): ReactNode {
  const today = useToday();
  const [eventToDelete, setEventToDelete] = useState<ClosedEvent | null>(null);

  return (
    <>
      <SectionList<ClosedEvent, EventSection>
        testID="event-list"
        sections={sections}
        contentContainerStyle={styles.content}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        windowSize={RENDER_WINDOW_SIZE}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        renderSectionHeader={({ section }) => <DayHeader section={section} today={today} />}
        renderItem={({ item: event, index, section }) => (
          <CardSegment index={index} rowCount={section.data.length}>
            <SwipeableEventRow event={event} onDelete={setEventToDelete} />
          </CardSegment>
        )}
      />
      {eventToDelete && (
        <DeleteEventDialog event={eventToDelete} onClose={() => setEventToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
