import { FileText } from '../../icons';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionSummary } from '../../archery/sessionSummary';
import { useFormat } from '../../hooks/useFormat';
import {
  getSessionTitle,
  joinDetails,
  type TitledSummary,
} from '../../i18n/archeryLabels';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { FaceIcon } from './FaceSvg';

interface Props {
  summary: TitledSummary &
    Pick<
      SessionSummary,
      'faceCode' | 'shotDate' | 'bowType' | 'average' | 'total'
    >;
  /** Shown first in the subtitle. */
  note?: string | null;
  /** Icons beside the total. */
  indicators?: ReactNode;
  onPress?(): void;
}

export function SessionRow({
  summary,
  note,
  indicators,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatRelativeDay, formatNumber } = useFormat();
  return (
    <ListRow
      title={getSessionTitle(t, summary)}
      subtitle={joinDetails(
        note,
        formatRelativeDay(summary.shotDate),
        t(`common.bows.${summary.bowType}`),
        summary.average !== null && formatNumber(summary.average, 2),
      )}
      leading={
        summary.faceCode ? (
          <FaceIcon faceCode={summary.faceCode} />
        ) : (
          <FileText size={40} strokeWidth={1} color={colors.muted} />
        )
      }
      trailing={
        <>
          {indicators}
          <AppText variant="figure">{summary.total}</AppText>
        </>
      }
      onPress={onPress}
    />
  );
}
