import { useMemo } from 'react';
import {
  createCardSession,
  sortEndArrows,
} from '../../archery/competition/card';
import { countRoundEnds } from '../../archery/competition/entry';
import { submitEnd } from '../../contract/competitionCards';
import type { Competition } from '../../contract/competitions';
import type { LocalCard } from '../../stores/localCard';
import { useAccount } from '../useAccount';
import { useEndDraft, type EndDraft } from './useEndDraft';

function canScoreCard(
  competition: Competition,
  card: LocalCard,
  userId: string,
): boolean {
  return (
    competition.status === 'live' &&
    (competition.isReferee || card.userId === userId) &&
    card.status === 'active' &&
    card.ends.length < countRoundEnds(competition.roundCode)
  );
}

/** The session has an open end only if the user may score the card. Confirmed ends go to the outbox. */
export function useCardScoring(
  competition: Competition,
  card: LocalCard,
): EndDraft {
  const { outbox, userId } = useAccount();
  const confirmedSession = useMemo(
    () => createCardSession(competition, card),
    [competition, card],
  );
  const { session, entry } = useEndDraft({
    confirmedSession,
    endIndex: card.ends.length,
    onConfirm: end =>
      outbox.enqueueWrite(
        submitEnd,
        {
          params: { competitionId: competition.id, entryId: card.id },
          body: { ...end, ...sortEndArrows(end, confirmedSession.stages) },
        },
        'competition.writes.end',
      ),
  });
  return {
    entry,
    session: canScoreCard(competition, card, userId)
      ? session
      : confirmedSession,
  };
}
