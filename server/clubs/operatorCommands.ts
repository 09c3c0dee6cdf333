import { z } from 'zod';
import { clubParamsSchema } from '../../src/contract/clubs';
import { defineOperatorCommand } from '../operator/operatorCommand';
import { selectPublicClubs } from './clubQueries';
import { createNamePage, limitToNamePage } from './namePage';
import { setClubVerification } from './verification';

// Names are printed as JSON strings, which keeps control characters out of the terminal.
export const clubOperatorCommands = [
  defineOperatorCommand({
    name: 'list-clubs',
    summary: 'List clubs, with their ids and owners, by part of the name',
    parameters: z.object({ search: z.string().optional() }),
    async run({ search }, { db }) {
      const clubs = selectPublicClubs(db)
        .innerJoin('users', 'users.id', 'clubs.ownerId')
        .select('users.displayName as ownerName');
      const { items, nextCursor } = createNamePage(
        await limitToNamePage(clubs, 'clubs', { search }).execute(),
      );
      const lines = items.map(club => JSON.stringify(club));
      if (nextCursor) {
        lines.push('More clubs match; narrow the search');
      }
      return lines.join('\n') || 'No club matches';
    },
  }),

  defineOperatorCommand({
    name: 'verify-club',
    summary: 'Verify a club, so that it can verify its athletes and coaches',
    parameters: clubParamsSchema,
    async run({ clubId }, { db }) {
      const name = await setClubVerification(db, clubId, true);
      return `Verified ${JSON.stringify(name)}`;
    },
  }),

  defineOperatorCommand({
    name: 'unverify-club',
    summary: "Remove a club's verification and the badges that it gave",
    parameters: clubParamsSchema,
    async run({ clubId }, { db }) {
      const name = await setClubVerification(db, clubId, false);
      return `Removed the verification of ${JSON.stringify(name)}`;
    },
  }),
];
