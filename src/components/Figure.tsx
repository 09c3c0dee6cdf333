import type { ReactElement } from 'react';
import { View, type FlexAlignType } from 'react-native';
import { AppText } from './AppText';

interface Props {
  label: string;
  value: string;
  alignment?: FlexAlignType;
}

/** A number over its caption, which screen readers read as one item. */
export function Figure({ label, value, alignment }: Props): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={{ alignItems: alignment }}
    >
      <AppText variant="figure">{value}</AppText>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
    </View>
  );
}
