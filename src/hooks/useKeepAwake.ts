import { useEffect } from 'react';
import { useServices } from '../services/services';

/** The platform has one flag, and Timer can be open above Scoring. */
let holderCount = 0;

/** Keeps the display on while the calling screen is mounted. */
export function useKeepAwake(): void {
  const { device } = useServices();
  useEffect(() => {
    holderCount += 1;
    device.setKeepAwake(true);
    return () => {
      holderCount -= 1;
      device.setKeepAwake(holderCount > 0);
    };
  }, [device]);
}
