import type { Face } from '../face';
import { createCircle, createRectangle, ORIGIN, type Shape } from '../geometry';
import type { Point } from '../session';
import { createFace } from './createFace';

const ARC_SEGMENT_COUNT = 32;

/** Angles are in radians, counterclockwise from the +x axis. */
function sampleArc(
  center: Point,
  radius: number,
  startAngle: number,
  endAngle: number,
): Point[] {
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle =
      startAngle + ((endAngle - startAngle) * index) / ARC_SEGMENT_COUNT;
    return {
      x: center.x + radius * Math.cos(angle),
      y: center.y + radius * Math.sin(angle),
    };
  });
}

/** A body at the origin and a head above it, joined on each side by an arc tangent to both. */
function createPear(
  bodyRadius: number,
  headRadius: number,
  headY: number,
  neckRadius: number,
): Shape {
  const bodyToNeck = bodyRadius + neckRadius;
  const headToNeck = headRadius + neckRadius;
  const neckY = (bodyToNeck ** 2 - headToNeck ** 2 + headY ** 2) / (2 * headY);
  const neckX = Math.sqrt(bodyToNeck ** 2 - neckY ** 2);
  const bodyAngle = Math.atan2(neckY, neckX);
  const headAngle = Math.atan2(neckY - headY, neckX);
  const rightSide = [
    ...sampleArc(ORIGIN, bodyRadius, -Math.PI / 2, bodyAngle),
    ...sampleArc(
      { x: neckX, y: neckY },
      neckRadius,
      bodyAngle + Math.PI,
      headAngle + Math.PI,
    ),
    ...sampleArc({ x: 0, y: headY }, headRadius, headAngle, Math.PI / 2),
  ];
  const leftSide = rightSide.map(({ x, y }) => ({ x: -x, y })).reverse();
  return { kind: 'polygon', points: [...rightSide, ...leftSide] };
}

/** 120 cm high and 90 cm wide; the origin is the center of the body. */
function createPuta(): Face {
  const radiusCm = 60;
  const bodyRadius = 45 / radiusCm;
  const headRadius = 20 / radiusCm;
  const headCenter = { x: 0, y: 55 / radiusCm };
  const pear = createPear(bodyRadius, headRadius, headCenter.y, 12 / radiusCm);
  // The polygon's chords lie inside the true circles, so the circles score too.
  const shapes = [
    createCircle(bodyRadius),
    createCircle(headRadius, headCenter),
    pear,
  ];
  return createFace({
    code: 'puta',
    description: { family: 'puta', sizeCm: null, variants: [] },
    outline: 'pear',
    radiusCm,
    notation: 'hitOrMiss',
    zones: [{ value: 1, isX: false, color: 'tan', shapes }],
    drawing: [
      { ...pear, fill: 'tan', line: 'black' },
      { ...createCircle(0.3), fill: 'brown', line: null },
      { ...createCircle(0.22), fill: 'white', line: null },
      { ...createCircle(0.14), fill: 'red', line: null },
      { ...createCircle(0.14, headCenter), fill: 'brown', line: null },
      { ...createCircle(0.07, headCenter), fill: 'white', line: null },
    ],
  });
}

/** 266.7 cm high and 200 cm wide. */
function createGukgungBoard(): Face {
  const radiusCm = 266.7 / 2;
  const halfWidth = 100 / radiusCm;
  const board = createRectangle({
    minX: -halfWidth,
    maxX: halfWidth,
    minY: -1,
    maxY: 1,
  });
  const bar = createRectangle({
    minX: -0.6,
    maxX: 0.6,
    minY: 0.55,
    maxY: 0.85,
  });
  const square = createRectangle({
    minX: -0.6,
    maxX: 0.6,
    minY: -0.85,
    maxY: 0.35,
  });
  const disc = createCircle(50 / radiusCm, { x: 0, y: -0.25 });
  return createFace({
    code: 'gukgung',
    description: { family: 'gukgung', sizeCm: null, variants: [] },
    outline: 'rectangle',
    radiusCm,
    lineRule: 'center',
    notation: 'hitOrMiss',
    zones: [{ value: 1, isX: false, color: 'red', shapes: [board] }],
    drawing: [
      { ...board, fill: 'white', line: 'black' },
      { ...bar, fill: 'black', line: null },
      { ...square, fill: 'black', line: null },
      { ...disc, fill: 'red', line: null },
    ],
  });
}

export const BOARD_FACES: Face[] = [createPuta(), createGukgungBoard()];
