import type { TFunction } from 'i18next';
import { roundByCode } from '../../../archery/rounds';
import type { Assignee, Assignment } from '../../../contract/clubCoaching';
import type { Progress } from './ProgressCard';

export function getAssignmentTitle(
  t: TFunction,
  { roundCode, target }: Assignment,
): string {
  return roundCode === null
    ? t('club.assignments.arrowTitle', { count: target })
    : t('club.assignments.scoreTitle', {
        score: target,
        round: roundByCode(roundCode).name,
      });
}

export function getAssigneeProgress(
  t: TFunction,
  { kind, target }: Assignment,
  { progress }: Assignee,
): Progress {
  const fraction = progress / target;
  if (kind === 'arrowCount') {
    return {
      fraction,
      label: t('club.assignments.arrowProgress', { progress, count: target }),
    };
  }
  return {
    fraction,
    label:
      progress > 0
        ? t('club.assignments.scoreProgress', { score: progress })
        : t('club.assignments.noScore'),
  };
}

export function getTeamProgress(
  t: TFunction,
  { assignees }: Assignment,
): Progress {
  const doneCount = assignees.filter(({ status }) => status === 'done').length;
  return {
    fraction: doneCount / Math.max(assignees.length, 1),
    label: t('club.assignments.teamProgress', {
      done: doneCount,
      count: assignees.length,
    }),
  };
}
