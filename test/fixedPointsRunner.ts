import type { Tip } from '../src/scan/detectTips';
import {
  invertHomography,
  transformPoint,
  type Homography,
} from '../src/scan/homography';
import type { ModelRunner, Size } from '../src/services/scan';

/** Stands in for the models: it locates no face, and detects exactly `tips` in any photo of `size`. */
export function createFixedPointsRunner(tips: Tip[], size: Size): ModelRunner {
  return async (name, { homography, axis }) => {
    if (name === 'locator') return new Float32Array();
    const cellCount = axis!.data.length / 2;
    const toView = invertHomography([
      ...homography!.data,
    ] as unknown as Homography);
    const density = new Float32Array(cellCount ** 2);
    for (const { pixel, confidence } of tips) {
      const { x, y } = transformPoint(toView, {
        x: (2 * pixel.x) / size.width - 1,
        y: (2 * pixel.y) / size.height - 1,
      });
      if (Math.abs(x) >= 1 || Math.abs(y) >= 1) continue;
      const getCell = (value: number) =>
        Math.floor(((value + 1) / 2) * cellCount);
      density[getCell(y) * cellCount + getCell(x)] = confidence;
    }
    return density;
  };
}
