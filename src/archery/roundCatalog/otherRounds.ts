import type { Round } from '../round';
import {
  createRounds,
  createStage,
  defineRound,
  NO_HANDICAP,
  type RoundSpec,
} from './createRound';

function defineVegasRounds(arrowCount: number): RoundSpec[] {
  const maxScore = arrowCount * 10;
  return [
    defineRound(`Vegas ${maxScore}`, [
      createStage('vegas1spot', 20, 'yd', arrowCount, 3),
    ]),
    [
      `vegas_${maxScore}_triple`,
      `Vegas ${maxScore} three-spot`,
      [createStage('vegas3spot', 20, 'yd', arrowCount, 3)],
    ],
  ];
}

function define252Round(distance: number): RoundSpec {
  return [
    `misc_252_${distance}`,
    `252 ${distance}y`,
    [createStage('agb122_5zone', distance, 'yd', 36)],
  ];
}

function defineTwoDozenRound(distance: number): RoundSpec {
  return [
    `misc_2_doz_${distance}y_122cm`,
    `2 Doz @ ${distance}y (122cm)`,
    [createStage('agb122_5zone', distance, 'yd', 24)],
  ];
}

function defineThreeDozenRounds(
  sizeCm: number,
  distances: number[],
): RoundSpec[] {
  return distances.map(distance => [
    `misc_3_doz_${distance}m_${sizeCm}cm`,
    `3 Doz @ ${distance}m (${sizeCm}cm)`,
    [createStage(`wa${sizeCm}`, distance, 'm', 36)],
  ]);
}

export const OTHER_ROUNDS: Round[] = [
  ...createRounds('NFAA', 'indoor', [
    defineRound('NFAA 300', [createStage('nfaa1', 20, 'yd', 60, 5)]),
    [
      'nfaa_300_5spot',
      'NFAA 300 five-spot',
      [createStage('nfaa5', 20, 'yd', 60, 5)],
    ],
    ...[45, 90].flatMap(defineVegasRounds),
  ]),
  ...createRounds('IFAA', 'indoor', [
    defineRound('IFAA Indoor', [createStage('ifaa_indoor1', 20, 'yd', 60, 5)]),
    defineRound('IFAA Indoor Unit', [
      createStage('ifaa_indoor1', 20, 'yd', 30, 5),
    ]),
    [
      'ifaa_indoor_5spot',
      'IFAA Indoor five-spot',
      [createStage('ifaa_indoor5', 20, 'yd', 60, 5)],
    ],
  ]),
  ...createRounds('USA', 'outdoor', [
    defineRound(
      'American 900',
      [60, 50, 40].map(distance => createStage('wa122', distance, 'yd', 30)),
    ),
  ]),
  ...createRounds('NASP', 'indoor', [
    defineRound(
      'NASP 300',
      [10, 15].map(distance => createStage('wa80', distance, 'm', 15, 5)),
    ),
  ]),
  ...createRounds('ANKF', 'outdoor', [
    [
      'kyudo_28m_20',
      'Kyudo 28 m, 20 arrows',
      [
        {
          ...createStage('kyudo_kasumi36', 28, 'm', 20, 4),
          alternativeArrowsPerEnd: 2,
        },
      ],
      NO_HANDICAP,
    ],
    [
      'kyudo_60m_8',
      'Kyudo 60 m points, 8 arrows',
      [createStage('kyudo_points100', 60, 'm', 8, 4)],
      NO_HANDICAP,
    ],
  ]),
  ...createRounds('Korean traditional', 'outdoor', [
    [
      'gukgung_15',
      'Gukgung 145 m, three sun',
      [createStage('gukgung', 145, 'm', 15, 5)],
      NO_HANDICAP,
    ],
  ]),
  ...createRounds('other', 'indoor', [
    defineRound('Lancaster', [createStage('lancaster40', 18, 'm', 60, 3)]),
    defineRound('Lancaster Triple', [
      createStage('lancaster40_triple', 18, 'm', 60, 3),
    ]),
  ]),
  ...createRounds('other', 'outdoor', [
    defineRound('Frostbite', [createStage('wa80', 30, 'm', 36)]),
    ...[100, 80, 60, 50, 40, 30, 20, 10].map(define252Round),
    ...defineThreeDozenRounds(122, [90, 70, 60, 50, 40, 30, 20, 15, 10]),
    ...defineThreeDozenRounds(80, [50, 40, 30, 20, 15, 10]),
    ...[100, 80, 60, 50, 40, 30, 20, 15, 10].map(defineTwoDozenRound),
  ]),
];
