// Lengths are in points. The page is positioned here, not by a web engine, so that
// it is one page on every platform and the preview shows exactly what is printed.
import { sumBy } from '../../archery/arithmetic';
import { A4_PAGE } from '../../services/printer';

const MARGIN = 36;
const CONTENT_WIDTH = A4_PAGE.width - 2 * MARGIN;
/** Short of A4, so that a print engine's rounding cannot start a second page. */
const PAGE_HEIGHT = A4_PAGE.height - 12;
const CELL_PADDING = 2;
/** Of the font size; generous for bold sans-serif text. */
const NARROW_CHARACTER_WIDTH = 0.62;
const FIRST_WIDE_CHARACTER = '\u2E80';
/** From a line's center to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET = 0.35;

/** Ink on paper, whatever the app's theme. */
export const PAGE_COLORS = {
  paper: '#FFFFFF',
  shade: '#EDEDED',
  rule: '#777777',
  ink: '#000000',
} as const;
export const RULE_WIDTH = 0.6;

export interface Cell {
  text: string;
  /** Share of the row's width, relative to the other cells. */
  flex: number;
  fontSize: number;
  isBold?: boolean;
  /** A cell with a fill has a border and centered text. */
  fill?: 'paper' | 'shade';
  /** A line to write on. */
  isUnderlined?: boolean;
}

export interface CellRow {
  height: number;
  cells: Cell[];
}

/** Attributes of an SVG rect. */
interface PageBox {
  x: number;
  y: number;
  width: number;
  height: number;
  fill: string;
}

/** Attributes and content of an SVG text. */
interface PageText {
  text: string;
  x: number;
  y: number;
  fontSize: number;
  fontWeight: 'normal' | 'bold';
  textAnchor: 'start' | 'middle';
}

export interface Page {
  viewBox: string;
  aspectRatio: number;
  boxes: PageBox[];
  texts: PageText[];
}

/** Shrinks text that would overflow its cell. */
function fitFontSize({ text, fontSize }: Cell, width: number): number {
  const widthInEms = sumBy([...text], character =>
    character >= FIRST_WIDE_CHARACTER ? 1 : NARROW_CHARACTER_WIDTH,
  );
  return Math.min(fontSize, (width - 2 * CELL_PADDING) / widthInEms);
}

/** Stacks `rows` on one page, scaled down if they are taller than it. */
export function layOutPage(rows: CellRow[]): Page {
  const boxes: PageBox[] = [];
  const texts: PageText[] = [];
  let y = MARGIN;
  for (const { height, cells } of rows) {
    const flexSum = sumBy(cells, cell => cell.flex);
    let x = MARGIN;
    for (const cell of cells) {
      const width = (CONTENT_WIDTH * cell.flex) / flexSum;
      if (cell.fill) {
        boxes.push({ x, y, width, height, fill: PAGE_COLORS[cell.fill] });
      }
      if (cell.isUnderlined) {
        boxes.push({
          x,
          y: y + height,
          width,
          height: RULE_WIDTH / 2,
          fill: PAGE_COLORS.rule,
        });
      }
      if (cell.text !== '') {
        const fontSize = fitFontSize(cell, width);
        texts.push({
          text: cell.text,
          x: cell.fill ? x + width / 2 : x,
          y: y + height / 2 + fontSize * BASELINE_OFFSET,
          fontSize,
          fontWeight: cell.isBold ? 'bold' : 'normal',
          textAnchor: cell.fill ? 'middle' : 'start',
        });
      }
      x += width;
    }
    y += height;
  }
  const aspectRatio = A4_PAGE.width / PAGE_HEIGHT;
  const viewHeight = Math.max(PAGE_HEIGHT, y + MARGIN);
  const viewWidth = viewHeight * aspectRatio;
  const viewBox = `${(A4_PAGE.width - viewWidth) / 2} 0 ${viewWidth} ${viewHeight}`;
  return { viewBox, aspectRatio, boxes, texts };
}
