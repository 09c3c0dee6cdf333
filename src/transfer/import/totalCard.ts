import { getRoundStages, roundByCode } from '../../archery/rounds';
import type { BowType } from '../../archery/session';
import { normalizeName } from '../nameMatching';
import { findRoundByName } from '../roundNames';
import type { ImportChoices, ResolvedCard } from './importChoices';
import type { TotalEntry } from './scoreFile';

export function resolveTotalCard(
  { roundName, score }: TotalEntry,
  bowType: BowType,
  choices: ImportChoices,
): ResolvedCard {
  const namedRound = findRoundByName(roundName, bowType);
  const roundCode =
    namedRound?.code ?? choices.roundCodes?.get(roundName) ?? null;
  const isUnknownName = !namedRound && roundName !== '';
  return {
    card: {
      roundCode,
      stages: roundCode === null ? [] : getRoundStages(roundByCode(roundCode)),
      ends: [],
      declaredScore: score,
    },
    total: score.total,
    fingerprint: `${normalizeName(roundName)}=${score.total}`,
    questions: isUnknownName
      ? [{ kind: 'round', name: roundName, candidateCodes: null }]
      : [],
  };
}
