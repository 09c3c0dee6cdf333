import { getDistance } from '../../src/archery/geometry';
import type { ScannedArrow } from '../../src/scan/scanPhoto';
import type { LabeledArrow } from './labels';

export const MATCH_DISTANCE_PX = 5;

export interface ArrowMatch {
  arrow: ScannedArrow;
  label: LabeledArrow;
}

/** Pairs arrows with labels one to one, nearest first. */
export function matchArrows(
  arrows: ScannedArrow[],
  labels: LabeledArrow[],
): ArrowMatch[] {
  const pairs = arrows
    .flatMap(arrow =>
      labels.map(label => ({
        arrow,
        label,
        distance: getDistance(arrow.pixel, label),
      })),
    )
    .filter(pair => pair.distance <= MATCH_DISTANCE_PX)
    .sort((first, second) => first.distance - second.distance);
  const matches: ArrowMatch[] = [];
  for (const pair of pairs) {
    if (
      matches.every(
        ({ arrow, label }) => arrow !== pair.arrow && label !== pair.label,
      )
    ) {
      matches.push(pair);
    }
  }
  return matches;
}
