import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { usePreferences } from '../contexts/PreferencesContext';
import type { NoiseEvent } from '../domain/noiseEvent';
import { useToday } from '../hooks/useClockValue';
import { useStopMutation } from '../hooks/useTimerMutations';
import { formatEventStart } from '../i18n/eventFormat';
import { Button } from './Button';
import { DeleteEventDialog } from './DeleteEventDialog';
import { DialogPanel } from './DialogPanel';

/**
 * "Still going?". It is an overlay and not a native modal, because it can appear at any moment and
 * iOS does not present a modal while another one is showing.
 */
export function StaleEventPrompt({ event }: { event: NoiseEvent }): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const navigation = useNavigation();
  const today = useToday();
  const stop = useStopMutation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // Android Back may leave the app, but must not pop a screen behind the prompt.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      navigation.canGoBack(),
    );
    return () => subscription.remove();
  }, [navigation]);

  if (isConfirmingDelete) {
    return <DeleteEventDialog event={event} onClose={() => setIsConfirmingDelete(false)} />;
  }
  return (
    <DialogPanel
      icon="alarm-outline"
      tone="warning"
      title={t('staleEvent.title')}
      message={t('staleEvent.message', { start: formatEventStart(event, today, language) })}
    >
      <Button
        label={t('staleEvent.setEnd')}
        onPress={() => navigation.navigate('EventForm', { eventId: event.id, isClosing: true })}
      />
      <Button
        label={t('staleEvent.endNow')}
        variant="secondary"
        onPress={() => stop.mutate({ eventId: event.id, clampToMaxDuration: true })}
      />
      <Button
        label={t('events.delete')}
        variant="dangerText"
        onPress={() => setIsConfirmingDelete(true)}
      />
    </DialogPanel>
  );
}
