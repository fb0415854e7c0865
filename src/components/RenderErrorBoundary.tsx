import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { ErrorView } from './ErrorView';

export function RenderErrorBoundary({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { logError } = useServices();
  return (
    <ErrorBoundary
      onError={(error) => logError(error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <ErrorView
          title={t('errors.crashTitle')}
          message={t('errors.crashMessage')}
          onRetry={resetErrorBoundary}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
