import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, PAINTS } from '../../theme';
import { AppText } from '../AppText';

const PIN_SIZE = 32;

interface Props {
  count: number;
  isSelected: boolean;
}

/** A map marker that shows how many people are in an area. */
export function AreaPin({ count, isSelected }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.touchArea}>
      <View style={[styles.pin, isSelected && styles.selectedPin]}>
        <AppText
          variant="label"
          tone="onAction"
          allowFontScaling={false}
          style={isSelected && styles.selectedCount}
        >
          {count}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    touchArea: { padding: (MIN_TOUCH_SIZE - PIN_SIZE) / 2 },
    pin: {
      width: PIN_SIZE,
      height: PIN_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: PIN_SIZE / 2,
      borderWidth: 2,
      borderColor: colors.onAction,
      backgroundColor: colors.action,
    },
    selectedPin: { backgroundColor: PAINTS.gold.fill },
    selectedCount: { color: PAINTS.gold.text },
  }),
);
