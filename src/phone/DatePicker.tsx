import NativeDatePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { useFormat } from '../hooks/useFormat';
import type { DatePickerProps } from '../services/datePicker';
import { MIN_TOUCH_SIZE, useTheme } from '../theme';

function IosDatePicker({
  onChange,
  ...pickerProps
}: DatePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  const { locale } = useFormat();
  return (
    <NativeDatePicker
      {...pickerProps}
      display="compact"
      locale={locale}
      themeVariant={scheme}
      accentColor={colors.link}
      onValueChange={(_, date) => onChange(date)}
    />
  );
}

/** Android has only a dialog, so the inline control is the formatted value. */
function AndroidDatePicker({
  accessibilityLabel,
  onChange,
  ...pickerProps
}: DatePickerProps): ReactElement {
  const { formatDate, formatTime } = useFormat();
  const timestamp = pickerProps.value.toISOString();
  const text =
    pickerProps.mode === 'date' ? formatDate(timestamp) : formatTime(timestamp);

  function openDialog(): void {
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: uses24HourClock(),
      onValueChange: (_, date) => onChange(date),
    });
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-valuetext={text}
      onPress={openDialog}
      style={styles.control}
    >
      <AppText>{text}</AppText>
    </Touchable>
  );
}

export const DatePicker =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  control: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
