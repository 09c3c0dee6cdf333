import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DatePickerProps } from '../services/datePicker';
import { useServices } from '../services/services';
import { Field, useFieldStyles, type FieldProps } from './Field';

type Props = FieldProps & Omit<DatePickerProps, 'accessibilityLabel'>;

export function DateField({
  label,
  hint,
  error,
  style,
  ...pickerProps
}: Props): ReactElement {
  const { DatePicker } = useServices();
  const fieldStyles = useFieldStyles();
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View style={[fieldStyles.control, fieldStyles.controlRow]}>
        <DatePicker accessibilityLabel={label} {...pickerProps} />
      </View>
    </Field>
  );
}
