import { parseArgs } from 'node:util';
import { z } from 'zod';
import { faceByCode, isFaceCode } from '../../src/archery/faces';
import { DEFAULT_SHAFT_MM } from '../../src/scan/marks';
import type { ScanRequest } from '../../src/scan/scanPhoto';

export interface ScanOptions {
  request: ScanRequest;
  isJson: boolean;
  photoPaths: string[];
}

export const USAGE =
  'Usage: npm run scan -- --face CODE [--arrows N] [--shaft MM] [--json] PHOTO...';

const optionsSchema = z.object({
  face: z
    .string('--face is required')
    .refine(isFaceCode, '--face must be a face code, such as wa60'),
  arrows: z.coerce
    .number('--arrows must be an integer from 0 to 100')
    .int()
    .min(0)
    .max(100)
    .optional(),
  shaft: z.coerce
    .number('--shaft must be from 0 to 20 millimeters')
    .min(0)
    .max(20)
    .default(DEFAULT_SHAFT_MM),
  json: z.boolean().default(false),
  photoPaths: z.array(z.string()).min(1, 'At least one PHOTO is required'),
});

export function parseScanOptions(args: string[]): ScanOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      face: { type: 'string' },
      arrows: { type: 'string' },
      shaft: { type: 'string' },
      json: { type: 'boolean' },
    },
  });
  const { data, error } = optionsSchema.safeParse({
    ...values,
    photoPaths: positionals,
  });
  if (error)
    throw new RangeError(error.issues.map(issue => issue.message).join('\n'));
  return {
    request: {
      face: faceByCode(data.face),
      shaftMm: data.shaft,
      expectedCount: data.arrows,
    },
    isJson: data.json,
    photoPaths: data.photoPaths,
  };
}
