import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Icon } from '../../../components/Icon';
import { LinkButton } from '../../../components/LinkButton';
import { useTimerState } from '../../../contexts/TimerStateContext';
import type { DayEvents } from '../../../services/eventLists';
import { SPACING } from '../../../styles/theme';

/** What follows today's rows: the error state, an empty state, or the link to add an event. */
export function TodayFooter({ query }: { query: UseQueryResult<DayEvents> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openEvent } = useTimerState();

  if (query.isPending) return null;
  if (query.isError) {
    return (
      <ErrorNotice
        message={t('record.loadFailed')}
        actions={[{ label: t('common.retry'), onPress: () => void query.refetch() }]}
      />
    );
  }

  const addLink = (
    <LinkButton
      label={t('events.addManually')}
      onPress={() => navigation.navigate('EventForm', {})}
    />
  );
  if (query.data.events.length > 0) return addLink;

  const isDatabaseEmpty = !query.data.hasAnyEvents && !openEvent;
  return (
    <Card style={styles.emptyCard}>
      <Icon name="ear-outline" size={28} color="brand" />
      <AppText color="textParagraph" isCentered style={styles.emptyText}>
        {t(isDatabaseEmpty ? 'record.emptyDatabase' : 'record.emptyToday')}
      </AppText>
      {addLink}
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyCard: { alignItems: 'center', gap: 0, paddingBottom: SPACING.xs },
  emptyText: { marginTop: SPACING.xs },
});
