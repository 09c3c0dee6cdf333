import type { Face } from './face';
import { faceByCode, isFaceCode } from './faces';
import { isRoundCode } from './rounds';
import { findScoreKey } from './scoring';
import type { Arrow, DeclaredScore, End, Session, Stage } from './session';
import { countPlannedArrows, getPlannedMaxTotal } from './stages';

export interface SessionViolation {
  /** Dotted path from the session, such as `ends.2.arrows.0.value`. */
  field: string;
  message: string;
}

/** The first violation among `items`, with its path prefixed by `field` and the item's index. */
function findInList<Item>(
  field: string,
  items: readonly Item[],
  findViolation: (item: Item, index: number) => SessionViolation | null,
): SessionViolation | null {
  for (const [index, item] of items.entries()) {
    const violation = findViolation(item, index);
    if (violation)
      return { ...violation, field: `${field}.${index}.${violation.field}` };
  }
  return null;
}

function findHeaderViolation(session: Session): SessionViolation | null {
  const { roundCode, stages, declaredScore, origin, guest } = session;
  if (roundCode !== null && !isRoundCode(roundCode)) {
    return { field: 'roundCode', message: `Unknown round code "${roundCode}"` };
  }
  if (stages.length === 0 && (roundCode !== null || !declaredScore)) {
    return {
      field: 'stages',
      message: 'stages may be empty only with a declaredScore and no roundCode',
    };
  }
  if ((origin === 'guest') !== (guest !== null)) {
    return {
      field: 'guest',
      message: `guest must be set exactly when origin is "guest"; origin is "${origin}"`,
    };
  }
  return null;
}

function findStageViolation(
  stage: Stage,
  stageIndex: number,
  ends: End[],
): SessionViolation | null {
  const { faceCode, walkUpDistances, arrowsPerEnd, plannedEnds } = stage;
  if (!isFaceCode(faceCode)) {
    return { field: 'faceCode', message: `Unknown face code "${faceCode}"` };
  }
  if (walkUpDistances && walkUpDistances.length !== arrowsPerEnd) {
    return {
      field: 'walkUpDistances',
      message: `${walkUpDistances.length} distances do not match arrowsPerEnd=${arrowsPerEnd}`,
    };
  }
  const endCount = ends.filter(
    end => end.stageIndex === stageIndex && !end.isSighter,
  ).length;
  if (endCount > plannedEnds) {
    return {
      field: 'plannedEnds',
      message: `${endCount} scoring ends exceed plannedEnds=${plannedEnds}`,
    };
  }
  return null;
}

function findArrowViolation(arrow: Arrow, face: Face): SessionViolation | null {
  const { value, x, y, spot } = arrow;
  if (!findScoreKey(face, { value, isX: false })) {
    return {
      field: 'value',
      message: `Face "${face.code}" has no value ${value}`,
    };
  }
  if (!findScoreKey(face, arrow)) {
    return {
      field: 'isX',
      message: `Face "${face.code}" has no X with value ${value}`,
    };
  }
  if ((x === null) !== (y === null)) {
    return {
      field: x === null ? 'x' : 'y',
      message: 'x and y must both be numbers or both be null',
    };
  }
  if (spot !== null && x === null) {
    return { field: 'spot', message: 'spot requires x and y' };
  }
  if (spot !== null && !face.spots[spot]) {
    return {
      field: 'spot',
      message: `Face "${face.code}" has no spot ${spot}`,
    };
  }
  return null;
}

/** The path is relative to `end`. Every face code in `stages` must be known. */
export function findEndViolation(
  end: Pick<End, 'stageIndex' | 'arrows'>,
  stages: readonly Stage[],
): SessionViolation | null {
  const stage = stages[end.stageIndex];
  if (!stage) {
    return {
      field: 'stageIndex',
      message: `stageIndex ${end.stageIndex} is out of range for ${stages.length} stages`,
    };
  }
  if (end.arrows.length > stage.arrowsPerEnd) {
    return {
      field: 'arrows',
      message: `${end.arrows.length} arrows exceed arrowsPerEnd=${stage.arrowsPerEnd}`,
    };
  }
  const face = faceByCode(stage.faceCode);
  return findInList('arrows', end.arrows, arrow =>
    findArrowViolation(arrow, face),
  );
}

/** The fields of `score` that are higher than `stages` allow. */
export function listDeclaredScoreExcesses(
  score: DeclaredScore,
  stages: readonly Stage[],
): { name: keyof DeclaredScore; maximum: number }[] {
  const arrowCount = countPlannedArrows(stages);
  const maxHitCount = score.hitCount ?? arrowCount;
  const limits = [
    { name: 'total', maximum: getPlannedMaxTotal(stages) },
    { name: 'hitCount', maximum: arrowCount },
    { name: 'goldCount', maximum: maxHitCount },
    { name: 'xCount', maximum: maxHitCount },
  ] as const;
  return limits.filter(({ name, maximum }) => (score[name] ?? 0) > maximum);
}

function findDeclaredScoreViolation({
  declaredScore,
  stages,
  ends,
}: Session): SessionViolation | null {
  if (!declaredScore) return null;
  if (ends.some(end => end.arrows.length > 0)) {
    return {
      field: 'declaredScore',
      message: 'declaredScore must be null when ends hold arrows',
    };
  }
  if (stages.length === 0) return null;
  const [excess] = listDeclaredScoreExcesses(declaredScore, stages);
  if (!excess) return null;
  const { name, maximum } = excess;
  return {
    field: `declaredScore.${name}`,
    message: `${name} ${declaredScore[name]} exceeds the maximum of ${maximum}`,
  };
}

/**
 * The first rule that a schema-valid session breaks, or null. Stages that differ
 * from the round code's are no violation: that card is stored but not ranked.
 */
export function findSessionViolation(
  session: Session,
): SessionViolation | null {
  const { stages, ends } = session;
  return (
    findHeaderViolation(session) ??
    findInList('stages', stages, (stage, index) =>
      findStageViolation(stage, index, ends),
    ) ??
    findInList('ends', ends, end => findEndViolation(end, stages)) ??
    findDeclaredScoreViolation(session)
  );
}
