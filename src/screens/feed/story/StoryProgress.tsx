import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../../theme';

interface Props {
  storyIndex: number;
  storyCount: number;
  /** The current story's progress, from 0 to 1. */
  progress: Animated.Value;
}

export function StoryProgress({
  storyIndex,
  storyCount,
  progress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('feed.stories.progress', {
        number: storyIndex + 1,
        total: storyCount,
      })}
      style={styles.row}
    >
      {Array.from({ length: storyCount }, (_, index) => (
        <View key={index} style={styles.track}>
          {index < storyIndex && <View style={styles.fill} />}
          {index === storyIndex && (
            <Animated.View
              style={[styles.fill, { transform: [{ scaleX: progress }] }]}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 4 },
    track: {
      flex: 1,
      height: 4,
      overflow: 'hidden',
      borderRadius: 2,
      backgroundColor: colors.secondary,
    },
    fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.link },
  }),
);
