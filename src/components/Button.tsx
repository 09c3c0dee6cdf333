import type { LucideIcon } from '../icons';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles, RADII, useTheme } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TONE_BY_VARIANT = {
  primary: 'onAction',
  secondary: 'text',
  danger: 'error',
  plain: 'link',
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof TONE_BY_VARIANT;
  icon?: LucideIcon;
  disabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  disabled,
  isLoading,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const tone = TONE_BY_VARIANT[variant];
  const color = useTheme().colors[tone];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Icon && <Icon size={20} color={color} />
      )}
      <AppText variant="label" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    button: {
      minHeight: 50,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      paddingHorizontal: 12,
      paddingVertical: 4,
      borderRadius: RADII.control,
    },
    primary: { backgroundColor: colors.action },
    secondary: { backgroundColor: colors.secondary },
    danger: { borderWidth: 1, borderColor: colors.error },
    plain: { minHeight: 44 },
    label: { flexShrink: 1, textAlign: 'center' },
  }),
);
