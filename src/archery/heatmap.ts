import type { Face } from './face';
import type { Bounds } from './geometry';
import { computeMeanRadius } from './groups';
import type { Point } from './session';

/** In face units. The lower limit keeps some rings around a tight group. */
const HALF_SIDE_RANGE = { min: 0.3, max: 1.1 };
const MARGIN_FACTOR = 1.1;
/** The kernel's standard deviation, as a fraction of the group's mean radius. */
const BANDWIDTH_FRACTION = 0.28;
const MIN_BANDWIDTH_CELLS = 1.5;

/** The square that a heatmap shows: a round face is zoomed to its arrows, and any other is whole. */
export function getHeatmapBounds(face: Face, points: readonly Point[]): Bounds {
  const { minX, maxX, minY, maxY } = face.spotBounds;
  const extent = points.reduce(
    (max, { x, y }) => Math.max(max, Math.abs(x), Math.abs(y)),
    0,
  );
  const halfSide =
    face.outline === 'circle'
      ? Math.min(
          Math.max(extent * MARGIN_FACTOR, HALF_SIDE_RANGE.min),
          HALF_SIDE_RANGE.max,
        )
      : (Math.max(maxX - minX, maxY - minY) / 2) * MARGIN_FACTOR;
  const centerX = (minX + maxX) / 2;
  const centerY = (minY + maxY) / 2;
  return {
    minX: centerX - halfSide,
    maxX: centerX + halfSide,
    minY: centerY - halfSide,
    maxY: centerY + halfSide,
  };
}

/** A Gaussian kernel density on a square grid, row by row from the top, scaled so that its peak is 1. */
export function computeDensityGrid(
  points: readonly Point[],
  bounds: Bounds,
  cellsPerSide: number,
): Float32Array {
  const cellSize = (bounds.maxX - bounds.minX) / cellsPerSide;
  const bandwidthCells = Math.max(
    (BANDWIDTH_FRACTION * (computeMeanRadius(points) ?? 0)) / cellSize,
    MIN_BANDWIDTH_CELLS,
  );
  const listKernelWeights = (offset: number): number[] =>
    Array.from({ length: cellsPerSide }, (_, cell) =>
      Math.exp(-(((cell + 0.5 - offset / cellSize) / bandwidthCells) ** 2) / 2),
    );

  const grid = new Float32Array(cellsPerSide ** 2);
  for (const { x, y } of points) {
    const columnWeights = listKernelWeights(x - bounds.minX);
    let index = 0;
    for (const rowWeight of listKernelWeights(bounds.maxY - y)) {
      for (const columnWeight of columnWeights) {
        grid[index] = (grid[index] ?? 0) + rowWeight * columnWeight;
        index++;
      }
    }
  }
  // The lower limit keeps arrows outside `bounds` from being scaled up to a peak at its edge.
  const peak = grid.reduce((max, density) => Math.max(max, density), 0.5);
  return grid.map(density => density / peak);
}
