import { buildEntry } from '../../../test/competitionFactory';
import { EmitterConnection } from '../../../test/emitterConnection';
import {
  followCompetition,
  GAP_TIMEOUT_MS,
  REVISION_CHECK_INTERVAL_MS,
} from '../../api/followCompetition';
import { createBoardView } from '../../api/liveViews';
import type { Board } from '../../contract/competitions';

const COMPETITION_ID = 'competition';

function buildBoard(revision: number, total: number) {
  return { revision, entries: [buildEntry('Ana', { total })] } as Board;
}

async function openFollower() {
  const connection = new EmitterConnection();
  let serverBoard = buildBoard(0, 0);
  let board = serverBoard;
  const fetchChanges = jest.fn(async () => serverBoard);
  const view = createBoardView({
    getBoard: () => board,
    setBoard: newBoard => (board = newBoard),
    reloadBoard: async () => (board = serverBoard),
    fetchChanges,
  });
  const stopFollowing = followCompetition({
    connection,
    competitionId: COMPETITION_ID,
    view,
  });
  connection.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  /** Changes the total on the server, and returns the undelivered broadcast. */
  function commitTotal(total: number) {
    serverBoard = buildBoard(serverBoard.revision + 1, total);
    connection.serverRevision = serverBoard.revision;
    return { ...serverBoard, competitionId: COMPETITION_ID };
  }
  return {
    connection,
    fetchChanges,
    commitTotal,
    stopFollowing,
    getTotal: () => board.entries[0]!.result.total,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(['score:update', 'arrow:dispute', 'arrow:resolve'] as const)(
  '%s updates the board without a request',
  async name => {
    const { connection, fetchChanges, commitTotal, getTotal } =
      await openFollower();

    connection.deliverBroadcast(name, commitTotal(30));
    await jest.advanceTimersByTimeAsync(2 * REVISION_CHECK_INTERVAL_MS);

    expect(getTotal()).toBe(30);
    expect(fetchChanges).not.toHaveBeenCalled();
  },
);

test('a score that arrives after a later ruling does not undo it', async () => {
  const { connection, commitTotal, getTotal } = await openFollower();
  const score = commitTotal(30);
  const ruling = commitTotal(29);

  connection.deliverBroadcast('arrow:resolve', ruling);
  connection.deliverBroadcast('score:update', score);

  expect(getTotal()).toBe(29);
});

test('a gap in the revisions causes a refetch', async () => {
  const { connection, commitTotal, getTotal } = await openFollower();
  commitTotal(30);

  connection.deliverBroadcast('score:update', commitTotal(58));
  await jest.advanceTimersByTimeAsync(GAP_TIMEOUT_MS);

  expect(getTotal()).toBe(58);
});

test('the revision check finds a lost last broadcast', async () => {
  const { commitTotal, getTotal } = await openFollower();

  commitTotal(30);
  await jest.advanceTimersByTimeAsync(
    REVISION_CHECK_INTERVAL_MS + GAP_TIMEOUT_MS,
  );

  expect(getTotal()).toBe(30);
});

test('after a disconnect the client rejoins and refetches', async () => {
  const { connection, commitTotal, getTotal } = await openFollower();

  connection.setConnected(false);
  commitTotal(30);
  connection.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(connection.emittedNames).toEqual([
    'competition:join',
    'competition:join',
  ]);
  expect(getTotal()).toBe(30);
});

test('a failed refetch is tried again', async () => {
  const { connection, fetchChanges, commitTotal, getTotal } =
    await openFollower();
  fetchChanges.mockRejectedValueOnce(new Error('Network Error'));

  connection.deliverBroadcast('competition:update', commitTotal(30));
  await jest.advanceTimersByTimeAsync(REVISION_CHECK_INTERVAL_MS);

  expect(getTotal()).toBe(30);
});

test('stopping leaves no timer', async () => {
  const { connection, commitTotal, stopFollowing } = await openFollower();
  commitTotal(30);
  connection.deliverBroadcast('score:update', commitTotal(58));

  stopFollowing();

  expect(jest.getTimerCount()).toBe(0);
});
