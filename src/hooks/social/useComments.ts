import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import {
  createComment,
  deleteComment,
  listComments,
  type Comment,
} from '../../contract/feed';
import { usePagedQuery } from '../useApiQuery';
import { usePendingWrites } from '../usePendingWrites';
import { useSocialStatus } from './useSocialStatus';

export type ListedComment = Comment & { isPending?: boolean };

interface CommentList {
  query: UseInfiniteQueryResult<ListedComment[]>;
  /** Newest first, with unsent comments and deletions applied. */
  comments: ListedComment[];
}

export function useComments(postId: string): CommentList {
  const { person } = useSocialStatus();
  const query = usePagedQuery(listComments, {
    params: { id: postId },
    query: {},
  });
  const creations = usePendingWrites(createComment, query.dataUpdatedAt);
  const deletions = usePendingWrites(deleteComment, query.dataUpdatedAt);

  const fetchedComments = query.data ?? [];
  const fetchedIds = new Set(fetchedComments.map(comment => comment.id));
  const deletedIds = new Set(deletions.map(({ params }) => params.id));
  const pendingComments = creations
    .filter(
      ({ params, body }) =>
        body.postId === postId && !fetchedIds.has(params.id),
    )
    .map(({ params, body }) => ({
      id: params.id,
      author: person,
      text: body.text,
      createdAt: new Date().toISOString(),
      isPending: true,
    }))
    .reverse();

  return {
    query,
    comments: [...pendingComments, ...fetchedComments].filter(
      ({ id }) => !deletedIds.has(id),
    ),
  };
}
