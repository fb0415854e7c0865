import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface FootnoteProps {
  icon: IconName;
  text: string;
}

export function Footnote({ icon, text }: FootnoteProps): ReactNode {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={16} color="textCaption" />
      <AppText variant="caption" color="textCaption" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
