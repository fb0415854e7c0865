import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { usePreferences } from '../../../contexts/PreferencesContext';
import type { Summary } from '../../../domain/summary';
import { MINUTE_MS } from '../../../domain/timeUnits';
import {
  formatDuration,
  formatHoursAndMinutes,
  formatMinutesAndSeconds,
} from '../../../i18n/durationFormat';
import { formatLongestDate } from '../../../i18n/summaryFormat';
import { SPACING } from '../../../styles/theme';
import { FigureValue } from './FigureValue';

interface FigureCardProps {
  icon: IconName;
  label: string;
  date?: string;
  value: string;
  unit?: string;
  /** Read by screen readers, which would pronounce `2:00` as a time of day. */
  spokenValue: string;
}

function FigureCard({ icon, label, date, value, unit, spokenValue }: FigureCardProps): ReactNode {
  return (
    <Card accessible aria-label={`${label}: ${spokenValue}`} style={styles.card}>
      <View style={styles.label}>
        <Icon name={icon} size={16} color="brand" />
        <AppText variant="small" color="textCaption" maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
        {date !== undefined && (
          <AppText variant="caption" color="textCaption">
            {date}
          </AppText>
        )}
      </View>
      <FigureValue variant="headline" value={value} unit={unit} />
    </Card>
  );
}

export function FigureGrid({ summary }: { summary: Summary }): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { count, totalMs, avgMs, longestMs } = summary;
  const countUnit = t('summary.countUnit', { count: summary.eventDayCount });
  const longestDate = formatLongestDate(summary, 'short', language);
  // A total under one minute would read 0:00 in h:mm.
  const total =
    totalMs < MINUTE_MS
      ? { value: formatDuration(totalMs, language) }
      : { value: formatHoursAndMinutes(totalMs), unit: t('summary.totalUnit') };

  return (
    <View style={styles.grid}>
      <FigureCard
        icon="list-outline"
        label={t('summary.count')}
        value={String(count)}
        unit={countUnit}
        spokenValue={`${count} ${countUnit}`}
      />
      <FigureCard
        icon="time-outline"
        label={t('summary.total')}
        {...total}
        spokenValue={formatDuration(totalMs, language, 'long')}
      />
      <FigureCard
        icon="analytics-outline"
        label={t('summary.average')}
        value={formatMinutesAndSeconds(avgMs)}
        unit={t('summary.averageUnit')}
        spokenValue={formatDuration(avgMs, language, 'long')}
      />
      <FigureCard
        icon="hourglass-outline"
        label={t('summary.longest')}
        date={longestDate}
        value={formatDuration(longestMs, language)}
        spokenValue={`${formatDuration(longestMs, language, 'long')}, ${longestDate}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.xs,
  },
  label: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
