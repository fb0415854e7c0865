import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from '../../components/MessageView';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useSummary } from '../../hooks/useSummary';
import { SummaryContent } from './components/SummaryContent';

function EmptySummary({ hasAnyEvents }: { hasAnyEvents: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recordAction = {
    label: t('common.goToRecord'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Record' }),
  };
  const reportAction = { label: t('report.open'), onPress: () => navigation.navigate('Report') };
  return (
    <MessageView
      icon="stats-chart-outline"
      title={t('summary.emptyTitle')}
      message={t(hasAnyEvents ? 'summary.outsideWindowMessage' : 'summary.emptyMessage')}
      actions={hasAnyEvents ? [recordAction, reportAction] : [recordAction]}
    />
  );
}

export function SummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useSummary();
  return (
    <Screen title={t('tabs.Summary')}>
      <QueryView query={query}>
        {({ summary, period, hasAnyEvents }) =>
          summary.count === 0 ? (
            <EmptySummary hasAnyEvents={hasAnyEvents} />
          ) : (
            <SummaryContent summary={summary} period={period} />
          )
        }
      </QueryView>
    </Screen>
  );
}
