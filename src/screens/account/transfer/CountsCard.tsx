import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FigureRow } from '../../../components/FigureRow';
import { useFormat } from '../../../hooks/useFormat';

interface Props {
  counts: { label: string; value: number }[];
  caption: string | null;
}

export function CountsCard({ counts, caption }: Props): ReactElement {
  const { formatNumber } = useFormat();
  return (
    <Card testID="counts">
      <FigureRow
        figures={counts.map(({ label, value }) => ({
          label,
          value: formatNumber(value),
        }))}
      />
      {caption !== null && (
        <AppText variant="caption" tone="muted" style={styles.caption}>
          {caption}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { textAlign: 'center' },
});
