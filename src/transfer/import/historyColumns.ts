import { findColumnIndex } from '../nameMatching';

/** Headers in the app's languages, separated by "|". An earlier name wins where a file has several. */
const COLUMN_NAMES = {
  date: 'date|date shot|shot date|shoot date|shot on|when|day|datum|fecha|data|tarih|tanggal|дата|날짜|日付|日期',
  round:
    'round name|round|round type|round shot|runde|ronda|rodada|épreuve|tir|gara|prova|tur|ronde|babak|раунд|упражнение|라운드|종목|ラウンド|種目|项目|轮次',
  score:
    'score|total score|total|points|result|ergebnis|punkte|ringe|résultat|puntuación|puntos|punteggio|punti|pontuação|pontos|puan|skor|результат|очки|점수|得点|点数|スコア|成绩|得分|总分',
  hits: 'hits|treffer',
  golds: 'golds|10s|tens|10+X',
  xs: 'Xs|X|X count',
  bow: 'bowstyle|bow type|bow|bogen|arc|arco|yay|busur|лук|활|弓|弓种',
  archer: 'archer|archer name',
  event: 'event name|event|competition|venue|location',
  notes:
    'notes|note|comments|comment|remarks|notizen|notas|notlar|catatan|заметки|메모|メモ|备注',
};

const REQUIRED_COLUMNS = ['date', 'round', 'score'] as const;

export type HistoryColumn = keyof typeof COLUMN_NAMES;
export type HistoryLayout = Record<HistoryColumn, number | null>;

export function locateHistoryColumns(headerCells: string[]): HistoryLayout {
  // Drops hints such as the one in "Date (dd/mm/yyyy)".
  const names = headerCells.map(cell => cell.replace(/[([].*/, ''));
  const findIndex = (column: HistoryColumn): number | null =>
    findColumnIndex(names, COLUMN_NAMES[column].split('|'));
  return {
    date: findIndex('date'),
    round: findIndex('round'),
    score: findIndex('score'),
    hits: findIndex('hits'),
    golds: findIndex('golds'),
    xs: findIndex('xs'),
    bow: findIndex('bow'),
    archer: findIndex('archer'),
    event: findIndex('event'),
    notes: findIndex('notes'),
  };
}

export function listMissingColumns(
  layout: HistoryLayout,
): (typeof REQUIRED_COLUMNS)[number][] {
  return REQUIRED_COLUMNS.filter(column => layout[column] === null);
}

export function parseHistoryHeader(cells: string[]): HistoryLayout | null {
  if (cells.length < REQUIRED_COLUMNS.length) return null;
  const layout = locateHistoryColumns(cells);
  return listMissingColumns(layout).length === 0 ? layout : null;
}
