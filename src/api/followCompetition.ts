import {
  BROADCAST_NAMES,
  joinCompetitionEvent,
  type Broadcast,
  type BroadcastName,
} from '../contract/competitionEvents';
import type { RealtimeConnection } from './realtimeConnection';

/** Broadcasts from two server processes can overtake each other; one that is missing this long is lost. */
export const GAP_TIMEOUT_MS = 1_000;
/** Joining again reports the server's revision, which reveals a lost broadcast that no other followed. */
export const REVISION_CHECK_INTERVAL_MS = 15_000;

/** Some of a competition's data, on this device. */
export interface LiveView {
  /** The last revision that the view reflects; -1 if unknown. */
  getRevision(): number;
  /** Receives the next revision. Returns false if the view must be refetched instead. */
  applyBroadcast(name: BroadcastName, broadcast: Broadcast): boolean;
  /** The server is at `minRevision` or later. */
  refetch(minRevision: number): Promise<unknown>;
}

interface FollowOptions {
  connection: RealtimeConnection;
  competitionId: string;
  view: LiveView;
  onConnectionChange?(isConnected: boolean): void;
}

/** Keeps `view` up to date from the competition's room. Returns the function that stops and closes `connection`. */
export function followCompetition({
  connection,
  competitionId,
  view,
  onConnectionChange,
}: FollowOptions): () => void {
  const queuedEvents = new Map<number, [BroadcastName, Broadcast]>();
  let serverRevision = -1;
  let isConnected = false;
  let isRefetchRequired = false;
  let isRefetching = false;
  let gapTimer: ReturnType<typeof setTimeout> | undefined;

  function startGapTimer(): void {
    gapTimer ??= setTimeout(() => {
      clearGapTimer();
      updateView(true);
    }, GAP_TIMEOUT_MS);
  }

  function clearGapTimer(): void {
    clearTimeout(gapTimer);
    gapTimer = undefined;
  }

  function applyQueuedEvents(): void {
    let nextEvent = queuedEvents.get(view.getRevision() + 1);
    while (nextEvent && view.applyBroadcast(...nextEvent)) {
      clearGapTimer();
      nextEvent = queuedEvents.get(view.getRevision() + 1);
    }
    for (const revision of queuedEvents.keys()) {
      if (revision <= view.getRevision()) {
        queuedEvents.delete(revision);
      }
    }
  }

  async function refetchView(): Promise<void> {
    clearGapTimer();
    isRefetchRequired = false;
    isRefetching = true;
    const startRevision = view.getRevision();
    const [{ status }] = await Promise.allSettled([
      view.refetch(serverRevision),
    ]);
    isRefetching = false;
    // After a failure, the next broadcast or revision check tries again.
    if (view.getRevision() > startRevision) {
      updateView();
    } else if (status === 'fulfilled' && isConnected) {
      startGapTimer();
    }
  }

  function updateView(hasGapTimedOut = false): void {
    applyQueuedEvents();
    if (!isConnected || isRefetching) {
      return;
    }
    const isBehind = view.getRevision() < serverRevision;
    const isBlocked = queuedEvents.has(view.getRevision() + 1);
    if (isRefetchRequired || isBlocked || (isBehind && hasGapTimedOut)) {
      void refetchView();
    } else if (isBehind) {
      startGapTimer();
    } else {
      clearGapTimer();
    }
  }

  async function joinRoom(): Promise<void> {
    if (!isConnected) {
      return;
    }
    const acknowledgment = await connection
      .emitEvent(joinCompetitionEvent, { competitionId })
      .catch(() => null);
    if (acknowledgment && 'data' in acknowledgment) {
      serverRevision = Math.max(serverRevision, acknowledgment.data.revision);
    } else {
      // The refetch brings the data, or the error that the screen shows.
      isRefetchRequired = true;
    }
    updateView();
  }

  connection.addListener('connect', () => {
    isConnected = true;
    onConnectionChange?.(true);
    void joinRoom();
  });
  connection.addListener('disconnect', () => {
    isConnected = false;
    isRefetchRequired = true;
    serverRevision = -1;
    clearGapTimer();
    onConnectionChange?.(false);
  });
  for (const name of BROADCAST_NAMES) {
    connection.addListener(name, (broadcast: Broadcast) => {
      queuedEvents.set(broadcast.revision, [name, broadcast]);
      serverRevision = Math.max(serverRevision, broadcast.revision);
      updateView();
    });
  }
  const revisionCheckTimer = setInterval(joinRoom, REVISION_CHECK_INTERVAL_MS);

  return () => {
    isConnected = false;
    clearGapTimer();
    clearInterval(revisionCheckTimer);
    connection.close();
  };
}
