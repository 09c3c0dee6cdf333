import type { Round, RoundStage } from '../round';
import {
  createCourseStages,
  doubleCourse,
  type CourseUnit,
} from './createCourse';
import {
  createRounds,
  createStage,
  defineRound,
  NO_HANDICAP,
  type RoundSpec,
} from './createRound';

/** Meters that handicaps assume for unmarked targets, keyed by face size in centimeters. */
type StandInDistances = Record<number, number>;

interface FieldPeg {
  marked: CourseUnit;
  unmarked: StandInDistances;
  /** Where the handicap tables of the 24-target round assume another distance. */
  unmarked24?: StandInDistances;
}

const WA_FIELD_PEGS: Record<string, FieldPeg> = {
  Red: {
    marked: {
      20: [10, 15, 20],
      40: [20, 25, 30],
      60: [35, 40, 45],
      80: [50, 55, 60],
    },
    unmarked: { 20: 12.5, 40: 20, 60: 27.5, 80: 45 },
    unmarked24: { 40: 25 },
  },
  Blue: {
    marked: {
      20: [5, 10, 15],
      40: [15, 20, 25],
      60: [30, 35, 40],
      80: [40, 45, 50],
    },
    unmarked: { 20: 7.5, 40: 15, 60: 22.5, 80: 37.5 },
    unmarked24: { 80: 40 },
  },
  Yellow: {
    marked: {
      20: [5, 10, 15],
      40: [10, 15, 20],
      60: [20, 25, 30],
      80: [30, 35, 40],
    },
    unmarked: { 20: 7.5, 40: 12.5, 60: 20, 80: 27.5 },
  },
  White: {
    marked: {
      20: [5, 7, 10],
      40: [10, 12, 15],
      60: [15, 20, 25],
      80: [20, 25, 30],
    },
    unmarked: { 20: 7.5, 40: 10, 60: 15, 80: 20 },
  },
};

// In yards: 6.667, 8.333 and 11.667 are 20, 25 and 35 feet.
const FIELD_UNIT: CourseUnit = {
  20: [[11.667, 10, 8.333, 6.667]],
  35: [15, 20, 25, 30],
  50: [35, 40, 45, 50, [45, 40, 35, 30]],
  65: [55, 60, 65, [80, 70, 60, 50]],
};
const HUNTER_UNIT: CourseUnit = {
  20: [11],
  35: [[15, 15, 14, 14], [19, 19, 17, 17], [23, 23, 20, 20], 28, 32],
  50: [36, 40, 44, 48, [53, 48, 44, 41]],
  65: [
    [58, 53, 48, 45],
    [64, 59, 55, 52],
    [70, 65, 61, 58],
  ],
};
const INTERNATIONAL_UNIT: CourseUnit = {
  35: [20, 25, 30],
  50: [35, 40, 45, 50],
  65: [55, 60, 65],
};
const FLINT_UNIT: CourseUnit = {
  20: [6.667, 10, 15],
  35: [20, 25, 30, [10, 8.333, 6.667, 5]],
};

const AA_NATIONAL_UNITS: Record<string, CourseUnit> = {
  Red: {
    20: [[12, 10, 8, 6]],
    40: [15, 20, 25, 30, [30, 25, 20, 15]],
    60: [35, 40, 45, [45, 40, 35, 30]],
    80: [50, 55, 60, [60, 55, 50, 45]],
  },
  Blue: {
    20: [[10, 8, 6, 4]],
    40: [10, 15, 20, 25, [25, 20, 15, 10]],
    60: [30, 35, 40, [40, 35, 30, 25]],
    80: [40, 45, 50, [50, 45, 40, 35]],
  },
  Yellow: {
    20: [[10, 8, 6, 4]],
    40: [5, 10, 15, 20, [20, 15, 10, 5]],
    60: [20, 25, 30, [30, 25, 20, 15]],
    80: [30, 35, 40, [40, 35, 30, 25]],
  },
};

