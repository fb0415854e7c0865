import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { ColorName } from '../../../styles/theme';
import type { TextVariant } from '../../../styles/typography';

const MAX_FONT_SCALE = 1.3;

/** Captures the words between the numbers of a duration, such as ` min ` or `時間`. */
const UNIT_WORD = /( ?[a-z時間分秒]+ ?)/;

interface FigureValueProps {
  value: string;
  /** A caption after the value, which wraps below it on a narrow screen. */
  unit?: string;
  variant: TextVariant;
  color?: ColorName;
}

/** A figure on one line. Words inside it are set smaller than the digits, so that it fits. */
export function FigureValue({ value, unit, variant, color }: FigureValueProps): ReactNode {
  return (
    <View style={styles.line}>
      <AppText
        variant={variant}
        color={color}
        isNumeric
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {value.split(UNIT_WORD).map((part, index) =>
          UNIT_WORD.test(part) ? (
            <AppText
              key={index}
              variant="small"
              weight="semibold"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              // Drops the fixed line height, which would also apply to the enclosing text.
              adjustsFontSizeToFit
            >
              {part}
            </AppText>
          ) : (
            part
          ),
        )}
      </AppText>
      {unit !== undefined && (
        <AppText variant="caption" color="textCaption">
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    paddingVertical: 2,
  },
});
