/** An inline control that shows `value` and opens the platform's picker. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  /** In the device's time zone. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  onChange(value: Date): void;
}
