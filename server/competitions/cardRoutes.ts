import { z } from 'zod';
import {
  disputeArrow,
  getTargetCards,
  listDisputes,
  listOwnTargets,
  listRulings,
  resolveArrow,
  submitEnd,
} from '../../src/contract/competitionCards';
import {
  disputeArrowEvent,
  resolveArrowEvent,
  submitEndEvent,
} from '../../src/contract/competitionEvents';
import { definePreparedQuery } from '../database/preparedQuery';
import { bindRoute } from '../http/bindRoute';
import { createPage, decodeCursor } from '../http/pagination';
import { getTargetOfSlot } from './cardRows';
import { recordDispute, recordEnd, recordRuling } from './cardWrites';
import { getEntry } from './entryRows';
import { openScope } from './scope';
import {
  bindCompetitionEvent,
  bindCompetitionRead,
  bindCompetitionWrite,
} from './transactions';

const PAGE_SIZE = 50;
const MAX_OWN_TARGET_COUNT = 10;
const serialSchema = z.int().min(0);

const selectLiveEntries = definePreparedQuery<{
  competitionId: string;
  slotIndex: number;
}>(`
  select entry.competition_id, entry.slot_index
  from club_members as member
  join competitions as competition on competition.club_id = member.club_id and competition.status = 'live'
  join competition_entries as entry on entry.competition_id = competition.id
    and entry.member_id = any (member.id || array(select id from club_members where merged_into_id = member.id))
  where member.user_id = $1
  order by competition.started_at desc
  limit ${MAX_OWN_TARGET_COUNT}
`);

export const cardRoutes = [
  bindCompetitionRead(getTargetCards, async (scope, { params }) => {
    const { slotIndex } = await getEntry(scope, params.entryId);
    return getTargetOfSlot(scope, slotIndex);
  }),

  bindRoute(listOwnTargets, async ({ caller }, { db, now }) => {
    const targets = [];
    for (const entry of await selectLiveEntries(db, [caller.userId])) {
      const scope = await openScope(
        db,
        entry.competitionId,
        caller.userId,
        now(),
      );
      targets.push(await getTargetOfSlot(scope, entry.slotIndex));
    }
    return { targets };
  }),

  bindCompetitionWrite(submitEnd, (scope, { params, body }) =>
    recordEnd(scope, params.entryId, body),
  ),
  bindCompetitionWrite(disputeArrow, (scope, { params, body }) =>
    recordDispute(scope, params.entryId, body),
  ),
  bindCompetitionWrite(resolveArrow, (scope, { params, body }) =>
    recordRuling(scope, params.entryId, body),
  ),

  bindCompetitionRead(listDisputes, async ({ db, competition }, { query }) => {
    const rows = await db
      .selectFrom('competitionDisputes as dispute')
      .innerJoin('competitionArchers as archer', 'archer.id', 'entryId')
      .selectAll('dispute')
      .select(['archer.userId', 'archer.name', 'slotIndex'])
      .where('dispute.competitionId', '=', competition.id)
      .where('serial', '>', decodeCursor(serialSchema, query.cursor) ?? 0)
      .orderBy('serial')
      .limit(PAGE_SIZE + 1)
      .execute();
    return createPage(rows, PAGE_SIZE, row => row.serial);
  }),

  bindCompetitionRead(listRulings, async ({ db, competition }, { query }) => {
    const rows = await db
      .selectFrom('competitionRulings as ruling')
      .innerJoin('competitionArchers as archer', 'archer.id', 'entryId')
      .innerJoin('clubMembers as referee', 'referee.id', 'refereeMemberId')
      .selectAll('ruling')
      .select([
        'archer.userId',
        'archer.name',
        'slotIndex',
        'referee.name as refereeName',
      ])
      .where('ruling.competitionId', '=', competition.id)
      .where(
        'ruling.serial',
        '<',
        decodeCursor(serialSchema, query.cursor) ?? Number.MAX_SAFE_INTEGER,
      )
      .orderBy('ruling.serial', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute();
    return createPage(rows, PAGE_SIZE, row => row.serial);
  }),
];

export const cardEvents = [
  bindCompetitionEvent(submitEndEvent, (scope, payload) =>
    recordEnd(scope, payload.entryId, payload),
  ),
  bindCompetitionEvent(disputeArrowEvent, (scope, payload) =>
    recordDispute(scope, payload.entryId, payload),
  ),
  bindCompetitionEvent(resolveArrowEvent, (scope, payload) =>
    recordRuling(scope, payload.entryId, payload),
  ),
];
