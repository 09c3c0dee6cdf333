export interface Size {
  width: number;
  height: number;
}

/** RGBA bytes, row by row from the top left. */
export interface Bitmap extends Size {
  data: Uint8Array;
}

/** A decoded photo. Its size and pixels are upright, whatever its EXIF orientation. */
export interface PixelSource extends Size {
  /** Returns the whole photo scaled to `size`. */
  readBitmap(size: Size): Promise<Bitmap>;
}

export const MODEL_FILE_NAMES = {
  locator: 'face-locator.onnx',
  detector: 'arrow-detector.onnx',
} as const;
export type ModelName = keyof typeof MODEL_FILE_NAMES;

export interface ModelInput {
  data: Uint8Array | Float32Array;
  dims: number[];
}

/** Runs a bundled model and resolves to its one output. */
export type ModelRunner = (
  name: ModelName,
  inputs: Record<string, ModelInput>,
) => Promise<Float32Array>;

export interface ScanRuntime {
  /** Rejects when the file at `uri` is not a readable image. */
  decodePhoto(uri: string): Promise<PixelSource>;
  runModel: ModelRunner;
}
