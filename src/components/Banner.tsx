import { Info, TriangleAlert, type LucideIcon } from '../icons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, RADII, useTheme } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

export interface LabeledAction {
  label: string;
  onPress(): void;
}

interface Props {
  message: string;
  tone?: 'muted' | 'warning' | 'error';
  icon?: LucideIcon;
  action?: LabeledAction;
}

export function Banner({
  message,
  tone = 'muted',
  icon,
  action,
}: Props): ReactElement {
  const styles = useStyles();
  const color = useTheme().colors[tone];
  const Icon = icon ?? (tone === 'muted' ? Info : TriangleAlert);
  return (
    <View
      role="alert"
      style={[styles.banner, tone !== 'muted' && { borderColor: color }]}
    >
      <Icon size={18} color={color} />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="plain" {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: 12,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    message: { flex: 1, paddingVertical: 10 },
    action: { maxWidth: '45%', paddingHorizontal: 0 },
  }),
);
