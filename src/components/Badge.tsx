import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, useTheme } from '../theme';
import { AppText, type TextTone } from './AppText';

interface Props {
  label: string;
  tone?: TextTone;
}

/** A short status or role label. */
export function Badge({ label, tone = 'muted' }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { borderColor: colors[tone] }]}>
      <AppText variant="caption" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderRadius: RADII.chip,
    borderWidth: 1,
  },
  label: { fontSize: 12, fontWeight: '600' },
});
