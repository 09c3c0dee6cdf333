import { faceByCode } from '../../archery/faces';
import { ORIGIN } from '../../archery/geometry';
import { matchLayout } from '../../scan/spotLayout';

const TRIPLE = faceByCode('wa40_triple');

test('the anchor with two spots below it is the top spot', () => {
  const centers = [
    { x: 0, y: -4.4 },
    { x: 0, y: -2.2 },
  ];

  expect(matchLayout(TRIPLE, centers, ORIGIN)).toMatchObject({
    anchorIndex: 0,
    centerIndices: [-1, 1, 0],
  });
});

test("a neighbor's column is left out", () => {
  const neighbor = [2.2, 0, -2.2].map(y => ({ x: 2.3, y }));
  const centers = [...neighbor, { x: 0, y: 2.2 }, { x: 0, y: -2.2 }];

  expect(matchLayout(TRIPLE, centers, ORIGIN)).toMatchObject({
    anchorIndex: 1,
    centerIndices: [3, -1, 4],
  });
});

test('a triple printed as a triangle has all three spots', () => {
  const centers = [
    { x: -1.1, y: -1.9 },
    { x: 1.1, y: -1.9 },
  ];

  expect(matchLayout(TRIPLE, centers, ORIGIN)).toMatchObject({
    anchorIndex: 1,
    centerIndices: [0, -1, 1],
  });
});

test('a tilted column is matched', () => {
  const centers = [
    { x: 1.1, y: 1.9 },
    { x: -1.1, y: -1.9 },
  ];

  expect(matchLayout(TRIPLE, centers, ORIGIN)).toMatchObject({
    anchorIndex: 1,
    centerIndices: [0, -1, 1],
  });
});
