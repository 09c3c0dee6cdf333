import type { Face } from '../../archery/face';
import { FACES } from '../../archery/faces';
import { normalizeName } from '../nameMatching';

const CM_PER_INCH = 2.54;
const SIZE_TOLERANCE_CM = 1;

/** What a MyTargets face name says about the face. */
export interface TargetModel {
  /** The faces of its design and size, one for each scoring style, the usual style first. */
  faces: Face[];
  /** Radius of the outermost zone drawn over the nominal radius; null for an unknown design. */
  drawnFraction: number | null;
  /** Null where it depends on the scoring style. */
  xValue: number | null;
}

interface DesignRule {
  /** All must match the normalized name. */
  namePatterns: RegExp[];
  /** Of face codes. A later pattern applies where no earlier one has a face of the size. */
  codePatterns: RegExp[];
  drawnFraction: number | null;
}

// Names follow the phone's language, but organizations and digits do not change.
const WA = /wa|箭联/;
const NFAA = /nfaa/;
const WORCESTER = /worcester|伍斯特/;
const FIELD =
  /field|f[ae]l[dt]|veld|camp|tere[np]|arazi|alan|lapangan|bidang|kahev|двухцвет|フィール|原野/;
const EXPERT = /expert|pakar|uzman|halado|专家/;
const HUNTER = /hunter|avci|ca[cz]ador|chasse|jakt|berburu|lovec|vadasz|猎/;
const VERTICAL = /verti|dutch|dikey|pionowa|fuggoleges|svisle|вертик/;

const FULL_FACES =
  /^(wa\d+(_compound|_eleven)?|vegas1spot|lancaster40|agb\d+_5zone)$/;
const SIX_RING_FACES = /^wa80_6ring/;
const TRIPLE_FACES = /^(wa|lancaster)\d+_triple/;

function createRule(
  namePatterns: RegExp[],
  codePatterns: RegExp[],
  drawnFraction: number | null = 1,
): DesignRule {
  return { namePatterns, codePatterns, drawnFraction };
}

/** The first rule that matches applies. */
const DESIGN_RULES = [
  createRule([/danage/], [], null),
  createRule([WORCESTER], [/^worcester$/]),
  createRule(
    [/vegas/],
    [/^(vegas3spot|lancaster40_triple)$/, TRIPLE_FACES],
    0.5,
  ),
  createRule([/3d/, /asa/], [/^asa_3d$/]),
  createRule([/3d/, /ibo/], [/^ibo_3d$/]),
  createRule([NFAA, /5|五/], [/^nfaa5$/], 0.4),
  createRule([NFAA, EXPERT], [/^ifaa_expert/]),
  createRule([NFAA, HUNTER], [/^nfaa_hunter/]),
  createRule([NFAA, FIELD], [/^nfaa_field/]),
  createRule([NFAA], [/^nfaa1$/]),
  createRule([WA, FIELD], [/^(wa|aa)_field/]),
  createRule([VERTICAL], [TRIPLE_FACES, FULL_FACES], 0.5),
  createRule([WA, /(3|tri).*3|三环三联/], [TRIPLE_FACES, FULL_FACES], 0.3),
  createRule([WA, /6|六/], [SIX_RING_FACES, FULL_FACES], 0.6),
  createRule([WA, /5|五/], [SIX_RING_FACES, FULL_FACES], 0.5),
  createRule([WA, /3|三/], [FULL_FACES], 0.3),
  createRule([/^wa|箭联/], [FULL_FACES]),
];

function parseSizeCm(sizeText: string): number | null {
  const [, value, unit] = /(\d+)\s*(cm|in)/.exec(sizeText.toLowerCase()) ?? [];
  if (!value) return null;
  return Number(value) * (unit === 'in' ? CM_PER_INCH : 1);
}

function hasSize({ nominalCm }: Face, sizeCm: number | null): boolean {
  return (
    nominalCm === null ||
    (sizeCm !== null && Math.abs(nominalCm - sizeCm) < SIZE_TOLERANCE_CM)
  );
}

/** `targetName` is a design and a size, such as "WA 6 Ring (80cm)". */
export function identifyTarget(targetName: string): TargetModel {
  const [designName = '', sizeText = ''] = targetName.split('(');
  const name = normalizeName(designName);
  const rule = DESIGN_RULES.find(({ namePatterns }) =>
    namePatterns.every(pattern => pattern.test(name)),
  );
  if (!rule) return { faces: [], drawnFraction: null, xValue: null };
  const sizeCm = parseSizeCm(sizeText);
  const sizedFaces = FACES.filter(face => hasSize(face, sizeCm));
  const [faces = []] = rule.codePatterns
    .map(pattern => sizedFaces.filter(face => pattern.test(face.code)))
    .filter(matches => matches.length > 0);
  const xValue = [NFAA, FIELD, WORCESTER].some(pattern => pattern.test(name))
    ? 5
    : null;
  return { faces, drawnFraction: rule.drawnFraction, xValue };
}
