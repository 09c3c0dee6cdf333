import type { Round, RoundStage } from '../round';
import {
  COMPOUND_ONLY,
  createMetricStages,
  createRounds,
  createStage,
  defineFamily,
  defineIndoorVariants,
  defineRound,
  EXCEPT_COMPOUND,
  type RoundSpec,
} from './createRound';

/** Arrows in each stage of the imperial families. */
const YORK = [72, 48, 24];
const WINDSOR = [36, 36, 36];
const WESTERN = [48, 48];
const AMERICAN = [30, 30, 30];
const ST_NICHOLAS = [48, 36];
const NATIONAL = [48, 24];
const WARWICK = [24, 24];

const IMPERIAL_DISTANCES_YD = [100, 80, 60, 50, 40, 30, 20, 10];
const BURNTWOOD_FACE_SIZES_CM = [40, 60, 80, 122];

/** The element of `sequence` that is `offset` positions after `first`. */
function getSuccessor(
  sequence: number[],
  first: number,
  offset: number,
): number {
  const successor = sequence[sequence.indexOf(first) + offset];
  if (successor === undefined) {
    throw new RangeError(`No element at offset ${offset} after ${first}`);
  }
  return successor;
}

/** Each stage of an imperial round is at the next shorter standard distance. */
function defineImperialFamily(
  arrowCounts: number[],
  longestDistancesByName: Record<string, number>,
): RoundSpec[] {
  return defineFamily(
    longestDistance =>
      arrowCounts.map((arrowCount, index) => {
        const distance = getSuccessor(
          IMPERIAL_DISTANCES_YD,
          longestDistance,
          index,
        );
        return createStage('agb122_5zone', distance, 'yd', arrowCount);
      }),
    longestDistancesByName,
  );
}

/** For visually impaired archers: each stage is at 30 m, on the next larger face. */
function defineBurntwood(
  name: string,
  arrowCounts: number[],
  smallestSizeCm: number,
): RoundSpec {
  const stages = arrowCounts.map((arrowCount, index) => {
    const sizeCm = getSuccessor(BURNTWOOD_FACE_SIZES_CM, smallestSizeCm, index);
    return createStage(`agb${sizeCm}_5zone`, 30, 'm', arrowCount);
  });
  return defineRound(`Burntwood ${name}`, stages);
}

/** A Metric round and its long and short halves. */
function defineMetricRounds(
  numeral: string,
  longDistances: number[],
  shortDistances: number[],
): RoundSpec[] {
  return [
    defineRound(
      `Metric ${numeral}`,
      createMetricStages(36, longDistances, shortDistances),
    ),
    defineRound(
      `Long Metric ${numeral}`,
      createMetricStages(36, longDistances),
    ),
    defineRound(
      `Short Metric ${numeral}`,
      createMetricStages(36, [], shortDistances),
    ),
  ];
}

function createBrayStage(faceCode: string, distance: number): RoundStage {
  return {
    ...createStage(faceCode, distance, 'yd', 30, 3),
    alternativeArrowsPerEnd: 6,
  };
}

export const BRITISH_ROUNDS: Round[] = [
  ...createRounds('AGB', 'outdoor', [
    ...defineImperialFamily(YORK, {
      York: 100,
      Hereford: 80,
      'Bristol I': 80,
      'Bristol II': 60,
      'Bristol III': 50,
      'Bristol IV': 40,
      'Bristol V': 30,
    }),
    ...defineImperialFamily(WINDSOR, {
      'St. George': 100,
      Albion: 80,
      Windsor: 60,
      'Windsor 50': 50,
      'Windsor 40': 40,
      'Windsor 30': 30,
    }),
    ...Object.entries({
      Western: WESTERN,
      National: NATIONAL,
      Warwick: WARWICK,
    }).flatMap(([name, arrowCounts]) =>
      defineImperialFamily(arrowCounts, {
        [`New ${name}`]: 100,
        [`Long ${name}`]: 80,
        [name]: 60,
        [`${name} 50`]: 50,
        [`${name} 40`]: 40,
        [`${name} 30`]: 30,
      }),
    ),
    ...defineImperialFamily(AMERICAN, { American: 60 }),
    ...defineImperialFamily(ST_NICHOLAS, { 'St Nicholas': 40 }),
    ...defineMetricRounds('I', [70, 60], [50, 30]),
    ...defineMetricRounds('II', [60, 50], [40, 30]),
    ...defineMetricRounds('III', [50, 40], [30, 20]),
    ...defineMetricRounds('IV', [40, 30], [20, 10]),
    ...defineMetricRounds('V', [30, 20], [15, 10]),
    ['long_metric_90', 'Long Metric (90m)', createMetricStages(36, [90, 70])],
    ['long_metric_70', 'Long Metric (70m)', createMetricStages(36, [70, 60])],
    defineRound('Short Metric', createMetricStages(36, [], [50, 30])),
    ...[122, 80].flatMap(sizeCm =>
      [50, 40, 30].map(distance =>
        defineRound(`Metric ${sizeCm}-${distance}`, [
          createStage(`wa${sizeCm}`, distance, 'm', 72),
        ]),
      ),
    ),
    ...[70, 60, 50, 40, 30].map((distance): RoundSpec => [
      `agb900_${distance}`,
      `AGB 900 ${distance}`,
      createMetricStages(30, [distance, distance - 10, distance - 20]),
    ]),
    defineBurntwood('York', YORK, 40),
    defineBurntwood('Hereford', YORK, 60),
    defineBurntwood('Bristol', YORK, 60),
    defineBurntwood('St. George', WINDSOR, 40),
    defineBurntwood('Albion', WINDSOR, 60),
    defineBurntwood('Windsor', WINDSOR, 60),
    defineBurntwood('Western', WESTERN, 60),
    defineBurntwood('National', NATIONAL, 60),
    defineBurntwood('Warwick', WARWICK, 60),
    defineBurntwood('American', AMERICAN, 60),
    defineBurntwood('St. Nicholas', ST_NICHOLAS, 80),
  ]),
  ...createRounds('AGB', 'indoor', [
    ...defineIndoorVariants(
      'portsmouth',
      'Portsmouth',
      createStage('wa60', 20, 'yd', 60, 3),
    ),
    ...defineIndoorVariants('bray_i', 'Bray I', createBrayStage('wa40', 20)),
    ...defineIndoorVariants('bray_ii', 'Bray II', createBrayStage('wa60', 25)),
    [
      'stafford',
      'Stafford',
      [createStage('wa80', 30, 'm', 72, 3)],
      EXCEPT_COMPOUND,
    ],
    [
      'stafford_compound',
      'Stafford Compound',
      [createStage('wa80_compound', 30, 'm', 72, 3)],
      COMPOUND_ONLY,
    ],
    defineRound('Worcester', [createStage('worcester', 20, 'yd', 60, 5)]),
    [
      'worcester_5_centre',
      'Worcester 5-Spot',
      [createStage('worcester_5spot', 20, 'yd', 60, 5)],
    ],
    [
      'vegas',
      'Vegas',
      [createStage('wa40_triple', 18, 'm', 60, 3)],
      EXCEPT_COMPOUND,
    ],
    [
      'vegas_compound',
      'Vegas Compound',
      [createStage('wa40_triple_compound', 18, 'm', 60, 3)],
      COMPOUND_ONLY,
    ],
    defineRound('Vegas 300', [createStage('vegas1spot', 20, 'yd', 30, 3)]),
    defineRound('Vegas 300 Triple', [
      createStage('vegas3spot', 20, 'yd', 30, 3),
    ]),
  ]),
];
