import {
  AGE_GROUPS,
  type AgeGroup,
  type Category,
  type Gender,
  type TableBowstyle,
} from './category';
import { MIN_DISTANCES } from './classificationTables';
import type { Round } from './round';
import { roundByCode } from './rounds';

// The lists are from archeryutils 3.0.0 (MIT, Jack Atkinson).
const CLASSIFIED_ROUND_CODES = new Set(
  `
  york hereford bristol_i bristol_ii bristol_iii bristol_iv bristol_v
  st_george albion windsor windsor_50 windsor_40 windsor_30 new_western
  long_western western western_50 western_40 western_30 american st_nicholas
  new_national long_national national national_50 national_40 national_30
  new_warwick long_warwick warwick warwick_50 warwick_40 warwick_30 metric_i
  metric_ii metric_iii metric_iv metric_v long_metric_90 long_metric_70
  long_metric_i long_metric_ii long_metric_iii long_metric_iv long_metric_v
  short_metric short_metric_i short_metric_ii short_metric_iii short_metric_iv
  short_metric_v metric_122_50 metric_122_40 metric_122_30 metric_80_50
  metric_80_40 metric_80_30 agb900_70 agb900_60 agb900_50 agb900_40 agb900_30
  wa1440_90 wa1440_70 wa1440_60 wa1440_90_small wa1440_70_small
  wa1440_60_small wa720_70 wa720_60 wa720_40 wa720_50_c wa720_40_c wa720_50_b
  wa720_30_b wa900 bray_i bray_i_compound bray_i_triple bray_i_compound_triple
  bray_ii bray_ii_compound bray_ii_triple bray_ii_compound_triple stafford
  stafford_compound portsmouth portsmouth_compound portsmouth_triple
  portsmouth_compound_triple worcester worcester_5_centre vegas vegas_compound
  vegas_300 vegas_300_triple wa18 wa18_compound wa18_triple
  wa18_compound_triple wa25 wa25_compound wa25_triple wa25_compound_triple
  `
    .trim()
    .split(/\s+/),
);

const COMPOUND_ROUND_CODES: Record<string, string> = {
  bray_i: 'bray_i_compound',
  bray_i_triple: 'bray_i_compound_triple',
  bray_ii: 'bray_ii_compound',
  bray_ii_triple: 'bray_ii_compound_triple',
  stafford: 'stafford_compound',
  portsmouth: 'portsmouth_compound',
  portsmouth_triple: 'portsmouth_compound_triple',
  vegas: 'vegas_compound',
  wa18: 'wa18_compound',
  wa18_triple: 'wa18_compound_triple',
  wa25: 'wa25_compound',
  wa25_triple: 'wa25_compound_triple',
};

const FULL_FACE_ROUND_CODES: Record<string, string> = {
  wa1440_90_small: 'wa1440_90',
  wa1440_70_small: 'wa1440_70',
  wa1440_60_small: 'wa1440_60',
  bray_i_triple: 'bray_i',
  bray_i_compound_triple: 'bray_i_compound',
  bray_ii_triple: 'bray_ii',
  bray_ii_compound_triple: 'bray_ii_compound',
  portsmouth_triple: 'portsmouth',
  portsmouth_compound_triple: 'portsmouth_compound',
  worcester_5_centre: 'worcester',
  vegas_300_triple: 'vegas_300',
  wa18_triple: 'wa18',
  wa18_compound_triple: 'wa18_compound',
  wa25_triple: 'wa25',
  wa25_compound_triple: 'wa25_compound',
};

/** Twelve-dozen rounds, by the longest Master distance that they satisfy. */
const LONG_MASTER_ROUNDS = [
  { distance: 90, codes: ['york', 'wa1440_90', 'wa1440_90_small'] },
  {
    distance: 70,
    codes: [
      'hereford',
      'bristol_i',
      'metric_i',
      'wa1440_70',
      'wa1440_70_small',
    ],
  },
  {
    distance: 60,
    codes: ['bristol_ii', 'metric_ii', 'wa1440_60', 'wa1440_60_small'],
  },
  { distance: 50, codes: ['bristol_iii', 'metric_iii'] },
  { distance: 40, codes: ['bristol_iv', 'metric_iv'] },
  { distance: 30, codes: ['bristol_v', 'metric_v'] },
];

interface ShortMasterRounds {
  codes: string[];
  ageGroups: readonly AgeGroup[];
  /** Both genders when absent. */
  gender?: Gender;
}

const UNDER_15: AgeGroup[] = ['U15', 'U14', 'U12'];
const RECURVE_MASTER_ROUNDS: ShortMasterRounds[] = [
  { codes: ['wa720_70'], ageGroups: AGE_GROUPS },
  { codes: ['wa720_60'], ageGroups: ['50+', 'U18', 'U16', ...UNDER_15] },
  { codes: ['metric_122_50'], ageGroups: ['U16', ...UNDER_15] },
  { codes: ['metric_122_40', 'wa720_40'], ageGroups: UNDER_15 },
  { codes: ['metric_122_30'], ageGroups: ['U12'] },
];

/** Six-dozen rounds. */
const SHORT_MASTER_ROUNDS: Record<TableBowstyle, ShortMasterRounds[]> = {
  recurve: RECURVE_MASTER_ROUNDS,
  longbow: RECURVE_MASTER_ROUNDS,
  compound: [
    { codes: ['wa720_50_c', 'metric_80_50'], ageGroups: AGE_GROUPS },
    { codes: ['wa720_40_c', 'metric_80_40'], ageGroups: UNDER_15 },
    { codes: ['metric_80_30'], ageGroups: ['U12'] },
  ],
  barebow: [
    { codes: ['wa720_50_b'], ageGroups: AGE_GROUPS },
    { codes: ['metric_122_50'], ageGroups: ['U16'], gender: 'female' },
    { codes: ['wa720_40', 'wa720_30_b'], ageGroups: UNDER_15 },
    {
      codes: ['metric_122_50', 'metric_122_40', 'metric_122_30'],
      ageGroups: UNDER_15,
    },
  ],
};

export function hasClassification(round: Round): boolean {
  return CLASSIFIED_ROUND_CODES.has(round.eventCode);
}

/** The round whose table gives the thresholds: on the full face, and with the inner ten for a compound indoors. */
export function getThresholdRound(
  { eventCode }: Round,
  bowstyle: TableBowstyle,
): Round {
  const code =
    bowstyle === 'compound'
      ? (COMPOUND_ROUND_CODES[eventCode] ?? eventCode)
      : eventCode;
  return roundByCode(FULL_FACE_ROUND_CODES[code] ?? code);
}

/** Whether `category` can earn every outdoor class, the Master classes included, on this round. */
export function isMasterRound(
  { eventCode }: Round,
  category: Category<TableBowstyle>,
): boolean {
  const { bowstyle, gender, ageGroup } = category;
  const masterDistance = Math.max(...MIN_DISTANCES[gender][ageGroup]);
  const longRounds = LONG_MASTER_ROUNDS.filter(
    rounds => rounds.distance >= masterDistance,
  );
  const shortRounds = SHORT_MASTER_ROUNDS[bowstyle].filter(
    rounds =>
      rounds.ageGroups.includes(ageGroup) &&
      (rounds.gender === undefined || rounds.gender === gender),
  );
  return [...longRounds, ...shortRounds].some(({ codes }) =>
    codes.includes(eventCode),
  );
}
