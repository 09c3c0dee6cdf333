import type { Face } from './face';
import { ANIMAL_FACES } from './faceCatalog/animalFaces';
import { BOARD_FACES } from './faceCatalog/boardFaces';
import { RING_FACES } from './faceCatalog/ringFaces';

export const FACES: readonly Face[] = [
  ...RING_FACES,
  ...BOARD_FACES,
  ...ANIMAL_FACES,
];

const FACES_BY_CODE = new Map(FACES.map(face => [face.code, face]));

export function isFaceCode(code: string): boolean {
  return FACES_BY_CODE.has(code);
}

export function faceByCode(code: string): Face {
  const face = FACES_BY_CODE.get(code);
  if (!face) throw new RangeError(`Unknown face code "${code}"`);
  return face;
}
