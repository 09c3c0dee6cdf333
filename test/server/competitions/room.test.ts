import { evictFormerMembers } from '../../../server/competitions/room';
import { openRealtimeConnection } from '../../../src/api/realtimeConnection';
import { revokeToken } from '../../../src/contract/auth';
import { removeMember } from '../../../src/contract/clubMembers';
import {
  getTargetCards,
  listRulings,
} from '../../../src/contract/competitionCards';
import {
  joinCompetitionEvent,
  type Broadcast,
} from '../../../src/contract/competitionEvents';
import { getBoard, getBoardChanges } from '../../../src/contract/competitions';
import { buildEnd, buildRuling, submitEnds } from '../../competitionFactory';
import {
  startTestServer,
  waitForSocketEvent,
  type TestServer,
} from '../harness';
import { setUpCompetitionClub } from './fixture';

const { server, club } = setUpCompetitionClub();

async function joinRoom(
  token: string,
  params: { competitionId: string },
  serverProcess: TestServer = server,
) {
  const socket = await serverProcess.connectSocket(token);
  const broadcasts: [string, Broadcast][] = [];
  socket.onAny((name, broadcast) => broadcasts.push([name, broadcast]));
  const acknowledgment = await socket.emitWithAck(
    joinCompetitionEvent.name,
    params,
  );
  return { socket, broadcasts, acknowledgment };
}

test('scores, disputes and rulings reach a viewer on another process, with consecutive revisions', async () => {
  const { params, anaEntry } = await club.createLiveCompetition();
  const secondProcess = await startTestServer({
    databaseUrl: server.databaseUrl,
  });
  const viewer = await joinRoom(club.viewer.token, params, secondProcess);
  const archerSocket = await server.connectSocket(club.ana.token);
  const refereeSocket = await server.connectSocket(club.referee.token);
  const lastBroadcast = waitForSocketEvent(viewer.socket, 'arrow:resolve');

  await archerSocket.emitWithAck('score:update', {
    ...anaEntry,
    ...buildEnd('10 10 9'),
  });
  await archerSocket.emitWithAck('arrow:dispute', {
    ...anaEntry,
    endIndex: 0,
    arrowIndex: 0,
  });
  await refereeSocket.emitWithAck('arrow:resolve', {
    ...anaEntry,
    ...buildRuling('10', '9'),
  });
  await lastBroadcast;
  await secondProcess.close();

  const { revision } = viewer.acknowledgment.data;
  expect(viewer.broadcasts).toMatchObject([
    [
      'score:update',
      {
        revision: revision + 1,
        entries: [{ result: { total: 29, disputeCount: 0 } }],
      },
    ],
    [
      'arrow:dispute',
      {
        revision: revision + 2,
        entries: [{ result: { total: 29, disputeCount: 1 } }],
      },
    ],
    [
      'arrow:resolve',
      {
        revision: revision + 3,
        entries: [{ result: { total: 28, disputeCount: 0 } }],
      },
    ],
  ]);
});

test('a viewer who was away fetches only the entries that changed', async () => {
  const competition = await club.createLiveCompetition();
  const { revision } = await competition.getBoard();
  await submitEnds(club.ben, competition.benEntry, ['9 9 9', '8 8 8']);

  const changes = await club.viewer.call(getBoardChanges, {
    params: competition.params,
    query: { sinceRevision: revision },
  });

  expect(changes).toMatchObject({
    revision: revision + 2,
    entries: [{ name: 'Ben Okoro', result: { total: 51 } }],
  });
});

test('a viewer who missed the close is told to refetch the whole board', async () => {
  const competition = await club.createLiveCompetition();
  const { revision } = await competition.getBoard();
  await competition.close();

  const changes = await club.viewer.call(getBoardChanges, {
    params: competition.params,
    query: { sinceRevision: revision },
  });

  expect(changes.entries).toBeNull();
});

test.each([getBoard, getTargetCards, listRulings])(
  'someone outside the club cannot read $path',
  async route => {
    const { anaEntry } = await club.createLiveCompetition();
    const outsider = await server.signUp();

    expect((await outsider.send(route, { params: anaEntry })).status).toBe(404);
  },
);

test('someone outside the club cannot join the room', async () => {
  const { params } = await club.createLiveCompetition();

  const { acknowledgment } = await joinRoom(
    (await server.signUp()).token,
    params,
  );

  expect(acknowledgment.error.key).toBe('errors.notFound');
});

test('a removed member stops receiving broadcasts', async () => {
  const { params, anaEntry } = await club.createLiveCompetition();
  const { token, memberId } = await club.addPerson('Former Member');
  const formerMember = await joinRoom(token, params);
  const viewer = await joinRoom(club.viewer.token, params);
  await club.organizer.call(removeMember, {
    params: { clubId: club.clubId, memberId },
  });

  await evictFormerMembers(server.context);
  await Promise.all([
    waitForSocketEvent(viewer.socket, 'score:update'),
    submitEnds(club.ana, anaEntry, ['10 9 8']),
  ]);
  // A round trip flushes anything that was sent to the socket before it.
  await formerMember.socket.emitWithAck(joinCompetitionEvent.name, params);

  expect(formerMember.broadcasts).toEqual([]);
});

test("the app's connection reports a token that is revoked while it is connected", async () => {
  const account = await server.signUp();
  const onTokenRefused = jest.fn();
  const refusal = new Promise(resolve =>
    onTokenRefused.mockImplementation(resolve),
  );
  const connection = openRealtimeConnection({
    baseUrl: server.url,
    token: account.token,
    onTokenRefused,
  });
  await new Promise(resolve => connection.addListener('connect', resolve));

  await account.call(revokeToken);
  await refusal;
  connection.close();

  expect(onTokenRefused).toHaveBeenCalledTimes(1);
});
