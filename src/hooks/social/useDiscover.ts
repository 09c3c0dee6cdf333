import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useState } from 'react';
import { listNearbyPeople, type NearbyPerson } from '../../contract/discover';
import { updateProfile, type UserRole } from '../../contract/users';
import { selectInputs } from '../../sync/outbox';
import { useAccount, useUser } from '../useAccount';
import { useApiQuery } from '../useApiQuery';
import { useConfirmation } from '../useConfirmation';
import { useIsOnline } from '../useIsOnline';
import { useRoundedLocation } from '../useRoundedLocation';

interface DiscoverOptIn {
  isLocating: boolean;
  isLocationDenied: boolean;
  /** Opts in, or replaces the saved location. */
  saveLocation(): Promise<void>;
  requestOptOut(): Promise<void>;
}

export function useDiscoverOptIn(): DiscoverOptIn {
  const { t } = useTranslation();
  const { editProfile } = useUser();
  const requestConfirmation = useConfirmation();
  const { isDenied, requestLocation } = useRoundedLocation();
  const [isLocating, setIsLocating] = useState(false);

  return {
    isLocating,
    isLocationDenied: isDenied,
    async saveLocation() {
      setIsLocating(true);
      const locationGeo = await requestLocation();
      setIsLocating(false);
      if (locationGeo) {
        editProfile({ locationGeo });
      }
    },
    async requestOptOut() {
      const isConfirmed = await requestConfirmation({
        title: t('profile.discover.optOutTitle'),
        message: t('profile.discover.optOutMessage'),
        confirmLabel: t('profile.discover.optOut'),
      });
      if (isConfirmed) {
        editProfile({ locationGeo: null });
      }
    },
  };
}

export function useNearbyPeople(
  role: UserRole | null,
): UseQueryResult<{ people: NearbyPerson[] }> {
  const { outbox } = useAccount();
  const isOnline = useIsOnline();
  const isLocationUnsent = useStore(outbox.store, ({ writes }) =>
    selectInputs(writes, updateProfile).some(({ body }) => body.locationGeo),
  );
  // The server measures from the saved location, so the request waits until that is sent.
  return useApiQuery(
    listNearbyPeople,
    { query: { role: role ?? undefined } },
    { enabled: !(isOnline && isLocationUnsent) },
  );
}
