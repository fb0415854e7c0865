import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { RADII, SPACING, type Tone } from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LinkButton } from './LinkButton';

const TONE_ICONS: Record<Tone, IconName> = {
  brand: 'information-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  actions?: Action[];
}

export function Notice({
  tone,
  message,
  title,
  icon = TONE_ICONS[tone],
  actions = [],
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: colors[`${tone}Tint`] },
        actions.length > 0 && styles.withActions,
      ]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText role="heading" variant="small" weight="semibold" color={tone}>
            {title}
          </AppText>
        )}
        <AppText role={tone === 'danger' ? 'alert' : undefined} variant="small" color={tone}>
          {message}
        </AppText>
        <View style={styles.actions}>
          {actions.map((action) => (
            <LinkButton key={action.label} color={tone} isInline {...action} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.input },
  withActions: { paddingBottom: 0 },
  content: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
});
