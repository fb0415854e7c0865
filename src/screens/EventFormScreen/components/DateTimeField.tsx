import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ScalingPressable } from '../../../components/ScalingPressable';
import { showToast } from '../../../components/ToastHost';
import { usePreferences } from '../../../contexts/PreferencesContext';
import { useServices } from '../../../contexts/ServicesContext';
import {
  getLocalDate,
  getTimeOfDayMs,
  replaceLocalDate,
  replaceLocalMinute,
} from '../../../domain/localTime';
import { MINUTE_MS, SECOND_MS } from '../../../domain/timeUnits';
import { useToday } from '../../../hooks/useClockValue';
import { formatDateWithOptionalYear } from '../../../i18n/dateFormat';
import { formatTime } from '../../../i18n/timeFormat';
import { createStyleHook } from '../../../styles/createStyleHook';
import { RADII, TOUCH_TARGET_SIZE } from '../../../styles/theme';
import { FieldRow } from './FieldRow';

const PICKER_MODES = ['date', 'time'] as const;

interface DateTimeFieldProps {
  field: 'start' | 'end';
  instant: number;
  timeZone: string;
  hasError: boolean;
  onChange: (instant: number) => void;
}

export function DateTimeField({
  field,
  instant,
  timeZone,
  hasError,
  onChange,
}: DateTimeFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { DateTimePicker, logError } = useServices();
  const today = useToday();
  const [pickerMode, setPickerMode] = useState<(typeof PICKER_MODES)[number] | null>(null);

  const hasSeconds = instant % MINUTE_MS >= SECOND_MS;
  const displayValues = {
    date: formatDateWithOptionalYear(
      getLocalDate(instant, timeZone),
      today,
      'shortWeekday',
      language,
    ),
    time: formatTime(instant, timeZone, hasSeconds ? 'seconds' : 'minutes'),
  };

  // The native pickers zero the seconds, so only the picked fields are merged into `instant`.
  function handlePick(pickedInstant: number): void {
    setPickerMode(null);
    onChange(
      pickerMode === 'date'
        ? replaceLocalDate(instant, getLocalDate(pickedInstant, timeZone), timeZone)
        : replaceLocalMinute(instant, getTimeOfDayMs(pickedInstant, timeZone), timeZone),
    );
  }

  function handlePickerError(error: unknown): void {
    setPickerMode(null);
    logError(error);
    showToast('error', t('eventForm.pickerFailed'));
  }

  return (
    <>
      <FieldRow label={t(`eventForm.${field}.label`)}>
        {PICKER_MODES.map((mode) => (
          <ScalingPressable
            key={mode}
            label={`${t(`eventForm.${field}.${mode}`)}, ${displayValues[mode]}`}
            onPress={() => {
              Keyboard.dismiss();
              setPickerMode(mode);
            }}
            style={[styles.pickerButton, hasError && styles.invalid]}
          >
            <AppText
              color={hasError ? 'danger' : 'textPrimary'}
              isNumeric
              maxFontSizeMultiplier={1.5}
            >
              {displayValues[mode]}
            </AppText>
          </ScalingPressable>
        ))}
      </FieldRow>
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          title={t(`eventForm.${field}.${pickerMode}`)}
          instant={instant}
          timeZone={timeZone}
          onPick={handlePick}
          onDismiss={() => setPickerMode(null)}
          onError={handlePickerError}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  pickerButton: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 9,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.input,
    backgroundColor: colors.background,
  },
  invalid: { borderColor: colors.danger },
}));
