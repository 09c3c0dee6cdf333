import { useNavigation } from '@react-navigation/native';
import { Camera, Image, Trash2 } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ActionMenu } from '../../components/ActionMenu';
import { Button } from '../../components/Button';
import { PersonAvatar } from '../../components/people/PersonAvatar';
import { PermissionBanner } from '../../components/PermissionBanner';
import { Touchable } from '../../components/Touchable';
import { getProfile, type Person } from '../../contract/people';
import {
  useProfilePhoto,
  type ProfilePhotoFlow,
} from '../../hooks/social/useProfilePhoto';
import { useSocialStatus } from '../../hooks/social/useSocialStatus';
import { useUser } from '../../hooks/useAccount';
import { useApiQuery } from '../../hooks/useApiQuery';
import { createThemedStyles, useTheme } from '../../theme';
import { FollowRequestBanner } from './FollowRequestBanner';
import { PROFILE_PHOTO_SIZE, ProfileCard } from './ProfileCard';
import { ProfilePosts } from './ProfilePosts';
import { RecentSessions } from './RecentSessions';

function PhotoMenu({
  person,
  flow,
}: {
  person: Person;
  flow: ProfilePhotoFlow;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <ActionMenu
      title={t('profile.photo.title')}
      actions={[
        {
          label: t('feed.composer.choosePhoto'),
          icon: Image,
          onPress: () => flow.choosePhoto('library'),
        },
        {
          label: t('feed.composer.takePhoto'),
          icon: Camera,
          onPress: () => flow.choosePhoto('camera'),
        },
        person.photoUrl !== null && {
          label: t('profile.photo.remove'),
          icon: Trash2,
          isDestructive: true,
          onPress: flow.requestRemoval,
        },
      ]}
      renderTrigger={openMenu => (
        <Touchable
          aria-label={t('profile.photo.change')}
          disabled={flow.isSaving}
          onPress={openMenu}
        >
          <PersonAvatar person={person} size={PROFILE_PHOTO_SIZE} />
          <View style={styles.photoBadge}>
            {flow.isSaving ? (
              <ActivityIndicator aria-hidden color={colors.onAction} />
            ) : (
              <Camera size={14} color={colors.onAction} />
            )}
          </View>
        </Touchable>
      )}
    />
  );
}

/** The fields that the user edits come from this device, so they are right offline too. */
export function OwnProfile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, isPrivate, bowType } = useUser().user;
  const { person } = useSocialStatus();
  const photoFlow = useProfilePhoto();
  const { data: profile } = useApiQuery(getProfile, { params: { id } });
  const details = profile?.details ? { ...profile.details, bowType } : null;

  return (
    <ProfilePosts userId={id}>
      {photoFlow.deniedPermission && (
        <PermissionBanner name={photoFlow.deniedPermission} />
      )}
      <ProfileCard
        profile={{ person, isPrivate, details }}
        photo={<PhotoMenu person={person} flow={photoFlow} />}
        action={
          <Button
            variant="secondary"
            label={t('account.editProfile')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        }
      />
      <FollowRequestBanner />
      {profile && <RecentSessions profile={profile} />}
    </ProfilePosts>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    photoBadge: {
      position: 'absolute',
      right: -2,
      bottom: -2,
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 14,
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: colors.action,
    },
  }),
);