/** Three targets of each face size. */
function createUnmarkedStages(
  standInDistances: StandInDistances,
): RoundStage[] {
  return Object.entries(standInDistances).map(([sizeCm, standInDistance]) => ({
    ...createStage(`wa_field${sizeCm}`, null, 'm', 9, 3),
    standInDistance,
  }));
}

function defineWaFieldRounds([color, peg]: [string, FieldPeg]): RoundSpec[] {
  const marked = createCourseStages('wa_field', 'm', 3, peg.marked);
  const unmarked = createUnmarkedStages(peg.unmarked);
  const unmarked24 = createUnmarkedStages({
    ...peg.unmarked,
    ...peg.unmarked24,
  });
  return [
    defineRound(`WA Field 24 ${color} Marked`, doubleCourse(marked)),
    defineRound(`WA Field 12 ${color} Marked`, marked),
    defineRound(`WA Field 24 ${color} Unmarked`, doubleCourse(unmarked24)),
    defineRound(`WA Field 12 ${color} Unmarked`, unmarked),
    defineRound(`WA Field 24 ${color} Mixed`, [...marked, ...unmarked]),
  ];
}

/** The full round of two units, and the single unit. */
function defineIfaaRounds(
  name: string,
  facePrefix: string,
  courseUnit: CourseUnit,
  arrowsPerEnd = 4,
): RoundSpec[] {
  const stages = createCourseStages(facePrefix, 'yd', arrowsPerEnd, courseUnit);
  return [
    defineRound(`IFAA ${name}`, doubleCourse(stages)),
    defineRound(`IFAA ${name} Unit`, stages),
  ];
}

export const COURSE_ROUNDS: Round[] = [
  ...createRounds('WA', 'field', [
    ...Object.entries(WA_FIELD_PEGS).flatMap(defineWaFieldRounds),
    ...['red', 'blue'].map((color): RoundSpec => [
      `wa_3d_24_${color}`,
      `WA 3D 24, ${color} peg`,
      [createStage('wa_3d', null, 'm', 48, 2)],
      NO_HANDICAP,
    ]),
  ]),
  ...createRounds('IFAA', 'field', [
    ...defineIfaaRounds('Field', 'ifaa_field', FIELD_UNIT),
    ...defineIfaaRounds('Hunter', 'ifaa_hunter', HUNTER_UNIT),
    ...defineIfaaRounds('Expert', 'ifaa_expert', FIELD_UNIT),
    ...defineIfaaRounds('International', 'ifaa_hunter', INTERNATIONAL_UNIT, 3),
    ...defineIfaaRounds('Flint', 'ifaa_field', FLINT_UNIT),
  ]),
  ...createRounds('NFAA', 'field', [
    defineRound(
      'NFAA Field',
      doubleCourse(createCourseStages('nfaa_field', 'yd', 4, FIELD_UNIT)),
    ),
    defineRound(
      'NFAA Hunter',
      doubleCourse(createCourseStages('nfaa_hunter', 'yd', 4, HUNTER_UNIT)),
    ),
  ]),
  ...createRounds('AA', 'field', [
    [
      'hunters_round',
      'Hunters Round (AA)',
      [
        createStage('aa_field20', 10, 'm', 16, 4),
        createStage('aa_field40', 20, 'm', 32, 4),
        createStage('aa_field60', 30, 'm', 40, 4),
        createStage('aa_field80', 40, 'm', 24, 4),
      ],
    ],
    ...Object.entries(AA_NATIONAL_UNITS).map(
      ([color, courseUnit]): RoundSpec => [
        `national_field_${color.toLowerCase()}`,
        `National Field (AA) ${color}`,
        doubleCourse(createCourseStages('aa_field', 'm', 4, courseUnit)),
      ],
    ),
  ]),
  ...createRounds('ASA', 'field', [
    [
      'asa_3d_20',
      'ASA 3D, 20 targets',
      [createStage('asa_3d', null, 'yd', 20, 1)],
      NO_HANDICAP,
    ],
  ]),
  ...createRounds('IBO', 'field', [
    [
      'ibo_3d_40',
      'IBO 3D, 40 targets',
      [createStage('ibo_3d', null, 'yd', 40, 1)],
      NO_HANDICAP,
    ],
  ]),
];
