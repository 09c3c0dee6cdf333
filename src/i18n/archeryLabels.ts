import type { TFunction } from 'i18next';
import type { CardCount } from '../archery/cardCounts';
import type { Face, ScoreKey } from '../archery/face';
import { faceByCode } from '../archery/faces';
import { roundByCode } from '../archery/rounds';
import type { Session, Stage } from '../archery/session';
import type { SessionSummary } from '../archery/sessionSummary';
import { getDisplayDistances } from '../archery/stages';

type Target = Pick<Stage, 'faceCode' | 'distance' | 'unit' | 'walkUpDistances'>;

export type TitledSummary = Pick<
  SessionSummary,
  'roundCode' | 'title' | 'distance' | 'unit'
>;

/** Joins the details of a subtitle, skipping absent ones. */
export function joinDetails(
  ...details: (string | null | undefined | false)[]
): string {
  return details.filter(Boolean).join(' · ');
}

/** The text of a keypad key or of a count's heading. */
export function translateLabel(
  t: TFunction,
  { label, labelKey }: ScoreKey | CardCount,
): string {
  return labelKey ? t(`archery.${labelKey}`) : label;
}

/** The count that follows X on a card includes the Xs. */
export function getCountLabel(
  t: TFunction,
  count: CardCount,
  cardCounts: CardCount[],
): string {
  const includesXs =
    cardCounts[cardCounts.indexOf(count) - 1]?.field === 'xCount';
  return translateLabel(t, count) + (includesXs ? '+X' : '');
}

export function getFaceName(t: TFunction, { description }: Face): string {
  const family = t(`archery.faceFamilies.${description.family}`);
  const size =
    description.sizeCm === null
      ? ''
      : ` ${t('archery.units.cm', { value: description.sizeCm })}`;
  const variants = description.variants.map(variant =>
    t(`archery.faceVariants.${variant}`),
  );
  return [family + size, ...variants].join(', ');
}

export function getDistanceLabel(
  t: TFunction,
  target: Omit<Target, 'faceCode'>,
): string {
  const { distances, unit } = getDisplayDistances(target);
  return distances.length === 0
    ? t('archery.unmarked')
    : t(`archery.units.${unit}`, { value: distances.join('–') });
}

/** For example "70 m · WA 122 cm". */
export function getTargetLabel(t: TFunction, target: Target): string {
  return joinDetails(
    getDistanceLabel(t, target),
    getFaceName(t, faceByCode(target.faceCode)),
  );
}

export function getSessionTitle(
  t: TFunction,
  session: Session | TitledSummary,
): string {
  if (session.roundCode !== null) {
    return roundByCode(session.roundCode).name;
  }
  if (session.title !== null) {
    return session.title;
  }
  const firstStage = 'stages' in session ? session.stages[0] : session;
  if (!firstStage?.distance || !firstStage.unit) {
    return t('archery.practice');
  }
  const { distance, unit } = firstStage;
  return t('archery.practiceAt', {
    distance: getDistanceLabel(t, { distance, unit }),
  });
}
