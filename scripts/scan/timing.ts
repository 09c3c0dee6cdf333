// Prints the median duration of a scan, as JSON. It also runs under `node --jitless`.
import sharp from 'sharp';
import { scanPhoto, type ScanRequest } from '../../src/scan/scanPhoto';
import { getMedian, measureDurationMs } from '../bench/measure';
import { nodeScanRuntime } from './nodeRuntime';
import { parseScanOptions } from './options';

const MIN_SAMPLE_COUNT = 11;

export interface ScanTiming {
  totalMs: number;
  /** The part that is spent outside sharp and ONNX Runtime. */
  javaScriptMs: number;
}

async function timeScan(
  photoPath: string,
  request: ScanRequest,
): Promise<ScanTiming> {
  let nativeMs = 0;
  function timeNativeCalls<Args extends unknown[], Result>(
    call: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return async (...args) => {
      const startMs = performance.now();
      const result = await call(...args);
      nativeMs += performance.now() - startMs;
      return result;
    };
  }
  const totalMs = await measureDurationMs(async () => {
    const photo = await timeNativeCalls(nodeScanRuntime.decodePhoto)(photoPath);
    const readBitmap = timeNativeCalls(photo.readBitmap);
    await scanPhoto(
      { ...photo, readBitmap },
      request,
      timeNativeCalls(nodeScanRuntime.runModel),
    );
  });
  return { totalMs, javaScriptMs: totalMs - nativeMs };
}

async function main(): Promise<void> {
  sharp.concurrency(1);
  sharp.cache(false);
  const { request, photoPaths } = parseScanOptions(process.argv.slice(2));
  const samples: ScanTiming[] = [];
  while (samples.length < MIN_SAMPLE_COUNT) {
    for (const photoPath of photoPaths)
      samples.push(await timeScan(photoPath, request));
  }
  const median: ScanTiming = {
    totalMs: getMedian(samples.map(sample => sample.totalMs)),
    javaScriptMs: getMedian(samples.map(sample => sample.javaScriptMs)),
  };
  console.log(JSON.stringify(median));
}

void main();
