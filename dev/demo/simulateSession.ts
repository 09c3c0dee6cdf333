import { randomLcg, randomNormal } from 'd3-random';
import { randomUUID } from 'node:crypto';
import { createPositionedArrow } from '../../src/archery/scoring';
import type { BowType, Point, Session } from '../../src/archery/session';
import {
  addArrows,
  confirmEnd,
  createSession,
  finishSession,
} from '../../src/archery/sessionEditing';
import { getOpenEnd } from '../../src/archery/sessionProgress';
import { toCalendarDate } from '../../src/i18n/formatters';

interface Simulation {
  roundCode: string;
  bowType: BowType;
  date: Date;
  /** Standard deviation on each axis, in face units. */
  spread: number;
  offset?: Point;
  seed: number;
}

/** A finished round of tapped arrows from a normal distribution. */
export function simulateSession({
  roundCode,
  bowType,
  date,
  spread,
  offset = { x: 0, y: 0 },
  seed,
}: Simulation): Session {
  const sampleDeviation = randomNormal.source(randomLcg(seed))(0, spread);
  const sampleCoordinate = (mean: number): number =>
    Number((mean + sampleDeviation()).toFixed(4));
  const startedAt = date.toISOString();

  let session = createSession({
    id: randomUUID(),
    roundCode,
    bowType,
    shotDate: toCalendarDate(date),
    startedAt,
  });
  for (
    let openEnd = getOpenEnd(session);
    openEnd;
    openEnd = getOpenEnd(session)
  ) {
    const { face, stage } = openEnd;
    const arrows = Array.from(
      { length: stage.arrowsPerEnd },
      (_, arrowIndex) => {
        const spot =
          face.spots.length > 1 ? arrowIndex % face.spots.length : null;
        return createPositionedArrow(
          face,
          {
            spot,
            x: sampleCoordinate(offset.x),
            y: sampleCoordinate(offset.y),
          },
          'tap',
        );
      },
    );
    session = confirmEnd(addArrows(session, arrows));
  }
  return finishSession(session, startedAt);
}
