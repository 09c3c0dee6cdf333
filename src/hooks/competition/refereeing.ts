import type { ArrowAddress } from '../../archery/competition/card';
import type { ArrowScore } from '../../archery/session';
import type { BroadcastName } from '../../contract/competitionEvents';
import type { Competition, Entry } from '../../contract/competitions';

export interface ArrowUnderReview extends ArrowAddress {
  entryId: string;
  archerLabel: string;
  faceCode: string;
  score: ArrowScore;
}

export function canRuleOnCard(
  competition: Competition,
  card: Pick<Entry, 'userId'>,
  userId: string,
): boolean {
  return (
    competition.status === 'live' &&
    competition.isReferee &&
    card.userId !== userId
  );
}

export function affectsRulings(name: BroadcastName): boolean {
  return name !== 'score:update';
}
