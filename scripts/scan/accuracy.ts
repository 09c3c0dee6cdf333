// Measures the scan against a directory of photos with a labels.json.
import { parseArgs } from 'node:util';
import { DEFAULT_SHAFT_MM } from '../../src/scan/marks';
import { scanPhoto, type ScanResult } from '../../src/scan/scanPhoto';
import { readLabels, type LabeledPhoto } from './labels';
import { MATCH_DISTANCE_PX, matchArrows } from './matching';
import { nodeScanRuntime } from './nodeRuntime';

/** For each figure, one photo's share of its numerator and denominator. */
type Ratios = Record<string, [number, number]>;

function measurePhoto(
  { arrows: labels, scores }: LabeledPhoto,
  { fits, arrows }: ScanResult,
): Ratios {
  const ratios: Ratios = { 'Face found': [Number(fits.length > 0), 1] };
  if (labels) {
    const matches = matchArrows(arrows, labels);
    const valueMatches = matches.filter(
      ({ arrow, label }) => arrow.value === label.score,
    );
    const isComplete =
      matches.length === labels.length && matches.length === arrows.length;
    ratios[`Recall within ${MATCH_DISTANCE_PX} px`] = [
      matches.length,
      labels.length,
    ];
    ratios[`Precision within ${MATCH_DISTANCE_PX} px`] = [
      matches.length,
      arrows.length,
    ];
    ratios['Found arrows with the labeled value'] = [
      valueMatches.length,
      matches.length,
    ];
    ratios['Photos with no mark to move, add or delete'] = [
      Number(isComplete),
      1,
    ];
  } else if (scores) {
    const values = arrows.map(arrow => arrow.value);
    ratios['Photos with the labeled values'] = [
      Number(values.toSorted().join() === scores.toSorted().join()),
      1,
    ];
  } else {
    ratios['Marks per unlabeled photo'] = [arrows.length, 1];
  }
  return ratios;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'no-count': { type: 'boolean' } },
  });
  const [photoDirectory] = positionals;
  if (!photoDirectory)
    throw new RangeError(
      'Usage: tsx scripts/scan/accuracy.ts PHOTO_DIRECTORY [--no-count]',
    );

  const totals: Ratios = {};
  for (const labeled of await readLabels(photoDirectory)) {
    const expectedCount = values['no-count']
      ? undefined
      : labeled.scores?.length;
    const request = {
      face: labeled.face,
      shaftMm: DEFAULT_SHAFT_MM,
      expectedCount,
    };
    const photo = await nodeScanRuntime.decodePhoto(labeled.filePath);
    const result = await scanPhoto(photo, request, nodeScanRuntime.runModel);
    for (const [name, [numerator, denominator]] of Object.entries(
      measurePhoto(labeled, result),
    )) {
      const total = (totals[name] ??= [0, 0]);
      total[0] += numerator;
      total[1] += denominator;
    }
  }
  for (const [name, [numerator, denominator]] of Object.entries(totals)) {
    console.log(
      `${name}: ${numerator}/${denominator} = ${(numerator / denominator).toFixed(3)}`,
    );
  }
}

void main();
