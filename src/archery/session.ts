export const BOW_TYPES = [
  'recurve',
  'compound',
  'barebow',
  'traditional',
] as const;
export type BowType = (typeof BOW_TYPES)[number];

export const DISTANCE_UNITS = ['m', 'yd'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const ARROW_SOURCES = ['tap', 'keypad', 'voice', 'scan'] as const;
export type ArrowSource = (typeof ARROW_SOURCES)[number];

/** How a session came to exist. Limits, rankings and statistics depend on it. */
export const SESSION_ORIGINS = [
  'scored',
  'competition',
  'guest',
  'import',
  'paper',
] as const;
export type SessionOrigin = (typeof SESSION_ORIGINS)[number];

/** The most ends that a session holds, sighters included. */
export const MAX_END_COUNT = 300;

/** x grows right and y grows up; 1 is the spot's outer scoring radius. */
export interface Point {
  x: number;
  y: number;
}

export interface ArrowScore {
  /** 0 is a miss. */
  value: number;
  isX: boolean;
}

export interface Arrow extends ArrowScore {
  /** Face coordinates from the spot's center; null without a position. */
  x: number | null;
  y: number | null;
  /** Spot index of a positioned arrow on a multi-spot face; otherwise null. */
  spot: number | null;
  source: ArrowSource;
}

export interface End {
  /** On a course, consecutive ends refer to stages in any order. */
  stageIndex: number;
  isSighter: boolean;
  confirmed: boolean;
  /** In entry order. */
  arrows: Arrow[];
  /** The archer moved the sight or the aiming point after this end. */
  isSightMovedAfter?: boolean;
}

export interface Stage {
  faceCode: string;
  /** Null when the distance is unmarked or unknown. */
  distance: number | null;
  unit: DistanceUnit;
  arrowsPerEnd: number;
  plannedEnds: number;
  /** One distance for each arrow of an end, on a walk-up target. */
  walkUpDistances?: number[];
}

/** A result recorded without its arrows. A null count is unknown, not zero. */
export interface DeclaredScore {
  total: number;
  hitCount: number | null;
  goldCount: number | null;
  xCount: number | null;
}

export interface Guest {
  name: string;
  hostSessionId: string;
}

export interface Session {
  id: string;
  origin: SessionOrigin;
  bowType: BowType;
  bowSetupId: string | null;
  /** Shaft diameter that positions were scored with; null scores a point. */
  shaftMm: number | null;
  roundCode: string | null;
  /** Name of an imported round that matches no round code. */
  title: string | null;
  /** Empty only for a declared score without a round code. */
  stages: Stage[];
  ends: End[];
  declaredScore: DeclaredScore | null;
  guest: Guest | null;
  notes: string;
  /** The archer's local date (YYYY-MM-DD) on which the arrows were shot. */
  shotDate: string;
  /** ISO timestamp of the session's creation, which a past `shotDate` does not move. */
  startedAt: string;
  finishedAt: string | null;
}
