import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Language } from '../contract/users';
import { selectLanguage } from '../i18n/languages';
import type { PermissionName } from '../services/permissions';
import type { Services } from '../services/services';

export const APPEARANCES = ['dark', 'light', 'system'] as const;
export const INPUT_MODES = ['target', 'keypad'] as const;

/** Settings of this device, whichever account is signed in. */
export interface Preferences {
  appearance: (typeof APPEARANCES)[number];
  language: Language;
  inputMode: (typeof INPUT_MODES)[number];
  hasCounterNotification: boolean;
  requestedPermissions: PermissionName[];
  /** The club that the Club tab shows to a member of several. */
  selectedClubId: string | null;
}

export async function openPreferencesStore(
  services: Services,
): Promise<StoreApi<Preferences>> {
  const store = createStore<Preferences>()(
    persist(
      (): Preferences => ({
        appearance: 'dark',
        language: selectLanguage(services.device.getLanguageTags()),
        inputMode: 'target',
        hasCounterNotification: false,
        requestedPermissions: [],
        selectedClubId: null,
      }),
      {
        name: 'preferences',
        storage: createJSONStorage(() => services.openStorage('device')),
        skipHydration: true,
      },
    ),
  );
  await store.persist.rehydrate();
  return store;
}
