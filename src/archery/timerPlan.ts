const WALK_UP_MS = 10_000;
const WARNING_MS = 30_000;
export const PRESET_SHOOT_SECS = [90, 120, 180, 240] as const;
export const MIN_SHOOT_SEC = 5;
export const MAX_SHOOT_SEC = 3600;

export const BLAST_COUNTS = {
  walkUp: 2,
  shoot: 1,
  score: 3,
  emergency: 5,
} as const;
export type SignalKind = keyof typeof BLAST_COUNTS;

/** The pair of archers on each target whose turn it is; null when all shoot together. */
export type Detail = 'AB' | 'CD' | null;

export interface TimerSettings {
  /** Shooting time of each detail. */
  shootSec: number;
  hasTwoDetails: boolean;
}

export interface TimerSignal {
  kind: SignalKind;
  detail: Detail;
  atMs: number;
}

export interface TimerPhase {
  kind: 'walkUp' | 'shoot' | 'warning';
  detail: Detail;
  startMs: number;
  endMs: number;
  /** When the digits reach zero. A shoot phase counts on through its warning phase. */
  countdownEndMs: number;
}

export interface Timeline {
  signals: TimerSignal[];
  phases: TimerPhase[];
}

/** One end, with times measured from its first signal. */
export interface TimerPlan extends Timeline {
  durationMs: number;
}

/** AB shoots first on odd ends, and CD on even ends. */
export function getDetailOrder(
  settings: TimerSettings,
  endNumber: number,
): Detail[] {
  if (!settings.hasTwoDetails) {
    return [null];
  }
  return endNumber % 2 === 1 ? ['AB', 'CD'] : ['CD', 'AB'];
}

function buildDetailPhases(
  detail: Detail,
  startMs: number,
  shootMs: number,
): TimerPhase[] {
  const shootStartMs = startMs + WALK_UP_MS;
  const endMs = shootStartMs + shootMs;
  const walkUp: TimerPhase = {
    kind: 'walkUp',
    detail,
    startMs,
    endMs: shootStartMs,
    countdownEndMs: shootStartMs,
  };
  const shoot: TimerPhase = {
    kind: 'shoot',
    detail,
    startMs: shootStartMs,
    endMs,
    countdownEndMs: endMs,
  };
  // Periods this short are alternating shots, which have no yellow.
  if (shootMs <= WARNING_MS) {
    return [walkUp, shoot];
  }
  const warningStartMs = endMs - WARNING_MS;
  return [
    walkUp,
    { ...shoot, endMs: warningStartMs },
    { ...shoot, kind: 'warning', startMs: warningStartMs },
  ];
}

export function buildTimerPlan(
  settings: TimerSettings,
  endNumber: number,
): TimerPlan {
  const shootMs = settings.shootSec * 1000;
  const detailMs = WALK_UP_MS + shootMs;
  const details = getDetailOrder(settings, endNumber);
  const durationMs = details.length * detailMs;
  const phases = details.flatMap((detail, index) =>
    buildDetailPhases(detail, index * detailMs, shootMs),
  );
  // The two blasts that call the second detail also stop the first.
  const signals: TimerSignal[] = phases.flatMap(({ kind, detail, startMs }) =>
    kind === 'warning' ? [] : [{ kind, detail, atMs: startMs }],
  );
  signals.push({ kind: 'score', detail: null, atMs: durationMs });
  return { phases, signals, durationMs };
}
