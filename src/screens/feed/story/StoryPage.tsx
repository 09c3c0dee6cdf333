import { useNavigation } from '@react-navigation/native';
import { ImageOff, Pause, Play, X } from '../../../icons';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState, LoadingState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { PersonLink } from '../../../components/people/PersonRow';
import type { Person } from '../../../contract/people';
import type { Story } from '../../../contract/stories';
import { useAgeLabel } from '../../../hooks/social/useAgeLabel';
import { useMediaUri } from '../../../hooks/social/useMediaUri';
import { useSetReaction } from '../../../hooks/social/useReactions';
import { useStoryProgress } from '../../../hooks/social/useStoryProgress';
import { useAccount } from '../../../hooks/useAccount';
import { SCREEN_PADDING } from '../../../theme';
import { ReactionPicker } from '../ReactionPicker';
import { SessionCard } from '../SessionCard';
import { StoryMenu } from './StoryMenu';
import { StoryProgress } from './StoryProgress';

/** A longer press only pauses; a shorter one also changes the story. */
const HOLD_DELAY_MS = 250;

type PhotoStatus = 'loading' | 'loaded' | 'failed';

interface Props {
  story: Story;
  author: Person;
  storyIndex: number;
  storyCount: number;
  /** Paused by the button or the menu, as opposed to by holding. */
  isPaused: boolean;
  onPauseChange(isPaused: boolean): void;
  onPrevious(): void;
  onNext(): void;
}

export function StoryPage({
  story,
  author,
  storyIndex,
  storyCount,
  isPaused,
  onPauseChange,
  onPrevious,
  onNext,
}: Props): ReactElement {
  const { id, expiresAt, reactionCount } = story;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { seenStoriesStore } = useAccount();
  const ageLabel = useAgeLabel(story.createdAt);
  const photoUri = useMediaUri(story.media?.url ?? null);
  const setReaction = useSetReaction({ kind: 'story', id });
  const [isHeld, setIsHeld] = useState(false);
  const [photoStatus, setPhotoStatus] = useState<PhotoStatus>(
    photoUri ? 'loading' : 'loaded',
  );
  const progress = useStoryProgress(
    isPaused || isHeld || photoStatus === 'loading',
    onNext,
  );

  useEffect(
    () => seenStoriesStore.getState().markSeen({ id, expiresAt }),
    [seenStoriesStore, id, expiresAt],
  );

  const holdProps = {
    delayLongPress: HOLD_DELAY_MS,
    // With this handler, releasing a long press is not a tap.
    onLongPress: () => undefined,
    onPressIn: () => setIsHeld(true),
    onPressOut: () => setIsHeld(false),
  };

  return (
    <>
      <View style={styles.header}>
        <StoryProgress
          storyIndex={storyIndex}
          storyCount={storyCount}
          progress={progress}
        />
        <View style={styles.authorRow}>
          <PersonLink person={author} subtitle={ageLabel} />
          <IconButton
            icon={isPaused ? Play : Pause}
            label={t(isPaused ? 'feed.stories.resume' : 'feed.stories.pause')}
            onPress={() => onPauseChange(!isPaused)}
          />
          <StoryMenu
            storyId={id}
            author={author}
            onOpen={() => onPauseChange(true)}
          />
          <IconButton
            icon={X}
            label={t('common.close')}
            onPress={navigation.goBack}
          />
        </View>
      </View>
      <View style={styles.content}>
        {story.sessionCard && <SessionCard card={story.sessionCard} isTall />}
        {photoStatus === 'loading' && <LoadingState />}
        {photoStatus === 'failed' && (
          <EmptyState icon={ImageOff} title={t('feed.post.mediaUnavailable')} />
        )}
        {photoUri !== null && (
          <Image
            accessible
            accessibilityLabel={t('feed.post.photoBy', {
              name: author.displayName,
            })}
            source={{ uri: photoUri }}
            resizeMode="contain"
            onLoad={() => setPhotoStatus('loaded')}
            onError={() => setPhotoStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={[StyleSheet.absoluteFill, styles.tapAreas]}>
          <Pressable
            role="button"
            aria-label={t('feed.stories.previous')}
            onPress={onPrevious}
            {...holdProps}
            style={styles.previousArea}
          />
          <Pressable
            role="button"
            aria-label={t('feed.stories.next')}
            onPress={onNext}
            {...holdProps}
            style={styles.nextArea}
          />
        </View>
      </View>
      <View style={styles.footer}>
        {reactionCount === null ? (
          <ReactionPicker value={story.ownEmoji} onChange={setReaction} />
        ) : (
          <Button
            variant="secondary"
            label={t('feed.reactions.count', { count: reactionCount })}
            onPress={() =>
              navigation.navigate('Reactors', { kind: 'story', id })
            }
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
  authorRow: { flexDirection: 'row', marginRight: -10 },
  content: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  tapAreas: { flexDirection: 'row' },
  previousArea: { flex: 1 },
  nextArea: { flex: 2 },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 12 },
});
