import type { Round } from '../round';
import {
  createMetricStages,
  createRounds,
  createStage,
  defineFamily,
  defineIndoorVariants,
  defineRound,
  type RoundSpec,
} from './createRound';

export const AUSTRALIAN_ROUNDS: Round[] = [
  ...createRounds('AA', 'outdoor', [
    ['aa_50_1440', 'AA50/1440', createMetricStages(36, [50, 40], [30, 20])],
    ['aa_40_1440', 'AA40/1440', createMetricStages(36, [40, 30], [30, 20])],
    defineRound('Long Brisbane', createMetricStages(30, [90, 70], [60, 50])),
    defineRound('Brisbane', createMetricStages(30, [70, 60], [50, 40])),
    defineRound('Adelaide', createMetricStages(30, [60, 50], [40, 30])),
    defineRound('Short Adelaide', createMetricStages(30, [50, 40], [30, 20])),
    ...defineFamily(distances => createMetricStages(30, distances), {
      'Long Sydney': [90, 70, 60, 50],
      Sydney: [70, 60, 50, 40],
      Hobart: [90, 70, 50],
      Perth: [70, 60, 50],
      Canberra: [60, 50, 40],
      'Short Canberra': [50, 40, 30],
      'Junior Canberra': [40, 30, 20],
      'Mini Canberra': [30, 20, 10],
    }),
    ...defineFamily(distance => createMetricStages(90, [distance]), {
      Grange: 60,
      Melbourne: 50,
      Darwin: 40,
      Geelong: 30,
      Newcastle: 20,
    }),
    ...defineFamily(distance => createMetricStages(90, [], [distance]), {
      Holt: 50,
      Samford: 40,
      Drake: 30,
    }),
    defineRound('Wollongong', createMetricStages(36, [90, 70])),
    defineRound('Townsville', createMetricStages(36, [70, 60])),
    defineRound('Launceston', createMetricStages(36, [], [50, 30])),
    ...[50, 40, 30, 20].map((distance): RoundSpec => [
      `aa_${distance}_720`,
      `AA${distance}/720`,
      createMetricStages(72, [distance]),
    ]),
  ]),
  ...createRounds('AA', 'indoor', [
    ...defineIndoorVariants(
      'australian_indoor_1',
      'Australian Indoor 1',
      createStage('wa40', 18, 'm', 30, 3),
    ),
    ...defineIndoorVariants(
      'australian_indoor_2',
      'Australian Indoor 2',
      createStage('wa60', 25, 'm', 30, 3),
    ),
  ]),
];
