import type { Face, FaceFamily, FaceVariant } from '../face';
import { createRingFace, type RingPattern } from './createFace';
import {
  AA_FIELD,
  applyCuttingRule,
  arrangeColumnSpots,
  arrangeFiveSpots,
  BLUE_FACE,
  BLUE_FIVE_SPOT,
  createMatoPattern,
  ELEVEN_ZONE,
  EXPERT,
  FIELD,
  FIVE_ZONE,
  HUNTER,
  INNER_TEN,
  KYUDO_POINTS,
  TEN_ZONE,
  TRIANGLE_SPOTS,
  trimRings,
  WA_FIELD,
  WORCESTER,
} from './ringPatterns';

const TARGET_SIZES_CM = [122, 80, 60, 40];
const IFAA_SIZES_CM = [65, 50, 35, 20];
const WORCESTER_SIZE_CM = 40.64;
const SPOT_GAP_CM = 2;

/** One face for each size; `#` in `codeTemplate` stands for the size. */
function createSizedFaces(
  codeTemplate: string,
  family: FaceFamily,
  sizesCm: number[],
  pattern: RingPattern,
  ...variants: FaceVariant[]
): Face[] {
  return sizesCm.map(sizeCm =>
    createRingFace(
      codeTemplate.replace('#', String(sizeCm)),
      { family, sizeCm, variants },
      sizeCm,
      pattern,
    ),
  );
}

function createTripleFaces(
  codeTemplate: string,
  pattern: RingPattern,
  ...variants: FaceVariant[]
): Face[] {
  return [40, 60].flatMap(sizeCm => {
    const spotCentersCm = arrangeColumnSpots(sizeCm / 2 + SPOT_GAP_CM);
    const triplePattern = { ...trimRings(pattern, 6), spotCentersCm };
    return createSizedFaces(
      codeTemplate,
      'wa',
      [sizeCm],
      triplePattern,
      'threeSpot',
      ...variants,
    );
  });
}

/** A face that is printed in one size, which its name leaves out. */
function createIndoorFace(
  code: string,
  family: FaceFamily,
  variant: FaceVariant,
  pattern: RingPattern,
  nominalCm = 40,
): Face {
  const description = { family, sizeCm: null, variants: [variant] };
  return createRingFace(code, description, nominalCm, pattern);
}

function arrangeTriangle(pattern: RingPattern): RingPattern {
  return { ...trimRings(pattern, 6), spotCentersCm: TRIANGLE_SPOTS };
}

export const RING_FACES: Face[] = [
  createSizedFaces('wa#', 'wa', TARGET_SIZES_CM, TEN_ZONE),
  createSizedFaces('wa#_6ring', 'wa', [80], trimRings(TEN_ZONE, 5), 'sixRing'),
  createTripleFaces('wa#_triple', TEN_ZONE),
  createTripleFaces('wa#_triple_compound', INNER_TEN, 'compound'),
  createSizedFaces('wa#_compound', 'wa', [40, 60, 80], INNER_TEN, 'compound'),
  createSizedFaces('agb#_5zone', 'fiveZone', TARGET_SIZES_CM, FIVE_ZONE),
  createIndoorFace(
    'worcester',
    'worcester',
    'singleSpot',
    WORCESTER,
    WORCESTER_SIZE_CM,
  ),
  createIndoorFace(
    'worcester_5spot',
    'worcester',
    'fiveSpot',
    { ...trimRings(WORCESTER, 4), spotCentersCm: arrangeFiveSpots(12.2) },
    WORCESTER_SIZE_CM,
  ),
  createIndoorFace(
    'vegas3spot',
    'vegas',
    'threeSpot',
    arrangeTriangle(TEN_ZONE),
  ),
  createIndoorFace('vegas1spot', 'vegas', 'singleSpot', TEN_ZONE),
  createIndoorFace('nfaa1', 'nfaaIndoor', 'singleSpot', BLUE_FACE),
  createIndoorFace('nfaa5', 'nfaaIndoor', 'fiveSpot', {
    ...BLUE_FIVE_SPOT,
    allowsSharedSpot: true,
  }),
  createIndoorFace(
    'ifaa_indoor1',
    'ifaaIndoor',
    'singleSpot',
    applyCuttingRule(BLUE_FACE),
  ),
  createIndoorFace(
    'ifaa_indoor5',
    'ifaaIndoor',
    'fiveSpot',
    applyCuttingRule(BLUE_FIVE_SPOT),
  ),
  createIndoorFace('lancaster40', 'lancaster', 'singleSpot', ELEVEN_ZONE),
  createIndoorFace(
    'lancaster40_triple',
    'lancaster',
    'threeSpot',
    arrangeTriangle(ELEVEN_ZONE),
  ),
  createSizedFaces('wa#_eleven', 'wa', [122, 80], ELEVEN_ZONE, 'eleven'),
  createSizedFaces(
    'wa#_6ring_eleven',
    'wa',
    [80],
    trimRings(ELEVEN_ZONE, 5),
    'sixRing',
    'eleven',
  ),
  createSizedFaces('wa_field#', 'waField', [80, 60, 40], WA_FIELD),
  createSizedFaces('wa_field#', 'waField', [20], {
    ...WA_FIELD,
    spotCentersCm: arrangeColumnSpots(20 + SPOT_GAP_CM),
  }),
  createSizedFaces('nfaa_field#', 'nfaaField', IFAA_SIZES_CM, FIELD),
  createSizedFaces('nfaa_hunter#', 'nfaaHunter', IFAA_SIZES_CM, HUNTER),
  createSizedFaces(
    'ifaa_field#',
    'ifaaField',
    IFAA_SIZES_CM,
    applyCuttingRule(FIELD),
  ),
  createSizedFaces(
    'ifaa_hunter#',
    'ifaaHunter',
    IFAA_SIZES_CM,
    applyCuttingRule(HUNTER),
  ),
  createSizedFaces(
    'ifaa_expert#',
    'ifaaField',
    IFAA_SIZES_CM,
    applyCuttingRule(EXPERT),
    'expert',
  ),
  createSizedFaces('aa_field#', 'aaField', [80, 60, 40, 20], AA_FIELD),
  createSizedFaces(
    'kyudo_kasumi#',
    'kyudoKasumi',
    [36],
    createMatoPattern('white', [7.2, 14.4, 20.4, 23.4, 29.4, 36]),
  ),
  createSizedFaces(
    'kyudo_kasumi#',
    'kyudoKasumi',
    [100],
    createMatoPattern('white', [22, 42, 58, 66, 82, 100]),
  ),
  createSizedFaces(
    'kyudo_hoshi#',
    'kyudoHoshi',
    [36],
    createMatoPattern('black', [12, 36]),
  ),
  createSizedFaces('kyudo_points#', 'kyudoPoints', [100], KYUDO_POINTS),
].flat();
