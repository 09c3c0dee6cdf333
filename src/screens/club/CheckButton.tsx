import { Check, type LucideIcon } from '../../icons';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADII,
  useTheme,
} from '../../theme';

interface Props {
  /** Read by screen readers. */
  label: string;
  isChecked: boolean;
  onPress(): void;
  /** Shown in both states. Without it, the box is empty until it is checked. */
  icon?: LucideIcon;
  checkedTone?: 'success' | 'error';
  /** Replaces the icon while unchecked. */
  uncheckedContent?: ReactNode;
  /** Shown above the icon. */
  caption?: string;
  style?: StyleProp<ViewStyle>;
}

/** A checkbox that is large enough for a thumb and fills with color when checked. */
export function CheckButton({
  label,
  isChecked,
  onPress,
  icon: Icon,
  checkedTone = 'success',
  uncheckedContent,
  caption,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const CheckedIcon = Icon ?? Check;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.button, isChecked && styles[checkedTone], style]}
    >
      {caption !== undefined && (
        <AppText
          tone="muted"
          allowFontScaling={false}
          style={[styles.caption, isChecked && styles.checkedCaption]}
        >
          {caption}
        </AppText>
      )}
      {isChecked ? (
        <CheckedIcon size={22} strokeWidth={3} color={colors.background} />
      ) : (
        (uncheckedContent ?? (Icon && <Icon size={20} color={colors.muted} />))
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    button: {
      width: 48,
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.chip,
      borderWidth: 1,
      borderColor: colors.muted,
    },
    caption: { fontSize: 11, lineHeight: 14 },
    checkedCaption: { color: colors.background },
    success: { backgroundColor: colors.success, borderColor: colors.success },
    error: { backgroundColor: colors.error, borderColor: colors.error },
  }),
);
