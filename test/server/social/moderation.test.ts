import { randomUUID } from 'node:crypto';
import type { SocialClient } from '../../../dev/server/socialClient';
import { listComments } from '../../../src/contract/feed';
import {
  createReport,
  type ReportReason,
  type ReportTarget,
} from '../../../src/contract/moderation';
import { blockPerson, getProfile } from '../../../src/contract/people';
import { getStoryRail } from '../../../src/contract/stories';
import { getCurrentUser } from '../../../src/contract/users';
import { createPhoto } from '../../socialFixtures';
import { fetchPost, listFeedIds, setUpSocialServer } from './support';

const CONTENT_KINDS = ['post', 'story', 'comment'] as const;

const { server, signUp } = setUpSocialServer();
let offender: SocialClient;
let reporter: SocialClient;
let bystander: SocialClient;
let bystanderPostId: string;
let targetIds: Record<ReportTarget['kind'], string>;

beforeEach(async () => {
  await server.db.deleteFrom('reports').execute();
  [offender, reporter, bystander] = [
    await signUp(),
    await signUp(),
    await signUp(),
  ];
  const photo = await createPhoto();
  bystanderPostId = await bystander.addPost(photo);
  targetIds = {
    post: await offender.addPost(photo, 'Cheap arrows'),
    story: await offender.addStory(photo),
    comment: await offender.addComment(
      bystanderPostId,
      'First line\nReport 0: spam',
    ),
    person: offender.userId,
  };
});

function sendReport(kind: ReportTarget['kind'], reason: ReportReason = 'spam') {
  return reporter.call(createReport, {
    body: { target: { kind, id: targetIds[kind] }, reason },
  });
}

/** The kinds of the offender's content that `viewer` sees. */
async function listVisibleKinds(viewer: SocialClient) {
  const responses = JSON.stringify([
    await listFeedIds(viewer),
    await viewer.call(getStoryRail),
    await viewer.call(listComments, {
      params: { id: bystanderPostId },
      query: {},
    }),
  ]);
  return CONTENT_KINDS.filter(kind => responses.includes(targetIds[kind]));
}

test.each([...CONTENT_KINDS, 'person'] as const)(
  'a reported %s is listed for the operator',
  async kind => {
    await sendReport(kind);

    const output = await server.runOperatorCommand('list-reports');

    expect(output).toContain(
      `target   ${kind} ${targetIds[kind]}\n  account  ${offender.userId}`,
    );
  },
);

test.each(CONTENT_KINDS)(
  'a reported %s is hidden from the reporter only',
  async kind => {
    await sendReport(kind);

    expect(await listVisibleKinds(reporter)).toEqual(
      CONTENT_KINDS.filter(other => other !== kind),
    );
    expect(await listVisibleKinds(bystander)).toEqual(CONTENT_KINDS);
  },
);

test("a reported comment is left out of the reporter's count", async () => {
  await sendReport('comment');

  expect((await fetchPost(reporter, bystanderPostId)).commentCount).toBe(0);
});

test('reported text stays on its own line of the list', async () => {
  await sendReport('comment');

  expect(await server.runOperatorCommand('list-reports')).toContain(
    'text     "First line\\nReport 0: spam"',
  );
});

test('child safety reports are listed first', async () => {
  await sendReport('post', 'spam');
  await sendReport('story', 'childSafety');

  expect(await server.runOperatorCommand('list-reports')).toMatch(
    /^Report \d+: childSafety/,
  );
});

test.each(CONTENT_KINDS)(
  'remove-content deletes a %s and closes its reports',
  async kind => {
    await sendReport(kind);

    await server.runOperatorCommand('remove-content', kind, targetIds[kind]);

    expect(await listVisibleKinds(bystander)).toEqual(
      CONTENT_KINDS.filter(other => other !== kind),
    );
    expect(await server.runOperatorCommand('list-reports')).toBe(
      'No open reports',
    );
  },
);

test("remove-content deletes a person's photo", async () => {
  await offender.setPhoto(await createPhoto());

  await server.runOperatorCommand('remove-content', 'person', offender.userId);

  const { person } = await bystander.call(getProfile, {
    params: { id: offender.userId },
  });
  expect(person.photoUrl).toBeNull();
});

test('remove-content names an unknown id', async () => {
  const id = randomUUID();

  await expect(
    server.runOperatorCommand('remove-content', 'post', id),
  ).rejects.toThrow(`No post has id ${id}`);
});

test('dismiss-report closes a report and keeps the content', async () => {
  await sendReport('post');
  const [, reportId] = (await server.runOperatorCommand('list-reports')).match(
    /^Report (\d+)/,
  )!;

  await server.runOperatorCommand('dismiss-report', reportId!);

  expect(await server.runOperatorCommand('list-reports')).toBe(
    'No open reports',
  );
  expect(await listVisibleKinds(bystander)).toEqual(CONTENT_KINDS);
});

test('suspend-account locks the account out and hides its content', async () => {
  await server.runOperatorCommand('suspend-account', offender.userId);

  expect((await offender.send(getCurrentUser)).error?.key).toBe(
    'errors.accountSuspended',
  );
  expect(await listVisibleKinds(bystander)).toEqual([]);
});

test('restore-account undoes a suspension', async () => {
  await server.runOperatorCommand('suspend-account', offender.userId);

  await server.runOperatorCommand('restore-account', offender.userId);

  expect((await offender.send(getCurrentUser)).status).toBe(200);
  expect(await listVisibleKinds(bystander)).toEqual(CONTENT_KINDS);
});

describe("a post's counts", () => {
  beforeEach(async () => {
    await offender.setReaction({ kind: 'post', id: bystanderPostId }, '🔥');
    await server.runOperatorCommand('suspend-account', offender.userId);
  });

  test('leave out a suspended account once, also for a viewer who blocked it', async () => {
    await reporter.call(blockPerson, { params: { id: offender.userId } });

    expect(await fetchPost(reporter, bystanderPostId)).toMatchObject({
      reactionCount: 0,
      commentCount: 0,
    });
  });

  test('are right after a removal during a suspension that is then undone', async () => {
    await server.runOperatorCommand(
      'remove-content',
      'comment',
      targetIds.comment,
    );
    await server.runOperatorCommand('restore-account', offender.userId);

    expect(await fetchPost(reporter, bystanderPostId)).toMatchObject({
      reactionCount: 1,
      commentCount: 0,
    });
  });
});
