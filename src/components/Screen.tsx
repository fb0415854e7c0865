import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../styles/createStyleHook';
import { SPACING } from '../styles/theme';
import { TitleBar } from './TitleBar';

/** 0 on a tab screen, where the tab bar already covers the bottom safe area. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

interface ScreenProps extends PropsWithChildren {
  title: string;
  headerAction?: ReactNode;
}

/** A screen outside the tabs gets a back button. */
export function Screen({ title, headerAction, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
      <TitleBar title={title} hasBackButton={!isTabScreen} action={headerAction} />
      {children}
    </View>
  );
}

/** Fixed to the bottom of the screen, or to the top of the keyboard while that is open. */
export function ScreenFooter(viewProps: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  return (
    <KeyboardStickyView offset={{ opened: tabBarHeight + bottomInset }}>
      <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]} {...viewProps} />
    </KeyboardStickyView>
  );
}

interface ScreenContentProps extends PropsWithChildren {
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Scrolling content that keeps the caret above the keyboard and `footer`. */
export function ScreenContent({ footer, scrollRef, children }: ScreenContentProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <View style={styles.scrollArea}>
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + SPACING.xl}
          keyboardShouldPersistTaps="handled"
        >
          <View style={[styles.content, !footer && { marginBottom: bottomInset }]}>{children}</View>
        </KeyboardAwareScrollView>
      </View>
      {footer && (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollArea: { flex: 1 },
  content: { padding: SPACING.lg, paddingBottom: SPACING.xl, gap: SPACING.lg },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
