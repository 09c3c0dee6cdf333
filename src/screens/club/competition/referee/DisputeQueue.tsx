import { Flag } from '../../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { faceByCode } from '../../../../archery/faces';
import { getScoreKey } from '../../../../archery/scoring';
import { EmptyState } from '../../../../components/EmptyState';
import { ListRow } from '../../../../components/ListRow';
import { PagedList } from '../../../../components/PagedList';
import { ScoreDisc } from '../../../../components/scoring/ScoreDisc';
import { listDisputes } from '../../../../contract/competitionCards';
import type { Competition } from '../../../../contract/competitions';
import {
  affectsRulings,
  canRuleOnCard,
  type ArrowUnderReview,
} from '../../../../hooks/competition/refereeing';
import { useLiveRefetch } from '../../../../hooks/competition/useLiveView';
import { useAccount } from '../../../../hooks/useAccount';
import { usePagedQuery } from '../../../../hooks/useApiQuery';
import { useFormat } from '../../../../hooks/useFormat';
import { joinDetails } from '../../../../i18n/archeryLabels';
import {
  getArcherLabel,
  getArrowLabel,
} from '../../../../i18n/competitionLabels';
import { CardRulingSheet } from './RulingSheet';

export function DisputeQueue({
  competition,
}: {
  competition: Competition;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { userId } = useAccount();
  const [reviewedArrow, setReviewedArrow] = useState<ArrowUnderReview | null>(
    null,
  );
  const query = usePagedQuery(listDisputes, {
    params: { competitionId: competition.id },
    query: {},
  });
  useLiveRefetch(competition.id, listDisputes, affectsRulings);

  return (
    <>
      <PagedList
        query={query}
        keyExtractor={({ entryId, endIndex, arrowIndex }) =>
          `${entryId}_${endIndex}_${arrowIndex}`
        }
        emptyState={
          <EmptyState
            icon={Flag}
            title={t('competition.rulings.emptyQueueTitle')}
            message={t('competition.rulings.emptyQueueMessage')}
          />
        }
        renderItem={({ item: dispute }) => {
          const archerLabel = getArcherLabel(t, dispute);
          return (
            <ListRow
              leading={
                <ScoreDisc
                  scoreKey={getScoreKey(
                    faceByCode(dispute.faceCode),
                    dispute.score,
                  )}
                  size={40}
                />
              }
              title={archerLabel}
              subtitle={joinDetails(
                getArrowLabel(t, dispute),
                formatTime(dispute.createdAt),
              )}
              onPress={
                canRuleOnCard(competition, dispute, userId)
                  ? () => setReviewedArrow({ ...dispute, archerLabel })
                  : undefined
              }
            />
          );
        }}
      />
      {reviewedArrow && (
        <CardRulingSheet
          competitionId={competition.id}
          arrow={reviewedArrow}
          onClose={() => setReviewedArrow(null)}
        />
      )}
    </>
  );
}
