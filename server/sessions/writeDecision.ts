import type { WriteMetadata } from '../../src/contract/sessions';

/** A repeat from a device beyond this count is treated as a conflict, which loses nothing. */
const MAX_DEVICE_COUNT = 20;

export interface DeviceWrite {
  deviceId: string;
  writeId: string;
  updatedAt: string;
}

export interface StoredVersion {
  isTombstone: boolean;
  /** Each device's last write, newest first. */
  deviceWrites: DeviceWrite[];
}

export type WriteDecision =
  | { outcome: 'accept'; updatedAt: string; deviceWrites: DeviceWrite[] }
  | { outcome: 'repeat'; updatedAt: string; isSuperseded: boolean }
  | { outcome: 'conflict' };

function isBasedOn(
  write: WriteMetadata,
  { writeId, updatedAt }: DeviceWrite,
): boolean {
  return (
    write.baseUpdatedAt === updatedAt ||
    write.unacknowledgedWriteIds.includes(writeId)
  );
}

/** Strictly later than the previous write, even if this process's clock is behind. */
function getNextTimestamp(
  latestWrite: DeviceWrite | undefined,
  now: Date,
): string {
  const earliestMs = latestWrite ? Date.parse(latestWrite.updatedAt) + 1 : 0;
  return new Date(Math.max(earliestMs, now.getTime())).toISOString();
}

/** Decides what a PUT or DELETE does to a session. `stored` is undefined for an unknown id. */
export function decideWrite(
  stored: StoredVersion | undefined,
  write: WriteMetadata & { isDeletion: boolean },
  now: Date,
): WriteDecision {
  const deviceWrites = stored?.deviceWrites ?? [];
  const [latestWrite] = deviceWrites;

  const repeatedWrite = deviceWrites.find(
    ({ writeId }) => writeId === write.writeId,
  );
  if (repeatedWrite) {
    return {
      outcome: 'repeat',
      updatedAt: repeatedWrite.updatedAt,
      isSuperseded: repeatedWrite !== latestWrite,
    };
  }

  const deletesTombstone = write.isDeletion && stored?.isTombstone;
  if (latestWrite && !isBasedOn(write, latestWrite) && !deletesTombstone) {
    return { outcome: 'conflict' };
  }

  const updatedAt = getNextTimestamp(latestWrite, now);
  return {
    outcome: 'accept',
    updatedAt,
    deviceWrites: [
      { deviceId: write.device.id, writeId: write.writeId, updatedAt },
      ...deviceWrites.filter(({ deviceId }) => deviceId !== write.device.id),
    ].slice(0, MAX_DEVICE_COUNT),
  };
}
