import { createContext, useContext, type ComponentType } from 'react';
import type { AreaMapProps } from './areaMap';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { DatePickerProps } from './datePicker';
import type { Connectivity, Device, Geolocation } from './device';
import type { Dialogs } from './dialogs';
import type { DraftFiles } from './draftFiles';
import type { Files } from './files';
import type { LockScreenCounter } from './lockScreenCounter';
import type { MediaPicker } from './mediaPicker';
import type { Notifier } from './notifier';
import type { Permissions } from './permissions';
import type { Printer } from './printer';
import type { ScanRuntime } from './scan';
import type { SignIn } from './signIn';
import type { Speech } from './speech';
import type { KeyValueStorage, TokenStore } from './storage';
import type { VideoPlayerProps } from './videoPlayer';
import type { GradientProps, ViewCapture } from './viewCapture';

/** Everything platform-specific. An entry point passes one implementation to App. */
export interface Services {
  apiUrl: string;
  openStorage(databaseName: string): KeyValueStorage;
  tokenStore: TokenStore;
  signIn: SignIn;
  device: Device;
  connectivity: Connectivity;
  geolocation: Geolocation;
  permissions: Permissions;
  mediaPicker: MediaPicker;
  scanRuntime: ScanRuntime;
  files: Files;
  printer: Printer;
  draftFiles: DraftFiles;
  dialogs: Dialogs;
  billing: Billing;
  clock: Clock;
  notifier: Notifier;
  lockScreenCounter: LockScreenCounter;
  speech: Speech;
  viewCapture: ViewCapture;
  Gradient: ComponentType<GradientProps>;
  DatePicker: ComponentType<DatePickerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** Null where the platform's map is unavailable. */
  AreaMap: ComponentType<AreaMapProps> | null;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
