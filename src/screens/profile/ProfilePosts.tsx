import { Newspaper } from '../../icons';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { SectionTitle } from '../../components/SectionTitle';
import { listPersonPosts } from '../../contract/feed';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { PostList } from '../feed/post/PostList';

interface Props {
  userId: string;
  /** Scrolls with the posts, above them. */
  children: ReactNode;
}

export function ProfilePosts({ userId, children }: Props): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(listPersonPosts, {
    params: { id: userId },
    query: {},
  });
  return (
    <PostList
      query={query}
      header={
        <>
          {children}
          <SectionTitle title={t('profile.posts')} />
        </>
      }
      emptyState={<EmptyState icon={Newspaper} title={t('feed.emptyTitle')} />}
    />
  );
}
