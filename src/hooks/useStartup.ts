import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Services } from '../services/services';
import { openAppStores, type AppStores } from '../stores/appStores';

/** Opens the stores (null until then) and publishes connectivity and foreground state. */
export function useStartup(services: Services): AppStores | null {
  const [stores, setStores] = useState<AppStores | null>(null);

  useEffect(() => {
    const opening = openAppStores(services);
    void opening.then(setStores);
    // Android mounts App again in the same process, and two open accounts would overwrite each other's records.
    return () => {
      opening
        .then(({ auth }) => auth.getState().account?.close())
        .catch(console.warn);
    };
  }, [services]);

  useEffect(
    () =>
      services.connectivity.subscribe(isOnline =>
        onlineManager.setOnline(isOnline),
      ),
    [services],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return stores;
}
