import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { listArticles, type GuideArticle } from '../../../content/guide';
import { usePreferences } from '../../../contexts/PreferencesContext';
import { useTheme } from '../../../contexts/ThemeContext';
import { RADII, SPACING } from '../../../styles/theme';

export function ArticleHeading({ article }: { article: GuideArticle }): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { colors } = useTheme();
  const { id, section } = article;
  const stepIds = listArticles('route', language).map((step) => step.id);
  const tone = section === 'avoid' ? 'warning' : 'brand';
  return (
    <View style={styles.heading}>
      <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
        <AppText variant="small" weight="semibold" color={tone}>
          {section === 'route'
            ? t('guide.step', { number: stepIds.indexOf(id) + 1, total: stepIds.length })
            : t(`guide.sections.${section}`)}
        </AppText>
      </View>
      <AppText role="heading" variant="headline">
        {article.title}
      </AppText>
      <AppText variant="paragraph" color="textParagraph">
        {article.lead}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, marginTop: SPACING.xs },
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
  },
});
