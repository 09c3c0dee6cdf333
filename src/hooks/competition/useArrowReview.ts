import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ArrowAddress } from '../../archery/competition/card';
import { getRoundForBow } from '../../archery/competition/entry';
import type { Stage } from '../../archery/session';
import { getStage } from '../../archery/stages';
import { disputeArrow } from '../../contract/competitionCards';
import { getArcherLabel } from '../../i18n/competitionLabels';
import type { LocalCard } from '../../stores/localCard';
import { useAccount } from '../useAccount';
import { useConfirmation } from '../useConfirmation';
import { useToast } from '../useToast';
import { canRuleOnCard, type ArrowUnderReview } from './refereeing';
import type { LocalTarget } from './useTargetCards';

type ReviewAction = 'rule' | 'dispute' | null;

interface ArrowReview {
  stages: Stage[];
  /** What selecting an arrow does for this user. */
  action: ReviewAction;
  reviewedArrow: ArrowUnderReview | null;
  selectArrow(address: ArrowAddress): void;
  closeReview(): void;
}

function getReviewAction(
  { competition, cards }: LocalTarget,
  card: LocalCard,
  userId: string,
): ReviewAction {
  if (canRuleOnCard(competition, card, userId)) {
    return 'rule';
  }
  const isOnTarget = cards.some(other => other.userId === userId);
  return competition.status === 'live' && isOnTarget ? 'dispute' : null;
}

export function useArrowReview(
  target: LocalTarget,
  card: LocalCard,
): ArrowReview {
  const { t } = useTranslation();
  const { outbox, userId } = useAccount();
  const { showToast } = useToast();
  const requestConfirmation = useConfirmation();
  const [reviewedArrow, setReviewedArrow] = useState<ArrowUnderReview | null>(
    null,
  );
  const { stages } = getRoundForBow(target.competition.roundCode, card.bowType);
  const action = getReviewAction(target, card, userId);

  async function requestDispute(address: ArrowAddress): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('competition.arrows.disputeTitle', {
        end: address.endIndex + 1,
        arrow: address.arrowIndex + 1,
      }),
      message: t('competition.arrows.disputeMessage'),
      confirmLabel: t('competition.arrows.dispute'),
      isDestructive: false,
    });
    if (isConfirmed) {
      const params = { competitionId: target.competition.id, entryId: card.id };
      outbox.enqueueWrite(
        disputeArrow,
        { params, body: address },
        'competition.writes.dispute',
      );
    }
  }

  function selectArrow(address: ArrowAddress): void {
    const end = card.ends[address.endIndex];
    const arrow = end?.arrows[address.arrowIndex];
    if (!end || !arrow || !action) {
      return;
    }
    if (action === 'rule') {
      setReviewedArrow({
        ...address,
        entryId: card.id,
        archerLabel: getArcherLabel(t, card),
        faceCode: getStage({ stages }, end.stageIndex).faceCode,
        score: { value: arrow.value, isX: arrow.isX },
      });
    } else if (arrow.refereeStatus === 'none') {
      void requestDispute(address);
    } else {
      showToast(
        t(`competition.arrows.statuses.${arrow.refereeStatus}`, {
          number: address.arrowIndex + 1,
        }),
      );
    }
  }

  return {
    stages,
    action,
    reviewedArrow,
    selectArrow,
    closeReview: () => setReviewedArrow(null),
  };
}
