// Draws the fitted rings, the marks and any labels over each photo of a labeled directory.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { DEFAULT_SHAFT_MM } from '../../src/scan/marks';
import { createRingPath } from '../../src/scan/ringPath';
import { scanPhoto, type ScanResult } from '../../src/scan/scanPhoto';
import type { Size } from '../../src/services/scan';
import { readLabels, type LabeledPhoto } from './labels';
import { MATCH_DISTANCE_PX } from './matching';
import { nodeScanRuntime } from './nodeRuntime';

function createOverlaySvg(
  { width, height }: Size,
  labeled: LabeledPhoto,
  { fits, arrows }: ScanResult,
): string {
  const unit = Math.max(width, height) / 600;
  const labels = (labeled.arrows ?? []).map(
    ({ x, y }) =>
      `<circle cx="${x}" cy="${y}" r="${MATCH_DISTANCE_PX}" stroke="white"/>`,
  );
  const marks = arrows.map(
    ({ pixel: { x, y }, value, confidence }) =>
      `<circle cx="${x}" cy="${y}" r="${5 * unit}" stroke="magenta" stroke-width="${2 * unit}"/>
       <text x="${x + 7 * unit}" y="${y}" fill="magenta">${value} (${confidence.toFixed(2)})</text>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" fill="none" font-size="${10 * unit}">
    <path d="${createRingPath(labeled.face, fits)}" stroke="lime" stroke-width="${unit}"/>
    ${labels.join('')}${marks.join('')}
  </svg>`;
}

async function main(): Promise<void> {
  const [photoDirectory, outputDirectory] = process.argv.slice(2);
  if (!photoDirectory || !outputDirectory) {
    throw new RangeError(
      'Usage: tsx scripts/scan/overlay.ts PHOTO_DIRECTORY OUTPUT_DIRECTORY',
    );
  }
  await mkdir(outputDirectory, { recursive: true });
  for (const labeled of await readLabels(photoDirectory)) {
    const request = {
      face: labeled.face,
      shaftMm: DEFAULT_SHAFT_MM,
      expectedCount: labeled.scores?.length,
    };
    const photo = await nodeScanRuntime.decodePhoto(labeled.filePath);
    const result = await scanPhoto(photo, request, nodeScanRuntime.runModel);
    await sharp(labeled.filePath, { autoOrient: true })
      .composite([
        { input: Buffer.from(createOverlaySvg(photo, labeled, result)) },
      ])
      .toFile(
        path.join(
          outputDirectory,
          `${path.parse(labeled.filePath).name}.overlay.jpg`,
        ),
      );
  }
}

void main();
