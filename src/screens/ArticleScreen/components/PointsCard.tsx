import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import type { GuideArticle } from '../../../content/guide';
import { SPACING } from '../../../styles/theme';

export function PointsCard({ article }: { article: GuideArticle }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText role="heading" weight="semibold">
        {t(`guide.pointsHeading.${article.section}`)}
      </AppText>
      {article.points.map((point) => (
        <View key={point} style={styles.point}>
          <View style={styles.bullet}>
            {article.section === 'avoid' ? (
              <Icon name="alert-circle" color="warning" />
            ) : (
              <Icon name="checkmark-circle" color="brand" />
            )}
          </View>
          <AppText variant="paragraph" color="textParagraph" style={styles.text}>
            {point}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: SPACING.sm },
  bullet: { paddingTop: 3 },
  text: { flex: 1 },
});
