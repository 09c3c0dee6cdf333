import { acceptTerms } from '../../contract/moderation';
import { getSocialStatus } from '../../contract/people';
import type { RouteResponse } from '../../contract/route';
import { useUser } from '../useAccount';
import { useApiQuery } from '../useApiQuery';
import { usePendingWrites } from '../usePendingWrites';

type SocialStatus = RouteResponse<typeof getSocialStatus> & {
  isLoaded: boolean;
};

/** The user's own status with unsent changes applied. It has defaults until the first response. */
export function useSocialStatus(): SocialStatus {
  const { id, displayName, role, verified } = useUser().user;
  const { data, dataUpdatedAt } = useApiQuery(getSocialStatus, {});
  const pendingAcceptances = usePendingWrites(acceptTerms, dataUpdatedAt);
  return {
    isLoaded: data !== undefined,
    person: {
      id,
      verified,
      photoUrl: null,
      ...data?.person,
      displayName,
      role,
    },
    hasAcceptedTerms: data?.hasAcceptedTerms || pendingAcceptances.length > 0,
    followingCount: data?.followingCount ?? 0,
    followRequestCount: data?.followRequestCount ?? 0,
  };
}
