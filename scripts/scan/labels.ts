import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import type { Face } from '../../src/archery/face';
import { faceByCode } from '../../src/archery/faces';

/** A labels.json may name a family of faces in place of a face code. */
const FAMILY_FACE_CODES: Record<string, string> = {
  wa10: 'wa60',
  wa6: 'wa80_6ring',
  vegas3: 'vegas3spot',
  wa5_triple: 'wa40_triple',
};

const arrowSchema = z.object({
  x: z.number(),
  y: z.number(),
  score: z.number(),
});
const labelsSchema = z.object({
  photos: z.array(
    z.object({
      file: z.string(),
      face: z.string(),
      arrows: z.array(arrowSchema).nullish(),
      scores: z.array(z.number()).nullish(),
    }),
  ),
});

/** `x` and `y` are in the upright photo's pixels. */
export type LabeledArrow = z.infer<typeof arrowSchema>;

/** Misses are left out of `arrows` and `scores`; undefined means unlabeled. */
export interface LabeledPhoto {
  filePath: string;
  face: Face;
  arrows?: LabeledArrow[];
  scores?: number[];
}

export async function readLabels(
  photoDirectory: string,
): Promise<LabeledPhoto[]> {
  const text = await readFile(path.join(photoDirectory, 'labels.json'), 'utf8');
  return labelsSchema.parse(JSON.parse(text)).photos.map(photo => ({
    filePath: path.join(photoDirectory, photo.file),
    face: faceByCode(FAMILY_FACE_CODES[photo.face] ?? photo.face),
    arrows: photo.arrows?.filter(arrow => arrow.score > 0),
    scores: (photo.arrows?.map(arrow => arrow.score) ?? photo.scores)?.filter(
      score => score > 0,
    ),
  }));
}
