import { sql } from 'kysely';
import {
  listQualifiers,
  MIN_BRACKET_SIZE,
  seedBracket,
} from '../../src/archery/competition/seeding';
import {
  createBracket,
  deleteBracket,
  getBracket,
  listBrackets,
} from '../../src/contract/competitionBrackets';
import { getBracketDetail } from './bracketRows';
import { listEntries } from './entryRows';
import { createStateError } from './errors';
import { requireOrganizer, requireStatus } from './scope';
import {
  bindCompetitionRead,
  bindCompetitionWrite,
  MATCH_CHANGE,
} from './transactions';

export const bracketRoutes = [
  bindCompetitionRead(listBrackets, async ({ db, competition }) => ({
    brackets: await db
      .selectFrom('competitionBrackets')
      .select(['id', 'bowType', 'gender', 'ageGroup'])
      .select(sql<number>`cardinality(seed_entry_ids)`.as('archerCount'))
      .where('competitionId', '=', competition.id)
      .execute(),
  })),

  bindCompetitionRead(getBracket, (scope, { params }) =>
    getBracketDetail(scope, params.bracketId),
  ),

  bindCompetitionWrite(
    createBracket,
    async (scope, { body: { cutSize, shootOffWinnerIds, ...category } }) => {
      const { db, competition } = scope;
      requireOrganizer(scope);
      requireStatus(scope, ['closed']);
      const qualifiers = listQualifiers(
        await listEntries(scope),
        competition.roundCode,
        category,
      );
      if (qualifiers.length < MIN_BRACKET_SIZE) {
        throw createStateError(
          'tooFewArchers',
          `The category has ${qualifiers.length} qualifiers`,
        );
      }
      const seedEntryIds = seedBracket(
        qualifiers,
        cutSize,
        shootOffWinnerIds,
        Math.random,
      );
      if (!seedEntryIds) {
        throw createStateError(
          'cutTied',
          `shootOffWinnerIds does not settle the tie at cutSize ${cutSize}`,
        );
      }
      await db
        .insertInto('competitionBrackets')
        .values({ ...category, competitionId: competition.id, seedEntryIds })
        .onConflict(conflict => conflict.doNothing())
        .returning('id')
        .executeTakeFirstOrThrow(() =>
          createStateError('bracketExists', 'The category has a bracket'),
        );
      return MATCH_CHANGE;
    },
  ),

  bindCompetitionWrite(deleteBracket, async (scope, { params }) => {
    requireOrganizer(scope);
    const bracket = await getBracketDetail(scope, params.bracketId);
    if (bracket.matches.length > 0) {
      throw createStateError('bracketStarted', 'The bracket has scored ends');
    }
    await scope.db
      .deleteFrom('competitionBrackets')
      .where('id', '=', bracket.id)
      .execute();
    return MATCH_CHANGE;
  }),
];
