const MAX_INTERVAL_COUNT = 3;
const STEP_MULTIPLES = [1, 2, 5];

/** Two to five round values, ascending, that enclose `values` and are at least `minStep` apart. */
export function computeAxisTicks(
  values: readonly number[],
  minStep: number,
): number[] {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const exactStep = Math.max((maximum - minimum) / MAX_INTERVAL_COUNT, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const multiple =
    STEP_MULTIPLES.find(candidate => candidate * magnitude >= exactStep) ?? 10;
  const step = multiple * magnitude;
  const lastIndex = Math.ceil(maximum / step);
  const firstIndex = Math.min(Math.floor(minimum / step), lastIndex - 1);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}
