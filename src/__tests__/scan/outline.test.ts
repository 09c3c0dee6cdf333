import fc from 'fast-check';
import { faceByCode, FACES } from '../../archery/faces';
import { getDistance } from '../../archery/geometry';
import {
  convertHandlesToFits,
  createCenteredHandles,
  createFittedHandles,
} from '../../scan/outline';

const SIZE = { width: 900, height: 1200 };

test('a new outline fits every spot of every face', () => {
  for (const face of FACES) {
    expect(
      convertHandlesToFits(face, createCenteredHandles(face, SIZE)),
    ).toHaveLength(face.spots.length);
  }
});

test('a mirrored outline is refused', () => {
  const face = faceByCode('wa60');

  expect(
    convertHandlesToFits(face, createCenteredHandles(face, SIZE).reverse()),
  ).toEqual([]);
});

test('any four handles are refused or give a fit that passes through them', () => {
  const coordinate = fc.integer({ min: 0, max: 1200 });
  const handlesArbitrary = fc.array(
    fc.record({ x: coordinate, y: coordinate }),
    { minLength: 4, maxLength: 4 },
  );
  let fitCount = 0;
  fc.assert(
    fc.property(
      fc.constantFrom(...FACES),
      handlesArbitrary,
      (face, handles) => {
        for (const fit of convertHandlesToFits(face, handles)) {
          fitCount += 1;
          createFittedHandles(face, fit).forEach((handle, index) =>
            expect(getDistance(handle, handles[index]!)).toBeLessThan(0.01),
          );
        }
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
  expect(fitCount).toBeGreaterThan(0);
});
