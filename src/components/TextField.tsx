import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';

export type TextFieldProps = FieldProps & Omit<TextInputProps, 'style'>;

export function TextField({
  label,
  hint,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const { colors, scheme } = useTheme();
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        // iOS leaves a multiline input under the keyboard if the input itself scrolls.
        scrollEnabled={false}
        {...inputProps}
        style={[
          fieldStyles.control,
          fieldStyles.inputText,
          inputProps.multiline && styles.multiline,
          error !== undefined && fieldStyles.invalid,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 96,
    paddingTop: 12,
    paddingBottom: 12,
    textAlignVertical: 'top',
  },
});
