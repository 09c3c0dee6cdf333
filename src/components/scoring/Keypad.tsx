import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import type { Face, ScoreKey } from '../../archery/face';
import { createUnpositionedArrow } from '../../archery/scoring';
import type { Arrow } from '../../archery/session';
import { translateLabel } from '../../i18n/archeryLabels';
import { createThemedStyles, MIN_TOUCH_SIZE, PAINTS, RADII } from '../../theme';
import { Touchable } from '../Touchable';

interface Props {
  face: Face;
  onEnter(arrow: Arrow): void;
}

function splitIntoRows(keys: ScoreKey[]): ScoreKey[][] {
  const columnCount = keys.length <= 4 ? 2 : 3;
  const rowCount = Math.ceil(keys.length / columnCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    keys.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** One key for each score that `face` has. */
export const Keypad = memo(function Keypad({
  face,
  onEnter,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View testID="keypad" style={styles.keypad}>
      {splitIntoRows(face.keys).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(key => (
            <Touchable
              key={key.label}
              onPress={() => onEnter(createUnpositionedArrow(key, 'keypad'))}
              style={[styles.key, { backgroundColor: PAINTS[key.color].fill }]}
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
    keypad: { flexShrink: 1, gap: 8 },
    row: {
      height: 62,
      minHeight: MIN_TOUCH_SIZE,
      flexShrink: 1,
      flexDirection: 'row',
      gap: 8,
    },
    key: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.control,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
    label: { fontSize: 24, fontWeight: '700' },
  }),
);
