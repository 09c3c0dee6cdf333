export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The upper of the two middle values for an even count, so the result is always one of `values`. */
export function findMedian(values: readonly number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted[Math.floor(sorted.length / 2)] ?? NaN;
}

export function subtractMean(values: readonly number[]): number[] {
  const mean = computeMean(values);
  return values.map(value => value - mean);
}

export function computeDotProduct(
  first: readonly number[],
  second: readonly number[],
): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    sum += (first[index] ?? 0) * (second[index] ?? 0);
  }
  return sum;
}

/** The least-squares change in `values` for each unit of `predictors`. */
export function computeSlope(
  predictors: readonly number[],
  values: readonly number[],
): number {
  const centered = subtractMean(predictors);
  return (
    computeDotProduct(centered, values) / computeDotProduct(centered, centered)
  );
}
