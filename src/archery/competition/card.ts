import { getEffectiveScores, scoreEnd } from '../endScore';
import { faceByCode } from '../faces';
import { getScoreKey } from '../scoring';
import type { Arrow, ArrowScore, End, Session, Stage } from '../session';
import { createSession } from '../sessionEditing';
import { getRemainingStages } from '../sessionProgress';
import { getStage } from '../stages';
import { computeEndTotals } from '../totals';
import { getRoundForBow, type EntryCategory, type EntryResult } from './entry';

export const REFEREE_STATUSES = [
  'none',
  'disputed',
  'approved',
  'changed',
] as const;
export type RefereeStatus = (typeof REFEREE_STATUSES)[number];

/** An end as its scorer entered it. */
export type EnteredEnd = Pick<End, 'stageIndex' | 'arrows'>;

/** An end as it counts. */
export interface RuledEnd extends EnteredEnd {
  arrows: (Arrow & { refereeStatus: RefereeStatus })[];
}

export interface ArrowAddress {
  endIndex: number;
  arrowIndex: number;
}

export interface ArrowRuling extends ArrowAddress {
  newScore: ArrowScore;
}

/** Everything that is stored of a card. Ends are never rewritten; rulings are oldest first. */
export interface CardRecord {
  enteredEnds: EnteredEnd[];
  disputes: ArrowAddress[];
  rulings: ArrowRuling[];
}

export function isSameScore(first: ArrowScore, second: ArrowScore): boolean {
  return first.value === second.value && first.isX === second.isX;
}

export function isSameAddress(
  first: ArrowAddress,
  second: ArrowAddress,
): boolean {
  return (
    first.endIndex === second.endIndex && first.arrowIndex === second.arrowIndex
  );
}

/** The end as a score sheet lists it, for example "X 9 M". */
export function formatEndScores(end: EnteredEnd, stages: Stage[]): string {
  const stage = getStage({ stages }, end.stageIndex);
  return scoreEnd({ ...end, isSighter: false }, stage)
    .sortedScores.map(
      score => getScoreKey(faceByCode(stage.faceCode), score).label,
    )
    .join(' ');
}

/** Orders arrows highest first, so that two scorers of one end give each arrow the same index. */
export function sortEndArrows(
  { stageIndex, arrows }: EnteredEnd,
  stages: Stage[],
): EnteredEnd {
  const { sortedScores } = scoreEnd(
    { arrows, isSighter: false },
    getStage({ stages }, stageIndex),
  );
  return {
    stageIndex,
    arrows: sortedScores.flatMap(({ arrowIndex }) => arrows[arrowIndex] ?? []),
  };
}

function ruleOnArrow(
  arrow: Arrow,
  address: ArrowAddress,
  { disputes, rulings }: CardRecord,
): RuledEnd['arrows'][number] {
  const lastRuling = rulings
    .filter(ruling => isSameAddress(ruling, address))
    .pop();
  if (!lastRuling) {
    const isDisputed = disputes.some(dispute =>
      isSameAddress(dispute, address),
    );
    return { ...arrow, refereeStatus: isDisputed ? 'disputed' : 'none' };
  }
  if (isSameScore(lastRuling.newScore, arrow))
    return { ...arrow, refereeStatus: 'approved' };
  // Without a spot, the one-arrow-per-spot rule cannot override the ruling.
  return {
    ...arrow,
    ...lastRuling.newScore,
    spot: null,
    refereeStatus: 'changed',
  };
}

/** Forfeited arrows become misses first, so that a ruling changes no other arrow of its end. */
export function applyRulings(record: CardRecord, stages: Stage[]): RuledEnd[] {
  return record.enteredEnds.map(({ stageIndex, arrows }, endIndex) => {
    const scores = getEffectiveScores(
      { arrows, isSighter: false },
      getStage({ stages }, stageIndex),
    );
    return {
      stageIndex,
      arrows: arrows.map((arrow, arrowIndex) => {
        const { value, isX } = scores[arrowIndex] ?? arrow;
        return ruleOnArrow(
          { ...arrow, value, isX },
          { endIndex, arrowIndex },
          record,
        );
      }),
    };
  });
}

function convertToSessionEnd({ stageIndex, arrows }: RuledEnd): End {
  return {
    stageIndex,
    isSighter: false,
    confirmed: true,
    arrows: arrows.map(({ refereeStatus, ...arrow }) => arrow),
  };
}

export function computeEntryResult(
  ends: RuledEnd[],
  stages: Stage[],
): EntryResult {
  const { maxTotal, average, ...totals } = computeEndTotals(
    ends.map(convertToSessionEnd),
    stages,
  );
  const disputedArrows = ends
    .flatMap(end => end.arrows)
    .filter(arrow => arrow.refereeStatus === 'disputed');
  return {
    ...totals,
    endCount: ends.length,
    disputeCount: disputedArrows.length,
  };
}

/** The card as an unfinished session without an open end. */
export function createCardSession(
  competition: { roundCode: string; date: string },
  card: Pick<EntryCategory, 'bowType'> & { id: string; ends: RuledEnd[] },
): Session {
  const session = createSession({
    id: card.id,
    origin: 'competition',
    bowType: card.bowType,
    roundCode: getRoundForBow(competition.roundCode, card.bowType).code,
    shotDate: competition.date,
    startedAt: `${competition.date}T00:00:00.000Z`,
  });
  return { ...session, ends: card.ends.map(convertToSessionEnd) };
}

/** Opens the card's next end, with the arrows of `draft` if there is one. A full card is unchanged. */
export function appendOpenEnd(
  session: Session,
  draft: EnteredEnd | undefined,
): Session {
  const [nextStage] = getRemainingStages(session);
  if (!nextStage) return session;
  const openEnd: End = {
    stageIndex: draft?.stageIndex ?? nextStage.stageIndex,
    isSighter: false,
    confirmed: false,
    arrows: draft?.arrows ?? [],
  };
  return { ...session, ends: [...session.ends, openEnd] };
}
