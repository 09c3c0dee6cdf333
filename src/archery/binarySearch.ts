/** The first integer from `start` up to `end` that matches, or `end`. All integers after a match must match too. */
export function findFirstInteger(
  start: number,
  end: number,
  isMatch: (value: number) => boolean,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isMatch(middle)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}
