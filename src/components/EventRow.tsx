import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { usePreferences } from '../contexts/PreferencesContext';
import { crossesMidnight } from '../domain/localTime';
import { isNightEvent } from '../domain/night';
import { getDurationMs, type ClosedEvent } from '../domain/noiseEvent';
import { formatDuration } from '../i18n/durationFormat';
import { formatTimeRange } from '../i18n/timeFormat';
import { createStyleHook } from '../styles/createStyleHook';
import { SPACING } from '../styles/theme';
import { AppText } from './AppText';
import { CATEGORY_ICONS } from './categoryIcons';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { useRowStyles } from './useRowStyles';

interface EventRowProps {
  event: ClosedEvent;
  /** The start date, where the list's heading does not give it. */
  dateLabel?: string;
  isHighlighted?: boolean;
  isDisabled?: boolean;
  /** Offered to screen readers as an action on the row. */
  onDelete?: () => void;
}

/** Opens the event form when pressed. */
export const EventRow = memo(function EventRow({
  event,
  dateLabel,
  isHighlighted = false,
  isDisabled = false,
  onDelete,
}: EventRowProps): ReactNode {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const { t } = useTranslation();
  const { language } = usePreferences();
  const navigation = useNavigation();

  const timeRange = formatTimeRange(event, language);
  const isNight = isNightEvent(event);
  const endsNextDay = crossesMidnight(event, event.timeZone);
  const noteLine = event.note.trim().replace(/\s+/g, ' ');
  const details = [dateLabel, t(`categories.${event.category}`), noteLine].filter(Boolean);
  const spokenParts = [
    timeRange,
    endsNextDay && t('events.endsNextDay'),
    formatDuration(getDurationMs(event), language, 'long'),
    isNight && t('events.night'),
    ...details,
  ];

  return (
    <Pressable
      role="button"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      accessibilityActions={onDelete && [{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={onDelete}
      disabled={isDisabled}
      onPress={() => navigation.navigate('EventForm', { eventId: event.id })}
      style={({ pressed }) => [rowStyles.row, styles.row, pressed && rowStyles.pressed]}
    >
      {isHighlighted && <View testID="event-row-highlight" style={styles.highlight} />}
      <IconTile icon={CATEGORY_ICONS[event.category]} />
      <View style={styles.text}>
        <View style={styles.firstLine}>
          <View style={styles.times}>
            <AppText weight="semibold" isNumeric maxFontSizeMultiplier={1.5}>
              {timeRange}
            </AppText>
            {endsNextDay && (
              <AppText variant="caption" color="textCaption" maxFontSizeMultiplier={1.5}>
                {t('events.nextDayMark')}
              </AppText>
            )}
            {isNight && <Icon name="moon" size={13} color="nightAccent" />}
          </View>
          <AppText variant="small" color="textParagraph">
            {formatDuration(getDurationMs(event), language)}
          </AppText>
        </View>
        <AppText variant="small" color="textCaption" numberOfLines={1}>
          {details.join(t('format.separator'))}
        </AppText>
      </View>
    </Pressable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: { paddingHorizontal: SPACING.md, backgroundColor: colors.surface },
  highlight: {
    position: 'absolute',
    inset: 0,
    borderLeftWidth: 3,
    borderLeftColor: colors.brand,
    backgroundColor: `${colors.brandTint}80`,
  },
  text: { flex: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  times: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
