import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { usePreferences } from '../../../contexts/PreferencesContext';
import { computeChartAxis } from '../../../domain/hourChart';
import { formatExactDuration } from '../../../i18n/durationFormat';
import { formatHourRange } from '../../../i18n/timeFormat';
import { SPACING } from '../../../styles/theme';
import { HourChart } from './HourChart';

export function HourChartCard({ hourMs }: { hourMs: number[] }): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const [selectedHour, setSelectedHour] = useState<number | null>(null);
  const hourDescriptions = hourMs.map(
    (durationMs, hour) =>
      formatHourRange(hour, language) +
      t('format.separator') +
      formatExactDuration(durationMs, language),
  );

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" weight="semibold">
          {t(`summary.chartTitle.${computeChartAxis(hourMs).unit}`)}
        </AppText>
        <View style={styles.legend}>
          <Icon name="square" size={12} color="dayAccent" />
          <AppText variant="caption" color="textCaption" style={styles.firstLegendLabel}>
            {t('summary.day')}
          </AppText>
          <Icon name="square" size={12} color="nightAccent" />
          <AppText variant="caption" color="textCaption">
            {t('events.night')}
          </AppText>
        </View>
      </View>
      <HourChart
        hourMs={hourMs}
        hourDescriptions={hourDescriptions}
        selectedHour={selectedHour}
        onSelectHour={setSelectedHour}
      />
      {selectedHour === null ? (
        <AppText variant="small" color="textCaption" isCentered>
          {t('summary.chartHint')}
        </AppText>
      ) : (
        <AppText variant="small" weight="semibold" isCentered>
          {hourDescriptions[selectedHour]}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  firstLegendLabel: { marginRight: SPACING.sm },
});
