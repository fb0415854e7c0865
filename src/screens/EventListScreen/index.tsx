import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { QueryView } from '../../components/QueryView';
import { Screen, ScreenFooter } from '../../components/Screen';
import { useEventSections } from '../../hooks/useEventQueries';
import { EventSectionList } from './components/EventSectionList';

export function EventListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useEventSections();

  return (
    <Screen title={t('events.title')}>
      <QueryView query={query}>
        {(sections) =>
          sections.length === 0 ? (
            <MessageView
              icon="list-outline"
              title={t('events.emptyTitle')}
              message={t('events.emptyMessage')}
            />
          ) : (
            <EventSectionList
              sections={sections}
              // Cancelling a refetch that follows an edit would leave outdated rows.
              onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
            />
          )
        }
      </QueryView>
      <ScreenFooter>
        <Button
          label={t('events.addManually')}
          onPress={() => navigation.navigate('EventForm', {})}
        />
      </ScreenFooter>
    </Screen>
  );
}
