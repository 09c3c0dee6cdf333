import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { ViewType, type VideoRef } from 'react-native-video';
import type { VideoPlayerProps } from '../services/videoPlayer';

export function VideoPlayer({
  uri,
  isPlaying,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerProps): ReactElement {
  const player = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri }), [uri]);

  function handleEnd(): void {
    onEnd();
    player.current?.seek(0);
  }

  return (
    <Video
      ref={player}
      source={source}
      paused={!isPlaying}
      resizeMode="contain"
      // Android's default SurfaceView is not clipped by rounded or scrolling parents.
      viewType={ViewType.TEXTURE}
      // A paused player in the feed must not interrupt other apps' audio.
      mixWithOthers="mix"
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onEnd={handleEnd}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
