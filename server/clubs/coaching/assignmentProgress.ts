import { sql, type SelectQueryBuilder } from 'kysely';
import { getAssignmentStatus } from '../../../src/archery/club/assignment';
import type { Assignee, Assignment } from '../../../src/contract/clubCoaching';
import { isStaffRole } from '../../../src/contract/clubs';
import type { Tables } from '../../database/tables';
import { isHiddenPerson } from '../../profiles/visibility';
import type { ClubScope } from '../bindClubRoute';

interface AssignmentRow extends Omit<Assignment, 'assignees' | 'status'> {
  assignees: Omit<Assignee, 'status'>[];
}

/**
 * Progress is derived on each read, so it follows sessions that sync late, change or are deleted.
 * A session counts if it was created and finished within the assignment and is not backdated.
 * The archer's time zone is unknown, so "backdated" means dated before its creation in UTC−12.
 */
const PROGRESS_SQL = sql`
  select case club_assignments.kind
    when 'arrowCount' then sum(arrow_count)
    else max(total) filter (
      where sessions.round_code = any(club_assignments.counted_round_codes) and is_rankable
    )
  end
  from sessions
  where sessions.user_id = member.user_id
    and origin in ('scored', 'competition')
    and started_at between club_assignments.starts_at and club_assignments.due_at
    and finished_at <= club_assignments.due_at
    and shot_date between club_assignments.start_date
      and (club_assignments.due_at at time zone 'UTC')::date + 1
    and shot_date >= (started_at at time zone 'UTC' - interval '12 hours')::date
`;

/** The assignments that the caller may see, each with the assignees that the caller may see. */
export function selectAssignments({
  db,
  club,
  role,
  memberId,
  userId,
}: ClubScope): SelectQueryBuilder<Tables, 'clubAssignments', AssignmentRow> {
  const isStaff = isStaffRole(role);
  const visibleAssignees = sql`
    club_assignees as assignee join club_members as member on member.id = assignee.member_id
    where assignee.assignment_id = club_assignments.id
      and (${isStaff} or assignee.member_id = ${memberId})
      and not ${isHiddenPerson(userId, 'member.userId')}
  `;
  return db
    .selectFrom('clubAssignments')
    .selectAll()
    .select([
      sql<string | null>`(
        select name from club_members where id = club_assignments.coach_member_id
      )`.as('coachName'),
      sql<AssignmentRow['assignees']>`(
        select coalesce(json_agg(json_build_object(
          'memberId', member.id, 'userId', member.user_id, 'name', member.name,
          'progress', coalesce((${PROGRESS_SQL}), 0)
        ) order by member.search_name, member.id), '[]')
        from ${visibleAssignees}
      )`.as('assignees'),
    ])
    .where('clubId', '=', club.id)
    .where(
      sql<boolean>`(${isStaff} or exists (select from ${visibleAssignees}))`,
    );
}

export function addStatuses(row: AssignmentRow, now: Date): Assignment {
  const assignees = row.assignees.map(assignee => ({
    ...assignee,
    status: getAssignmentStatus(
      assignee.progress >= row.target,
      row.dueAt,
      now,
    ),
  }));
  const isEveryoneDone =
    assignees.length > 0 && assignees.every(({ status }) => status === 'done');
  return {
    ...row,
    assignees,
    status: getAssignmentStatus(isEveryoneDone, row.dueAt, now),
  };
}
