import {
  runSimulation,
  SIMULATION_CASES,
} from '../../../scripts/coach/simulation';

// A quick guard against regressions. `npm run bench coachAccuracy` holds the rates to their exact targets.
const ARCHER_COUNT = 30;
const SEED = 4242;
const TOLERANCE = 0.1;

test.each(SIMULATION_CASES)('$name', simulationCase => {
  const { target } = simulationCase;

  const { matchCount, totalCount } = runSimulation(
    simulationCase,
    ARCHER_COUNT,
    SEED,
  );

  const rate = matchCount / totalCount;
  const shortfall =
    'atLeast' in target ? target.atLeast - rate : rate - target.atMost;
  expect(shortfall).toBeLessThanOrEqual(TOLERANCE);
});
