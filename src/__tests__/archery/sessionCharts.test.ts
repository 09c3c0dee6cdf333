import {
  buildFinishedSession,
  buildPracticeSession,
  buildRoundSession,
  buildStage,
  enterArrows,
  repeatLabel,
} from '../../../test/sessionFactory';
import { faceByCode } from '../../archery/faces';
import { computeDensityGrid, getHeatmapBounds } from '../../archery/heatmap';
import {
  computeDistribution,
  computeEndStatistics,
} from '../../archery/scoreBreakdown';
import type { Session } from '../../archery/session';
import { setSighter } from '../../archery/sessionEditing';

function formatDistribution(session: Session) {
  return computeDistribution(session)
    .map(({ key, count }) => `${key.label}:${count}`)
    .join(' ');
}

test('a five-zone distribution has only the scores of that face', () => {
  expect(formatDistribution(buildFinishedSession('york', '7'))).toBe(
    '9:0 7:144 5:0 3:0 1:0 M:0',
  );
});

test('the distribution counts Xs apart from 10s', () => {
  expect(
    formatDistribution(buildFinishedSession('wa720_70', ['X', 'X', '10'])),
  ).toMatch(/^X:2 10:1 9:0/);
});

test('the distribution leaves out sighters', () => {
  const session = enterArrows(setSighter(buildRoundSession('york'), true), [
    ...repeatLabel('1', 6),
    '9',
  ]);

  expect(formatDistribution(session)).toBe('9:1 7:0 5:0 3:0 1:0 M:0');
});

test('a partly shot end is not the lowest end', () => {
  expect(
    computeEndStatistics(
      buildFinishedSession('portsmouth', '9 9 9 8 8 8 10'.split(' ')),
    ),
  ).toEqual({ best: 27, lowest: 24, mean: 25.5 });
});

test('ends of different lengths are not compared', () => {
  const stages = [3, 6].map(arrowsPerEnd =>
    buildStage({ arrowsPerEnd, plannedEnds: 1 }),
  );

  expect(
    computeEndStatistics(
      enterArrows(buildPracticeSession(stages), repeatLabel('9', 9)),
    ),
  ).toBeNull();
});

test('the heat of a high right group peaks in the top right cell', () => {
  const grid = computeDensityGrid(
    Array(3).fill({ x: 0.75, y: 0.75 }),
    { minX: -1, maxX: 1, minY: -1, maxY: 1 },
    4,
  );

  expect(grid.indexOf(1)).toBe(3);
});

test('the heatmap zooms in without cutting off an arrow', () => {
  const { minY } = getHeatmapBounds(faceByCode('wa122'), [{ x: 0.1, y: -0.5 }]);

  expect(minY).toBeLessThan(-0.5);
  expect(minY).toBeGreaterThan(-1);
});
