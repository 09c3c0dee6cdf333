import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** Adds the space below that a Screen's gap otherwise provides. */
  isInList?: boolean;
}

export function SectionTitle({ title, isInList }: Props): ReactElement {
  return (
    <AppText
      role="heading"
      variant="caption"
      tone="muted"
      style={[styles.title, isInList && styles.inList]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 4 },
  inList: { paddingBottom: 8 },
});
