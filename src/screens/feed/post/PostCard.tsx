import { useNavigation } from '@react-navigation/native';
import { Trash2 } from '../../../icons';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionMenu } from '../../../components/ActionMenu';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { PersonLink } from '../../../components/people/PersonRow';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { deletePost, type Post } from '../../../contract/feed';
import { useAgeLabel } from '../../../hooks/social/useAgeLabel';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { useMediaUri } from '../../../hooks/social/useMediaUri';
import { useSafetyActions } from '../../../hooks/social/useSafetyActions';
import { useAccount } from '../../../hooks/useAccount';
import { joinDetails } from '../../../i18n/archeryLabels';
import { MediaView } from '../MediaView';
import { SessionCard } from '../SessionCard';
import { PostActions } from './PostActions';

const MAX_CAPTION_LINE_COUNT = 5;

interface Props {
  post: Post;
  /** On the post's own screen: the whole caption, and no link to the comments. */
  isDetailed?: boolean;
  isInView?: boolean;
}

function PostHeader({ post }: Props): ReactElement {
  const { id, author, createdAt } = post;
  const { t } = useTranslation();
  const { userId } = useAccount();
  const ageLabel = useAgeLabel(createdAt);
  const safetyActions = useSafetyActions({ kind: 'post', id }, author);
  const confirmDeletion = useConfirmedMutation(deletePost);

  function requestDeletion(): Promise<void> {
    return confirmDeletion(
      { params: { id } },
      {
        title: t('feed.post.deleteTitle'),
        message: t('feed.post.deleteMessage'),
        confirmLabel: t('common.delete'),
      },
    );
  }

  return (
    <Row style={styles.header}>
      <PersonLink
        person={author}
        subtitle={joinDetails(t(`common.roles.${author.role}`), ageLabel)}
      />
      <ActionMenu
        title={t('feed.post.title')}
        actions={[
          ...safetyActions,
          author.id === userId && {
            label: t('feed.post.delete'),
            icon: Trash2,
            isDestructive: true,
            onPress: requestDeletion,
          },
        ]}
      />
    </Row>
  );
}

/** Parts with state are keyed, because the list recycles this component for other posts. */
export const PostCard = memo(function PostCard({
  post,
  isDetailed,
  isInView,
}: Props): ReactElement {
  const { id, author, caption, media, sessionCard, latestComment } = post;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mediaUri = useMediaUri(media?.url ?? null);
  const openPost = isDetailed
    ? undefined
    : () => navigation.navigate('Post', { post });

  return (
    <Card role="article" style={styles.card}>
      <PostHeader post={post} />
      {media && mediaUri !== null && (
        <MediaView
          key={media.id}
          {...media}
          uri={mediaUri}
          label={t('feed.post.photoBy', { name: author.displayName })}
          isInView={isInView}
        />
      )}
      {sessionCard && (
        <Touchable
          onPress={() =>
            navigation.navigate('SharedSession', { sessionId: sessionCard.id })
          }
        >
          <SessionCard card={sessionCard} />
        </Touchable>
      )}
      {caption !== '' && (
        <AppText
          numberOfLines={isDetailed ? undefined : MAX_CAPTION_LINE_COUNT}
          selectable={isDetailed}
          onPress={openPost}
        >
          {caption}
        </AppText>
      )}
      {latestComment && !isDetailed && (
        <AppText
          variant="caption"
          tone="muted"
          numberOfLines={2}
          onPress={openPost}
        >
          <AppText variant="caption" style={styles.commenter}>
            {latestComment.name}
          </AppText>{' '}
          {latestComment.text}
        </AppText>
      )}
      <PostActions key={id} post={post} onOpenComments={openPost} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 12 },
  header: { marginRight: -8 },
  commenter: { fontWeight: '600' },
});
