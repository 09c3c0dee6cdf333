import type { AgeGroup, Gender, TableBowstyle } from './category';

// Archery GB's target classifications, edition 2026.1. The figures are from archeryutils 3.0.0 (MIT, Jack Atkinson).

/** Best first. */
export const CLASS_CODES = {
  outdoor: ['EMB', 'GMB', 'MB', 'B1', 'B2', 'B3', 'A1', 'A2', 'A3'],
  indoor: ['I-GMB', 'I-MB', 'I-B1', 'I-B2', 'I-B3', 'I-A1', 'I-A2', 'I-A3'],
} as const;
export type ClassSetting = keyof typeof CLASS_CODES;
export type ClassCode = (typeof CLASS_CODES)[ClassSetting][number];

/** The index of Master Bowman in `CLASS_CODES`. */
export const MASTER_BOWMAN_INDEX: Record<ClassSetting, number> = {
  outdoor: 2,
  indoor: 1,
};

/** In handicap points. `datum` is the handicap of an adult open Master Bowman. */
interface HandicapSteps {
  datum: number;
  classStep: number;
  genderStep: number;
  ageStep: number;
}

export const HANDICAP_STEPS: Record<
  ClassSetting,
  Record<TableBowstyle, HandicapSteps>
> = {
  outdoor: {
    recurve: { datum: 30, classStep: 7, genderStep: 5, ageStep: 6.5 },
    compound: { datum: 15, classStep: 6, genderStep: 4, ageStep: 6 },
    barebow: { datum: 47, classStep: 5.5, genderStep: 5.5, ageStep: 5.5 },
    longbow: { datum: 65, classStep: 6, genderStep: 7, ageStep: 6 },
  },
  indoor: {
    recurve: { datum: 28, classStep: 7.5, genderStep: 5, ageStep: 6.5 },
    compound: { datum: 11, classStep: 8, genderStep: 4, ageStep: 6 },
    barebow: { datum: 42, classStep: 6, genderStep: 5.5, ageStep: 5.5 },
    longbow: { datum: 61, classStep: 6.5, genderStep: 7, ageStep: 6 },
  },
};

export const AGE_STEP_COUNTS: Record<AgeGroup, number> = {
  adult: 0,
  '50+': 1,
  U21: 1,
  U18: 2,
  U16: 3,
  U15: 4,
  U14: 5,
  U12: 6,
};

/** The longest distance that a round needs for each outdoor class, in the round's own unit. */
export const MIN_DISTANCES: Record<Gender, Record<AgeGroup, number[]>> = {
  open: {
    adult: [90, 90, 90, 90, 70, 60, 50, 40, 30],
    '50+': [70, 70, 70, 70, 60, 50, 40, 30, 20],
    U21: [90, 90, 90, 90, 70, 60, 50, 40, 30],
    U18: [70, 70, 70, 70, 60, 50, 40, 30, 20],
    U16: [60, 60, 60, 60, 50, 40, 30, 20, 15],
    U15: [50, 50, 50, 50, 50, 40, 30, 20, 15],
    U14: [40, 40, 40, 40, 40, 30, 20, 15, 15],
    U12: [30, 30, 30, 30, 30, 20, 15, 15, 15],
  },
  female: {
    adult: [70, 70, 70, 70, 70, 60, 50, 40, 30],
    '50+': [60, 60, 60, 60, 60, 50, 40, 30, 20],
    U21: [70, 70, 70, 70, 70, 60, 50, 40, 30],
    U18: [60, 60, 60, 60, 60, 50, 40, 30, 20],
    U16: [50, 50, 50, 50, 50, 40, 30, 20, 15],
    U15: [50, 50, 50, 50, 50, 40, 30, 20, 15],
    U14: [40, 40, 40, 40, 40, 30, 20, 15, 15],
    U12: [30, 30, 30, 30, 30, 20, 15, 15, 15],
  },
};
