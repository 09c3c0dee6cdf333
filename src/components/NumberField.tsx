import { useState, type ReactElement } from 'react';
import { useFormat } from '../hooks/useFormat';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  /** Null for an empty field; NaN for text that is not a number. */
  value: number | null;
  onChange(value: number | null): void;
}

/** Decimal keypads offer a comma in many regions. */
function parseNumber(text: string): number | null {
  return text.trim() === '' ? null : Number(text.replace(',', '.'));
}

export function NumberField({
  value,
  onChange,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const { formatNumber } = useFormat();
  const decimalSeparator = formatNumber(0.5, 1).includes(',') ? ',' : '.';
  const [typedText, setTypedText] = useState('');
  // Keeps partial input such as "5." on screen while it still parses to `value`.
  const text = Object.is(parseNumber(typedText), value)
    ? typedText
    : String(value ?? '').replace('.', decimalSeparator);

  function handleChangeText(nextText: string): void {
    setTypedText(nextText);
    onChange(parseNumber(nextText));
  }

  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      {...fieldProps}
      value={text}
      onChangeText={handleChangeText}
    />
  );
}
