import { isSameAddress, type RuledEnd } from '../archery/competition/card';
import {
  disputeArrow,
  submitEnd,
  type CompetitionCard,
  type IndexedEnd,
} from '../contract/competitionCards';
import { selectInputs, type OutboxWrite } from '../sync/outbox';

export interface LocalCard extends Omit<CompetitionCard, 'result'> {
  unsentEndCount: number;
}

/** The server's card with the ends and disputes that this device has added since. Where both have an end, the server's stands. */
export function createLocalCard(
  { result, ...card }: CompetitionCard,
  acknowledgedEnds: IndexedEnd[],
  writes: OutboxWrite[],
): LocalCard {
  const unsentEnds = selectInputs(writes, submitEnd)
    .filter(({ params }) => params.entryId === card.id)
    .map(({ body }) => body);
  const unsentDisputes = selectInputs(writes, disputeArrow).filter(
    ({ params }) => params.entryId === card.id,
  );

  const ends = [...card.ends];
  for (const { endIndex, stageIndex, arrows } of [
    ...acknowledgedEnds,
    ...unsentEnds,
  ]) {
    if (endIndex === ends.length) {
      ends.push({
        stageIndex,
        arrows: arrows.map(arrow => ({ ...arrow, refereeStatus: 'none' })),
      });
    }
  }

  function markDisputedArrows(end: RuledEnd, endIndex: number): RuledEnd {
    return {
      ...end,
      arrows: end.arrows.map((arrow, arrowIndex) =>
        arrow.refereeStatus === 'none' &&
        unsentDisputes.some(({ body }) =>
          isSameAddress(body, { endIndex, arrowIndex }),
        )
          ? { ...arrow, refereeStatus: 'disputed' }
          : arrow,
      ),
    };
  }

  return {
    ...card,
    ends: ends.map(markDisputedArrows),
    unsentEndCount: unsentEnds.length,
  };
}
