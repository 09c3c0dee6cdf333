import { useIsFocused } from '@react-navigation/native';
import { ImageOff, Play } from '../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import type { Media } from '../../contract/media';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../services/services';
import { createThemedStyles, RADII, THEMES } from '../../theme';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

interface VideoProps {
  uri: string;
  videoSec: number | null;
  isInView: boolean;
  onError(): void;
}

function formatSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function Video({ uri, videoSec, isInView, onError }: VideoProps): ReactElement {
  const { t } = useTranslation();
  const { VideoPlayer } = useServices();
  const styles = useStyles();
  const isVisible = useIsFocused() && isInView;
  // A refetch signs a new URL, which would restart the video if it replaced this one.
  const [playingUri, setPlayingUri] = useState<string | null>(null);
  const [positionSec, setPositionSec] = useState(0);
  const isPlaying = playingUri !== null;

  if (isPlaying && !isVisible) {
    setPlayingUri(null);
  }

  return (
    <>
      <VideoPlayer
        uri={playingUri ?? uri}
        isPlaying={isPlaying}
        onProgress={seconds => setPositionSec(Math.floor(seconds))}
        onEnd={() => {
          setPlayingUri(null);
          setPositionSec(0);
        }}
        onError={onError}
      />
      <Pressable
        role="button"
        aria-label={t(
          isPlaying ? 'feed.post.pauseVideo' : 'feed.post.playVideo',
        )}
        onPress={() => setPlayingUri(isPlaying ? null : uri)}
        style={styles.videoOverlay}
      >
        {!isPlaying && (
          <View style={styles.playButton}>
            <Play
              size={26}
              color={THEMES.dark.colors.text}
              fill={THEMES.dark.colors.text}
            />
          </View>
        )}
        {videoSec !== null && (
          <View style={styles.remainingTime}>
            <AppText variant="caption" tone="onAction">
              {formatSeconds(Math.max(0, videoSec - positionSec))}
            </AppText>
          </View>
        )}
      </Pressable>
    </>
  );
}

interface Props extends Pick<Media, 'kind' | 'width' | 'height' | 'videoSec'> {
  uri: string;
  /** Describes a photo to screen readers. */
  label: string;
  /** A video pauses when this becomes false. */
  isInView?: boolean;
}

/** A photo or video at full width, never cropped. */
export function MediaView({
  kind,
  uri,
  width,
  height,
  videoSec,
  label,
  isInView = true,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useAccount();
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const aspectRatio = Math.min(
    Math.max(width / height || 1, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );

  async function reloadMedia(): Promise<void> {
    // The URL may have expired.
    await queryClient.invalidateQueries();
    setFailedUri(null);
  }

  if (uri === failedUri) {
    return (
      <View style={styles.frame}>
        <EmptyState
          icon={ImageOff}
          title={t('feed.post.mediaUnavailable')}
          action={{ label: t('common.retry'), onPress: reloadMedia }}
        />
      </View>
    );
  }
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {kind === 'video' ? (
        <Video
          uri={uri}
          videoSec={videoSec}
          isInView={isInView}
          onError={() => setFailedUri(uri)}
        />
      ) : (
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          resizeMode="contain"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderRadius: RADII.control,
      backgroundColor: colors.background,
    },
    videoOverlay: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    playButton: {
      padding: 17,
      borderRadius: 30,
      backgroundColor: THEMES.dark.colors.backdrop,
    },
    remainingTime: {
      position: 'absolute',
      right: 8,
      bottom: 8,
      paddingHorizontal: 6,
      borderRadius: RADII.chip,
      backgroundColor: THEMES.dark.colors.backdrop,
    },
  }),
);
