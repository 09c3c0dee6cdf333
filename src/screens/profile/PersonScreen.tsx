import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { Lock } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu';
import { EmptyState } from '../../components/EmptyState';
import { PersonAvatar } from '../../components/people/PersonAvatar';
import { getVisibleData, QueryPlaceholder } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { getProfile, type PersonProfile } from '../../contract/people';
import { useSafetyActions } from '../../hooks/social/useSafetyActions';
import { useAccount } from '../../hooks/useAccount';
import { useApiQuery } from '../../hooks/useApiQuery';
import { FollowButton } from './FollowButton';
import { OwnProfile } from './OwnProfile';
import { PROFILE_PHOTO_SIZE, ProfileCard } from './ProfileCard';
import { ProfilePosts } from './ProfilePosts';
import { RecentSessions } from './RecentSessions';

function OtherProfile({ profile }: { profile: PersonProfile }): ReactElement {
  const { person, details } = profile;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const safetyActions = useSafetyActions(
    { kind: 'person', id: person.id },
    person,
    navigation.goBack,
  );
  const overview = (
    <>
      <ProfileCard
        profile={profile}
        photo={<PersonAvatar person={person} size={PROFILE_PHOTO_SIZE} />}
        action={<FollowButton profile={profile} />}
      />
      <RecentSessions profile={profile} />
    </>
  );

  return (
    <Screen
      title={t('common.tabs.Profile')}
      isScrollable={details === null}
      actions={
        <ActionMenu title={person.displayName} actions={safetyActions} />
      }
    >
      {details ? (
        <ProfilePosts userId={person.id}>{overview}</ProfilePosts>
      ) : (
        <>
          {overview}
          <EmptyState
            icon={Lock}
            title={t('profile.privateTitle')}
            message={t('profile.privateMessage')}
          />
        </>
      )}
    </Screen>
  );
}

export function PersonScreen({
  route,
}: StaticScreenProps<{ userId: string }>): ReactElement {
  const { userId } = route.params;
  const { t } = useTranslation();
  const isOwn = userId === useAccount().userId;
  const query = useApiQuery(getProfile, { params: { id: userId } });
  const profile = getVisibleData(query);

  if (profile && !isOwn) {
    return <OtherProfile profile={profile} />;
  }
  return (
    <Screen title={t('common.tabs.Profile')} isScrollable={false}>
      {isOwn ? <OwnProfile /> : <QueryPlaceholder query={query} />}
    </Screen>
  );
}
