import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from './MessageView';

interface ErrorViewProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorView({ title, message, onRetry }: ErrorViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageView
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      actions={[{ label: t('common.retry'), onPress: onRetry }]}
    />
  );
}
