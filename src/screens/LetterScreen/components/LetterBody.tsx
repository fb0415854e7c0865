import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AppTextInput } from '../../../components/AppTextInput';
import { RowCard } from '../../../components/Card';
import { Footnote } from '../../../components/Footnote';
import { LETTER_MAX_LENGTHS, type Letter } from '../../../domain/letter';
import { createStyleHook } from '../../../styles/createStyleHook';
import { SPACING } from '../../../styles/theme';

interface LetterBodyProps {
  letter: Letter;
  onChange: (body: string) => void;
}

export function LetterBody({ letter, onChange }: LetterBodyProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <RowCard>
      <View style={styles.header}>
        <Footnote icon="create-outline" text={t('letter.editHint')} />
        <AppText variant="caption" color="textCaption" isNumeric>
          {`${letter.body.length} / ${LETTER_MAX_LENGTHS.body}`}
        </AppText>
      </View>
      <AppTextInput
        label={t('letter.body')}
        language={letter.language}
        value={letter.body}
        onChangeText={onChange}
        maxLength={LETTER_MAX_LENGTHS.body}
        hasBorder={false}
        multiline
        style={styles.input}
      />
    </RowCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  input: { minHeight: 240, paddingHorizontal: SPACING.lg, color: colors.textParagraph },
}));
