import {
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { isPast } from 'date-fns/isPast';
import { Hourglass, X } from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import {
  getVisibleData,
  QueryPlaceholder,
} from '../../../components/QueryView';
import { listPersonStories } from '../../../contract/stories';
import { usePendingReactions } from '../../../hooks/social/useReactions';
import { useAccount } from '../../../hooks/useAccount';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { isStorySeen } from '../../../stores/seenStoriesStore';
import { ThemeContext, THEMES } from '../../../theme';
import { StoryPage } from './StoryPage';

interface AuthorProps {
  authorId: string;
  isPaused: boolean;
  onPauseChange(isPaused: boolean): void;
  /** The user moved before the author's first story (-1) or past their last (1). */
  onLeave(step: number): void;
}

/** One author's stories, starting with the first that the user has not seen. */
function AuthorStories({
  authorId,
  onLeave,
  ...pauseProps
}: AuthorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { seenStoriesStore } = useAccount();
  const query = useApiQuery(listPersonStories, { params: { id: authorId } });
  const data = getVisibleData(query);
  const stories = usePendingReactions(
    data?.stories,
    query.dataUpdatedAt,
  ).filter(({ expiresAt }) => !isPast(expiresAt));
  const [initiallySeen] = useState(seenStoriesStore.getState().seenStories);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const story =
    stories.find(({ id }) => id === selectedId) ??
    stories.find(({ id }) => !isStorySeen(initiallySeen, id)) ??
    stories[0];

  if (!data || !story) {
    return (
      <>
        <View style={styles.closeButton}>
          <IconButton
            icon={X}
            label={t('common.close')}
            onPress={navigation.goBack}
          />
        </View>
        {data && !query.isFetching ? (
          <EmptyState icon={Hourglass} title={t('feed.stories.gone')} />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </>
    );
  }

  const storyIndex = stories.indexOf(story);

  function moveBy(step: number): void {
    const adjacentStory = stories[storyIndex + step];
    if (adjacentStory) {
      setSelectedId(adjacentStory.id);
    } else {
      onLeave(step);
    }
  }

  return (
    <StoryPage
      key={story.id}
      story={story}
      author={data.author}
      storyIndex={storyIndex}
      storyCount={stories.length}
      onPrevious={() => moveBy(-1)}
      onNext={() => moveBy(1)}
      {...pauseProps}
    />
  );
}

/** Plays the stories of `authorIds` in turn. It is dark in both themes. */
export function StoryScreen({
  route,
}: StaticScreenProps<{ authorIds: string[] }>): ReactElement {
  const { authorIds } = route.params;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [authorIndex, setAuthorIndex] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const authorId = authorIds[authorIndex];

  function changeAuthor(step: number): void {
    if (authorIndex + step < authorIds.length) {
      setAuthorIndex(Math.max(0, authorIndex + step));
    } else {
      navigation.goBack();
    }
  }

  return (
    <ThemeContext value={THEMES.dark}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <SafeAreaView style={styles.screen}>
        {authorId !== undefined && (
          <AuthorStories
            key={authorId}
            authorId={authorId}
            isPaused={isPaused}
            onPauseChange={setIsPaused}
            onLeave={changeAuthor}
          />
        )}
      </SafeAreaView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: THEMES.dark.colors.background },
  closeButton: { alignItems: 'flex-end', paddingTop: 20, paddingRight: 6 },
});
