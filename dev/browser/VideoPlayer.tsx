import { useEffect, useRef, type ReactElement } from 'react';
import type { VideoPlayerProps } from '../../src/services/videoPlayer';

export function VideoPlayer({
  uri,
  isPlaying,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerProps): ReactElement {
  const element = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (isPlaying) {
      // The promise rejects when a pause interrupts it; a real failure raises the error event.
      element.current?.play().catch(() => undefined);
    } else {
      element.current?.pause();
    }
  }, [isPlaying, uri]);

  return (
    <video
      ref={element}
      src={uri}
      playsInline
      onTimeUpdate={event => onProgress(event.currentTarget.currentTime)}
      onEnded={event => {
        event.currentTarget.currentTime = 0;
        onEnd();
      }}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
