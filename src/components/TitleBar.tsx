import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../styles/createStyleHook';
import { SPACING, TOUCH_TARGET_SIZE } from '../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { LinkButton } from './LinkButton';

interface TitleBarProps {
  title: string;
  hasBackButton: boolean;
  action?: ReactNode;
}

export function TitleBar({ title, hasBackButton, action }: TitleBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // iOS's number pad and multiline keyboards have no key that closes them.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
      <View style={styles.side}>
        {hasBackButton && (
          <IconButton
            label={t('common.back')}
            icon="chevron-back"
            color="brand"
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <AppText
        role="heading"
        variant="heading"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.trailingSide]}>
        {isKeyboardVisible ? (
          <LinkButton label={t('common.done')} onPress={Keyboard.dismiss} />
        ) : (
          action
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingBottom: 2,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  side: { width: 72, minHeight: TOUCH_TARGET_SIZE, alignItems: 'flex-start' },
  trailingSide: { alignItems: 'flex-end' },
  title: { flex: 1 },
}));
