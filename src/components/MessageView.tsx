import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { createStyleHook } from '../styles/createStyleHook';
import { RADII, SPACING, type Tone } from '../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { Action } from './Notice';

interface MessageViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The first is the main action. */
  actions?: Action[];
}

export function MessageContent({
  icon,
  tone = 'brand',
  title,
  message,
  actions = [],
}: MessageViewProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const ringColor = { backgroundColor: `${colors[tone]}14` };
  return (
    <View style={styles.content}>
      <View style={[styles.outerRing, ringColor]}>
        <View style={[styles.innerRing, ringColor]}>
          <Icon name={icon} size={40} color={tone} />
        </View>
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textParagraph" isCentered>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            variant={index === 0 ? 'primary' : 'secondary'}
            style={styles.action}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

/** An empty state or error state that fills its screen. */
export function MessageView(messageProps: MessageViewProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      style={styles.background}
      contentContainerStyle={styles.scrollContent}
      alwaysBounceVertical={false}
    >
      <MessageContent {...messageProps} />
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  background: { backgroundColor: colors.background },
  scrollContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xl },
  content: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.lg },
  outerRing: { padding: SPACING.md, marginBottom: SPACING.sm, borderRadius: RADII.full },
  innerRing: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  actions: { marginTop: SPACING.md, gap: SPACING.sm },
  action: { paddingHorizontal: SPACING.xl },
}));
