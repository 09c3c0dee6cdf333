import { sumBy } from './arithmetic';
import {
  getMeters,
  isSameDistance,
  sortByDistance,
  type MarkedDistance,
  type SightMark,
} from './equipment';
import { computeDotProduct } from './sampleStatistics';
import { DISTANCE_UNITS, type DistanceUnit, type Stage } from './session';

export interface ResolvedSightMark extends SightMark {
  isEstimate: boolean;
}

export const READING_DECIMALS = 2;

type Term = (meters: number) => number;

/** reading = a + b·d + c·d² + e/d. The last term is parallax. Fewer marks fit fewer terms. */
const TERMS: Term[] = [() => 1, d => d, d => d * d, d => 1 / d];
/** Closer marks, such as 18 m and 20 yd, determine only one term between them. */
const MIN_SEPARATION_METERS = 4;
const MIN_METERS_WITHOUT_PARALLAX = 18;
/** Estimates reach this fraction beyond the shortest and the longest mark. */
const MAX_EXTRAPOLATION = 0.5;

const USUAL_DISTANCES: Record<DistanceUnit, number[]> = {
  m: [5, 10, 15, 18, 20, 25, 30, 35, 40, 45, 50, 55, 60, 70, 90],
  yd: [10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 65, 70, 80, 100],
};

function countSeparateDistances(sortedMeters: number[]): number {
  let count = 0;
  let previousMeters = -Infinity;
  for (const meters of sortedMeters) {
    if (meters - previousMeters >= MIN_SEPARATION_METERS) {
      count++;
      previousMeters = meters;
    }
  }
  return count;
}

function canEstimate(
  markMeters: number[],
  termCount: number,
  meters: number,
): boolean {
  if (termCount < 2) return false;
  if (termCount === 3 && meters < MIN_METERS_WITHOUT_PARALLAX) return false;
  const extrapolation = termCount === 2 ? 0 : MAX_EXTRAPOLATION;
  return (
    meters >= Math.min(...markMeters) * (1 - extrapolation) &&
    meters <= Math.max(...markMeters) * (1 + extrapolation)
  );
}

/** The least-squares fit of `terms` to `marks`, evaluated at `meters`, by Gram–Schmidt orthogonalization. */
function evaluateFit(
  marks: readonly SightMark[],
  terms: Term[],
  meters: number,
): number {
  const basis: { atMarks: number[]; atQuery: number }[] = [];
  const project = (vector: number[], onto: number[]): number =>
    computeDotProduct(vector, onto) / computeDotProduct(onto, onto);

  for (const term of terms) {
    let atMarks = marks.map(mark => term(getMeters(mark)));
    let atQuery = term(meters);
    for (const earlier of basis) {
      const weight = project(atMarks, earlier.atMarks);
      atMarks = atMarks.map(
        (value, index) => value - weight * (earlier.atMarks[index] ?? 0),
      );
      atQuery -= weight * earlier.atQuery;
    }
    basis.push({ atMarks, atQuery });
  }
  const readings = marks.map(mark => mark.reading);
  return sumBy(
    basis,
    ({ atMarks, atQuery }) => project(readings, atMarks) * atQuery,
  );
}

/** The saved mark for `target`, or else an estimate; null where `marks` support none. */
export function resolveSightMark(
  marks: readonly SightMark[],
  target: MarkedDistance,
): ResolvedSightMark | null {
  const savedMark = marks.find(mark => isSameDistance(mark, target));
  if (savedMark) return { ...savedMark, isEstimate: false };
  const markMeters = sortByDistance(marks).map(getMeters);
  const terms = TERMS.slice(0, countSeparateDistances(markMeters));
  const meters = getMeters(target);
  if (!canEstimate(markMeters, terms.length, meters)) return null;
  return {
    ...target,
    reading: evaluateFit(marks, terms, meters),
    isEstimate: true,
  };
}

/** A mark for each distance of `stage`, which has several on a walk-up; null unless all have one. */
export function resolveStageSightMarks(
  marks: readonly SightMark[],
  { distance, unit, walkUpDistances }: Stage,
): ResolvedSightMark[] | null {
  if (distance === null) return null;
  const resolvedMarks = Array.from(
    new Set(walkUpDistances ?? [distance]),
    pegDistance => resolveSightMark(marks, { distance: pegDistance, unit }),
  );
  return resolvedMarks.every(mark => mark !== null) ? resolvedMarks : null;
}

/** The saved marks, and estimates for the usual distances in their units, shortest first. */
export function buildSightMarkTable(
  marks: readonly SightMark[],
): ResolvedSightMark[] {
  const unmarkedDistances = DISTANCE_UNITS.filter(unit =>
    marks.some(mark => mark.unit === unit),
  )
    .flatMap(unit =>
      USUAL_DISTANCES[unit].map(distance => ({ distance, unit })),
    )
    .filter(usual => !marks.some(mark => isSameDistance(mark, usual)));
  return sortByDistance([...marks, ...unmarkedDistances])
    .map(target => resolveSightMark(marks, target))
    .filter(mark => mark !== null);
}
