import { useNavigation } from '@react-navigation/native';
import { CirclePlay } from '../../icons';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { PersonName } from '../../components/people/PersonName';
import { Columns, Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import type { FollowList, PersonProfile } from '../../contract/people';
import { useFormat } from '../../hooks/useFormat';
import { createThemedStyles, RADII } from '../../theme';

export const PROFILE_PHOTO_SIZE = 76;

interface CountProps {
  userId: string;
  list: FollowList;
  count: number;
}

function FollowCount({ userId, list, count }: CountProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => navigation.navigate('Follows', { userId, list })}
      style={styles.count}
    >
      <AppText variant="figure">{formatNumber(count)}</AppText>
      <AppText variant="caption" tone="muted">
        {t(`profile.lists.${list}`)}
      </AppText>
    </Touchable>
  );
}

interface Props {
  profile: Pick<PersonProfile, 'person' | 'isPrivate' | 'details'>;
  photo: ReactNode;
  /** The button that follows the person or edits the profile. */
  action: ReactNode;
}

export function ProfileCard({ profile, photo, action }: Props): ReactElement {
  const { person, isPrivate, details } = profile;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Card>
      <Row style={styles.identity}>
        {photo}
        <View style={styles.fill}>
          <PersonName person={person} isLarge />
          <View style={styles.badges}>
            <Badge label={t(`common.roles.${person.role}`)} tone="link" />
            {details && person.role !== 'club' && (
              <Badge label={t(`common.bows.${details.bowType}`)} />
            )}
            {isPrivate && <Badge label={t('profile.private')} />}
          </View>
        </View>
      </Row>
      {details && (
        <Columns>
          <FollowCount
            userId={person.id}
            list="followers"
            count={details.followerCount}
          />
          <FollowCount
            userId={person.id}
            list="following"
            count={details.followingCount}
          />
        </Columns>
      )}
      <Row>
        <View style={styles.fill}>{action}</View>
        {details?.hasStories && (
          <IconButton
            variant="filled"
            icon={CirclePlay}
            label={t('profile.viewStory')}
            onPress={() =>
              navigation.navigate('Story', { authorIds: [person.id] })
            }
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    identity: { gap: 14, paddingBottom: 2 },
    fill: { flex: 1 },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 6 },
    count: {
      alignItems: 'center',
      paddingVertical: 8,
      borderRadius: RADII.control,
      backgroundColor: colors.background,
    },
  }),
);
