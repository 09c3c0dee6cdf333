import { QueryClient } from '@tanstack/react-query';
import { MemoryStorage } from '../../../test/memoryStorage';
import { buildFinishedSession } from '../../../test/sessionFactory';
import type { ApiClient } from '../../api/apiClient';
import { ApiError } from '../../api/apiError';
import { updateProfile } from '../../contract/users';
import { storeAttachment } from '../../hooks/social/composerAttachment';
import type { DraftFiles } from '../../services/draftFiles';
import { DraftQueue } from '../../stores/draftQueue';
import { LocalDatabase } from '../../sync/localDatabase';
import { Outbox } from '../../sync/outbox';
import type { Draft } from '../../sync/publishDraft';
import { SessionRepository } from '../../sync/sessionRepository';
import { SyncScheduler } from '../../sync/syncLoop';

const PHOTO_DRAFT: Draft = {
  id: 'photo',
  createdAtMs: 0,
  destination: 'post',
  caption: '',
  durationH: 24,
  attachment: { kind: 'photo', fileName: 'photo', mimeType: 'image/jpeg' },
  error: null,
};

function createFiles(byteCount = 1) {
  return {
    copyFile: async () => byteCount,
    writeBase64File: async () => {},
    getFileUri: async fileName => fileName,
    deleteFile: jest.fn(async () => {}),
    createUploadBody: async () => new FormData(),
  } satisfies DraftFiles;
}

/** The server accepts everything. Only the queue has a sync loop, so other writes stay unsent. */
async function openQueue() {
  const requestedPaths: string[] = [];
  const api = {
    async call({ path }) {
      requestedPaths.push(path);
      return { id: 'media' };
    },
  } as ApiClient;
  const database = await LocalDatabase.open(new MemoryStorage());
  const core = {
    api,
    database,
    outbox: await Outbox.open(database),
    scheduler: new SyncScheduler(),
    queryClient: new QueryClient(),
  };
  const sessions = new SessionRepository(database, () => {});
  const files = createFiles();
  core.scheduler.setEnabled(true);
  return {
    ...core,
    sessions,
    files,
    requestedPaths,
    queue: await DraftQueue.open(core, sessions, files),
  };
}

beforeEach(() => jest.useFakeTimers());

test('a post waits for an earlier change to a private account', async () => {
  const { queue, outbox, api, requestedPaths } = await openQueue();
  outbox.enqueueWrite(
    updateProfile,
    { body: { isPrivate: true } },
    'sync.writes.profile',
  );

  queue.addDraft(PHOTO_DRAFT);
  await jest.advanceTimersByTimeAsync(5000);
  await outbox.sendPendingWrites(api);
  await jest.advanceTimersByTimeAsync(5000);

  expect(requestedPaths).toEqual(['/me', '/media', '/posts/:id']);
});

test('a post is not published after a change to a private account was rejected', async () => {
  const { queue, outbox, requestedPaths } = await openQueue();
  outbox.enqueueWrite(
    updateProfile,
    { body: { isPrivate: true } },
    'sync.writes.profile',
  );
  const refusal = new ApiError(400, {
    key: 'errors.invalidRequest',
    message: 'Invalid body',
  });
  await outbox.sendPendingWrites({ call: () => Promise.reject(refusal) });

  queue.addDraft(PHOTO_DRAFT);
  await jest.advanceTimersByTimeAsync(5000);

  expect(requestedPaths).toEqual([]);
});

test('the card of an unsynced session waits without holding up later drafts', async () => {
  const { queue, sessions } = await openQueue();
  const session = buildFinishedSession('wa720_70', '9');
  sessions.saveSession(session);

  queue.addDraft({
    ...PHOTO_DRAFT,
    id: 'card',
    attachment: { kind: 'session', sessionId: session.id },
  });
  queue.addDraft(PHOTO_DRAFT);
  await jest.advanceTimersByTimeAsync(5000);

  expect(queue.store.getState().drafts).toMatchObject([
    { id: 'card', error: null },
  ]);
});

test("a published draft's file is deleted", async () => {
  const { queue, files } = await openQueue();

  queue.addDraft(PHOTO_DRAFT);
  await jest.advanceTimersByTimeAsync(5000);

  expect(files.deleteFile).toHaveBeenCalledWith('photo');
});

test('a video over 200 MiB is refused before any upload', async () => {
  const files = createFiles(200 * 1024 * 1024 + 1);
  const file = {
    uri: 'clip',
    mimeType: 'video/mp4',
    width: 1,
    height: 1,
    durationSec: 30,
  };

  await expect(
    storeAttachment(files, { kind: 'video', file }, 'draft'),
  ).rejects.toMatchObject({
    detail: { key: 'feed.errors.fileTooLarge', values: { megabytes: 200 } },
  });
  expect(files.deleteFile).toHaveBeenCalledWith('draft');
});
