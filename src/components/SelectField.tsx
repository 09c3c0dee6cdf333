import { ChevronDown } from '../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme';
import { AppText } from './AppText';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { PickerSheet, type PickerOption } from './PickerSheet';
import { Touchable } from './Touchable';

interface Props<Value> extends FieldProps {
  isLabelHidden?: boolean;
  options: PickerOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function SelectField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const valueLabel = selectedOption?.label ?? t('common.choose');

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueLabel}`}
        onPress={() => setIsOpen(true)}
        style={[
          fieldStyles.control,
          fieldStyles.controlRow,
          styles.control,
          fieldProps.error !== undefined && fieldStyles.invalid,
        ]}
      >
        {selectedOption?.leading}
        <AppText tone={selectedOption ? 'text' : 'muted'} style={styles.value}>
          {valueLabel}
        </AppText>
        <ChevronDown size={20} color={colors.muted} />
      </Touchable>
      {isOpen && (
        <PickerSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { paddingVertical: 6 },
  value: { flex: 1, fontSize: 16 },
});
