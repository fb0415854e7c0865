import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Notice, type Action } from './Notice';

interface ErrorNoticeProps {
  message: string;
  actions?: Action[];
}

/** An inline error that screen readers announce when it appears. */
export function ErrorNotice({ message, actions }: ErrorNoticeProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <Notice tone="danger" message={message} actions={actions} />;
}
