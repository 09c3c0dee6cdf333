import { randomLcg } from 'd3-random';
import { buildEntry } from '../../../test/competitionFactory';
import {
  computeTargetProgress,
  drawSlots,
  formatSlot,
  listFreeSlots,
} from '../../archery/competition/draw';
import type { Entry } from '../../contract/competitions';

function listEndsBehind(entries: Entry[]) {
  return computeTargetProgress(entries).map(target => target.endsBehind);
}

test('48 slots run from 1A to 12D', () => {
  expect([0, 3, 4, 47].map(formatSlot)).toEqual(['1A', '1D', '2A', '12D']);
});

test('new entries fill gaps first', () => {
  expect(listFreeSlots([{ slotIndex: 0 }, { slotIndex: 2 }], 3)).toEqual([
    1, 3, 4,
  ]);
});

describe('a draw', () => {
  const entries = Array.from({ length: 12 }, (_, index) =>
    buildEntry(
      `Archer ${index}`,
      {},
      { bowType: index % 2 ? 'recurve' : 'barebow' },
    ),
  );

  test('keeps each category together', () => {
    const bowTypes = drawSlots(entries, randomLcg(1)).map(
      entry => entry.bowType,
    );

    expect(bowTypes).toEqual([
      ...Array(6).fill('recurve'),
      ...Array(6).fill('barebow'),
    ]);
  });

  test('depends on the random source', () => {
    expect(drawSlots(entries, randomLcg(0.1))).not.toEqual(
      drawSlots(entries, randomLcg(0.2)),
    );
  });
});

describe('target progress', () => {
  test('is measured against the median target', () => {
    const entries = [6, 4, 6, 6, 9].map((endCount, index) =>
      buildEntry('Archer', { endCount }, { slotIndex: index * 4 }),
    );

    expect(listEndsBehind(entries)).toEqual([0, 2, 0, 0, 0]);
  });

  test('follows the slowest archer who is still shooting', () => {
    const entries = [
      buildEntry('Quick', { endCount: 6 }, { slotIndex: 0 }),
      buildEntry('Slow', { endCount: 5 }, { slotIndex: 1 }),
      buildEntry(
        'Retired',
        { endCount: 1 },
        { slotIndex: 2, status: 'retired' },
      ),
      buildEntry('Other target', { endCount: 6 }, { slotIndex: 4 }),
    ];

    expect(listEndsBehind(entries)).toEqual([1, 0]);
  });
});
