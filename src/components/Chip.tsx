import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  disabled,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      <AppText
        variant="label"
        tone={isSelected ? 'onAction' : 'muted'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    chip: {
      minHeight: MIN_TOUCH_SIZE,
      minWidth: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      paddingHorizontal: 12,
      borderRadius: RADII.chip,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { backgroundColor: colors.action, borderColor: colors.action },
    label: { textAlign: 'center' },
  }),
);
