import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';

interface Props {
  title: string;
  hint: string;
  /** Shown at the right. */
  children?: ReactNode;
}

export function ChartHeading({ title, hint, children }: Props): ReactElement {
  return (
    <Row>
      <View style={styles.text}>
        <AppText role="heading" variant="label">
          {title}
        </AppText>
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
