import type { BowType, DistanceUnit } from './session';
import { convertToMeters } from './stages';

export interface MarkedDistance {
  distance: number;
  unit: DistanceUnit;
}

export interface SightMark extends MarkedDistance {
  /** The reading on the sight's own scale, or a barebow archer's crawl. */
  reading: number;
}

/** A bow with its arrows. */
export interface BowSetupDetails {
  name: string;
  bowType: BowType;
  shaftMm: number | null;
  eyeToSightCm: number | null;
}

export interface BowSetup extends BowSetupDetails {
  id: string;
  /** At most one for each distance, shortest first. */
  sightMarks: SightMark[];
}

export function hasSight(bowType: BowType): bowType is 'recurve' | 'compound' {
  return bowType === 'recurve' || bowType === 'compound';
}

export function isSameDistance(
  first: MarkedDistance,
  second: MarkedDistance,
): boolean {
  return first.distance === second.distance && first.unit === second.unit;
}

export function getMeters({ distance, unit }: MarkedDistance): number {
  return convertToMeters(distance, unit);
}

export function sortByDistance<Item extends MarkedDistance>(
  items: readonly Item[],
): Item[] {
  return [...items].sort(
    (first, second) => getMeters(first) - getMeters(second),
  );
}
