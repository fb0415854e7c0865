import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { MessageContent } from '../../../components/MessageView';

export function EmptyLetter(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <MessageContent
        icon="mail-outline"
        title={t('letter.emptyTitle')}
        message={t('letter.emptyMessage')}
        actions={[
          {
            label: t('common.goToRecord'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Record' }),
          },
        ]}
      />
    </Card>
  );
}
