import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import type { Letter } from '../../../domain/letter';
import { findUnitNumber } from '../../../domain/unitNumber';
import { useLetterActions } from '../../../hooks/useLetterActions';
import { SPACING } from '../../../styles/theme';

interface LetterFooterProps {
  letter: Letter;
  hasEvents: boolean;
}

/** The unit-number warning sits with the actions, so that it is visible at any scroll position. */
export function LetterFooter({ letter, hasEvents }: LetterFooterProps): ReactNode {
  const { t } = useTranslation();
  const { isMailAvailable, copyLetter, shareLetter, emailLetter } = useLetterActions(letter);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const unitNumber = findUnitNumber(
    [letter.recipient, letter.building, letter.signOff, letter.body].join('\n'),
  );
  const buttonProps = { isDisabled: !hasEvents || letter.body.trim() === '', style: styles.button };
  // Above the keyboard, a small screen has room for the warning or the actions, but not for both.
  const areActionsVisible = unitNumber === null || !isKeyboardVisible;

  return (
    <View style={styles.footer}>
      {unitNumber !== null && (
        <Notice tone="warning" message={t('letter.unitNumberWarning', { unitNumber })} />
      )}
      {areActionsVisible && (
        <View style={styles.buttons}>
          <Button
            {...buttonProps}
            label={t('letter.copy')}
            icon="copy-outline"
            variant="secondary"
            onPress={copyLetter}
          />
          <Button
            {...buttonProps}
            label={t('letter.share')}
            icon="share-outline"
            variant={isMailAvailable ? 'secondary' : 'primary'}
            onPress={shareLetter}
          />
          {isMailAvailable && (
            <Button
              {...buttonProps}
              label={t('letter.email')}
              icon="mail-outline"
              onPress={emailLetter}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '31%', paddingHorizontal: SPACING.xs },
});
