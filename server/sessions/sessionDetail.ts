import type { Selectable } from 'kysely';
import { convertToMeters } from '../../src/archery/stages';
import type { SessionDetail } from '../../src/contract/sessions';
import type { SessionsTables } from './tables';

export function createSessionDetail({
  document,
  summary,
  ...columns
}: Selectable<SessionsTables['sessions']> & {
  updatedAt: string;
}): SessionDetail {
  const [stage] = document.stages;
  return {
    ...document,
    ...columns,
    faceCode: summary.faceCode,
    distanceM: stage?.distance
      ? Math.round(convertToMeters(stage.distance, stage.unit))
      : null,
    arrowsPerEnd: summary.arrowsPerEnd,
    plannedEnds: stage?.plannedEnds ?? null,
    groupCenter: summary.groupCenter,
  };
}
