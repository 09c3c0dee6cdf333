import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../../src/services/services';
import { createStandInBilling } from '../billing';
import { standInSignIn } from '../signIn';
import { DatePicker } from './DatePicker';
import { connectivity, device, geolocation, tokenStore } from './device';
import { dialogs } from './dialogs';
import { files } from './files';
import { lockScreenCounter } from './lockScreenCounter';
import { mediaPicker } from './mediaPicker';
import { clock, notifier } from './notifier';
import { permissions } from './permissions';
import { printer } from './printer';
import { speech } from './speech';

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
  files,
  printer,
  dialogs,
  billing: createStandInBilling(createAsyncStorage('test-store'), dialogs),
  clock,
  notifier,
  lockScreenCounter,
  speech,
  DatePicker,
};
