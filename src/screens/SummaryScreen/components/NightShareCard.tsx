import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { usePreferences } from '../../../contexts/PreferencesContext';
import { useTheme } from '../../../contexts/ThemeContext';
import type { Summary } from '../../../domain/summary';
import { formatNightShare, formatPeakHour } from '../../../i18n/summaryFormat';
import { SPACING } from '../../../styles/theme';
import { FigureValue } from './FigureValue';

const RING_SIZE = 96;
const RING_WIDTH = 12;
const RING_CENTER = RING_SIZE / 2;
const RING = {
  cx: RING_CENTER,
  cy: RING_CENTER,
  r: RING_CENTER - RING_WIDTH / 2,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};
const RING_CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function NightShareCard({ summary }: { summary: Summary }): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { colors } = useTheme();
  const nightShare = formatNightShare(summary);
  const peakHour = formatPeakHour(summary, language);

  return (
    <Card style={styles.card}>
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
          <Circle {...RING} stroke={colors.nightTint} />
          {summary.nightPct > 0 && (
            <Circle
              {...RING}
              stroke={colors.nightAccent}
              strokeLinecap="round"
              strokeDasharray={[(RING_CIRCUMFERENCE * summary.nightPct) / 100, RING_CIRCUMFERENCE]}
              transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
            />
          )}
        </Svg>
        <Icon name="moon" size={28} color="nightAccent" />
      </View>
      <View style={styles.figures}>
        <View accessible aria-label={`${t('summary.nightShare')}: ${nightShare}`}>
          <AppText variant="small" color="textCaption">
            {t('summary.nightShare')}
          </AppText>
          <FigureValue
            variant="display"
            color="nightAccent"
            value={nightShare}
            unit={t('summary.nightHours')}
          />
        </View>
        <View accessible aria-label={`${t('summary.peakHour')}: ${peakHour}`}>
          <AppText variant="small" color="textCaption">
            {t('summary.peakHour')}
          </AppText>
          <FigureValue variant="title" value={peakHour} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  figures: { flex: 1, gap: SPACING.sm },
});
