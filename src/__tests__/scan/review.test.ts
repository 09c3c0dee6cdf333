import { faceByCode } from '../../archery/faces';
import type { Arrow } from '../../archery/session';
import type { OpenEnd } from '../../archery/sessionProgress';
import { createReviewMarks } from '../../scan/review';
import { createFlatFit } from '../../scan/spotFit';

/** The first spot of a Vegas face at one pixel per millimeter, centered on the photo's origin. */
const FIT = createFlatFit(0, [100, 0, 0, 0, -100, 0, 0, 0, 1]);

function reviewTip(rightMm: number, confidence = 1, arrows: Arrow[] = []) {
  const openEnd = {
    face: faceByCode('vegas3spot'),
    stage: { faceCode: 'vegas3spot', arrowsPerEnd: 3 },
    end: { isSighter: false, arrows },
  } as OpenEnd;
  return createReviewMarks(
    [{ pixel: { x: rightMm, y: 0 }, confidence }],
    [FIT],
    openEnd,
    6,
  )[0]!;
}

test('a clear mark in the middle of a ring has no flag', () => {
  expect(reviewTip(32)).toMatchObject({
    flag: null,
    arrow: { value: 9, isX: false, spot: 0, source: 'scan' },
  });
});

test.each([
  [42, 9],
  [44, 8],
])('a 6 mm shaft at %d mm is a line call that scores %d', (rightMm, value) => {
  expect(reviewTip(rightMm)).toMatchObject({
    flag: 'lineCall',
    arrow: { value },
  });
});

test('a mark of low confidence is doubtful', () => {
  expect(reviewTip(32, 0.3).flag).toBe('doubtful');
});

test('the higher of two arrows in one spot shows as a miss and keeps its value', () => {
  const eight: Arrow = {
    value: 8,
    isX: false,
    x: 0.5,
    y: 0,
    spot: 0,
    source: 'tap',
  };

  expect(reviewTip(32, 1, [eight])).toMatchObject({
    flag: 'forfeited',
    scoreKey: { label: 'M' },
    arrow: { value: 9 },
  });
});
