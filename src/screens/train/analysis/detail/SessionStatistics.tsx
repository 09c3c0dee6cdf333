import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computeEndStatistics } from '../../../../archery/scoreBreakdown';
import type { Session } from '../../../../archery/session';
import { computeEndTotals } from '../../../../archery/totals';
import { AppText } from '../../../../components/AppText';
import { Figure } from '../../../../components/Figure';
import { Columns } from '../../../../components/Row';
import { useBowSetup } from '../../../../hooks/analysis/useEquipment';
import { useFormat } from '../../../../hooks/useFormat';

export function SessionStatistics({
  session,
}: {
  session: Session;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const setup = useBowSetup(session.bowSetupId);
  const totals = computeEndTotals(session.ends, session.stages);
  const ends = computeEndStatistics(session);
  const percentage = formatNumber((100 * totals.total) / totals.maxTotal, 1);

  return (
    <>
      <Columns>
        <Figure
          label={t('analysis.statistics.arrows')}
          value={formatNumber(totals.arrowCount)}
        />
        <Figure
          label={t('archery.hits')}
          value={formatNumber(totals.hitCount)}
        />
        <Figure
          label={t('analysis.statistics.percentage')}
          value={t('analysis.statistics.percent', { value: percentage })}
        />
      </Columns>
      {ends && (
        <Columns>
          <Figure
            label={t('analysis.statistics.bestEnd')}
            value={formatNumber(ends.best)}
          />
          <Figure
            label={t('analysis.statistics.averageEnd')}
            value={formatNumber(ends.mean, 1)}
          />
          <Figure
            label={t('analysis.statistics.lowestEnd')}
            value={formatNumber(ends.lowest)}
          />
        </Columns>
      )}
      {setup && (
        <AppText variant="caption" tone="muted">
          {t('analysis.statistics.setup', { name: setup.name })}
        </AppText>
      )}
    </>
  );
}
