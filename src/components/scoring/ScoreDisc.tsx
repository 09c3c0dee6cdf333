import { Check, Minus } from '../../icons';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { ScoreKey } from '../../archery/face';
import { createThemedStyles, PAINTS } from '../../theme';

/** The words for hit and miss do not fit in a disc. */
const ICONS_BY_LABEL_KEY = { hit: Check, miss: Minus };

interface Props {
  /** Null draws an empty slot. */
  scoreKey: ScoreKey | null;
  size: number;
}

/** One arrow's score in its ring's color. */
export const ScoreDisc = memo(function ScoreDisc({
  scoreKey,
  size,
}: Props): ReactElement {
  const styles = useStyles();
  if (!scoreKey) {
    return <View style={[styles.disc, styles.empty, { width: size }]} />;
  }
  const paint = PAINTS[scoreKey.color];
  const Icon = scoreKey.labelKey && ICONS_BY_LABEL_KEY[scoreKey.labelKey];
  return (
    <View style={[styles.disc, { width: size, backgroundColor: paint.fill }]}>
      {Icon ? (
        <Icon size={size * 0.55} strokeWidth={3} color={paint.text} />
      ) : (
        <Text
          allowFontScaling={false}
          style={[styles.label, { fontSize: size * 0.46, color: paint.text }]}
        >
          {scoreKey.label}
        </Text>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    disc: {
      maxWidth: '100%',
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 100,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
    empty: {
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.muted,
      opacity: 0.6,
    },
    label: { fontWeight: '700' },
  }),
);
