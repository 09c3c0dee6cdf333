// `npm run scan`: prints the arrows in each photo, one line for each photo.
import { getScoreKey } from '../../src/archery/scoring';
import {
  scanPhoto,
  type ScannedArrow,
  type ScanRequest,
} from '../../src/scan/scanPhoto';
import { nodeScanRuntime } from './nodeRuntime';
import { parseScanOptions, USAGE } from './options';

interface PhotoReport {
  file: string;
  ms: number;
  arrows: ScannedArrow[];
  /** Set when the photo was read but shows no face. */
  note?: string;
  /** Set when the photo could not be read. */
  error?: string;
}

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

async function scanFile(
  file: string,
  request: ScanRequest,
): Promise<PhotoReport> {
  const startTime = performance.now();
  const getElapsedMs = (): number => Math.round(performance.now() - startTime);
  try {
    const photo = await nodeScanRuntime.decodePhoto(file);
    const { fits, arrows } = await scanPhoto(
      photo,
      request,
      nodeScanRuntime.runModel,
    );
    const note =
      fits.length === 0 ? `No ${request.face.code} face found` : undefined;
    return { file, ms: getElapsedMs(), arrows, note };
  } catch (error) {
    return {
      file,
      ms: getElapsedMs(),
      arrows: [],
      error: `Cannot scan the photo: ${getErrorMessage(error)}`,
    };
  }
}

function roundNumber(value: number, digitCount: number): number {
  return Number(value.toFixed(digitCount));
}

function formatJson(report: PhotoReport): string {
  const arrows = report.arrows.map(arrow => ({
    px: roundNumber(arrow.pixel.x, 1),
    py: roundNumber(arrow.pixel.y, 1),
    x: roundNumber(arrow.x, 5),
    y: roundNumber(arrow.y, 5),
    spot: arrow.spot ?? undefined,
    value: arrow.value,
    isX: arrow.isX,
    confidence: roundNumber(arrow.confidence, 3),
  }));
  return JSON.stringify({ ...report, arrows });
}

function formatText(
  { file, ms, arrows, note, error }: PhotoReport,
  { face }: ScanRequest,
): string {
  const labels = arrows.map(arrow => getScoreKey(face, arrow).label).join(' ');
  return `${file}: ${error ?? note ?? (labels || 'No arrows found')} (${ms} ms)`;
}

async function main(): Promise<void> {
  const { request, isJson, photoPaths } = parseScanOptions(
    process.argv.slice(2),
  );
  for (const photoPath of photoPaths) {
    const report = await scanFile(photoPath, request);
    console.log(isJson ? formatJson(report) : formatText(report, request));
    if (report.error) process.exitCode = 1;
  }
}

main().catch((error: unknown) => {
  console.error(`${getErrorMessage(error)}\n${USAGE}`);
  process.exitCode = 2;
});
