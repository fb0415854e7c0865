import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import { useTheme } from '../../src/contexts/ThemeContext';
import { getLocalDate, resolveInstant } from '../../src/domain/localTime';
import { formatTime } from '../../src/i18n/timeFormat';
import type { DateTimePickerProps } from '../../src/services/types';

/** An HTML date or time input. Like the native pickers, it returns a whole minute. */
export function BrowserDateTimePicker({
  mode,
  title,
  instant,
  timeZone,
  onPick,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [fields, setFields] = useState({
    date: getLocalDate(instant, timeZone),
    time: formatTime(instant, timeZone),
  });
  const isComplete = /^2\d{3}-/.test(fields.date) && fields.time !== '';
  const timeOfDayMs = Date.parse(`1970-01-01T${fields.time}Z`);

  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        className="picker"
        type={mode}
        aria-label={title}
        value={fields[mode]}
        onChange={(event) => setFields({ ...fields, [mode]: event.target.value })}
        style={{ colorScheme, color: colors.textPrimary, borderColor: colors.outline }}
      />
      <Button
        label={t('common.done')}
        isDisabled={!isComplete}
        onPress={() => onPick(resolveInstant(fields.date, timeOfDayMs, timeZone))}
      />
    </Sheet>
  );
}
