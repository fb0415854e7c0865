import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface InfoCardProps {
  icon: IconName;
  title: string;
  paragraphs: string[];
}

export function InfoCard({ icon, title, paragraphs }: InfoCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <AppText role="heading" weight="semibold" style={styles.title}>
          {title}
        </AppText>
      </View>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} variant="small" color="textParagraph">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
