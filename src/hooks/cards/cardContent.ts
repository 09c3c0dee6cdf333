import type { TFunction } from 'i18next';
import { sumBy } from '../../archery/arithmetic';
import { getCardCounts } from '../../archery/cardCounts';
import type { Face } from '../../archery/face';
import { faceByCode } from '../../archery/faces';
import { getPositionedArrows, groupEndsByTarget } from '../../archery/groups';
import { roundByCode } from '../../archery/rounds';
import { buildSheetRows, type SheetRow } from '../../archery/scoreSheet';
import type { Point, Session } from '../../archery/session';
import { summarizeSession } from '../../archery/sessionSummary';
import {
  getCountLabel,
  getDistanceLabel,
  getSessionTitle,
  joinDetails,
} from '../../i18n/archeryLabels';
import type { Formatters } from '../../i18n/formatters';
import type { CardSubject, SeasonSubject, SessionSubject } from './cardSubject';

const MAX_LISTED_BESTS = 6;

interface LabeledFigure {
  label: string;
  value: string;
}

/** Everything that a share card can show, in the card's language. */
export interface CardContent {
  archerName: string;
  title: string;
  subtitle: string;
  headline: LabeledFigure;
  statistics: LabeledFigure[];
  badge: LabeledFigure & { achievement: string };
  /** Null without positioned arrows. */
  group: { face: Face; marks: Point[]; caption: string } | null;
  /** A session has ends; a season has best scores. */
  ends: SheetRow[];
  bestScores: LabeledFigure[];
}

interface CardContext extends Formatters {
  t: TFunction;
  userName: string;
}

/** The face and distance with the most positioned arrows; unlike ones are never mixed. */
function describeGroup(t: TFunction, session: Session): CardContent['group'] {
  const [group] = groupEndsByTarget(session)
    .map(target => ({
      face: faceByCode(target.faceCode),
      marks: getPositionedArrows(target.ends),
      caption: getDistanceLabel(t, target),
    }))
    .filter(({ marks }) => marks.length > 0)
    .sort((first, second) => second.marks.length - first.marks.length);
  return group ?? null;
}

function describeSession(
  { session, isPersonalBest }: SessionSubject,
  { t, userName, formatDate, formatNumber }: CardContext,
): CardContent {
  const summary = summarizeSession(session);
  const counts = summary.faceCode
    ? getCardCounts(summary.faceCode, session.roundCode)
    : [];
  const statistics = counts
    .filter(count => summary[count.field] !== null)
    .map(count => ({
      label: getCountLabel(t, count, counts),
      value: String(summary[count.field]),
    }));
  if (summary.average !== null) {
    statistics.push({
      label: t('archery.average'),
      value: formatNumber(summary.average, 2),
    });
  }
  const headline = {
    value: String(summary.total),
    label:
      summary.maxTotal > 0
        ? t('cards.outOf', { maximum: summary.maxTotal })
        : t('archery.total'),
  };
  const completion = summary.isCompleteRound
    ? t('cards.roundComplete')
    : t('archery.practice');

  return {
    archerName: session.guest?.name ?? userName,
    title: getSessionTitle(t, session),
    subtitle: joinDetails(
      formatDate(session.shotDate),
      t(`common.bows.${session.bowType}`),
    ),
    headline,
    statistics,
    badge: {
      ...headline,
      achievement: isPersonalBest ? t('stats.personalBest') : completion,
    },
    group: describeGroup(t, session),
    ends: buildSheetRows(session).filter(row => !row.end.isSighter),
    bestScores: [],
  };
}

function describeSeason(
  { range, statistics, arrowCount, rounds, bestSession }: SeasonSubject,
  { t, userName, formatDate, formatNumber }: CardContext,
): CardContent {
  const headline = {
    label: t('cards.arrows'),
    value: formatNumber(arrowCount),
  };
  const hasSeveralBows = new Set(rounds.map(round => round.bowType)).size > 1;
  const bestScores = rounds
    .slice(0, MAX_LISTED_BESTS)
    .map(({ roundCode, bowType, best }) => ({
      label: joinDetails(
        roundByCode(roundCode).name,
        hasSeveralBows && t(`common.bows.${bowType}`),
      ),
      value: String(best.total),
    }));
  const [mainBest] = bestScores;

  return {
    archerName: userName,
    title: t('cards.season'),
    subtitle: `${formatDate(range.firstDate)} – ${formatDate(range.lastDate)}`,
    headline,
    statistics: [
      {
        label: t('cards.sessions'),
        value: formatNumber(statistics.sessionCount),
      },
      {
        label: t('cards.rounds'),
        value: formatNumber(sumBy(rounds, round => round.sessionCount)),
      },
      ...bestScores.slice(0, 1),
    ],
    badge: mainBest
      ? { ...mainBest, achievement: t('cards.seasonBest') }
      : { ...headline, achievement: t('archery.practice') },
    group: bestSession && describeGroup(t, bestSession),
    ends: [],
    bestScores,
  };
}

export function describeCardSubject(
  subject: CardSubject,
  context: CardContext,
): CardContent {
  return 'session' in subject
    ? describeSession(subject, context)
    : describeSeason(subject, context);
}
