import type { Bounds, Shape } from './geometry';
import type { ArrowScore, Point } from './session';

/** Color names that the theme maps to values. `gray` is the color of a miss. */
export type PaintColor =
  | 'gold'
  | 'red'
  | 'lightBlue'
  | 'darkBlue'
  | 'black'
  | 'white'
  | 'tan'
  | 'brown'
  | 'gray';

export type FaceFamily =
  | 'wa'
  | 'fiveZone'
  | 'worcester'
  | 'vegas'
  | 'lancaster'
  | 'nfaaIndoor'
  | 'ifaaIndoor'
  | 'waField'
  | 'nfaaField'
  | 'nfaaHunter'
  | 'ifaaField'
  | 'ifaaHunter'
  | 'aaField'
  | 'wa3d'
  | 'ibo3d'
  | 'asa3d'
  | 'puta'
  | 'kyudoKasumi'
  | 'kyudoHoshi'
  | 'kyudoPoints'
  | 'gukgung';

export type FaceVariant =
  | 'sixRing'
  | 'singleSpot'
  | 'threeSpot'
  | 'fiveSpot'
  | 'compound'
  | 'expert'
  | 'eleven';

/** The translatable parts of a name such as "WA 40 cm, three-spot, compound". */
export interface FaceDescription {
  family: FaceFamily;
  /** Null where the family's name needs no size. */
  sizeCm: number | null;
  variants: FaceVariant[];
}

/**
 * - `touching`: a shaft that touches a zone's line scores that zone.
 * - `cutting`: the shaft must pass the line and reach into the zone.
 * - `center`: hit or miss by the shaft's center, with no shaft allowance.
 */
export type LineRule = 'touching' | 'cutting' | 'center';

export interface Zone extends ArrowScore {
  color: PaintColor;
  /** The zone is the union of these shapes, less the zones before it. */
  shapes: Shape[];
}

export interface Ring {
  value: number;
  /** Outer radius in face units. */
  radius: number;
  color: PaintColor;
}

export interface ScoreKey extends ArrowScore {
  /** Language-neutral, except where `labelKey` is set. */
  label: string;
  /** Set where `label` is an English word, which screens must translate. */
  labelKey: 'hit' | 'miss' | null;
  color: PaintColor;
}

export type PaintedShape = Shape & {
  fill: PaintColor;
  line: PaintColor | null;
};

/** Lengths are in face units (see `Point`) unless their name gives a unit. */
export interface Face {
  code: string;
  description: FaceDescription;
  outline: 'circle' | 'animal' | 'pear' | 'rectangle';
  /** The size that names a round face: 80 for the 48 cm wide six-ring face. */
  nominalCm: number | null;
  /** Centimeters in one face unit. On an animal it is only the diagram's scale. */
  radiusCm: number;
  lineRule: LineRule;
  /** Highest score first, X included. A mark takes the first zone that it reaches. */
  zones: Zone[];
  /** Concentric scoring rings from the center, X excluded; empty unless the outline is a circle. */
  rings: Ring[];
  xRingRadius: number | null;
  maxValue: number;
  /** Spot centers on the sheet; a single-spot face has one, at the origin. */
  spots: Point[];
  /** Of several arrows in one spot, only the lowest scores. */
  isOneArrowPerSpot: boolean;
  /** Highest score first; the last key is the miss. */
  keys: ScoreKey[];
  /** One spot, in painting order. */
  drawing: PaintedShape[];
  /** Extent of `drawing`. The origin is the aiming point, which is off-center on a pear or animal. */
  spotBounds: Bounds;
}
