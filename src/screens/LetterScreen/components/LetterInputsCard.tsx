import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AppTextInput } from '../../../components/AppTextInput';
import { RowCard } from '../../../components/Card';
import { LETTER_TEMPLATES } from '../../../content/letterTemplates';
import { LETTER_MAX_LENGTHS, type Letter, type LetterInputs } from '../../../domain/letter';
import { SPACING } from '../../../styles/theme';
import { useTextSize } from '../../../styles/typography';

const INPUT_NAMES = ['recipient', 'building', 'signOff'] as const;
/** With large text, an input that would be narrower than this wraps below its label. */
const MIN_INPUT_WIDTH_EM = 11;

interface LetterInputsCardProps {
  letter: Letter;
  onChange: (name: keyof LetterInputs, value: string) => void;
}

export function LetterInputsCard({ letter, onChange }: LetterInputsCardProps): ReactNode {
  const { t } = useTranslation();
  const flexBasis = MIN_INPUT_WIDTH_EM * useTextSize('paragraph').fontSize;
  const placeholders: LetterInputs = {
    recipient: LETTER_TEMPLATES[letter.language].defaultRecipient,
    building: t('letter.buildingPlaceholder'),
    signOff: t('letter.signOffPlaceholder'),
  };
  return (
    <RowCard>
      {INPUT_NAMES.map((name) => (
        <View key={name} style={styles.row}>
          <AppText variant="small" color="textCaption" aria-hidden style={styles.label}>
            {t(`letter.${name}`)}
          </AppText>
          <AppTextInput
            label={t(`letter.${name}`)}
            placeholder={placeholders[name]}
            value={letter[name]}
            onChangeText={(value) => onChange(name, value)}
            maxLength={LETTER_MAX_LENGTHS[name]}
            autoCapitalize="words"
            enterKeyHint="done"
            hasBorder={false}
            style={[styles.input, { flexBasis }]}
          />
        </View>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
  },
  label: { minWidth: 72, paddingRight: SPACING.sm },
  input: { flexGrow: 1, flexShrink: 1, minWidth: 0, paddingHorizontal: 0 },
});
