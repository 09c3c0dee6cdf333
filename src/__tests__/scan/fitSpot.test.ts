import { createBlankPhoto, paintFace } from '../../../test/paintedPhoto';
import { faceByCode } from '../../archery/faces';
import type { Point } from '../../archery/session';
import { getFacePattern } from '../../scan/facePattern';
import { fitSpot } from '../../scan/fitSpot';
import {
  invertHomography,
  transformPoint,
  type Homography,
} from '../../scan/homography';
import { convertToFacePoint, createFlatFit } from '../../scan/spotFit';

const SIZE = { width: 280, height: 280 };
const OBLIQUE_VIEW: Homography = [112, 0, 140, 14, -120, 140, 0.1, 0, 1];
const ROUGH_ESTIMATE = createFlatFit(0, [115, 0, 143, 0, -115, 137, 0, 0, 1]);
const toFace = invertHomography(OBLIQUE_VIEW);

function fitPaintedFace(
  faceCode: string,
  distortPoint = (point: Point) => point,
) {
  const face = faceByCode(faceCode);
  const bitmap = paintFace(face, SIZE, pixel =>
    distortPoint(transformPoint(toFace, pixel)),
  );
  return fitSpot({ ...SIZE, bitmap }, getFacePattern(face)!, ROUGH_ESTIMATE)!;
}

test.each(['wa60', 'wa80_6ring', 'nfaa1', 'wa_field60', 'nfaa_field50'])(
  'an oblique %s face is fitted within a hundredth of its radius',
  faceCode => {
    const fit = fitPaintedFace(faceCode);

    const { x, y } = convertToFacePoint(
      fit,
      transformPoint(OBLIQUE_VIEW, { x: 0.6, y: -0.45 }),
    );

    expect(Math.hypot(x - 0.6, y + 0.45)).toBeLessThan(0.01);
  },
);

test('a radius is measured against the printed rings where the paper bulges', () => {
  const bulge = ({ x, y }: Point) => {
    const scale = 1 + 0.015 * Math.cos(3 * Math.atan2(y, x));
    return { x: x / scale, y: y / scale };
  };
  const fit = fitPaintedFace('wa60', bulge);

  const { x, y } = convertToFacePoint(
    fit,
    transformPoint(OBLIQUE_VIEW, { x: 0.8 * 1.015, y: 0 }),
  );

  expect(Math.hypot(x, y)).toBeCloseTo(0.8, 2);
});

test('a photo without rings has no fit', async () => {
  const bitmap = await createBlankPhoto(SIZE).readBitmap(SIZE);

  expect(
    fitSpot(
      { ...SIZE, bitmap },
      getFacePattern(faceByCode('wa60'))!,
      ROUGH_ESTIMATE,
    ),
  ).toBeNull();
});

test.each(['puta', 'gukgung', 'wa_3d', 'kyudo_hoshi36'])(
  '%s has no pattern to find',
  faceCode => {
    expect(getFacePattern(faceByCode(faceCode))).toBeNull();
  },
);
