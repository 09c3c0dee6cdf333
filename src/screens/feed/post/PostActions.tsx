import { useNavigation } from '@react-navigation/native';
import { MessageCircle, SmilePlus } from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import {
  REACTION_EMOJIS,
  type Post,
  type ReactionEmoji,
} from '../../../contract/feed';
import { useSetReaction } from '../../../hooks/social/useReactions';
import { useFormat } from '../../../hooks/useFormat';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADII,
  useTheme,
} from '../../../theme';
import { ReactionPicker } from '../ReactionPicker';

interface Props {
  post: Post;
  /** Absent on the post's own screen, which lists the comments. */
  onOpenComments?(): void;
}

export function PostActions({ post, onOpenComments }: Props): ReactElement {
  const { id, ownEmoji, recentEmojis, reactionCount, commentCount } = post;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const { colors } = useTheme();
  const styles = useStyles();
  const setReaction = useSetReaction({ kind: 'post', id });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const emojis = REACTION_EMOJIS.filter(
    emoji => emoji === ownEmoji || recentEmojis.includes(emoji),
  );

  function selectEmoji(emoji: ReactionEmoji | null): void {
    setReaction(emoji);
    setIsPickerOpen(false);
  }

  return (
    <>
      {isPickerOpen && (
        <ReactionPicker value={ownEmoji} onChange={selectEmoji} />
      )}
      <View style={styles.row}>
        <Touchable
          aria-label={t(
            ownEmoji ? 'feed.reactions.change' : 'feed.reactions.react',
          )}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          style={[styles.action, styles.outlined, ownEmoji && styles.selected]}
        >
          {ownEmoji ? (
            <AppText variant="heading">{ownEmoji}</AppText>
          ) : (
            <SmilePlus size={20} color={colors.text} />
          )}
        </Touchable>
        {onOpenComments && (
          <Touchable
            aria-label={
              commentCount > 0
                ? t('feed.comments.count', { count: commentCount })
                : t('feed.comments.comment')
            }
            onPress={() => onOpenComments()}
            style={[styles.action, styles.outlined]}
          >
            <MessageCircle size={20} color={colors.text} />
            {commentCount > 0 && (
              <AppText variant="label">{formatNumber(commentCount)}</AppText>
            )}
          </Touchable>
        )}
        {reactionCount > 0 && (
          <Touchable
            aria-label={t('feed.reactions.count', { count: reactionCount })}
            onPress={() =>
              navigation.navigate('Reactors', { kind: 'post', id })
            }
            style={[styles.action, styles.reactionCount]}
          >
            <AppText maxFontSizeMultiplier={1.2}>{emojis.join('')}</AppText>
            <AppText variant="label" tone="link">
              {formatNumber(reactionCount)}
            </AppText>
          </Touchable>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    action: {
      minHeight: MIN_TOUCH_SIZE,
      minWidth: 52,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
    },
    outlined: {
      paddingHorizontal: 12,
      borderRadius: RADII.chip,
      borderWidth: 1,
      borderColor: colors.border,
    },
    selected: { backgroundColor: colors.action, borderColor: colors.action },
    reactionCount: { marginLeft: 'auto', justifyContent: 'flex-end' },
  }),
);
