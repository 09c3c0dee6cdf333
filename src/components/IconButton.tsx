import type { LucideIcon } from '../icons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, useTheme } from '../theme';
import type { TextTone } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** `plain` for headers and rows; `filled` beside a Button. */
  variant?: 'plain' | 'filled';
  tone?: TextTone;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'text',
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon size={22} color={colors[tone]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.control,
    },
    plain: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
    filled: { width: 50, minHeight: 50, backgroundColor: colors.secondary },
  }),
);
