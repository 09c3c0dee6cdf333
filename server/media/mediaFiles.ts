import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { idSchema } from '../../src/contract/common';
import { defineQueuedJob } from '../jobs/job';
import type { MediaRow } from './tables';

export function getMediaPath(
  mediaDirectory: string,
  { userId, id }: Pick<MediaRow, 'userId' | 'id'>,
): string {
  return path.join(mediaDirectory, userId, id);
}

/** On the media directory's file system, so that a finished upload can be renamed into place. */
async function ensureIncomingDirectory(
  mediaDirectory: string,
): Promise<string> {
  const incomingDirectory = path.join(mediaDirectory, 'incoming');
  await mkdir(incomingDirectory, { recursive: true });
  return incomingDirectory;
}

export async function createUploadDirectory(
  mediaDirectory: string,
): Promise<string> {
  return mkdtemp(
    path.join(await ensureIncomingDirectory(mediaDirectory), 'upload-'),
  );
}

export function deleteDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true });
}

/** Deletes what a killed process left of uploads that began before `cutoff`. */
export async function deleteAbandonedUploads(
  mediaDirectory: string,
  cutoff: Date,
): Promise<void> {
  const incomingDirectory = await ensureIncomingDirectory(mediaDirectory);
  for (const name of await readdir(incomingDirectory)) {
    const uploadDirectory = path.join(incomingDirectory, name);
    if ((await stat(uploadDirectory)).mtime < cutoff) {
      await deleteDirectory(uploadDirectory);
    }
  }
}

/** Files are deleted by jobs, so that they are deleted only if, and always when, their rows are. */
export const deleteMediaFilesJob = defineQueuedJob(
  'deleteMediaFiles',
  z.object({ files: z.array(z.object({ userId: idSchema, id: idSchema })) }),
  async ({ files }, { mediaDirectory }) => {
    for (const file of files) {
      await rm(getMediaPath(mediaDirectory, file), { force: true });
    }
  },
);

export const deleteUserMediaJob = defineQueuedJob(
  'deleteUserMedia',
  z.object({ userId: idSchema }),
  ({ userId }, { mediaDirectory }) =>
    deleteDirectory(path.join(mediaDirectory, userId)),
);
