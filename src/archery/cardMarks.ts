import { getPositionedArrows } from './groups';
import type { Point, Session } from './session';
import { getStage } from './stages';

const MAX_MARK_COUNT = 144;

/** The latest positions on the first stage's face, which is the face that a session card draws. */
export function getCardMarks(session: Session): Point[] {
  const faceCode = session.stages[0]?.faceCode;
  const ends = session.ends.filter(
    end => getStage(session, end.stageIndex).faceCode === faceCode,
  );
  return getPositionedArrows(ends)
    .slice(-MAX_MARK_COUNT)
    .map(({ x, y }) => ({ x, y }));
}
