import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type TextTone } from '../../components/AppText';

export interface Figure {
  label: string;
  value: string;
  tone?: TextTone;
}

/** A row of labeled figures, which wraps when they are long. */
export function Figures({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}
        >
          <AppText variant="figure" tone={tone}>
            {value}
          </AppText>
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  figure: { flexGrow: 1, minWidth: '20%', alignItems: 'center' },
});
