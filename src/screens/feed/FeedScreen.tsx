import { useNavigation } from '@react-navigation/native';
import { Compass, Newspaper, Plus, UserPlus } from '../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { FEED_SCOPES, listFeed, type FeedScope } from '../../contract/feed';
import { useFeedScroll } from '../../hooks/social/useFeedScroll';
import { useSocialStatus } from '../../hooks/social/useSocialStatus';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { FollowRequestBanner } from '../profile/FollowRequestBanner';
import { DraftList } from './composer/DraftList';
import { SearchButton } from './discover/SearchButton';
import { PostList } from './post/PostList';
import { StoryRail } from './story/StoryRail';

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useFeedScroll();
  const { isLoaded, followingCount } = useSocialStatus();
  const [scope, setScope] = useState<FeedScope>('home');
  const query = usePagedQuery(listFeed, { query: { scope } });
  const composeAction = {
    label: t('feed.newPost'),
    onPress: () => navigation.navigate('Composer', { destination: 'post' }),
  };

  return (
    <Screen
      title={t('common.tabs.Feed')}
      isScrollable={false}
      actions={
        <>
          <SearchButton />
          <IconButton
            icon={Compass}
            label={t('profile.discover.title')}
            onPress={() => navigation.navigate('Discover')}
          />
          <IconButton icon={Plus} tone="link" {...composeAction} />
        </>
      }
    >
      <PostList
        ref={list}
        query={query}
        header={
          <>
            <StoryRail />
            <FollowRequestBanner />
            {followingCount > 0 && (
              <ChipGroup<FeedScope>
                label={t('feed.scope')}
                isLabelHidden
                layout="equal"
                options={FEED_SCOPES}
                getOptionLabel={option => t(`feed.scopes.${option}`)}
                value={scope}
                onChange={setScope}
              />
            )}
            {isLoaded && followingCount === 0 && (
              <Banner
                icon={UserPlus}
                message={t('feed.welcome')}
                action={{
                  label: t('feed.findArchers'),
                  onPress: () => navigation.navigate('Discover'),
                }}
              />
            )}
            <DraftList />
          </>
        }
        emptyState={
          <EmptyState
            icon={Newspaper}
            title={t('feed.emptyTitle')}
            message={t('feed.emptyMessage')}
            action={composeAction}
          />
        }
      />
    </Screen>
  );
}
