import type {
  InferenceSession,
  TensorConstructor,
} from 'onnxruntime-react-native';
import type { ModelName, ModelRunner } from '../services/scan';

/** The part of the API that every ONNX Runtime package shares. */
export interface LoadedModel {
  session: InferenceSession;
  Tensor: TensorConstructor;
}

/** Loads each model on first use. A load that failed is repeated by the next call. */
export function createModelRunner(
  loadModel: (name: ModelName) => Promise<LoadedModel>,
): ModelRunner {
  const models: Partial<Record<ModelName, LoadedModel>> = {};
  return async (name, inputs) => {
    const { session, Tensor } = (models[name] ??= await loadModel(name));
    const feeds = Object.entries(inputs).map(
      ([inputName, { data, dims }]) =>
        [inputName, new Tensor(data, dims)] as const,
    );
    const { output } = await session.run(Object.fromEntries(feeds));
    if (output?.type !== 'float32') {
      throw new TypeError(
        `Model "${name}" has no float32 tensor named "output"`,
      );
    }
    return output.data as Float32Array;
  };
}
