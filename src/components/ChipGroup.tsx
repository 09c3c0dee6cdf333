import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_PADDING } from '../theme';
import { Chip } from './Chip';
import { Field, FIELD_HEIGHT } from './Field';

interface Props<Value> {
  label: string;
  /** The label is always read by screen readers. */
  isLabelHidden?: boolean;
  options: readonly Value[];
  value: Value | undefined;
  getOptionLabel(option: Value): string;
  onChange(value: Value): void;
  /** `equal`: one full-width row. `grid`: two columns. `column`: one. `scroll`: one scrolling row. */
  layout?: 'wrap' | 'equal' | 'grid' | 'column' | 'scroll';
  disabled?: boolean;
}

/** A single choice among a few options. */
export function ChipGroup<Value extends string | number | boolean | null>({
  label,
  isLabelHidden,
  options,
  value,
  getOptionLabel,
  onChange,
  layout = 'wrap',
  disabled,
}: Props<Value>): ReactElement {
  const hasTwoColumns =
    layout === 'grid' || (layout === 'equal' && options.length === 2);
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.row,
        (layout === 'wrap' || layout === 'grid') && styles.wrapping,
        layout === 'column' && styles.column,
      ]}
    >
      {options.map(option => (
        <Chip
          key={String(option)}
          role="radio"
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
          disabled={disabled}
          style={[
            layout === 'equal' && styles.equalChip,
            hasTwoColumns && styles.gridChip,
            !isLabelHidden && styles.fieldChip,
          ]}
        />
      ))}
    </View>
  );
  const group =
    layout === 'scroll' ? (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.scrollerContent}
      >
        {chips}
      </ScrollView>
    ) : (
      chips
    );
  return isLabelHidden ? group : <Field label={label}>{group}</Field>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  wrapping: { flexWrap: 'wrap' },
  column: { flexDirection: 'column' },
  // Sharing only the spare width leaves a long word room beside short ones.
  equalChip: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4 },
  fieldChip: { minHeight: FIELD_HEIGHT },
  gridChip: { flexGrow: 1, flexBasis: '40%' },
  // Extends under the Screen's padding, so that chips scroll to the display's edge.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  scrollerContent: { paddingHorizontal: SCREEN_PADDING },
});
