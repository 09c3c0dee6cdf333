import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions } from '../services/permissions';

const { ANDROID, IOS } = PERMISSIONS;
const isIos = Platform.OS === 'ios';

const SYSTEM_PERMISSIONS: Record<
  Exclude<PermissionName, 'notifications'>,
  Permission[]
> = {
  camera: [isIos ? IOS.CAMERA : ANDROID.CAMERA],
  // Both systems' photo pickers grant access to the chosen file without a permission.
  photos: [],
  mic: isIos
    ? [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION]
    : [ANDROID.RECORD_AUDIO],
  location: [isIos ? IOS.LOCATION_WHEN_IN_USE : ANDROID.ACCESS_COARSE_LOCATION],
};

function areAllGranted(statuses: Record<string, PermissionStatus>): boolean {
  return Object.values(statuses).every(status => status === RESULTS.GRANTED);
}

export const permissions: Permissions = {
  async isGranted(name) {
    if (name === 'notifications') {
      const { status } = await checkNotifications();
      return status === RESULTS.GRANTED;
    }
    return areAllGranted(await checkMultiple(SYSTEM_PERMISSIONS[name]));
  },
  async requestPermission(name) {
    if (name === 'notifications') {
      const { status } = await requestNotifications(['alert', 'sound']);
      return status === RESULTS.GRANTED;
    }
    return areAllGranted(await requestMultiple(SYSTEM_PERMISSIONS[name]));
  },
  openSettings: () => openSettings('application'),
};
