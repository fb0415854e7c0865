import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AppTextInput } from '../../../components/AppTextInput';
import { RowCard } from '../../../components/Card';
import { LETTER_TEMPLATES } from '../../../content/letterTemplates';
import { LETTER_MAX_LENGTHS, type Letter, type LetterInputs } from '../../../domain/letter';
import { SPACING } from '../../../styles/theme';

const INPUT_NAMES = ['recipient', 'building', 'signOff'] as const;

interface LetterInputsCardProps {
  letter: Letter;
  onChange: (name: keyof LetterInputs, value: string) => void;
}

export function LetterInputsCard({ letter, onChange }: LetterInputsCardProps): ReactNode {
  const { t } = useTranslation();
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
            style={styles.input}
          />
        </View>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg },
  label: { minWidth: 60 },
  input: { flex: 1, minWidth: 0 },
});
