/** A tap that native code stored, possibly while JavaScript was not running. */
export interface LockScreenTap {
  id: string;
  /** The account that the counter showed when it was tapped. */
  accountId: string;
  /** Local date (YYYY-MM-DD) of the tap. */
  date: string;
  arrowCount: number;
}

interface LockScreenDisplay {
  accountId: string;
  /** The local date of `total`. On any other date the counter starts from 0. */
  date: string;
  /** Excludes stored taps, which native code adds. */
  total: number;
  label: string;
}

export interface LockScreenCounter {
  /** The user adds a widget in the system's editor; the app posts a notification. */
  surface: 'widget' | 'notification';
  showCounter(display: LockScreenDisplay): Promise<void>;
  /** Keeps the stored taps. */
  hideCounter(): Promise<void>;
  getTaps(): Promise<LockScreenTap[]>;
  removeTaps(ids: string[]): Promise<void>;
  /** Calls `listener` whenever new taps may exist. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
