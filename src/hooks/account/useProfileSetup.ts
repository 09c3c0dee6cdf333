import { useState } from 'react';
import type { GeoPoint } from '../../services/device';
import { useUser } from '../useAccount';
import { usePreference } from '../useAppStores';
import { useProfileForm, type ProfileForm } from './useProfileForm';
import { useRoundedLocation } from '../useRoundedLocation';

interface ProfileSetupFlow {
  form: ProfileForm;
  /** Undefined until the user answers. */
  isMinor: boolean | undefined;
  isDiscoverable: boolean;
  isLocationDenied: boolean;
  setIsMinor(isMinor: boolean): void;
  setIsDiscoverable(isDiscoverable: boolean): Promise<void>;
  submitProfile(): Promise<void>;
}

export function useProfileSetup(): ProfileSetupFlow {
  const { editProfile } = useUser();
  const [language] = usePreference('language');
  const form = useProfileForm();
  const { isDenied, requestLocation } = useRoundedLocation();
  const [isMinor, setIsMinor] = useState<boolean>();
  const [location, setLocation] = useState<GeoPoint | null>(null);

  return {
    form,
    isMinor,
    isDiscoverable: location !== null,
    isLocationDenied: isDenied,
    setIsMinor,
    setIsDiscoverable: async isDiscoverable =>
      setLocation(isDiscoverable ? await requestLocation() : null),
    submitProfile: form.handleSubmit(values => {
      if (isMinor !== undefined) {
        editProfile({
          ...values,
          language,
          isMinor,
          isPrivate: isMinor,
          locationGeo: isMinor ? null : location,
        });
      }
    }),
  };
}
