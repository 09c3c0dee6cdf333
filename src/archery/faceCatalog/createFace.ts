import type {
  Face,
  PaintColor,
  PaintedShape,
  Ring,
  ScoreKey,
  Zone,
} from '../face';
import { createCircle, getShapeBounds, ORIGIN } from '../geometry';

type Notation = 'points' | 'hitOrMiss' | 'kyudo';
type KeyLabel = Pick<ScoreKey, 'label' | 'labelKey'>;

export type RingSpec = [
  value: number,
  diameterFraction: number,
  color: PaintColor,
];
export type PaintSpec = [diameterFraction: number, color: PaintColor];
export type SpotCenterCm = [x: number, y: number];

/** Diameters are fractions of the nominal size, listed from the center. */
export interface RingPattern {
  rings: RingSpec[];
  xRingFraction?: number;
  /** The printed rings, where they differ from the scoring rings. */
  paint?: PaintSpec[];
  lineRule?: Face['lineRule'];
  notation?: Notation;
  spotCentersCm?: SpotCenterCm[];
  allowsSharedSpot?: boolean;
}

type RequiredFaceField =
  'code' | 'description' | 'outline' | 'radiusCm' | 'zones' | 'drawing';
type DerivedFaceField = 'maxValue' | 'keys' | 'spotBounds';
type FaceSpec = Pick<Face, RequiredFaceField> &
  Partial<Omit<Face, DerivedFaceField>> & { notation?: Notation };

const MISS_LABELS: Record<Notation, KeyLabel> = {
  points: { label: 'M', labelKey: null },
  hitOrMiss: { label: 'Miss', labelKey: 'miss' },
  kyudo: { label: '×', labelKey: null },
};

function getZoneLabel(zone: Zone, notation: Notation): KeyLabel {
  if (notation === 'hitOrMiss') return { label: 'Hit', labelKey: 'hit' };
  if (notation === 'kyudo') return { label: '○', labelKey: null };
  return { label: zone.isX ? 'X' : String(zone.value), labelKey: null };
}

function createKeys(zones: Zone[], notation: Notation): ScoreKey[] {
  return [
    ...zones.map(zone => ({
      ...getZoneLabel(zone, notation),
      value: zone.value,
      isX: zone.isX,
      color: zone.color,
    })),
    { ...MISS_LABELS[notation], value: 0, isX: false, color: 'gray' },
  ];
}

export function createFace({ notation = 'points', ...spec }: FaceSpec): Face {
  return {
    nominalCm: null,
    lineRule: 'touching',
    rings: [],
    xRingRadius: null,
    spots: [ORIGIN],
    isOneArrowPerSpot: false,
    ...spec,
    maxValue: Math.max(...spec.zones.map(zone => zone.value)),
    keys: createKeys(spec.zones, notation),
    spotBounds: getShapeBounds(spec.drawing),
  };
}

function isDark(color: PaintColor): boolean {
  return color === 'black' || color === 'darkBlue';
}

/** Takes discs from the center outwards and returns them in painting order. */
function paintDiscs(discs: Pick<Ring, 'radius' | 'color'>[]): PaintedShape[] {
  return discs
    .map(({ radius, color }, index): PaintedShape => {
      const outerColor = discs[index + 1]?.color ?? color;
      const line = isDark(color) && isDark(outerColor) ? 'white' : 'black';
      return { ...createCircle(radius), fill: color, line };
    })
    .reverse();
}

function createRingZone({ value, radius, color }: Ring, isX: boolean): Zone {
  return { value, isX, color, shapes: [createCircle(radius)] };
}

export function createRingFace(
  code: string,
  description: Face['description'],
  nominalCm: number,
  pattern: RingPattern,
): Face {
  const { xRingFraction, spotCentersCm = [[0, 0]] } = pattern;
  const outerFraction = Math.max(
    ...pattern.rings.map(([, fraction]) => fraction),
  );
  const radiusCm = (nominalCm * outerFraction) / 2;
  const rings = pattern.rings.map(([value, fraction, color]) => ({
    value,
    radius: fraction / outerFraction,
    color,
  }));
  const xRingRadius = xRingFraction ? xRingFraction / outerFraction : null;
  const [innerRing] = rings;
  const xRings =
    innerRing && xRingRadius ? [{ ...innerRing, radius: xRingRadius }] : [];
  const printedDiscs = pattern.paint?.map(([fraction, color]) => ({
    radius: fraction / outerFraction,
    color,
  }));

  return createFace({
    code,
    description,
    outline: 'circle',
    nominalCm,
    radiusCm,
    lineRule: pattern.lineRule ?? 'touching',
    notation: pattern.notation,
    rings,
    xRingRadius,
    zones: [
      ...xRings.map(ring => createRingZone(ring, true)),
      ...rings.map(ring => createRingZone(ring, false)),
    ],
    spots: spotCentersCm.map(([x, y]) => ({
      x: x / radiusCm,
      y: y / radiusCm,
    })),
    isOneArrowPerSpot: spotCentersCm.length > 1 && !pattern.allowsSharedSpot,
    drawing: paintDiscs(printedDiscs ?? [...xRings, ...rings]),
  });
}
