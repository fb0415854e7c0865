import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { usePreferences } from '../contexts/PreferencesContext';
import { useTheme } from '../contexts/ThemeContext';
import type { Language } from '../domain/settings';
import type { DateTimePickerProps } from '../services/types';

/** Both locales use the 24-hour clock. */
const IOS_LOCALES: Record<Language, string> = { en: 'en-GB', ja: 'ja-JP' };

function AndroidPicker({
  mode,
  instant,
  timeZone,
  onPick,
  onDismiss,
  onError,
}: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(instant),
      timeZoneName: timeZone,
      is24Hour: true,
      onValueChange: (_event, date) => onPick(date.getTime()),
      onDismiss,
      onError,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosPicker({
  mode,
  title,
  instant,
  timeZone,
  onPick,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { colors, colorScheme } = useTheme();
  const [value, setValue] = useState(() => new Date(instant));
  return (
    <Sheet title={title} onClose={onDismiss}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        value={value}
        timeZoneName={timeZone}
        locale={IOS_LOCALES[language]}
        themeVariant={colorScheme}
        textColor={colors.textPrimary}
        onValueChange={(_event, date) => setValue(date)}
        style={styles.spinner}
      />
      <Button label={t('common.done')} onPress={() => onPick(value.getTime())} />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
