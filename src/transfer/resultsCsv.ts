import type { TFunction } from 'i18next';
import { formatSlot } from '../archery/competition/draw';
import { computeStandings } from '../archery/competition/standings';
import type { Board } from '../contract/competitions';
import { translateLabel } from '../i18n/archeryLabels';
import { getPersonName } from '../i18n/competitionLabels';
import { formatCsvRows, type CsvCell } from './csvWriter';

/** A row for each entry, by category and rank. A disqualified or absent archer has no score. */
export function formatResultsCsv(
  t: TFunction,
  { entries, roundCode }: Pick<Board, 'entries' | 'roundCode'>,
): string {
  const groups = computeStandings(entries, roundCode);
  const countsByField = new Map(
    groups.flatMap(group => group.tieBreaks).map(count => [count.field, count]),
  );
  const counts = [...countsByField.values()];
  const header = [
    t('common.bow'),
    t('stats.category.gender'),
    t('stats.category.ageGroup'),
    t('competition.csv.rank'),
    t('club.fields.name'),
    t('competition.entries.slot'),
    t('competition.entries.status'),
    t('competition.csv.arrows'),
    t('archery.total'),
    ...counts.map(count => translateLabel(t, count)),
  ];
  const rows = groups
    .flatMap(group => group.standings)
    .map(({ entry, rank }): CsvCell[] => {
      const { result } = entry;
      const figures = [
        result.arrowCount,
        result.total,
        ...counts.map(count => result[count.field]),
      ];
      return [
        t(`common.bows.${entry.bowType}`),
        t(`stats.category.genders.${entry.gender}`),
        t(`stats.category.ageGroups.${entry.ageGroup}`),
        rank,
        getPersonName(t, entry.name),
        formatSlot(entry.slotIndex),
        entry.status === 'active'
          ? null
          : t(`competition.entryStatuses.${entry.status}`),
        ...figures.map(figure => (rank === null ? null : figure)),
      ];
    });
  return formatCsvRows([header, ...rows]);
}
