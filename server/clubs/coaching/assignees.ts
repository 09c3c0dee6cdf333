import { sql } from 'kysely';
import type { Database } from '../../database/tables';

/** Makes a member's team assignments that are not yet due those of their current team. */
export async function syncTeamAssignments(
  db: Database,
  memberId: string,
  now: Date,
): Promise<void> {
  await sql`
    with member as (
      select id, team_id from club_members where id = ${memberId} and user_id is not null
    ), removal as (
      delete from club_assignees as assignee using club_assignments as assignment, member
      where assignee.member_id = member.id and assignment.id = assignee.assignment_id
        and assignment.due_at >= ${now.toISOString()}
        and assignment.team_id is not null and assignment.team_id is distinct from member.team_id
    )
    insert into club_assignees (assignment_id, member_id)
    select assignment.id, member.id from club_assignments as assignment join member using (team_id)
    where assignment.due_at >= ${now.toISOString()}
    on conflict do nothing
  `.execute(db);
}

/** Progress comes from sessions, which a club may no longer read once the member has left. */
export async function removeAssignee(
  db: Database,
  memberId: string,
): Promise<void> {
  await db
    .deleteFrom('clubAssignees')
    .where('memberId', '=', memberId)
    .execute();
  await db
    .deleteFrom('clubAssignments')
    .where('memberId', '=', memberId)
    .execute();
}
