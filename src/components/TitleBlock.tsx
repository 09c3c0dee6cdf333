import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type TextTone } from './AppText';

interface Props {
  title: string;
  subtitle?: string;
  tone?: TextTone;
  isHeading?: boolean;
}

/** A title over its subtitle, filling the free width of a row. */
export function TitleBlock({
  title,
  subtitle,
  tone,
  isHeading,
}: Props): ReactElement {
  return (
    <View style={styles.block}>
      <AppText
        role={isHeading ? 'heading' : undefined}
        variant="label"
        tone={tone}
        numberOfLines={3}
      >
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" tone="muted">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1, gap: 1 },
});
