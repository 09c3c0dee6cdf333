import {
  CachesDirectoryPath,
  copyFileAssets,
  MainBundlePath,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createModelRunner } from '../scan/modelRunner';
import { decodePhotoWithSkia } from '../scan/skiaPixelSource';
import { MODEL_FILE_NAMES, type ScanRuntime } from '../services/scan';

/** ONNX Runtime needs a file, and an Android asset is inside the APK. */
async function prepareModelFile(fileName: string): Promise<string> {
  if (Platform.OS === 'ios') return `${MainBundlePath}/models/${fileName}`;
  // Copied once per launch, so an update never runs the previous release's model.
  const filePath = `${CachesDirectoryPath}/${fileName}`;
  await copyFileAssets(`models/${fileName}`, filePath);
  return filePath;
}

export const scanRuntime: ScanRuntime = {
  decodePhoto: decodePhotoWithSkia,
  runModel: createModelRunner(async name => {
    // Importing the package installs its native bindings, which would slow the app's start.
    const { InferenceSession, Tensor } =
      await import('onnxruntime-react-native');
    const filePath = await prepareModelFile(MODEL_FILE_NAMES[name]);
    return { Tensor, session: await InferenceSession.create(filePath) };
  }),
};
