import {
  applyRulings,
  computeEntryResult,
  type CardRecord,
} from '../../src/archery/competition/card';
import {
  getTargetNumber,
  SLOTS_PER_TARGET,
} from '../../src/archery/competition/draw';
import { getRoundForBow } from '../../src/archery/competition/entry';
import type { Stage } from '../../src/archery/session';
import type {
  CompetitionCard,
  TargetCards,
} from '../../src/contract/competitionCards';
import type { Competition, Entry } from '../../src/contract/competitions';
import { definePreparedQuery } from '../database/preparedQuery';
import type { Database } from '../database/tables';
import { createNotFoundError } from '../http/apiError';
import type { CompetitionScope } from './scope';

export type StoredCard = CompetitionCard & CardRecord & { stages: Stage[] };

const SELECT_CARDS_SQL = `
  select archer.*,
    (
      select coalesce(json_agg(json_build_object('stageIndex', stage_index, 'arrows', arrows) order by end_index), '[]')
      from competition_ends where entry_id = archer.id
    ) as entered_ends,
    (
      select coalesce(json_agg(json_build_object('endIndex', end_index, 'arrowIndex', arrow_index)), '[]')
      from competition_disputes where entry_id = archer.id
    ) as disputes,
    (
      select coalesce(json_agg(
        json_build_object('endIndex', end_index, 'arrowIndex', arrow_index, 'newScore', new_score) order by serial
      ), '[]')
      from competition_rulings where entry_id = archer.id and match_number is null
    ) as rulings
  from competition_archers as archer
  where competition_id = $1
`;

const selectCard = definePreparedQuery<Entry & CardRecord>(
  `${SELECT_CARDS_SQL} and id = $2`,
);
const selectSlotRange = definePreparedQuery<Entry & CardRecord>(
  `${SELECT_CARDS_SQL} and slot_index >= $2 and slot_index < $3 order by slot_index`,
);
const updateResult = definePreparedQuery(
  'update competition_entries set result = $2 where id = $1',
);

function createStoredCard(
  row: Entry & CardRecord,
  roundCode: string,
): StoredCard {
  const { stages } = getRoundForBow(roundCode, row.bowType);
  return { ...row, stages, ends: applyRulings(row, stages) };
}

export async function getCard(
  {
    db,
    competition,
  }: { db: Database; competition: Pick<Competition, 'id' | 'roundCode'> },
  entryId: string,
): Promise<StoredCard> {
  const [row] = await selectCard(db, [competition.id, entryId]);
  if (!row) {
    throw createNotFoundError('Entry');
  }
  return createStoredCard(row, competition.roundCode);
}

export async function getTargetOfSlot(
  { db, competition }: CompetitionScope,
  slotIndex: number,
): Promise<TargetCards> {
  const targetNumber = getTargetNumber(slotIndex);
  const rows = await selectSlotRange(db, [
    competition.id,
    (targetNumber - 1) * SLOTS_PER_TARGET,
    targetNumber * SLOTS_PER_TARGET,
  ]);
  return {
    competition,
    targetNumber,
    cards: rows.map(row => createStoredCard(row, competition.roundCode)),
  };
}

/** Stores the totals of `card` with `changes` applied, and resolves to the updated entry. */
export async function saveResult(
  { db }: CompetitionScope,
  card: StoredCard,
  changes: Partial<CardRecord>,
): Promise<Entry> {
  const result = computeEntryResult(
    applyRulings({ ...card, ...changes }, card.stages),
    card.stages,
  );
  await updateResult(db, [card.id, result]);
  return { ...card, result };
}
