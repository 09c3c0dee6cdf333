import { hasProAccess } from '../../archery/freeTier';
import { useUser } from '../useAccount';

/** Works offline, from the stored user. */
export function useIsPro(): boolean {
  return hasProAccess(useUser().user, new Date());
}
