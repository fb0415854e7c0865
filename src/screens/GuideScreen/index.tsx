import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { EmergencyBanner } from '../../components/EmergencyBanner';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { listArticles, type GuideArticle } from '../../content/guide';
import { usePreferences } from '../../contexts/PreferencesContext';
import type { Tone } from '../../styles/theme';
import { ArticleGrid } from './components/ArticleGrid';

export function GuideScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const navigation = useNavigation();

  function openArticle({ id }: GuideArticle): void {
    navigation.navigate('Article', { articleId: id });
  }

  function renderRows(articles: GuideArticle[], tone: Tone): ReactNode {
    return (
      <RowCard>
        {articles.map((article) => (
          <ListRow
            key={article.id}
            icon={article.icon}
            tone={tone}
            title={article.title}
            subtitle={article.subtitle}
            onPress={() => openArticle(article)}
          />
        ))}
      </RowCard>
    );
  }

  return (
    <Screen title={t('tabs.Guide')}>
      <ScreenContent>
        <EmergencyBanner />
        <Section title={t('guide.sections.route')} isProminent>
          {renderRows(listArticles('route', language), 'brand')}
        </Section>
        <Section title={t('guide.sections.cases')} isProminent>
          <ArticleGrid articles={listArticles('cases', language)} onOpen={openArticle} />
        </Section>
        <Section title={t('guide.sections.avoid')} isProminent>
          {renderRows(listArticles('avoid', language), 'warning')}
        </Section>
        <Footnote icon="information-circle-outline" text={t('guide.disclaimer')} />
      </ScreenContent>
    </Screen>
  );
}
