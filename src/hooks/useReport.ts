import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { useServices } from '../contexts/ServicesContext';
import {
  loadReportIntervals,
  shareReport,
  type ReportIntervals,
  type ReportOptions,
} from '../services/report';
import { QUERY_KEYS } from './queryClient';
import { useExclusiveMutation } from './useExclusiveMutation';

export function useReportIntervals(): UseQueryResult<ReportIntervals> {
  const services = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.reportIntervals,
    queryFn: () => loadReportIntervals(services),
  });
}

export function useReportSharing(): UseMutationResult<unknown, Error, ReportOptions> {
  const services = useServices();
  const { t } = useTranslation();
  return useExclusiveMutation({
    mutationFn: (options: ReportOptions) => shareReport(services, options),
    onSuccess: (result) => {
      if (result === 'no-events') showToast('error', t('report.noEvents'));
    },
    onError: () => showToast('error', t('sharing.shareFailed')),
  });
}
