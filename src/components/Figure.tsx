import type { ReactElement } from 'react';
import { View, type FlexAlignType } from 'react-native';
import { AppText, type TextTone } from './AppText';

/** Shown in place of a figure that cannot be computed. */
export const UNKNOWN_VALUE = '–';

export interface FigureProps {
  label: string;
  value: string;
  tone?: TextTone;
  alignment?: FlexAlignType;
}

/** A number over its caption, which screen readers read as one item. */
export function Figure({
  label,
  value,
  tone,
  alignment,
}: FigureProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={{ alignItems: alignment }}
    >
      <AppText variant="figure" tone={tone}>
        {value}
      </AppText>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
    </View>
  );
}
