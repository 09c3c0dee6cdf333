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

function Disc({ scoreKey, size }: Props): ReactElement {
  const styles = useStyles();
  if (!scoreKey) {
    return <View style={[styles.disc, styles.empty]} />;
  }
  const paint = PAINTS[scoreKey.color];
  const Icon = scoreKey.labelKey && ICONS_BY_LABEL_KEY[scoreKey.labelKey];
  return (
    <View style={[styles.disc, { backgroundColor: paint.fill }]}>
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
}

/** One arrow's score in its ring's color. */
export const ScoreDisc = memo(function ScoreDisc(props: Props): ReactElement {
  // Yoga applies aspectRatio before maxWidth, so one view with both becomes an oval in a narrow slot.
  return (
    <View style={{ width: props.size, maxWidth: '100%' }}>
      <Disc {...props} />
    </View>
  );
});

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    disc: {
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
