export const ASSIGNMENT_KINDS = ['arrowCount', 'roundScore'] as const;
export type AssignmentKind = (typeof ASSIGNMENT_KINDS)[number];

export const ASSIGNMENT_STATUSES = ['open', 'done', 'overdue'] as const;
export type AssignmentStatus = (typeof ASSIGNMENT_STATUSES)[number];

export function getAssignmentStatus(
  isTargetMet: boolean,
  dueAt: string,
  now: Date,
): AssignmentStatus {
  if (isTargetMet) return 'done';
  return now > new Date(dueAt) ? 'overdue' : 'open';
}
