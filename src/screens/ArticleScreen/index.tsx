import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmergencyBanner } from '../../components/EmergencyBanner';
import { Footnote } from '../../components/Footnote';
import { Screen, ScreenContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { getArticle } from '../../content/guide';
import { usePreferences } from '../../contexts/PreferencesContext';
import type { StackScreenProps } from '../../navigation/routes';
import { ArticleActionButton } from './components/ArticleActionButton';
import { ArticleHeading } from './components/ArticleHeading';
import { ContactCard } from './components/ContactCard';
import { NextStepLink } from './components/NextStepLink';
import { PointsCard } from './components/PointsCard';

export function ArticleScreen({ route }: StackScreenProps<'Article'>): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const article = getArticle(route.params.articleId, language);
  return (
    <Screen title={t('tabs.Guide')}>
      <ScreenContent footer={<ArticleActionButton targetScreen={article.targetScreen} />}>
        <EmergencyBanner isCompact />
        <ArticleHeading article={article} />
        <PointsCard article={article} />
        <Section title={t(`guide.nextHeading.${article.section}`)} isProminent>
          <AppText variant="paragraph" color="textParagraph">
            {article.advice}
          </AppText>
        </Section>
        {article.contacts.length > 0 && (
          <Section title={t('guide.contactsHeading')} isProminent>
            {article.contacts.map((contact) => (
              <ContactCard key={contact.phoneNumber} contact={contact} />
            ))}
          </Section>
        )}
        {article.nextStepId && <NextStepLink articleId={article.nextStepId} />}
        <Footnote icon="information-circle-outline" text={t('guide.disclaimer')} />
      </ScreenContent>
    </Screen>
  );
}
