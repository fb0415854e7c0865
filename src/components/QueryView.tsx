import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { SPACING } from '../styles/theme';
import { ErrorView } from './ErrorView';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of `query`, and otherwise `children` with its data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isPending) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.brand}
        style={styles.spinner}
      />
    );
  }
  if (query.isError) {
    return (
      <ErrorView
        title={t('errors.loadTitle')}
        message={t('errors.loadMessage')}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACING.xxl } });
