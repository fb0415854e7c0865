import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { AppTextInput } from '../../../components/AppTextInput';
import { Button } from '../../../components/Button';
import { CategoryChips } from '../../../components/CategoryChips';
import { DeleteEventDialog } from '../../../components/DeleteEventDialog';
import { ScreenContent } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { MAX_NOTE_LENGTH } from '../../../domain/noiseEvent';
import { useEventForm, type EventFormOptions } from '../../../hooks/useEventForm';
import { ClosingHint } from './ClosingHint';
import { DiscardGuard } from './DiscardGuard';
import { EventOrigin } from './EventOrigin';
import { FormErrorNotice } from './FormErrorNotice';
import { TimesCard } from './TimesCard';

export function EventForm({ event, latestEvent, isClosing }: EventFormOptions): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { values, error, isDirty, isSaving, isFinished, dispatch, submitForm } = useEventForm({
    event,
    latestEvent,
    isClosing,
  });

  // Runs after the render that disables DiscardGuard and closes the delete dialog. A form below
  // another waits for focus, because goBack pops the top screen.
  useEffect(() => {
    if (isFinished && isFocused) navigation.goBack();
  }, [isFinished, isFocused, navigation]);

  useEffect(() => {
    if (!error) return;
    // The scroll view restores its earlier offset while the keyboard closes.
    void KeyboardController.dismiss().then(() => scrollRef.current?.scrollTo({ y: 0 }));
  }, [error]);

  return (
    <>
      <ScreenContent
        scrollRef={scrollRef}
        footer={<Button label={t('eventForm.save')} isBusy={isSaving} onPress={submitForm} />}
      >
        {isClosing && !error && <ClosingHint />}
        <TimesCard values={values} error={error} dispatch={dispatch} />
        {error && (
          <FormErrorNotice
            error={error}

            onCorrect={(times) => dispatch({ type: 'setTimes', times })}
          />
        )}
        {event && <EventOrigin event={event} />}
        <Section title={t('eventForm.category')}>
          <CategoryChips
            label={t('eventForm.category')}
            selectedCategory={values.category}
            onSelect={(category) => dispatch({ type: 'setCategory', category })}
          />
        </Section>
        <Section title={t('eventForm.note')} detail={`${values.note.length} / ${MAX_NOTE_LENGTH}`}>
          <AppTextInput
            label={t('eventForm.note')}
            placeholder={t('eventForm.notePlaceholder')}
            value={values.note}
            onChangeText={(note) => dispatch({ type: 'setNote', note })}
            maxLength={MAX_NOTE_LENGTH}
            hasError={error?.code === 'noteTooLong'}
            multiline
            style={styles.note}
          />
        </Section>
        {event && (
          <Button
            label={t('events.delete')}
            variant="dangerText"
            icon="trash-outline"
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </ScreenContent>
      <DiscardGuard isEnabled={isDirty && !isFinished} />
      {event && isConfirmingDelete && !isFinished && (
        <DeleteEventDialog
          event={event}

          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 120 } });
