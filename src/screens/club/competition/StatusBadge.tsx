import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import type { CompetitionStatus } from '../../../contract/competitions';

const TONE_BY_STATUS = {
  draft: 'warning',
  live: 'success',
  closed: 'muted',
} as const;

export function StatusBadge({
  status,
}: {
  status: CompetitionStatus;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`competition.statuses.${status}`)}
      tone={TONE_BY_STATUS[status]}
    />
  );
}
