import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import type { Face, ScoreKey } from '../../archery/face';
import { createUnpositionedArrow } from '../../archery/scoring';
import type { Arrow } from '../../archery/session';
import { translateLabel } from '../../i18n/archeryLabels';
import { createThemedStyles, MIN_TOUCH_SIZE, PAINTS, RADII } from '../../theme';
import { Touchable } from '../Touchable';

const KEY_GAP = 8;

interface Props {
  face: Face;
  onEnter(arrow: Arrow): void;
}

interface KeypadLayout {
  rows: ScoreKey[][];
  /** The columns of the top row that have no key of their own. The highest score's key covers them. */
  spareColumnCount: number;
}

/** Fills the grid from its last key, so that a score keeps its position on faces with and without an X. */
function layOutKeys(keys: ScoreKey[]): KeypadLayout {
  const columnCount = keys.length <= 4 ? 2 : 3;
  const rowCount = Math.ceil(keys.length / columnCount);
  const spareColumnCount = rowCount * columnCount - keys.length;
  const rows = Array.from({ length: rowCount }, (_, rowIndex) => {
    const startIndex = rowIndex * columnCount - spareColumnCount;
    return keys.slice(Math.max(startIndex, 0), startIndex + columnCount);
  });
  return { rows, spareColumnCount };
}

/** One key for each score that `face` has. */
export const Keypad = memo(function Keypad({
  face,
  onEnter,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { rows, spareColumnCount } = layOutKeys(face.keys);
  const firstKeyStyle = {
    flexGrow: 1 + spareColumnCount,
    flexBasis: spareColumnCount * KEY_GAP,
  };
  return (
    <View testID="keypad" style={styles.keypad}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(key => (
            <Touchable
              key={key.label}
              onPress={() => onEnter(createUnpositionedArrow(key, 'keypad'))}
              style={[
                styles.key,
                key === face.keys[0] && firstKeyStyle,
                { backgroundColor: PAINTS[key.color].fill },
              ]}
            >
              <Text
                maxFontSizeMultiplier={1.4}
                style={[styles.label, { color: PAINTS[key.color].text }]}
              >
                {translateLabel(t, key)}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    keypad: { flexShrink: 1, gap: KEY_GAP },
    row: {
      height: 62,
      minHeight: MIN_TOUCH_SIZE,
      flexShrink: 1,
      flexDirection: 'row',
      gap: KEY_GAP,
    },
    key: {
      flexGrow: 1,
      flexBasis: 0,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.control,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
    label: { fontSize: 24, fontWeight: '700' },
  }),
);
