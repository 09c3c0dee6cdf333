import { z } from 'zod';
import { idSchema } from '../../src/contract/common';
import { reportTargetSchema } from '../../src/contract/moderation';
import type { Database } from '../database/tables';
import { deleteContent } from '../feed/deleteContent';
import { getMediaPath } from '../media/mediaFiles';
import { defineOperatorCommand } from '../operator/operatorCommand';
import { replaceProfilePhoto } from '../profiles/profile';
import { getUserRoom } from '../realtime/rooms';
import { deleteUser } from '../users/deleteUser';
import { findEvidence } from './reports';
import type { ReportRow } from './tables';

const MAX_LISTED_REPORT_COUNT = 200;

/** Users' text could otherwise send escape sequences to the operator's terminal. */
function quoteText(text: string): string {
  return JSON.stringify(text).replace(/\p{Control}/gu, ' ');
}

function formatReport(report: ReportRow, mediaDirectory: string): string {
  const { id, reason, createdAt, reportedUserId, reportedText, mediaId } =
    report;
  return [
    `Report ${id}: ${reason}, ${createdAt}`,
    `  target   ${report.targetKind} ${report.targetId}`,
    `  account  ${reportedUserId}`,
    `  reporter ${report.reporterId ?? 'deleted account'}`,
    reportedText && `  text     ${quoteText(reportedText)}`,
    mediaId &&
      `  file     ${getMediaPath(mediaDirectory, { userId: reportedUserId, id: mediaId })}`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Resolves to the number of open reports that matched `filter`. */
async function closeReports(
  db: Database,
  filter: Partial<ReportRow>,
  now: Date,
): Promise<number> {
  const { numUpdatedRows } = await db
    .updateTable('reports')
    .set({ resolvedAt: now.toISOString() })
    .where('resolvedAt', 'is', null)
    .where(eb => eb.and(filter))
    .executeTakeFirst();
  return Number(numUpdatedRows);
}

async function setSuspension(
  db: Database,
  userId: string,
  suspendedAt: string | null,
): Promise<void> {
  await db
    .updateTable('users')
    .set({ suspendedAt })
    .where('id', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error(`No account has id ${userId}`));
}

export const moderationCommands = [
  defineOperatorCommand({
    name: 'list-reports',
    summary: `List up to ${MAX_LISTED_REPORT_COUNT} open reports: child safety first, then oldest first`,
    parameters: z.object({}),
    async run(_parameters, { db, mediaDirectory }) {
      const reports = await db
        .selectFrom('reports')
        .selectAll()
        .where('resolvedAt', 'is', null)
        .orderBy(eb => eb('reason', '=', 'childSafety'), 'desc')
        .orderBy('id')
        .limit(MAX_LISTED_REPORT_COUNT)
        .execute();
      return (
        reports
          .map(report => formatReport(report, mediaDirectory))
          .join('\n\n') || 'No open reports'
      );
    },
  }),

  defineOperatorCommand({
    name: 'dismiss-report',
    summary: 'Close a report without action',
    parameters: z.object({ reportId: z.coerce.number().int() }),
    async run({ reportId }, { db, now }) {
      if ((await closeReports(db, { id: reportId }, now())) === 0) {
        throw new Error(`No open report has id ${reportId}`);
      }
      return `Dismissed report ${reportId}`;
    },
  }),

  defineOperatorCommand({
    name: 'remove-content',
    summary:
      "Delete a post, story or comment, or a person's photo, and close its reports",
    parameters: reportTargetSchema,
    run: ({ kind, id }, { db, now }) =>
      db.transaction().execute(async transaction => {
        if (!(await findEvidence(transaction, { kind, id }))) {
          throw new Error(`No ${kind} has id ${id}`);
        }
        await closeReports(
          transaction,
          { targetKind: kind, targetId: id },
          now(),
        );
        if (kind === 'person') {
          await replaceProfilePhoto(transaction, id, null);
          return `Removed the photo of person ${id}`;
        }
        await deleteContent(transaction, kind, id);
        return `Removed ${kind} ${id}`;
      }),
  }),

  defineOperatorCommand({
    name: 'suspend-account',
    summary:
      'Sign an account out, hide it and its content, and close its reports',
    parameters: z.object({ userId: idSchema }),
    async run({ userId }, { db, io, now }) {
      await setSuspension(db, userId, now().toISOString());
      io.in(getUserRoom(userId)).disconnectSockets(true);
      await closeReports(db, { reportedUserId: userId }, now());
      return `Suspended account ${userId}`;
    },
  }),

  defineOperatorCommand({
    name: 'restore-account',
    summary: 'End the suspension of an account',
    parameters: z.object({ userId: idSchema }),
    async run({ userId }, { db }) {
      await setSuspension(db, userId, null);
      return `Restored account ${userId}`;
    },
  }),

  defineOperatorCommand({
    name: 'delete-account',
    summary:
      'Permanently delete a suspended account, whose owner cannot sign in to do so',
    parameters: z.object({ userId: idSchema }),
    async run({ userId }, context) {
      await context.db
        .selectFrom('users')
        .select('id')
        .where('id', '=', userId)
        .where('suspendedAt', 'is not', null)
        .executeTakeFirstOrThrow(
          () => new Error(`No suspended account has id ${userId}`),
        );
      await deleteUser(context, userId);
      return `Deleted account ${userId}`;
    },
  }),
];
