import { Info, TriangleAlert, type LucideIcon } from '../icons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, useTheme } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Row';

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
      <Row style={styles.statement}>
        <Icon size={18} color={color} />
        <AppText variant="caption" style={styles.message}>
          {message}
        </AppText>
      </Row>
      {action && <Button variant="plain" {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: 10,
      paddingHorizontal: 12,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    // An action that would leave the message less than this width wraps below it.
    statement: { flexGrow: 1, flexBasis: 190, gap: 10, paddingVertical: 10 },
    message: { flex: 1 },
    action: {
      minWidth: MIN_TOUCH_SIZE,
      marginLeft: 'auto',
      marginVertical: -4,
      paddingHorizontal: 0,
    },
  }),
);
