import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AppTextInput } from '../../../components/AppTextInput';
import { usePreferences } from '../../../contexts/PreferencesContext';
import type { DurationText } from '../../../domain/eventForm';
import { formatExactDuration } from '../../../i18n/durationFormat';
import { SPACING } from '../../../styles/theme';
import { useTextSize } from '../../../styles/typography';
import { FieldRow } from './FieldRow';

const DURATION_UNITS = ['minutes', 'seconds'] as const;
const INPUT_WIDTH_EM = 3.25;
const MAX_INPUT_LENGTH = 5;

interface DurationFieldProps {
  text: DurationText;
  durationMs: number;
  hasError: boolean;
  onChange: (text: DurationText) => void;
}

export function DurationField({
  text,
  durationMs,
  hasError,
  onChange,
}: DurationFieldProps): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const width = INPUT_WIDTH_EM * useTextSize('paragraph').fontSize;
  return (
    <FieldRow
      label={t('eventForm.duration')}
      caption={durationMs > 0 ? formatExactDuration(durationMs, language) : '—'}
    >
      {DURATION_UNITS.map((unit) => (
        <View key={unit} style={styles.field}>
          <AppTextInput
            label={t(`eventForm.durationInputs.${unit}.label`)}
            value={text[unit]}
            onChangeText={(value) => onChange({ ...text, [unit]: value })}
            inputMode="numeric"
            maxLength={MAX_INPUT_LENGTH}
            selectTextOnFocus
            hasError={hasError}
            style={[styles.input, { width }]}
          />
          <AppText variant="small" color="textParagraph" aria-hidden>
            {t(`eventForm.durationInputs.${unit}.unit`)}
          </AppText>
        </View>
      ))}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  input: { paddingHorizontal: SPACING.xs, textAlign: 'center' },
});
