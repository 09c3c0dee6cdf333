import type { TFunction } from 'i18next';
import type { CardCount } from '../archery/cardCounts';
import { BRONZE_MATCH_NUMBER, getPhase } from '../archery/competition/bracket';
import type { ArrowAddress } from '../archery/competition/card';
import { formatSlot } from '../archery/competition/draw';
import type { EntryCategory, EntryResult } from '../archery/competition/entry';
import { isShootOff } from '../archery/competition/match';
import { joinDetails, translateLabel } from './archeryLabels';

export function getPersonName(
  t: TFunction,
  name: string | null | undefined,
): string {
  return name ?? t('competition.deletedAccount');
}

/** For example "3B · Maya Okafor". */
export function getArcherLabel(
  t: TFunction,
  { slotIndex, name }: { slotIndex: number; name: string | null },
): string {
  return joinDetails(formatSlot(slotIndex), getPersonName(t, name));
}

/** For example "Recurve · Female · Under 18". */
export function getCategoryLabel(
  t: TFunction,
  { bowType, gender, ageGroup }: EntryCategory,
): string {
  return joinDetails(
    t(`common.bows.${bowType}`),
    t(`stats.category.genders.${gender}`),
    ageGroup !== 'adult' && t(`stats.category.ageGroups.${ageGroup}`),
  );
}

/** For example "12×10 · 20×9", or "Hits: 60 · Golds: 12". */
export function getTieBreakLabel(
  t: TFunction,
  tieBreaks: CardCount[],
  result: EntryResult,
): string {
  return joinDetails(
    ...tieBreaks.map(count =>
      t(
        count.labelKey
          ? 'competition.board.namedCount'
          : 'competition.board.scoreCount',
        {
          label: translateLabel(t, count),
          value: result[count.field],
        },
      ),
    ),
  );
}

export function getMatchTitle(t: TFunction, matchNumber: number): string {
  const phase = getPhase(matchNumber);
  switch (phase) {
    case 1:
      return t(
        matchNumber === BRONZE_MATCH_NUMBER
          ? 'competition.phases.bronze'
          : 'competition.phases.gold',
      );
    case 2:
      return t('competition.phases.semifinal');
    case 4:
      return t('competition.phases.quarterfinal');
    default:
      return t('competition.phases.earlier', { phase });
  }
}

export function getMatchEndLabel(t: TFunction, endIndex: number): string {
  return isShootOff(endIndex)
    ? t('competition.match.shootOff')
    : t('archery.end', { number: endIndex + 1 });
}

export function getArrowLabel(
  t: TFunction,
  { endIndex, arrowIndex }: ArrowAddress,
): string {
  return t('competition.arrows.position', {
    end: endIndex + 1,
    arrow: arrowIndex + 1,
  });
}
