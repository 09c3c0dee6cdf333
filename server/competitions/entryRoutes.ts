import type { Updateable } from 'kysely';
import { computeEntryResult } from '../../src/archery/competition/card';
import {
  drawSlots,
  listFreeSlots,
  shuffleItems,
} from '../../src/archery/competition/draw';
import {
  getRoundForBow,
  type EntryCategory,
} from '../../src/archery/competition/entry';
import {
  drawTargets,
  enterMembers,
  moveEntry,
  putGuest,
  removeEntry,
  setEntryCategory,
  setEntryStatus,
} from '../../src/contract/competitionEntries';
import {
  COMPETITION_LIMITS,
  type Entry,
} from '../../src/contract/competitions';
import { createNotFoundError } from '../http/apiError';
import { getTargetOfSlot } from './cardRows';
import {
  getCurrentMembers,
  getEntry,
  listEntries,
  saveSlots,
} from './entryRows';
import { createPermissionError, createStateError } from './errors';
import {
  requireImpartialReferee,
  requireOrganizer,
  requireStatus,
  type CompetitionScope,
} from './scope';
import type { CompetitionsTables } from './tables';
import {
  bindCompetitionWrite,
  COMPETITION_CHANGE,
  type Change,
} from './transactions';

type NewEntry = EntryCategory &
  ({ memberId: string } | { id: string; guestName: string });

function requireEditableEntries(scope: CompetitionScope): void {
  requireOrganizer(scope);
  requireStatus(scope, ['draft', 'live']);
}

/** Arrows that were scored on one face cannot move to a bow that shoots another. */
function requireSameFace(
  { competition: { roundCode } }: CompetitionScope,
  entry: Entry,
  { bowType }: EntryCategory,
): void {
  if (
    entry.result.endCount > 0 &&
    getRoundForBow(roundCode, bowType) !==
      getRoundForBow(roundCode, entry.bowType)
  ) {
    throw createStateError(
      'faceDiffers',
      `bowType ${bowType} scores on another face than the entry's ends`,
    );
  }
}

/** Draws `newEntries` onto the lowest free slots, so that nobody else moves. */
async function insertEntries(
  scope: CompetitionScope,
  storedEntries: Entry[],
  newEntries: NewEntry[],
): Promise<Change | null> {
  const limit = COMPETITION_LIMITS.maxEntries;
  if (storedEntries.length + newEntries.length > limit) {
    throw createStateError(
      'tooManyEntries',
      `The entry count exceeds limit ${limit}`,
      { limit },
    );
  }
  if (newEntries.length === 0) {
    return null;
  }
  const slotIndexes = shuffleItems(
    listFreeSlots(storedEntries, newEntries.length),
    Math.random,
  );
  const rows = await scope.db
    .insertInto('competitionEntries')
    .values(
      newEntries.map((entry, index) => ({
        ...entry,
        competitionId: scope.competition.id,
        slotIndex: slotIndexes[index] as number,
        result: computeEntryResult([], []),
      })),
    )
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id')
    .execute();
  if (rows.length < newEntries.length) {
    // The id is in use in another competition.
    throw createNotFoundError('Entry');
  }
  return {
    name: 'entry:update',
    entries: await listEntries(scope, { entryIds: rows.map(row => row.id) }),
  };
}

async function updateEntry(
  scope: CompetitionScope,
  entryId: string,
  columns: Updateable<CompetitionsTables['competitionEntries']>,
): Promise<Change> {
  await scope.db
    .updateTable('competitionEntries')
    .set(columns)
    .where('id', '=', entryId)
    .execute();
  return { name: 'entry:update', entries: [await getEntry(scope, entryId)] };
}

export const entryRoutes = [
  bindCompetitionWrite(
    enterMembers,
    async (scope, { body: { memberIds, ...category } }) => {
      requireEditableEntries(scope);
      const members = await getCurrentMembers(scope, memberIds);
      const entries = await listEntries(scope);
      const enteredIds = new Set(entries.map(entry => entry.memberId));
      const newEntries = members
        .filter(({ id }) => !enteredIds.has(id))
        .map(({ id }) => ({ ...category, memberId: id }));
      return insertEntries(scope, entries, newEntries);
    },
  ),

  bindCompetitionWrite(
    putGuest,
    async (scope, { params: { entryId }, body: { name, ...category } }) => {
      requireEditableEntries(scope);
      const entries = await listEntries(scope);
      const guest = entries.find(
        ({ id, memberId }) => id === entryId && memberId === null,
      );
      const columns = { ...category, guestName: name };
      if (!guest) {
        return insertEntries(scope, entries, [{ ...columns, id: entryId }]);
      }
      requireSameFace(scope, guest, category);
      return updateEntry(scope, entryId, columns);
    },
  ),

  bindCompetitionWrite(setEntryCategory, async (scope, { params, body }) => {
    requireEditableEntries(scope);
    const entry = await getEntry(scope, params.entryId);
    requireSameFace(scope, entry, body);
    return updateEntry(scope, entry.id, body);
  }),

  bindCompetitionWrite(setEntryStatus, async (scope, { params, body }) => {
    const entry = await getEntry(scope, params.entryId);
    if (!scope.competition.isOrganizer) {
      requireImpartialReferee(scope, [entry]);
    } else if (
      entry.status === 'disqualified' &&
      entry.userId === scope.userId
    ) {
      throw createPermissionError(
        'ownCard',
        'An organizer cannot lift their own disqualification',
      );
    }
    requireStatus(scope, ['draft', 'live']);
    return updateEntry(scope, entry.id, body);
  }),

  bindCompetitionWrite(
    moveEntry,
    async (scope, { params, body: { slotIndex } }) => {
      requireEditableEntries(scope);
      const entry = await getEntry(scope, params.entryId);
      const target = await getTargetOfSlot(scope, slotIndex);
      const displacedEntries = target.cards
        .filter(other => other.slotIndex === slotIndex && other.id !== entry.id)
        .map(other => ({ ...other, slotIndex: entry.slotIndex }));
      const entries = [{ ...entry, slotIndex }, ...displacedEntries];
      await saveSlots(scope, entries);
      return { name: 'entry:update', entries };
    },
  ),

  bindCompetitionWrite(removeEntry, async (scope, { params }) => {
    requireEditableEntries(scope);
    const entry = await getEntry(scope, params.entryId);
    if (entry.result.endCount > 0) {
      throw createStateError('entryHasArrows', 'The entry has scored ends');
    }
    await scope.db
      .deleteFrom('competitionEntries')
      .where('id', '=', entry.id)
      .execute();
    return COMPETITION_CHANGE;
  }),

  bindCompetitionWrite(drawTargets, async scope => {
    requireOrganizer(scope);
    requireStatus(scope, ['draft']);
    const drawnEntries = drawSlots(await listEntries(scope), Math.random);
    await saveSlots(
      scope,
      drawnEntries.map(({ id }, slotIndex) => ({ id, slotIndex })),
    );
    return COMPETITION_CHANGE;
  }),
];
