import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure, type FigureProps } from './Figure';

/** A row of labeled figures, which wraps when they are long. */
export function FigureRow({
  figures,
}: {
  figures: FigureProps[];
}): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(figure => (
        <View key={figure.label} style={styles.column}>
          <Figure alignment="center" {...figure} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  column: { flexGrow: 1, minWidth: '20%' },
});
