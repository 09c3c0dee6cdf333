import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { Animated, Easing } from 'react-native';

const STORY_DISPLAY_MS = 6000;

/** Animates from 0 to 1, then calls `onComplete`. It also pauses while the screen or the app is out of view. */
export function useStoryProgress(
  isPaused: boolean,
  onComplete: () => void,
): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  const elapsedMs = useRef(0);
  const handleComplete = useEffectEvent(onComplete);
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isRunning = !isPaused && isScreenFocused && isAppActive;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const startMs = performance.now();
    const remainingMs = Math.max(0, STORY_DISPLAY_MS - elapsedMs.current);
    const timer = setTimeout(() => handleComplete(), remainingMs);
    Animated.timing(progress, {
      toValue: 1,
      duration: remainingMs,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
    return () => {
      clearTimeout(timer);
      elapsedMs.current += performance.now() - startMs;
      progress.setValue(Math.min(1, elapsedMs.current / STORY_DISPLAY_MS));
    };
  }, [isRunning, progress]);

  return progress;
}
