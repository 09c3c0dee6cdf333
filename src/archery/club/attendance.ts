/** In ascending order of precedence. */
export const ATTENDANCE_STATUSES = ['unmarked', 'absent', 'present'] as const;
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

export interface AttendanceChange {
  /** What the coach's phone showed before the change. */
  previousStatus: AttendanceStatus;
  status: AttendanceStatus;
}

/**
 * A coach who saw the stored mark replaces it. Between marks made independently, present wins,
 * because one coach saw the member. Neither the order of syncing nor a phone's clock matters.
 */
export function mergeAttendance(
  storedStatus: AttendanceStatus,
  { previousStatus, status }: AttendanceChange,
): AttendanceStatus {
  const hasPrecedence =
    ATTENDANCE_STATUSES.indexOf(status) >
    ATTENDANCE_STATUSES.indexOf(storedStatus);
  return previousStatus === storedStatus || hasPrecedence
    ? status
    : storedStatus;
}
