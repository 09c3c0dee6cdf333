import { useTranslation } from 'react-i18next';
import type { GeoPoint } from '../services/device';
import { useServices } from '../services/services';
import { usePermission } from './usePermission';
import { useToast } from './useToast';

interface LocationFlow {
  isDenied: boolean;
  /** Rounded to 0.01°, so the exact position never leaves the device. Null on refusal or failure. */
  requestLocation(): Promise<GeoPoint | null>;
}

export function useRoundedLocation(): LocationFlow {
  const { t } = useTranslation();
  const { geolocation } = useServices();
  const { isDenied, ensureGranted } = usePermission('location');
  const { showToast } = useToast();

  async function requestLocation(): Promise<GeoPoint | null> {
    if (!(await ensureGranted())) {
      return null;
    }
    try {
      const { lat, lon } = await geolocation.getPosition();
      return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
    } catch {
      showToast(t('account.locationFailed'));
      return null;
    }
  }

  return { isDenied, requestLocation };
}
