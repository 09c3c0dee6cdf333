import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createThemedStyles, RADII } from '../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: {
      gap: 10,
      padding: 14,
      borderRadius: RADII.control,
      backgroundColor: colors.surface,
    },
  }),
);
