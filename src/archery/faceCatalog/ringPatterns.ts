import type { PaintColor } from '../face';
import type {
  PaintSpec,
  RingPattern,
  RingSpec,
  SpotCenterCm,
} from './createFace';

const WA_COLORS: PaintColor[] = ['gold', 'red', 'lightBlue', 'black', 'white'];

/** Rings of equal width, one for each color, whose values fall by `valueStep`. */
function createEqualRings(
  topValue: number,
  colors: PaintColor[],
  valueStep = 1,
): RingSpec[] {
  return colors.map((color, index) => [
    topValue - index * valueStep,
    (index + 1) / colors.length,
    color,
  ]);
}

function createFiveRings(center: PaintColor, outer: PaintColor): RingSpec[] {
  return createEqualRings(5, [center, outer, outer, outer, outer]);
}

const TEN_RINGS = createEqualRings(
  10,
  WA_COLORS.flatMap(color => [color, color]),
);

export const TEN_ZONE: RingPattern = { rings: TEN_RINGS, xRingFraction: 0.05 };
export const INNER_TEN: RingPattern = {
  rings: [[10, 0.05, 'gold'], ...TEN_RINGS.slice(1)],
};
export const ELEVEN_ZONE: RingPattern = {
  rings: [[11, 0.05, 'gold'], ...TEN_RINGS],
};
export const FIVE_ZONE: RingPattern = {
  rings: createEqualRings(9, WA_COLORS, 2),
};
export const WORCESTER: RingPattern = {
  rings: createFiveRings('white', 'black'),
};
export const BLUE_FACE: RingPattern = {
  rings: createFiveRings('white', 'darkBlue'),
  xRingFraction: 0.1,
};
/** A printed line splits the blue; both halves score 4. */
export const BLUE_FIVE_SPOT: RingPattern = {
  ...trimRings(BLUE_FACE, 4),
  paint: [
    [0.1, 'white'],
    [0.2, 'white'],
    [0.3, 'darkBlue'],
    [0.4, 'darkBlue'],
  ],
  spotCentersCm: arrangeFiveSpots(12),
};
export const AA_FIELD: RingPattern = {
  rings: createFiveRings('gold', 'black'),
};
export const WA_FIELD: RingPattern = {
  rings: [[6, 0.1, 'gold'], ...AA_FIELD.rings],
};
export const FIELD: RingPattern = {
  rings: [
    [5, 0.2, 'black'],
    [4, 0.6, 'white'],
    [3, 1, 'black'],
  ],
  xRingFraction: 0.1,
};
export const HUNTER: RingPattern = {
  rings: [
    [5, 0.2, 'white'],
    [4, 0.6, 'black'],
    [3, 1, 'black'],
  ],
  xRingFraction: 0.1,
};
export const EXPERT: RingPattern = {
  rings: createEqualRings(5, ['black', 'white', 'white', 'black', 'black']),
  xRingFraction: 0.1,
};
export const KYUDO_POINTS: RingPattern = {
  rings: [
    [10, 0.2, 'gold'],
    [9, 0.4, 'red'],
    [7, 0.6, 'lightBlue'],
    [5, 0.8, 'black'],
    [3, 1, 'white'],
  ],
};

export const TRIANGLE_SPOTS: SpotCenterCm[] = [
  [-11, -6.35],
  [0, 12.7],
  [11, -6.35],
];

export function arrangeColumnSpots(spacingCm: number): SpotCenterCm[] {
  return [
    [0, spacingCm],
    [0, 0],
    [0, -spacingCm],
  ];
}

export function arrangeFiveSpots(offsetCm: number): SpotCenterCm[] {
  return [
    [-offsetCm, offsetCm],
    [offsetCm, offsetCm],
    [0, 0],
    [-offsetCm, -offsetCm],
    [offsetCm, -offsetCm],
  ];
}

/** Removes the rings below `lowestValue`; the others keep their real size. */
export function trimRings(
  pattern: RingPattern,
  lowestValue: number,
): RingPattern {
  return {
    ...pattern,
    rings: pattern.rings.filter(([value]) => value >= lowestValue),
  };
}

export function applyCuttingRule(pattern: RingPattern): RingPattern {
  return { ...pattern, lineRule: 'cutting' };
}

/** A hit-or-miss kyudo target, whose alternating rings carry no score. */
export function createMatoPattern(
  centerColor: 'black' | 'white',
  paintDiametersCm: number[],
): RingPattern {
  const sizeCm = Math.max(...paintDiametersCm);
  const otherColor = centerColor === 'black' ? 'white' : 'black';
  return {
    rings: [[1, 1, 'white']],
    paint: paintDiametersCm.map((diameterCm, index): PaintSpec => [
      diameterCm / sizeCm,
      index % 2 === 0 ? centerColor : otherColor,
    ]),
    lineRule: 'center',
    notation: 'kyudo',
  };
}
