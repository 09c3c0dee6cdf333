import type { Point } from '../archery/session';
import type { Size } from '../services/scan';

/** The expected number of objects in each cell, row by row. */
export interface DensityMap extends Size {
  values: Float32Array;
}

/** In cells; the center of the first cell is (0.5, 0.5). */
export interface Peak extends Point {
  /** The expected number of objects at this peak. */
  mass: number;
}

/** A peak with enough mass has a cell with at least this share of it. */
const MIN_CELL_SHARE = 0.1;

function listWindowCells(
  { width, height }: Size,
  centerIndex: number,
  radius: number,
): number[] {
  const centerColumn = centerIndex % width;
  const centerRow = Math.floor(centerIndex / width);
  const reach = Math.floor(radius);
  const indices: number[] = [];
  for (let row = centerRow - reach; row <= centerRow + reach; row++) {
    for (
      let column = centerColumn - reach;
      column <= centerColumn + reach;
      column++
    ) {
      const isInMap = row >= 0 && row < height && column >= 0 && column < width;
      if (
        isInMap &&
        Math.hypot(row - centerRow, column - centerColumn) <= radius
      ) {
        indices.push(row * width + column);
      }
    }
  }
  return indices;
}

/**
 * Groups density into peaks, largest first. The densest cell takes everything
 * within `radius` cells, then the densest remaining cell does, and so on.
 */
export function findPeaks(
  map: DensityMap,
  radius: number,
  minMass: number,
): Peak[] {
  const remaining = map.values.slice();
  const readCell = (index: number): number => remaining[index] ?? 0;
  const minCellValue = minMass * MIN_CELL_SHARE;
  const seedIndices: number[] = [];
  for (let index = 0; index < remaining.length; index++) {
    if ((remaining[index] ?? 0) >= minCellValue) seedIndices.push(index);
  }
  seedIndices.sort((first, second) => readCell(second) - readCell(first));

  const peaks: Peak[] = [];
  for (const seedIndex of seedIndices) {
    if (readCell(seedIndex) === 0) continue;
    let mass = 0;
    let columnSum = 0;
    let rowSum = 0;
    for (const index of listWindowCells(map, seedIndex, radius)) {
      mass += readCell(index);
      columnSum += readCell(index) * (index % map.width);
      rowSum += readCell(index) * Math.floor(index / map.width);
      remaining[index] = 0;
    }
    if (mass >= minMass) {
      peaks.push({ x: columnSum / mass + 0.5, y: rowSum / mass + 0.5, mass });
    }
  }
  return peaks.sort((first, second) => second.mass - first.mass);
}
