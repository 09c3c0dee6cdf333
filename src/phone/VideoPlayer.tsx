import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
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
      // Otherwise even a paused player reverts every change of the iOS audio category to playback,
      // which disables the microphone and makes the whistle ignore the mute switch.
      disableAudioSessionManagement
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onEnd={handleEnd}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
