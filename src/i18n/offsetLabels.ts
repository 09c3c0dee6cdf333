import type { TFunction } from 'i18next';
import type { Point } from '../archery/session';
import type { Formatters } from './formatters';

type Direction = 'left' | 'right' | 'up' | 'down';

export interface OffsetLabel {
  direction: Direction;
  text: string;
}

/** A position reads "2.4 cm low" and a move "2.4 cm down". `side` has no length. */
type OffsetKind = 'positionCm' | 'moveCm' | 'moveMm' | 'side';

/** Where one decimal would hide a sight move, or misstate it by over a tenth. */
const TWO_DECIMAL_LIMIT_MM = 0.5;

/** One label for each axis on which `offset` does not round to zero. */
export function getOffsetLabels(
  t: TFunction,
  formatNumber: Formatters['formatNumber'],
  { x, y }: Point,
  kind: OffsetKind,
): OffsetLabel[] {
  const components: [Direction, number][] = [
    [x < 0 ? 'left' : 'right', Math.abs(x)],
    [y < 0 ? 'down' : 'up', Math.abs(y)],
  ];
  return components.flatMap(([direction, length]) => {
    const decimals = kind === 'moveMm' && length < TWO_DECIMAL_LIMIT_MM ? 2 : 1;
    if (Number(length.toFixed(decimals)) === 0) {
      return [];
    }
    const value = formatNumber(length, decimals);
    return { direction, text: t(`analysis.${kind}.${direction}`, { value }) };
  });
}

/** For example "4.9 cm left, 2.4 cm low". */
export function formatOffset(
  ...parameters: Parameters<typeof getOffsetLabels>
): string {
  return getOffsetLabels(...parameters)
    .map(label => label.text)
    .join(', ');
}
