import type { BowType, Stage } from './session';

export type RoundBody =
  | 'WA'
  | 'AGB'
  | 'IFAA'
  | 'NFAA'
  | 'AA'
  | 'USA'
  | 'NASP'
  | 'ASA'
  | 'IBO'
  | 'ANKF'
  | 'Korean traditional'
  | 'other';

export const ROUND_SETTINGS = ['outdoor', 'indoor', 'field'] as const;
export type RoundSetting = (typeof ROUND_SETTINGS)[number];

export interface RoundStage extends Stage {
  /** The distance that handicaps assume for an unmarked target. */
  standInDistance?: number;
  /** Another end length in which the same arrows may be shot. */
  alternativeArrowsPerEnd?: number;
}

export interface Round {
  code: string;
  name: string;
  body: RoundBody;
  setting: RoundSetting;
  /** On a course each stage is a kind of target, and each end is one target. */
  isCourse: boolean;
  /** For a session's stages, use `getRoundStages`. */
  stages: RoundStage[];
  /** The bows for which detection offers this round. Any bow may choose it as a preset. */
  bowTypes: readonly BowType[];
  /** The code to rank and classify under: `code`, unless this is another round's event on a smaller face. */
  eventCode: string;
  hasHandicap: boolean;
}
