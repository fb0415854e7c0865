import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { getArticle, type ArticleId } from '../../../content/guide';
import { usePreferences } from '../../../contexts/PreferencesContext';

export function NextStepLink({ articleId }: { articleId: ArticleId }): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const navigation = useNavigation();
  const nextStep = getArticle(articleId, language);
  return (
    <RowCard>
      <ListRow
        icon={nextStep.icon}
        title={nextStep.title}
        subtitle={t('guide.readNext')}
        onPress={() => navigation.navigate('Article', { articleId: nextStep.id })}
      />
    </RowCard>
  );
}
