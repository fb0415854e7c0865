import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CategoryChips } from '../../../components/CategoryChips';
import { Footnote } from '../../../components/Footnote';
import { useTimerState } from '../../../contexts/TimerStateContext';
import type { LocalDate } from '../../../domain/localTime';
import type { ClosedEvent } from '../../../domain/noiseEvent';
import { useIsNotificationDenied } from '../../../hooks/useNotificationPermission';
import { useTimer } from '../../../hooks/useTimer';
import { SPACING } from '../../../styles/theme';
import { CategorySheet } from './CategorySheet';
import { TimerButton } from './TimerButton';
import { TimerDigits } from './TimerDigits';
import { TimerNotice } from './TimerNotice';
import { TimerStatus } from './TimerStatus';

interface TimerPanelProps {
  today: LocalDate;
  justSavedEvent: ClosedEvent | null;
}

export function TimerPanel({ today, justSavedEvent }: TimerPanelProps): ReactNode {
  const { t } = useTranslation();
  const { settings } = useTimerState();
  const { openEvent, category, selectCategory, toggleTimer } = useTimer();
  const isNotificationDenied = useIsNotificationDenied();
  // Held in state so that the sheet stays open after the just-saved state expires.
  const [eventInSheet, setEventInSheet] = useState<ClosedEvent | null>(null);
  const chipsLabel = t(openEvent ? 'record.currentType' : 'record.nextType');

  return (
    <View style={styles.panel}>
      <View style={styles.centered}>
        <TimerStatus
          today={today}
          openEvent={openEvent}
          isJustSaved={justSavedEvent !== null}
          onChangeCategory={() => setEventInSheet(justSavedEvent)}
        />
        <TimerDigits openEvent={openEvent} justSavedEvent={justSavedEvent} />
        <TimerButton isRunning={openEvent !== null} onPress={toggleTimer} />
      </View>
      <TimerNotice />
      <View>
        <AppText variant="caption" color="textCaption" isCentered>
          {chipsLabel}
        </AppText>
        <CategoryChips
          label={chipsLabel}
          selectedCategory={category}
          onSelect={selectCategory}
          isCentered
        />
      </View>
      {openEvent && settings.notificationsOn && isNotificationDenied && (
        <View style={styles.centered}>
          <Footnote icon="notifications-off-outline" text={t('record.notificationDenied')} />
        </View>
      )}
      {eventInSheet && <CategorySheet event={eventInSheet} onClose={() => setEventInSheet(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  centered: { alignItems: 'center' },
});
