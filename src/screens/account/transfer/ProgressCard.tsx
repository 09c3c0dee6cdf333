import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';

interface Props {
  label: string;
  fraction: number;
}

export function ProgressCard({ label, fraction }: Props): ReactElement {
  return (
    <Card>
      <AppText variant="label">{label}</AppText>
      <ProgressBar label={label} fraction={fraction} />
    </Card>
  );
}
