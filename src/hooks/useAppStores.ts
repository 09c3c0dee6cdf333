import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { AppStores } from '../stores/appStores';
import type { Preferences } from '../stores/preferencesStore';

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext);
  if (!stores) {
    throw new Error('useAppStores requires an AppStoresContext provider');
  }
  return stores;
}

/** Like useState, for one stored device preference. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferences } = useAppStores();
  return [
    useStore(preferences, state => state[name]),
    value => preferences.setState({ [name]: value }),
  ];
}
