import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ScalingPressable } from '../../../components/ScalingPressable';
import type { GuideArticle } from '../../../content/guide';
import { SPACING } from '../../../styles/theme';

interface ArticleGridProps {
  articles: GuideArticle[];
  onOpen: (article: GuideArticle) => void;
}

export function ArticleGrid({ articles, onOpen }: ArticleGridProps): ReactNode {
  return (
    <View style={styles.grid}>
      {articles.map((article) => (
        <ScalingPressable
          key={article.id}
          label={`${article.title}, ${article.subtitle}`}
          onPress={() => onOpen(article)}
          style={styles.cell}
        >
          <Card style={styles.card}>
            <IconTile icon={article.icon} />
            <View>
              <AppText weight="semibold" maxFontSizeMultiplier={1.3}>
                {article.title}
              </AppText>
              <AppText variant="caption" color="textCaption">
                {article.subtitle}
              </AppText>
            </View>
          </Card>
        </ScalingPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexBasis: '40%', flexGrow: 1 },
  card: { flexGrow: 1, gap: SPACING.sm, paddingVertical: SPACING.md, paddingRight: SPACING.xs },
});
