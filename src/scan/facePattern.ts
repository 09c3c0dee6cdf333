import type { Face, PaintColor } from '../archery/face';

/** A run of rings in one color. Radii are in face units. */
export interface Band {
  innerRadius: number;
  outerRadius: number;
  color: PaintColor;
  /** Thin lines that have this color on both sides. */
  lineRadii: number[];
}

/** What is printed on one spot, from the center outward. */
export interface FacePattern {
  /** Index of the locator's heatmap for this kind of face. */
  familyIndex: number;
  /** Radius of the innermost band, whose outline the locator predicts. */
  diskRadius: number;
  bands: Band[];
}

/** By the two innermost colors; the indices follow FAMILIES in the renderer's faces.py. */
const FAMILY_INDICES: Partial<Record<`${PaintColor} ${PaintColor}`, number>> = {
  'gold red': 0,
  'white darkBlue': 1,
  'white black': 1,
  'gold black': 2,
  'black white': 3,
};
export const FAMILY_COUNT = 4;

/** Returns null for a face that the locator cannot find, such as an animal. */
export function getFacePattern(face: Face): FacePattern | null {
  if (face.outline !== 'circle') return null;
  const bands: Band[] = [];
  for (const shape of [...face.drawing].reverse()) {
    if (shape.kind !== 'circle') continue;
    const lastBand = bands.at(-1);
    if (lastBand?.color === shape.fill) {
      lastBand.lineRadii.push(lastBand.outerRadius);
      lastBand.outerRadius = shape.radius;
    } else {
      const innerRadius = lastBand?.outerRadius ?? 0;
      bands.push({
        innerRadius,
        outerRadius: shape.radius,
        color: shape.fill,
        lineRadii: [],
      });
    }
  }
  const outerBand = bands.at(-1);
  if (outerBand?.color === 'white') outerBand.lineRadii.push(1);

  const [disk, surround] = bands;
  if (!disk || !surround) return null;
  // A disk on plain paper has one color edge, and perspective needs two.
  if (surround === outerBand && surround.color === 'white') return null;
  const familyIndex = FAMILY_INDICES[`${disk.color} ${surround.color}`];
  if (familyIndex === undefined) return null;
  return { familyIndex, diskRadius: disk.outerRadius, bands };
}
