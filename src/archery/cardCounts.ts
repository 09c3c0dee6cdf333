import type { Face } from './face';
import { faceByCode } from './faces';
import { roundByCode } from './rounds';
import { getSecondValue, type ScoreCounts } from './totals';

export interface CardCount {
  /** The field of the totals or summary that holds the count. */
  field: keyof ScoreCounts;
  /** Language-neutral, except where `labelKey` is set. */
  label: string;
  /** Set where `label` is an English word, which screens must translate. */
  labelKey: 'hits' | 'golds' | null;
}

const HITS: CardCount = { field: 'hitCount', label: 'Hits', labelKey: 'hits' };
const GOLDS: CardCount = {
  field: 'goldCount',
  label: 'Golds',
  labelKey: 'golds',
};
const XS: CardCount = { field: 'xCount', label: 'X', labelKey: null };

function createValueCount(field: CardCount['field'], value: number): CardCount {
  return { field, label: String(value), labelKey: null };
}

/** Five-zone scoring and Archery GB's rounds in yards, except the Vegas 300, which counts Xs. */
function isImperialCard(face: Face, roundCode: string | null): boolean {
  const { family } = face.description;
  if (family === 'fiveZone') return true;
  if (roundCode === null || family === 'vegas') return false;
  const { body, stages } = roundByCode(roundCode);
  return body === 'AGB' && stages.every(stage => stage.unit === 'yd');
}

/** The counts that a card shows beside its total. `faceCode` is the first stage's. */
export function getCardCounts(
  faceCode: string,
  roundCode: string | null,
): CardCount[] {
  const face = faceByCode(faceCode);
  const secondValue = getSecondValue(face);
  if (secondValue === null) return [HITS];
  if (isImperialCard(face, roundCode)) return [HITS, GOLDS];
  const valueCounts =
    face.maxValue === 10
      ? [createValueCount('tenCount', 10), createValueCount('nineCount', 9)]
      : [
          createValueCount('goldCount', face.maxValue),
          createValueCount('secondValueCount', secondValue),
        ];
  return face.xRingRadius === null ? valueCounts : [XS, ...valueCounts];
}
