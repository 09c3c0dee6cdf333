import type { Round, RoundStage } from '../round';
import {
  BAREBOW_ONLY,
  COMPOUND_ONLY,
  createMetricStages,
  createRounds,
  createStage,
  defineIndoorVariants,
  EXCEPT_COMPOUND,
  type RoundSpec,
} from './createRound';

const DISTANCES_1440 = [
  [90, 70, 50, 30],
  [70, 60, 50, 30],
  [60, 50, 40, 30],
];

function allowEndsOfThree(stage: RoundStage): RoundStage {
  return { ...stage, alternativeArrowsPerEnd: 3 };
}

function define1440Rounds(
  codeSuffix: string,
  nameSuffix: string,
  shortFaceCode: string,
): RoundSpec[] {
  return DISTANCES_1440.map(distances => [
    `wa1440_${distances[0]}${codeSuffix}`,
    `WA 1440 (${distances[0]}m)${nameSuffix}`,
    distances.map((distance, index) =>
      index < 2
        ? createStage('wa122', distance, 'm', 36)
        : allowEndsOfThree(createStage(shortFaceCode, distance, 'm', 36)),
    ),
  ]);
}

function create720Stages(distance: number, faceCode = 'wa122'): RoundStage[] {
  return [createStage(faceCode, distance, 'm', 72)];
}

function create660Stages(distance: number, faceCode = 'wa122'): RoundStage[] {
  return [createStage(`${faceCode}_eleven`, distance, 'm', 60)];
}

function defineCompound720Rounds(distance: number): RoundSpec[] {
  const code = `wa720_${distance}_c`;
  const name = `WA ${distance}m Compound`;
  return [
    [code, name, create720Stages(distance, 'wa80'), COMPOUND_ONLY],
    [
      `${code}_6ring`,
      `${name}, six-ring face`,
      create720Stages(distance, 'wa80_6ring'),
      { ...COMPOUND_ONLY, eventCode: code },
    ],
  ];
}

export const WORLD_ARCHERY_ROUNDS: Round[] = [
  ...createRounds('WA', 'outdoor', [
    ['wa720_70', 'WA 70m', create720Stages(70)],
    ['wa720_60', 'WA 60m', create720Stages(60)],
    ['wa720_40', 'WA 40m', create720Stages(40)],
    ...[50, 40].flatMap(defineCompound720Rounds),
    ['wa720_50_b', 'WA 50m Barebow', create720Stages(50), BAREBOW_ONLY],
    ['wa720_30_b', 'WA 30m Barebow', create720Stages(30), BAREBOW_ONLY],
    ['wa_double_70', 'WA Double 70m', createMetricStages(144, [70])],
    ...define1440Rounds('', '', 'wa80'),
    ...define1440Rounds('_small', ' 6-zone', 'wa80_6ring'),
    [
      'wa900',
      'WA 900',
      createMetricStages(30, [60, 50, 40]).map(allowEndsOfThree),
    ],
    ['wa660_70', 'WA 660 (70m)', create660Stages(70)],
    ['wa660_60', 'WA 660 (60m)', create660Stages(60)],
    [
      'wa660_50_c',
      'WA 660 (50m) Compound',
      create660Stages(50, 'wa80'),
      COMPOUND_ONLY,
    ],
    [
      'wa660_50_c_small',
      'WA 660 (50m) Compound 6-zone',
      create660Stages(50, 'wa80_6ring'),
      COMPOUND_ONLY,
    ],
    ['wa660_50_b', 'WA 660 (50m) Barebow', create660Stages(50), BAREBOW_ONLY],
    [
      '1440_vi',
      'WA 1440 (VI)',
      [
        createStage('wa60', 30, 'm', 36),
        createStage('wa80', 30, 'm', 72),
        createStage('wa122', 30, 'm', 36),
      ],
    ],
    ['30_vi', 'WA 30m (VI)', create720Stages(30, 'wa80')],
  ]),
  ...createRounds('WA', 'indoor', [
    ...defineIndoorVariants(
      'wa18',
      'WA 18m',
      createStage('wa40', 18, 'm', 60, 3),
    ),
    ...defineIndoorVariants(
      'wa25',
      'WA 25m',
      createStage('wa60', 25, 'm', 60, 3),
    ),
    [
      'wa_indoor_combined',
      'WA 25m + 18m',
      [
        createStage('wa60', 25, 'm', 60, 3),
        createStage('wa40', 18, 'm', 60, 3),
      ],
      EXCEPT_COMPOUND,
    ],
    ['18_vi', 'WA 18m (VI)', [createStage('wa60', 18, 'm', 60, 3)]],
  ]),
];
