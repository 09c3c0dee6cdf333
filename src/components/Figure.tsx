import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface Props {
  label: string;
  value: string;
}

/** A number over its caption, which screen readers read as one item. */
export function Figure({ label, value }: Props): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <AppText variant="figure">{value}</AppText>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
    </View>
  );
}
