import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { photos } from './scanPhotos/labels.json';

const WA60_PATH = 'test/scanPhotos/wa60.jpg';
const WA60_LABELS = photos[0]!.arrows;
const directory = mkdtempSync(path.join(tmpdir(), 'linecutter-scan-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runCommand(...args: string[]) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/scan/main.ts', ...args],
    { encoding: 'utf8' },
  );
}

function scanFiles(faceCode: string, ...args: string[]) {
  const { stdout, status } = runCommand('--face', faceCode, '--json', ...args);
  return {
    status,
    reports: stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  };
}

function expectArrows(
  arrows: { px: number; py: number; value: number }[],
  labels: typeof WA60_LABELS,
  scale = 1,
) {
  const values = labels.map(
    ({ x, y }) =>
      arrows.find(
        ({ px, py }) => Math.hypot(px / scale - x, py / scale - y) <= 5,
      )?.value,
  );
  expect(values).toEqual(labels.map(label => label.score));
  expect(arrows).toHaveLength(labels.length);
}

test.each(photos)('the bundled models read $file', ({ file, face, arrows }) => {
  const { reports } = scanFiles(face, `test/scanPhotos/${file}`);

  expect(reports[0].note).toBeUndefined();
  expectArrows(reports[0].arrows, arrows);
});

test('an expected count invents no arrow', () => {
  const { reports } = scanFiles(
    'wa60',
    '--arrows',
    '6',
    'test/scanPhotos/empty.jpg',
  );

  expect(reports[0].arrows).toEqual([]);
});

test('a photo with an EXIF rotation is reported in upright pixels', async () => {
  const filePath = path.join(directory, 'rotated.jpg');
  await sharp(WA60_PATH)
    .extract({ left: 0, top: 0, width: 1200, height: 1050 })
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .toFile(filePath);

  expectArrows(scanFiles('wa60', filePath).reports[0].arrows, WA60_LABELS);
});

test('a 36-megapixel photo is reported in its own pixels', async () => {
  const filePath = path.join(directory, 'huge.jpg');
  await sharp(WA60_PATH).resize(6000).toFile(filePath);

  expectArrows(scanFiles('wa60', filePath).reports[0].arrows, WA60_LABELS, 5);
});

test('a photo without a target says so', async () => {
  const filePath = path.join(directory, 'butt.png');
  await sharp(WA60_PATH)
    .extract({ left: 0, top: 0, width: 180, height: 1200 })
    .toColorspace('b-w')
    .toFile(filePath);

  expect(scanFiles('wa60', filePath)).toMatchObject({
    status: 0,
    reports: [{ arrows: [], note: 'No wa60 face found' }],
  });
});

test('a triple face is not read as a full face', () => {
  const { reports } = scanFiles('wa40', 'test/scanPhotos/triple.jpg');

  expect(reports).toMatchObject([{ arrows: [], note: 'No wa40 face found' }]);
});

test('a corrupt file is reported, and the next photo is still read', () => {
  const filePath = path.join(directory, 'corrupt.jpg');
  writeFileSync(filePath, 'not a photo');

  const { status, reports } = scanFiles('wa60', filePath, WA60_PATH);

  expect(status).toBe(1);
  expect(reports[0]).toMatchObject({
    file: filePath,
    arrows: [],
    error: expect.stringContaining('unsupported image format'),
  });
  expectArrows(reports[1].arrows, WA60_LABELS);
});

test('each bad option is named', () => {
  const { status, stderr } = runCommand(
    '--face',
    'dartboard',
    '--arrows',
    'six',
    WA60_PATH,
  );

  expect(status).toBe(2);
  expect(stderr).toContain('--face must be a face code');
  expect(stderr).toContain('--arrows must be an integer');
});
