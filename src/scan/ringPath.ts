import type { Face } from '../archery/face';
import type { Shape } from '../archery/geometry';
import type { Point } from '../archery/session';
import { convertToPhotoPixel, type SpotFit } from './spotFit';

const CIRCLE_VERTEX_COUNT = 96;

function listVertices(shape: Shape): Point[] {
  if (shape.kind === 'polygon') return shape.points;
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return {
      x: shape.center.x + shape.radius * Math.cos(angle),
      y: shape.center.y + shape.radius * Math.sin(angle),
    };
  });
}

/** The scoring lines of every fitted spot, as closed polygons in photo pixels. */
export function listRingOutlines(face: Face, fits: SpotFit[]): Point[][] {
  const outlines = face.zones.flatMap(zone => zone.shapes.map(listVertices));
  return fits.flatMap(fit =>
    outlines.map(vertices =>
      vertices.map(vertex => convertToPhotoPixel(fit, vertex)),
    ),
  );
}

/** The same lines as SVG path data. */
export function createRingPath(face: Face, fits: SpotFit[]): string {
  const formatPixel = ({ x, y }: Point): string =>
    `${x.toFixed(1)} ${y.toFixed(1)}`;
  return listRingOutlines(face, fits)
    .map(pixels => `M${pixels.map(formatPixel).join('L')}Z`)
    .join('');
}
