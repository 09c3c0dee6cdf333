import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createI18n } from '../i18n/i18n';
import type { Services } from '../services/services';
import { createAuthStore, type AuthState } from './authStore';
import { openPreferencesStore, type Preferences } from './preferencesStore';
import { openTimerStore, type TimerStoreState } from './timerStore';

interface ToastState {
  /** An object, so that the same text shown twice is a change. */
  current: { message: string } | null;
  /** Mounted Toast components, oldest first. */
  hostIds: string[];
}

/** State that exists whether or not anyone is signed in. */
export interface AppStores {
  i18n: I18n;
  preferences: StoreApi<Preferences>;
  auth: StoreApi<AuthState>;
  timer: StoreApi<TimerStoreState>;
  toast: StoreApi<ToastState>;
}

export async function openAppStores(services: Services): Promise<AppStores> {
  const preferences = await openPreferencesStore(services);
  const auth = createAuthStore(services);
  const [i18n] = await Promise.all([
    createI18n(preferences.getState().language),
    // An unreadable keychain or database leads to Sign-in, which keeps the stored data.
    auth.getState().restoreAccount().catch(console.warn),
  ]);

  preferences.subscribe(({ language }, previous) => {
    if (language !== previous.language) {
      void i18n.changeLanguage(language);
    }
  });

  const timer = await openTimerStore(services, i18n.t);
  const toast = createStore<ToastState>(() => ({ current: null, hostIds: [] }));
  return { i18n, preferences, auth, timer, toast };
}
