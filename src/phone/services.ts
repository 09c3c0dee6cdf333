import { settings } from '../../app.json';
import type { Services } from '../services/services';
import { AreaMap } from './AreaMap';
import { billing } from './billing';
import { DatePicker } from './DatePicker';
import { connectivity, device, geolocation } from './device';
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
import { signIn } from './signIn';
import { speech } from './speech';
import { openStorage } from './storage';
import { tokenStore } from './tokenStore';
import { VideoPlayer } from './VideoPlayer';
import { viewCapture } from './viewCapture';

export const phoneServices: Services = {
  apiUrl: settings.apiUrl,
  openStorage,
  tokenStore,
  signIn,
  device,
  connectivity,
  geolocation,
  permissions,
  mediaPicker,
  scanRuntime,
  files,
  draftFiles,
  printer,
  dialogs,
  viewCapture,
  Gradient,
  DatePicker,
  VideoPlayer,
  AreaMap,
  clock,
  notifier,
  lockScreenCounter,
  speech,
  billing,
};
