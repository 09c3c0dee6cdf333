import type { Point } from '../src/archery/session';

/** An end of six taps on a circle, so that its center and mean radius are exact. */
export function buildRingOfTaps(center: Point, radius = 0.1): Point[] {
  return Array.from({ length: 6 }, (_, index) => ({
    x: center.x + radius * Math.cos((index * Math.PI) / 3),
    y: center.y + radius * Math.sin((index * Math.PI) / 3),
  }));
}

export function buildEnds<Input>(
  endCount: number,
  buildEnd: (endIndex: number) => Input[],
): Input[] {
  return Array.from({ length: endCount }, (_, index) => buildEnd(index)).flat();
}

/** 72 keypad scores that average 9 for eight ends and 7 for the last four. */
export const FADING_SCORES = buildEnds(12, endIndex =>
  (endIndex < 8 ? '10 9 9 9 9 8' : '8 7 7 7 7 6').split(' '),
);

/** 72 taps centered 10 cm left on a 122 cm face. */
export const LEFT_TAPS = buildEnds(12, () =>
  buildRingOfTaps({ x: -10 / 61, y: 0 }),
);
