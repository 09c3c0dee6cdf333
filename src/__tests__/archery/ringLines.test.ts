import { faceByCode, FACES } from '../../archery/faces';
import { getScoreKey, scoreMark } from '../../archery/scoring';

// Each ring is "label:outer diameter as a percentage of the nominal size", from the rule books.
const NINE_TO_SIX = '9:20 8:30 7:40 6:50';
const NINE_TO_ONE = `${NINE_TO_SIX} 5:60 4:70 3:80 2:90 1:100`;
const FIVE_TO_ONE = '5:20 4:40 3:60 2:80 1:100';
const FIELD = 'X:10 5:20 4:60 3:100';
const IFAA_SIZES = [65, 50, 35, 20];

type Family = [codeTemplates: string, sizesCm: number[], rings: string];

const TOUCHING_FAMILIES: Family[] = [
  ['wa#', [122, 80, 60, 40], `X:5 10:10 ${NINE_TO_ONE}`],
  ['vegas1spot', [40], `X:5 10:10 ${NINE_TO_ONE}`],
  ['wa#_6ring', [80], `X:5 10:10 ${NINE_TO_SIX} 5:60`],
  ['wa#_triple', [60, 40], `X:5 10:10 ${NINE_TO_SIX}`],
  ['vegas3spot', [40], `X:5 10:10 ${NINE_TO_SIX}`],
  ['wa#_triple_compound', [60, 40], `10:5 ${NINE_TO_SIX}`],
  ['wa#_compound', [80, 60, 40], `10:5 ${NINE_TO_ONE}`],
  ['wa#_eleven', [122, 80], `11:5 10:10 ${NINE_TO_ONE}`],
  ['wa#_6ring_eleven', [80], `11:5 10:10 ${NINE_TO_SIX} 5:60`],
  ['lancaster#', [40], `11:5 10:10 ${NINE_TO_ONE}`],
  ['lancaster#_triple', [40], `11:5 10:10 ${NINE_TO_SIX}`],
  ['agb#_5zone', [122, 80, 60, 40], '9:20 7:40 5:60 3:80 1:100'],
  ['worcester', [40.64], FIVE_TO_ONE],
  ['worcester_5spot', [40.64], '5:20 4:40'],
  ['nfaa1', [40], `X:10 ${FIVE_TO_ONE}`],
  ['nfaa5', [40], 'X:10 5:20 4:40'],
  ['wa_field#', [80, 60, 40, 20], `6:10 ${FIVE_TO_ONE}`],
  ['aa_field#', [80, 60, 40, 20], FIVE_TO_ONE],
  ['nfaa_field# nfaa_hunter#', IFAA_SIZES, FIELD],
  ['kyudo_points#', [100], '10:20 9:40 7:60 5:80 3:100'],
];
const CUTTING_FAMILIES: Family[] = [
  ['ifaa_indoor1', [40], `X:10 ${FIVE_TO_ONE}`],
  ['ifaa_indoor5', [40], 'X:10 5:20 4:40'],
  ['ifaa_field# ifaa_hunter#', IFAA_SIZES, FIELD],
  ['ifaa_expert#', IFAA_SIZES, `X:10 ${FIVE_TO_ONE}`],
];
const FRAME_FAMILIES: Family[] = [
  ['kyudo_kasumi#', [36, 100], '○:100'],
  ['kyudo_hoshi#', [36], '○:100'],
];

function listLines(families: Family[], missLabel: string) {
  return families.flatMap(([codeTemplates, sizesCm, ringList]) => {
    const rings = ringList.split(' ').map(ring => ring.split(':'));
    return codeTemplates.split(' ').flatMap(codeTemplate =>
      sizesCm.flatMap(sizeCm =>
        rings.map(([inner, percentage], index) => ({
          code: codeTemplate.replace('#', String(sizeCm)),
          radiusMm: (sizeCm * Number(percentage)) / 20,
          inner,
          outer: rings[index + 1]?.[0] ?? missLabel,
        })),
      ),
    );
  });
}

/** Labels 0.01 mm inside `distanceMm` from the center, exactly at it, and 0.01 mm outside. */
function scoreAround(code: string, distanceMm: number, shaftMm: number) {
  const face = faceByCode(code);
  return [-0.01, 0, 0.01].map(offsetMm => {
    const radius = (distanceMm + offsetMm) / (face.radiusCm * 10);
    const mark = { x: -0.6 * radius, y: 0.8 * radius };
    return getScoreKey(face, scoreMark(face, mark, shaftMm)).label;
  });
}

const touchingLines = listLines(TOUCHING_FAMILIES, 'M');
const cuttingLines = listLines(CUTTING_FAMILIES, 'M');
const frameLines = listLines(FRAME_FAMILIES, '×');

test('the listed lines cover every round face', () => {
  const listedCodes = [...touchingLines, ...cuttingLines, ...frameLines].map(
    line => line.code,
  );
  const roundFaces = FACES.filter(face => face.outline === 'circle');
  expect(new Set(listedCodes)).toEqual(
    new Set(roundFaces.map(face => face.code)),
  );
});

describe.each([0, 5.5, 9.3])('with a %d mm shaft', shaftMm => {
  test.each(touchingLines)(
    'touching the $inner line of $code scores the higher value',
    ({ code, radiusMm, inner, outer }) => {
      expect(scoreAround(code, radiusMm + shaftMm / 2, shaftMm)).toEqual([
        inner,
        inner,
        outer,
      ]);
    },
  );

  test.each(cuttingLines)(
    'the $inner line of $code must be cut for the higher value',
    ({ code, radiusMm, inner, outer }) => {
      expect(scoreAround(code, radiusMm + shaftMm / 2, shaftMm)).toEqual([
        inner,
        outer,
        outer,
      ]);
    },
  );

  test.each(frameLines)(
    'the frame of $code gives no shaft allowance',
    ({ code, radiusMm }) => {
      expect(scoreAround(code, radiusMm, shaftMm)).toEqual(['○', '○', '×']);
    },
  );
});
