import { createFixedPointsRunner } from '../../../test/fixedPointsRunner';
import { createBlankPhoto } from '../../../test/paintedPhoto';
import { faceByCode } from '../../archery/faces';
import { convertHandlesToFits } from '../../scan/outline';
import { scanOutline, scanPhoto, type ScanRequest } from '../../scan/scanPhoto';

const PHOTO = createBlankPhoto({ width: 1000, height: 1000 });
const REQUEST = { face: faceByCode('wa60'), shaftMm: 5.5 };

/** At one pixel per millimeter, around the photo's center. */
function createHandles(halfWidth: number, halfHeight: number) {
  return [
    { x: 500, y: 500 - halfHeight },
    { x: 500 + halfWidth, y: 500 },
    { x: 500, y: 500 + halfHeight },
    { x: 500 - halfWidth, y: 500 },
  ];
}

function createTip(rightMm: number, upMm: number, confidence = 0.95) {
  return { pixel: { x: 500 + rightMm, y: 500 - upMm }, confidence };
}

async function scanTips(
  tips: ReturnType<typeof createTip>[],
  overrides: Partial<ScanRequest> = {},
  handles = createHandles(300, 300),
) {
  const request = { ...REQUEST, ...overrides };
  const outline = convertHandlesToFits(request.face, handles);
  return (
    await scanOutline(
      PHOTO,
      outline,
      request,
      createFixedPointsRunner(tips, PHOTO),
    )
  ).arrows;
}

test('a photo without a face has no fit and no arrows', async () => {
  const runner = createFixedPointsRunner([createTip(0, 0)], PHOTO);

  expect(await scanPhoto(PHOTO, REQUEST, runner)).toEqual({
    fits: [],
    arrows: [],
  });
});

test('an arrow is in face units with y up', async () => {
  expect(await scanTips([createTip(-60, 150)])).toMatchObject([
    { x: expect.closeTo(-0.2), y: expect.closeTo(0.5), value: 5, spot: null },
  ]);
});

test('a shaft that touches a line takes the higher value', async () => {
  expect(await scanTips([createTip(63, 0)], { shaftMm: 9.3 })).toMatchObject([
    { value: 9 },
  ]);
  expect(await scanTips([createTip(63, 0)], { shaftMm: 0 })).toMatchObject([
    { value: 8 },
  ]);
});

test('a tip outside the scoring rings is left out', async () => {
  expect(await scanTips([createTip(260, 260)])).toEqual([]);
});

test('arrows come most confident first', async () => {
  const arrows = await scanTips([createTip(0, 0, 0.7), createTip(105, 0, 0.9)]);

  expect(arrows.map(arrow => arrow.value)).toEqual([7, 10]);
});

test('a doubtful tip is kept only to make up the expected count', async () => {
  const tips = [createTip(0, 0), createTip(105, 0, 0.3)];

  expect(await scanTips(tips)).toHaveLength(1);
  expect(await scanTips(tips, { expectedCount: 1 })).toHaveLength(1);
  expect(await scanTips(tips, { expectedCount: 2 })).toHaveLength(2);
});

test('an expected count puts no arrow on an empty face', async () => {
  expect(await scanTips([createTip(0, 0, 0.3)], { expectedCount: 6 })).toEqual(
    [],
  );
});

test('clear arrows beyond the expected count are kept for the archer to choose from', async () => {
  const tips = [createTip(0, 0), createTip(105, 0)];

  expect(await scanTips(tips, { expectedCount: 1 })).toHaveLength(2);
});

test('a tip that two spots can see is read once, from its own spot', async () => {
  const arrows = await scanTips(
    [createTip(0, 124)],
    { face: faceByCode('wa40_triple') },
    createHandles(100, 320),
  );

  expect(arrows).toMatchObject([
    { spot: 0, y: expect.closeTo(-0.96, 1), value: 6 },
  ]);
});

test('a face without rings is read inside its outline', async () => {
  const arrows = await scanTips(
    [createTip(170, 250), createTip(230, 0)],
    { face: faceByCode('gukgung') },
    createHandles(200, 267),
  );

  expect(arrows).toMatchObject([{ value: 1, x: expect.closeTo(170 / 267, 1) }]);
});
