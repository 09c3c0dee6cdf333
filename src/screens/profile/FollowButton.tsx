import { UserPlus } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import {
  followPerson,
  unfollowPerson,
  type PersonProfile,
} from '../../contract/people';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useConfirmation } from '../../hooks/useConfirmation';

export function FollowButton({
  profile,
}: {
  profile: PersonProfile;
}): ReactElement {
  const { person, relationship, isPrivate } = profile;
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const follow = useApiMutation(followPerson);
  const unfollow = useApiMutation(unfollowPerson);
  const input = { params: { id: person.id } };

  async function requestUnfollow(): Promise<void> {
    const losesApproval = isPrivate && relationship === 'following';
    const isConfirmed =
      !losesApproval ||
      (await requestConfirmation({
        title: t('profile.follow.unfollowTitle', { name: person.displayName }),
        message: t('profile.follow.unfollowMessage'),
        confirmLabel: t('profile.follow.unfollow'),
      }));
    if (isConfirmed) {
      unfollow.mutate(input);
    }
  }

  // A request to an account that has since become open needs no approval.
  if (relationship === 'none' || (relationship === 'requested' && !isPrivate)) {
    return (
      <Button
        icon={UserPlus}
        label={t(
          isPrivate ? 'profile.follow.request' : 'profile.follow.follow',
        )}
        isLoading={follow.isPending}
        onPress={() => follow.mutate(input)}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      label={t(
        relationship === 'requested'
          ? 'profile.follow.requested'
          : 'profile.follow.unfollow',
      )}
      isLoading={unfollow.isPending}
      onPress={requestUnfollow}
    />
  );
}
