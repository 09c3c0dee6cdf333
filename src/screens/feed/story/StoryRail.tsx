import { useNavigation } from '@react-navigation/native';
import { Plus } from '../../../icons';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PersonAvatar } from '../../../components/people/PersonAvatar';
import { Touchable } from '../../../components/Touchable';
import {
  useStoryRail,
  type RailItem,
} from '../../../hooks/social/useStoryRail';
import {
  createThemedStyles,
  RADII,
  SCREEN_PADDING,
  useTheme,
} from '../../../theme';

const AVATAR_SIZE = 48;

interface TileProps {
  title: string;
  accessibilityLabel?: string;
  isHighlighted?: boolean;
  onPress(): void;
  children: ReactNode;
}

function RailTile({
  title,
  accessibilityLabel,
  isHighlighted,
  onPress,
  children,
}: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.tile, isHighlighted && styles.highlighted]}
    >
      {children}
      <AppText
        variant="caption"
        tone={isHighlighted ? 'text' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

export function StoryRail(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const items = useStoryRail();

  function renderTile(
    { author, isOwn, isSeen }: RailItem,
    index: number,
  ): ReactElement {
    const name = author.displayName;
    const [firstName = name] = name.split(' ');
    return (
      <RailTile
        title={isOwn ? t('feed.stories.own') : firstName}
        accessibilityLabel={
          isOwn
            ? undefined
            : t(isSeen ? 'feed.stories.seen' : 'feed.stories.unseen', { name })
        }
        isHighlighted={!isSeen}
        onPress={() =>
          navigation.navigate('Story', {
            authorIds: items.slice(index).map(item => item.author.id),
          })
        }
      >
        <PersonAvatar person={author} size={AVATAR_SIZE} />
      </RailTile>
    );
  }

  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={items}
      keyExtractor={item => item.author.id}
      renderItem={({ item, index }) => renderTile(item, index)}
      ListHeaderComponent={
        <RailTile
          title={t('feed.stories.add')}
          onPress={() =>
            navigation.navigate('Composer', { destination: 'story' })
          }
        >
          <View style={styles.addIcon}>
            <Plus size={22} color={colors.link} />
          </View>
        </RailTile>
      }
      style={styles.rail}
      contentContainerStyle={styles.railContent}
    />
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    rail: { marginHorizontal: -SCREEN_PADDING },
    railContent: { gap: 8, paddingHorizontal: SCREEN_PADDING },
    tile: {
      minWidth: 74,
      maxWidth: 112,
      alignItems: 'center',
      gap: 4,
      paddingTop: 9,
      paddingBottom: 6,
      paddingHorizontal: 6,
      borderRadius: RADII.control,
      borderWidth: 1.5,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
    },
    highlighted: { borderColor: colors.action },
    addIcon: {
      width: AVATAR_SIZE,
      height: AVATAR_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: AVATAR_SIZE / 2,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.link,
    },
  }),
);
