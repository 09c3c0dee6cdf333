/** All times are on the Clock service's uptime scale. */
export interface NotifierSignal {
  atMs: number;
  blastCount: number;
  /** False vibrates without the whistle. */
  isAudible: boolean;
  label: string;
}

interface NotifierPhase {
  kind: 'walkUp' | 'shoot' | 'warning';
  startMs: number;
  /** When the digits reach zero. A shoot phase counts on through its warning phase. */
  countdownEndMs: number;
  label: string;
}

/** Signals and phases are in time order. */
export interface NotifierSchedule {
  title: string;
  signals: NotifierSignal[];
  phases: NotifierPhase[];
}

/** Plays the timer's signals and shows its countdown without JavaScript running. */
export interface Notifier {
  /** Replaces the previous schedule. A signal that is already due plays at once. */
  schedule(schedule: NotifierSchedule): Promise<void>;
  /** Removes the pending signals and the countdown. */
  cancel(): Promise<void>;
  /** Resolves to the device's push token, or null when signals are local only. */
  registerToken(): Promise<string | null>;
}
