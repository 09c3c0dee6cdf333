import wasmUrl from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import detectorUrl from '../../assets/models/arrow-detector.onnx?url';
import locatorUrl from '../../assets/models/face-locator.onnx?url';
import { createModelRunner } from '../../src/scan/modelRunner';
import { decodePhotoWithSkia } from '../../src/scan/skiaPixelSource';
import type { ScanRuntime } from '../../src/services/scan';

const MODEL_URLS = { locator: locatorUrl, detector: detectorUrl };

/** The phone's decoder and models, on the WebAssembly builds of Skia and ONNX Runtime. */
export const scanRuntime: ScanRuntime = {
  decodePhoto: decodePhotoWithSkia,
  runModel: createModelRunner(async name => {
    const { env, InferenceSession, Tensor } =
      await import('onnxruntime-web/wasm');
    env.wasm.wasmPaths = { wasm: wasmUrl };
    return { Tensor, session: await InferenceSession.create(MODEL_URLS[name]) };
  }),
};
