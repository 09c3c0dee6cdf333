import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSlot } from '../../../archery/competition/draw';
import { AppText } from '../../../components/AppText';
import { createThemedStyles, RADII } from '../../../theme';

export function SlotTag({ slotIndex }: { slotIndex: number }): ReactElement {
  return (
    <View style={useStyles().tag}>
      <AppText variant="label">{formatSlot(slotIndex)}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    tag: {
      minWidth: 42,
      alignItems: 'center',
      padding: 5,
      borderRadius: RADII.chip,
      backgroundColor: colors.secondary,
    },
  }),
);
