import type { Face, FaceFamily, PaintColor, PaintedShape, Zone } from '../face';
import {
  createCircle,
  getEdges,
  interpolatePoint,
  type Shape,
} from '../geometry';
import type { Point } from '../session';
import { createFace } from './createFace';

/** Hundredths of a face unit from the center of the 10 ring. */
type ControlPoint = [x: number, y: number];

const DIAGRAM_RADIUS_CM = 50;
/** 12.7 cm across, as on a medium deer. */
const TEN_RING_RADIUS = 6.35 / DIAGRAM_RADIUS_CM;
const BONUS_RING_RADIUS = TEN_RING_RADIUS / 4;

/** One iteration of Chaikin's corner cutting. */
function smoothCorners(points: Point[]): Point[] {
  return getEdges(points).flatMap(([from, to]) => [
    interpolatePoint(from, to, 0.25),
    interpolatePoint(from, to, 0.75),
  ]);
}

/** A smooth closed outline. A repeated control point stays a sharp corner. */
function createOutline(controlPoints: ControlPoint[]): Shape {
  const points = controlPoints.map(([x, y]) => ({ x: x / 100, y: y / 100 }));
  return { kind: 'polygon', points: smoothCorners(smoothCorners(points)) };
}

// prettier-ignore
const BODY = createOutline([
  // Nose, ear and neck
  [85, 57], [85, 57], [84, 61], [73, 67], [65, 74], [55, 75], [48, 80],
  [35, 83], [35, 83], [39, 74], [47, 69], [42, 57], [33, 43], [20, 34],
  // Back and tail
  [6, 33], [-15, 30], [-40, 29], [-65, 33], [-85, 32], [-100, 24], [-111, 14],
  [-115, -5], [-115, -5], [-108, -1], [-104, 8],
  // Near hind leg
  [-104, -8], [-100, -26], [-101, -42], [-109, -54], [-106, -62], [-104, -80],
  [-104, -93], [-104, -93], [-97, -93], [-97, -93], [-98, -78], [-97, -60],
  [-88, -47], [-74, -35], [-66, -22],
  // Belly and near foreleg
  [-52, -27], [-30, -32], [-8, -32], [2, -31], [5, -46], [9, -62], [10, -78],
  [10, -93], [10, -93], [17, -93], [17, -93], [16, -78], [19, -62], [20, -46],
  // Chest and jaw
  [24, -29], [35, -18], [43, 0], [51, 20], [57, 36], [62, 48], [72, 51], [83, 52],
]);
// prettier-ignore
const FAR_HIND_LEG = createOutline([
  [-88, -20], [-80, -44], [-85, -56], [-80, -64], [-76, -80], [-74, -93],
  [-74, -93], [-67, -93], [-67, -93], [-70, -78], [-73, -60], [-65, -44], [-54, -16],
]);
// prettier-ignore
const FAR_FORELEG = createOutline([
  [-14, -20], [-11, -46], [-11, -62], [-13, -78], [-15, -93], [-15, -93],
  [-8, -93], [-8, -93], [-7, -78], [-2, -62], [2, -46], [10, -20],
]);
// prettier-ignore
const ANTLER = createOutline([
  [57, 72], [51, 81], [49, 90], [51, 99], [51, 99], [53, 89], [58, 89],
  [60, 100], [60, 100], [63, 90], [68, 90], [71, 99], [71, 99], [73, 90],
  [82, 93], [82, 93], [75, 85], [64, 86], [55, 84], [63, 72],
]);
// prettier-ignore
const VITALS = createOutline([
  [-35, 3], [-28, 18], [-6, 23], [15, 19], [24, 2], [20, -17], [2, -24], [-21, -17],
]);
// prettier-ignore
const HOOVES = [-104, -74, -15, 10].map(x => createOutline([
  [x, -93], [x, -93], [x + 7, -93], [x + 7, -93],
  [x + 11, -100], [x + 11, -100], [x, -100], [x, -100],
]));

const CENTER_RING = [createCircle(BONUS_RING_RADIUS)];
const LOW_AND_HIGH_RINGS = [
  createCircle(BONUS_RING_RADIUS, { x: 0.05, y: -0.08 }),
  createCircle(BONUS_RING_RADIUS, { x: -0.05, y: 0.08 }),
];

function paintShapes(shapes: Shape[], fill: PaintColor): PaintedShape[] {
  return shapes.map(shape => ({ ...shape, fill, line: 'black' }));
}

function createAnimalFace(
  code: string,
  family: FaceFamily,
  bonusValue: number,
  bonusRings: Shape[],
): Face {
  const zones: Zone[] = [
    { value: bonusValue, isX: false, color: 'gold', shapes: bonusRings },
    {
      value: 10,
      isX: false,
      color: 'white',
      shapes: [createCircle(TEN_RING_RADIUS)],
    },
    { value: 8, isX: false, color: 'tan', shapes: [VITALS] },
    {
      value: 5,
      isX: false,
      color: 'brown',
      shapes: [FAR_HIND_LEG, FAR_FORELEG, BODY],
    },
  ];
  return createFace({
    code,
    description: { family, sizeCm: null, variants: [] },
    outline: 'animal',
    radiusCm: DIAGRAM_RADIUS_CM,
    zones,
    drawing: [
      // Horn and hoof are misses.
      ...paintShapes([ANTLER, ...HOOVES], 'gray'),
      ...[...zones]
        .reverse()
        .flatMap(zone => paintShapes(zone.shapes, zone.color)),
    ],
  });
}

export const ANIMAL_FACES: Face[] = [
  createAnimalFace('wa_3d', 'wa3d', 11, CENTER_RING),
  createAnimalFace('ibo_3d', 'ibo3d', 11, CENTER_RING),
  createAnimalFace('asa_3d', 'asa3d', 12, LOW_AND_HIGH_RINGS),
];
