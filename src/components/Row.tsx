import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export function Row({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.row, styles.centered, style]} />;
}

/** Gives each child the same width. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  centered: { alignItems: 'center' },
  column: { flex: 1 },
});
