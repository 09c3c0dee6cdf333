import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createThemedStyles, RADII } from '../theme';

interface Props extends ViewProps {
  /** Outlines the card that needs attention first, or that is the user's own. */
  isHighlighted?: boolean;
}

export function Card({
  isHighlighted,
  style,
  ...viewProps
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, isHighlighted && styles.highlighted, style]}
    />
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: {
      gap: 10,
      padding: 14,
      borderRadius: RADII.control,
      backgroundColor: colors.surface,
    },
    highlighted: { borderWidth: 1, borderColor: colors.action },
  }),
);
