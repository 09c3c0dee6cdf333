import type { Round, RoundBody, RoundSetting, RoundStage } from '../round';
import { BOW_TYPES, type DistanceUnit } from '../session';

type RoundOptions = Partial<
  Pick<Round, 'bowTypes' | 'eventCode' | 'hasHandicap'>
>;
export type RoundSpec = [
  code: string,
  name: string,
  stages: RoundStage[],
  options?: RoundOptions,
];

export const COMPOUND_ONLY: RoundOptions = { bowTypes: ['compound'] };
export const BAREBOW_ONLY: RoundOptions = { bowTypes: ['barebow'] };
export const EXCEPT_COMPOUND: RoundOptions = {
  bowTypes: BOW_TYPES.filter(bowType => bowType !== 'compound'),
};
export const NO_HANDICAP: RoundOptions = { hasHandicap: false };

export function createRounds(
  body: RoundBody,
  setting: RoundSetting,
  specs: RoundSpec[],
): Round[] {
  return specs.map(([code, name, stages, options]) => ({
    code,
    name,
    body,
    setting,
    isCourse: setting === 'field',
    stages,
    bowTypes: BOW_TYPES,
    eventCode: code,
    hasHandicap: true,
    ...options,
  }));
}

/** A round whose code is its name in snake case. */
export function defineRound(name: string, stages: RoundStage[]): RoundSpec {
  return [name.toLowerCase().replace(/[^a-z0-9]+/g, '_'), name, stages];
}

/** Rounds that differ only in the parameter of `createStages`, usually their distances. */
export function defineFamily<Parameter>(
  createStages: (parameter: Parameter) => RoundStage[],
  parametersByName: Record<string, Parameter>,
): RoundSpec[] {
  return Object.entries(parametersByName).map(([name, parameter]) =>
    defineRound(name, createStages(parameter)),
  );
}

export function createStage(
  faceCode: string,
  distance: number | null,
  unit: DistanceUnit,
  arrowCount: number,
  arrowsPerEnd = 6,
): RoundStage {
  return {
    faceCode,
    distance,
    unit,
    arrowsPerEnd,
    plannedEnds: arrowCount / arrowsPerEnd,
  };
}

/** `arrowCount` arrows at each distance in meters, in ends of six. */
export function createMetricStages(
  arrowCount: number,
  distancesOn122: number[],
  distancesOn80: number[] = [],
): RoundStage[] {
  return [
    ...distancesOn122.map(distance =>
      createStage('wa122', distance, 'm', arrowCount),
    ),
    ...distancesOn80.map(distance =>
      createStage('wa80', distance, 'm', arrowCount),
    ),
  ];
}

/** An indoor round on the full and triple faces, each with and without compound scoring. */
export function defineIndoorVariants(
  code: string,
  name: string,
  stage: RoundStage,
): RoundSpec[] {
  const createStages = (faceSuffix: string): RoundStage[] => [
    { ...stage, faceCode: stage.faceCode + faceSuffix },
  ];
  return [
    [code, name, [stage], EXCEPT_COMPOUND],
    [
      `${code}_compound`,
      `${name} Compound`,
      createStages('_compound'),
      COMPOUND_ONLY,
    ],
    [
      `${code}_triple`,
      `${name} Triple`,
      createStages('_triple'),
      EXCEPT_COMPOUND,
    ],
    [
      `${code}_compound_triple`,
      `${name} Compound Triple`,
      createStages('_triple_compound'),
      COMPOUND_ONLY,
    ],
  ];
}
