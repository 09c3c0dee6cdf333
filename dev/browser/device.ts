import type {
  Connectivity,
  Device,
  Geolocation,
} from '../../src/services/device';
import type { TokenStore } from '../../src/services/storage';
import { DEMO_LOCATION } from '../demo/location';

const TOKEN_KEY = 'token';

export const tokenStore: TokenStore = {
  loadToken: async () => localStorage.getItem(TOKEN_KEY),
  saveToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export const device: Device = {
  getName: async () => localStorage.getItem('deviceName') ?? 'Browser',
  getLanguageTags: () => [...navigator.languages],
  setKeepAwake: isEnabled =>
    document.body.toggleAttribute('data-keep-awake', isEnabled),
};

export const connectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: subscription.signal,
      });
    }
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};

export const geolocation: Geolocation = {
  getPosition: async () => DEMO_LOCATION,
};
