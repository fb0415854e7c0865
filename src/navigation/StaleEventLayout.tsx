import type { NavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StaleEventPrompt } from '../components/StaleEventPrompt';
import { useTimerState } from '../contexts/TimerStateContext';
import { useHasOpenEventStatus } from '../hooks/useClockValue';

/** Covers every screen with the prompt for a stale event, except the form that sets its end. */
export function StaleEventLayout({
  state,
  children,
}: PropsWithChildren<{ state: NavigationState }>): ReactNode {
  const { openEvent } = useTimerState();
  const isStale = useHasOpenEventStatus('stale');
  const isSettingEnd = 'isClosing' in (state.routes[state.index]?.params ?? {});
  const isPromptVisible = isStale && !isSettingEnd;
  return (
    <>
      <View aria-hidden={isPromptVisible} collapsable={false} style={styles.screens}>
        {children}
      </View>
      {isPromptVisible && openEvent && <StaleEventPrompt event={openEvent} />}
    </>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
