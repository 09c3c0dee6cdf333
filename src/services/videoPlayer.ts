/** A player without controls that fills its parent, and shows the current frame while paused. */
export interface VideoPlayerProps {
  uri: string;
  isPlaying: boolean;
  onProgress(positionSec: number): void;
  /** The player has returned to the start. */
  onEnd(): void;
  onError(): void;
}
