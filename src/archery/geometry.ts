import type { Point } from './session';

export type Shape =
  | { kind: 'circle'; center: Point; radius: number }
  | { kind: 'polygon'; points: Point[] };

export interface Bounds {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

export function createCircle(radius: number, center: Point = ORIGIN): Shape {
  return { kind: 'circle', center, radius };
}

export function createRectangle({ minX, maxX, minY, maxY }: Bounds): Shape {
  return {
    kind: 'polygon',
    points: [
      { x: minX, y: minY },
      { x: maxX, y: minY },
      { x: maxX, y: maxY },
      { x: minX, y: maxY },
    ],
  };
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getBounds(points: Point[]): Bounds {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  return {
    minX: Math.min(...xValues),
    maxX: Math.max(...xValues),
    minY: Math.min(...yValues),
    maxY: Math.max(...yValues),
  };
}

export function getShapeBounds(shapes: Shape[]): Bounds {
  return getBounds(
    shapes.flatMap(shape => {
      if (shape.kind === 'polygon') return shape.points;
      const { center, radius } = shape;
      return [
        { x: center.x - radius, y: center.y - radius },
        { x: center.x + radius, y: center.y + radius },
      ];
    }),
  );
}

export function interpolatePoint(
  from: Point,
  to: Point,
  fraction: number,
): Point {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

/** The edges of a closed polygon, the last one ending at the first point. */
export function getEdges(points: Point[]): [Point, Point][] {
  return points.map((point, index) => [
    point,
    points[(index + 1) % points.length] ?? point,
  ]);
}

function getDistanceToEdge(point: Point, from: Point, to: Point): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return getDistance(point, from);
  const projection =
    ((point.x - from.x) * deltaX + (point.y - from.y) * deltaY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return getDistance(point, interpolatePoint(from, to, fraction));
}

/** Whether a ray from `point` in the +x direction crosses the edge. */
function isEdgeCrossed(point: Point, from: Point, to: Point): boolean {
  const startsAbove = from.y > point.y;
  const endsAbove = to.y > point.y;
  if (startsAbove === endsAbove) return false;
  const fraction = (point.y - from.y) / (to.y - from.y);
  return point.x < interpolatePoint(from, to, fraction).x;
}

/** Distance from `point` to the outline of `shape`; negative inside it. */
export function getSignedDistance(shape: Shape, point: Point): number {
  if (shape.kind === 'circle') {
    return getDistance(shape.center, point) - shape.radius;
  }
  let distance = Infinity;
  let isInside = false;
  for (const [from, to] of getEdges(shape.points)) {
    distance = Math.min(distance, getDistanceToEdge(point, from, to));
    if (isEdgeCrossed(point, from, to)) isInside = !isInside;
  }
  return isInside ? -distance : distance;
}
