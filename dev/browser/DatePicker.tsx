import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ChangeEvent, type ReactElement } from 'react';
import type { DatePickerProps } from '../../src/services/datePicker';
import { useTheme } from '../../src/theme';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const EARLIEST_DATE = new Date(1900, 0, 1);

export function DatePicker({
  mode,
  value,
  minimumDate = EARLIEST_DATE,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [typedText, setTypedText] = useState<string | null>(null);
  const parts = {
    date: format(value, PATTERNS.date),
    time: format(value, PATTERNS.time),
  };
  const limits = mode === 'date' && {
    min: format(minimumDate, PATTERNS.date),
    max: maximumDate && format(maximumDate, PATTERNS.date),
  };

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setTypedText(target.value);
    const nextParts = { ...parts, [mode]: target.value };
    const nextValue = parseISO(`${nextParts.date}T${nextParts.time}`);
    if (target.validity.valid && isValid(nextValue)) {
      onChange(nextValue);
    }
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={typedText ?? parts[mode]}
      {...limits}
      onChange={handleChange}
      onBlur={() => setTypedText(null)}
      style={{
        flex: 1,
        minWidth: 0,
        height: 44,
        border: 0,
        background: 'none',
        color: colors.text,
        colorScheme: scheme,
        font: 'inherit',
      }}
    />
  );
}
