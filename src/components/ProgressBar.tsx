import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';
import type { TextTone } from './AppText';

interface Props {
  /** Read by screen readers. */
  label: string;
  /** 0 to 1; larger values show as complete. */
  fraction: number;
  tone?: TextTone;
}

export function ProgressBar({
  label,
  fraction,
  tone = 'link',
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors[tone] }} />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    track: {
      height: 6,
      flexDirection: 'row',
      overflow: 'hidden',
      borderRadius: 3,
      backgroundColor: colors.secondary,
    },
  }),
);
