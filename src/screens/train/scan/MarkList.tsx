import { TriangleAlert } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ScoreDisc } from '../../../components/scoring/ScoreDisc';
import { Touchable } from '../../../components/Touchable';
import type { ScanMarks } from '../../../hooks/scan/useScanMarks';
import { joinDetails, translateLabel } from '../../../i18n/archeryLabels';
import { createThemedStyles, useTheme } from '../../../theme';

const DISC_SIZE = 38;
const SLOT_SIZE = 48;

interface Props {
  editor: ScanMarks;
  emptySlotCount: number;
}

export function MarkList({
  editor: { marks, selectedIndex, selectMark },
  emptySlotCount,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {marks.map(({ scoreKey, flag }, index) => {
        const isSelected = index === selectedIndex;
        const label = t('scan.mark', {
          number: index + 1,
          score: translateLabel(t, scoreKey),
        });
        return (
          <Touchable
            key={index}
            role="radio"
            aria-label={joinDetails(label, flag && t(`scan.flags.${flag}`))}
            aria-checked={isSelected}
            onPress={() => selectMark(isSelected ? null : index)}
            style={[styles.slot, isSelected && styles.selected]}
          >
            <ScoreDisc scoreKey={scoreKey} size={DISC_SIZE} />
            {flag && (
              <View style={styles.flag}>
                <TriangleAlert size={14} color={colors.warning} />
              </View>
            )}
          </Touchable>
        );
      })}
      {Array.from({ length: emptySlotCount }, (_, index) => (
        <View key={index} style={styles.slot}>
          <ScoreDisc scoreKey={null} size={DISC_SIZE} />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    list: { flexGrow: 0, flexShrink: 0 },
    content: { flexGrow: 1, justifyContent: 'space-evenly' },
    slot: {
      width: SLOT_SIZE,
      height: SLOT_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: SLOT_SIZE / 2,
      borderWidth: 3,
      borderColor: colors.background,
    },
    selected: { borderColor: colors.link },
    flag: {
      position: 'absolute',
      top: -3,
      right: -3,
      padding: 2,
      borderRadius: 9,
      backgroundColor: colors.background,
    },
  }),
);
