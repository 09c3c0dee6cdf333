import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../../src/services/services';
import { createStandInBilling } from '../billing';
import { standInSignIn } from '../signIn';
import { AreaMap } from './AreaMap';
import { DatePicker } from './DatePicker';
import { connectivity, device, geolocation, tokenStore } from './device';
import { dialogs } from './dialogs';
import { draftFiles } from './draftFiles';
import { files } from './files';
import { Gradient } from './Gradient';
import { lockScreenCounter } from './lockScreenCounter';
import { mediaPicker } from './mediaPicker';
import { clock, notifier } from './notifier';
import { permissions } from './permissions';
import { scanRuntime } from './scan';
import { printer } from './printer';
import { speech } from './speech';
import { VideoPlayer } from './VideoPlayer';
import { viewCapture } from './viewCapture';

/** Defined by dev/start.ts, or by a browser test. */
declare const LINECUTTER_API_URL: string;

export const browserServices: Services = {
  apiUrl: LINECUTTER_API_URL,
  openStorage: createAsyncStorage,
  tokenStore,
  signIn: standInSignIn,
  device,
  connectivity,
  geolocation,
  permissions,
  mediaPicker,
  scanRuntime,
  files,
  printer,
  draftFiles,
  dialogs,
  billing: createStandInBilling(createAsyncStorage('test-store'), dialogs),
  clock,
  notifier,
  lockScreenCounter,
  speech,
  viewCapture,
  Gradient,
  DatePicker,
  VideoPlayer,
  AreaMap,
};
