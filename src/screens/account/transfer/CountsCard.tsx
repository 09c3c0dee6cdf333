import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/Row';
import { useFormat } from '../../../hooks/useFormat';

interface Props {
  counts: { label: string; value: number }[];
  caption: string | null;
}

export function CountsCard({ counts, caption }: Props): ReactElement {
  const { formatNumber } = useFormat();
  return (
    <Card testID="counts">
      <Columns>
        {counts.map(({ label, value }) => (
          <View key={label} accessible>
            <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
              {formatNumber(value)}
            </AppText>
            <AppText variant="caption" tone="muted">
              {label}
            </AppText>
          </View>
        ))}
      </Columns>
      {caption !== null && (
        <AppText variant="caption" tone="muted">
          {caption}
        </AppText>
      )}
    </Card>
  );
}
