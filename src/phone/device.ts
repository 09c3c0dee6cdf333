import NativeGeolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { getModel } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { Connectivity, Device, Geolocation } from '../services/device';

const POSITION_TIMEOUT_MS = 20_000;
const MAX_POSITION_AGE_MS = 600_000;

export const device: Device = {
  // iOS reports every device's user-assigned name as "iPhone"; the model tells two apart.
  getName: async () => getModel(),
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
};

// NetInfo's reachability test polls a Google server by default.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // `isConnected` is null while unknown, and a request is then worth trying.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};

NativeGeolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

export const geolocation: Geolocation = {
  getPosition: () =>
    new Promise((resolve, reject) => {
      NativeGeolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lon: coords.longitude }),
        error => reject(new Error(`getPosition failed: ${error.message}`)),
        {
          enableHighAccuracy: false,
          timeout: POSITION_TIMEOUT_MS,
          maximumAge: MAX_POSITION_AGE_MS,
        },
      );
    }),
};
