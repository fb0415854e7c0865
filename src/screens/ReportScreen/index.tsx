import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useReportIntervals } from '../../hooks/useReport';
import { ReportForm } from './components/ReportForm';

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useReportIntervals();
  return (
    <Screen title={t('report.title')}>
      <QueryView query={query}>{(intervals) => <ReportForm intervals={intervals} />}</QueryView>
    </Screen>
  );
}
