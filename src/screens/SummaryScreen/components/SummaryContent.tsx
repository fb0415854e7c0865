import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { InfoCard } from '../../../components/InfoCard';
import { ListRow } from '../../../components/ListRow';
import { ScreenContent } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { usePreferences } from '../../../contexts/PreferencesContext';
import type { DateRange } from '../../../domain/localTime';
import type { Summary } from '../../../domain/summary';
import { formatDateRange } from '../../../i18n/dateFormat';
import { SPACING } from '../../../styles/theme';
import { FigureGrid } from './FigureGrid';
import { HourChartCard } from './HourChartCard';
import { NightShareCard } from './NightShareCard';

interface SummaryContentProps {
  summary: Summary;
  period: DateRange;
}

export function SummaryContent({ summary, period }: SummaryContentProps): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const navigation = useNavigation();
  const periodLabel = formatDateRange(period, 'short', language);
  return (
    <ScreenContent>
      <Section title={t('summary.period')} detail={periodLabel} isProminent>
        <View style={styles.cards}>
          <NightShareCard summary={summary} />
          <FigureGrid summary={summary} />
          <HourChartCard hourMs={summary.hourMs} />
          <InfoCard
            icon="bulb-outline"
            title={t('summary.whyTitle')}
            paragraphs={[t('summary.whyJudgement'), t('summary.whyLimit')]}
          />
          <RowCard>
            <ListRow
              icon="document-text-outline"
              title={t('report.open')}
              subtitle={t('report.openDetail')}
              onPress={() => navigation.navigate('Report')}
            />
          </RowCard>
        </View>
      </Section>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACING.md } });
