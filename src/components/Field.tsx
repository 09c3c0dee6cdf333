import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADII } from '../theme';
import { AppText } from './AppText';

export const FIELD_HEIGHT = 48;

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface Props extends FieldProps {
  /** The control still gives the label to screen readers. */
  isLabelHidden?: boolean;
  children: ReactNode;
}

/** The label above a form control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}: Props): ReactElement {
  const styles = useFieldStyles();
  const note = error ?? hint;
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="caption" tone="muted">
          {label}
        </AppText>
      )}
      {children}
      {note !== undefined && (
        <AppText
          variant="caption"
          tone={error ? 'error' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(colors =>
  StyleSheet.create({
    field: { gap: 6 },
    control: {
      minHeight: FIELD_HEIGHT,
      paddingHorizontal: 12,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    controlRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    inputText: { fontSize: 16, color: colors.text },
    invalid: { borderColor: colors.error },
  }),
);
