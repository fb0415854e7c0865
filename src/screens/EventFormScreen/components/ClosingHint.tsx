import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useHasOpenEventStatus } from '../../../hooks/useClockValue';

/** Explains why the form asks for the end of the open event. */
export function ClosingHint(): ReactNode {
  const { t } = useTranslation();
  const isClockSetBack = useHasOpenEventStatus('clock-set-back');
  return isClockSetBack ? (
    <Notice tone="warning" icon="time-outline" message={t('eventForm.clockSetBackHint')} />
  ) : (
    <Notice tone="brand" message={t('eventForm.closingHint')} />
  );
}
