import type { StaticScreenProps } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { MessageCircle } from '../../../icons';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { isPermanentError } from '../../../api/apiError';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { QueryPlaceholder } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { getPost, type Post } from '../../../contract/feed';
import {
  useComments,
  type ListedComment,
} from '../../../hooks/social/useComments';
import { usePendingReactions } from '../../../hooks/social/useReactions';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { CommentInput } from './CommentInput';
import { CommentRow } from './CommentRow';
import { PostCard } from './PostCard';

/** `post` is the list's copy, which shows at once and offline. */
export function PostScreen({
  route,
}: StaticScreenProps<{ post: Post }>): ReactElement {
  const postId = route.params.post.id;
  const { t } = useTranslation();
  const list = useRef<FlashListRef<ListedComment>>(null);
  const postQuery = useApiQuery(getPost, { params: { id: postId } });
  const [post] = usePendingReactions(
    [postQuery.data ?? route.params.post],
    postQuery.dataUpdatedAt,
  );
  const { query, comments } = useComments(postId);

  function showNewestComment(): void {
    Keyboard.dismiss();
    list.current?.scrollToOffset({
      offset: 0,
      skipFirstItemOffset: false,
      animated: true,
    });
  }

  if (!post || isPermanentError(postQuery.error)) {
    return (
      <Screen title={t('feed.post.title')}>
        <QueryPlaceholder query={postQuery} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('feed.post.title')}
      isScrollable={false}
      footer={<CommentInput postId={postId} onSent={showNewestComment} />}
    >
      <PagedList
        ref={list}
        query={query}
        items={comments}
        keyExtractor={comment => comment.id}
        header={
          <>
            <PostCard post={post} isDetailed />
            <SectionTitle title={t('feed.comments.title')} />
          </>
        }
        renderItem={({ item }) => (
          <CommentRow comment={item} postAuthorId={post.author.id} />
        )}
        emptyState={
          <EmptyState icon={MessageCircle} title={t('feed.comments.empty')} />
        }
      />
    </Screen>
  );
}
