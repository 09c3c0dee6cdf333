import { revokeSessionToken } from '../../server/auth/sessionTokens';
import { FREE_SESSIONS_PER_MONTH } from '../../src/archery/freeTier';
import { resolveArrow } from '../../src/contract/competitionCards';
import { moveEntry } from '../../src/contract/competitionEntries';
import { buildRuling, submitEnds } from '../competitionFactory';
import { buildFinishedSession } from '../sessionFactory';
import {
  expect,
  expectStandings,
  openCompetition,
  tapArrow,
  test,
} from './support/competition';
import type { Phone } from './support/phone';
import { pressKeys, scoreEnd, tapFace } from './support/scoring';

/** Lets each end reach the server but drops its first response, so the outbox sends it again. Returns the indexes sent. */
async function dropFirstResponses(phone: Phone) {
  const sentEndIndexes: number[] = [];
  await phone.page.route('**/entries/*/ends', async route => {
    const { endIndex } = route.request().postDataJSON();
    const response = await route.fetch();
    expect(response.status()).toBe(200);
    const isRepeat = sentEndIndexes.includes(endIndex);
    sentEndIndexes.push(endIndex);
    await (isRepeat ? route.fulfill({ response }) : route.abort());
  });
  return sentEndIndexes;
}

test('competition: three offline ends sent twice count once, a ruling stands, and four boards agree', async ({
  club,
  openPhone,
}) => {
  test.slow();
  await club.createLiveCompetition();
  const phones = await Promise.all(
    [club.ana, club.ben, club.referee, club.viewer].map(account =>
      openPhone(account),
    ),
  );
  const [ana, ben, referee, viewer] = phones as [Phone, Phone, Phone, Phone];
  await Promise.all(phones.map(openCompetition));
  await ana.tapButton('My card (1A)');
  await scoreEnd(ana, '10 10 9');
  await expect(viewer.getButton(/Ana Silva.* 29 3 arrows/)).toBeVisible();

  await ana.setAirplaneMode(true);
  for (const labels of ['X 9 8', '9 9 9', '8 7 M']) {
    await scoreEnd(ana, labels);
  }
  await expect(ana.getText(/3 ends to send/)).toBeVisible();
  await ana.saveScreenshot('competition-card-offline');
  await ben.tapButton('My card (1B)');
  await scoreEnd(ben, '9 8 7');
  await ben.tapButton('Back');
  await referee.tapButton(/Ana Silva/);
  await referee.tapButton('Disputes and rulings');
  await tapArrow(referee, 1, 'Arrow 2: 10');
  await referee.selectChip('9');
  await referee.selectChip('Clear of the line');
  await referee.saveScreenshot('competition-ruling');
  await referee.tapButton('Change 10 to 9');
  await expect(referee.getText('A referee changed arrow 2.')).toBeVisible();
  await referee.tapButton('Back');
  await referee.tapButton('Back');

  const sentEndIndexes = await dropFirstResponses(ana);
  await ana.setAirplaneMode(false);
  await expect
    .poll(() => sentEndIndexes, { timeout: 60_000 })
    .toEqual([1, 1, 2, 2, 3, 3]);
  await expect(ana.getByTestId('total')).toHaveText(String(28 + 27 + 27 + 15));
  await ana.tapButton('Back');

  for (const phone of phones) {
    await expectStandings(phone, [
      '1 Ana Silva 1A · 2×10 · 6×9 97 12 arrows',
      '2 Ben Okoro 1B · 0×10 · 1×9 24 3 arrows',
    ]);
  }
});

test('after an offline restart the card opens from Train, with half an end kept', async ({
  club,
  openPhone,
}) => {
  const { anaEntry, getEntry } = await club.createLiveCompetition();
  const phone = await openPhone(club.ana, {
    viewport: { width: 320, height: 568 },
  });
  await phone.tapButton('My card (1A)');
  await scoreEnd(phone, '10 10 10');
  await expect
    .poll(async () => (await getEntry(anaEntry)).result.total)
    .toBe(30);
  await phone.setAirplaneMode(true);
  await scoreEnd(phone, '9 9 9');
  await pressKeys(phone, '8 8');

  await phone.launchApp();
  await phone.getButton('My card (1A)').waitFor();
  await phone.saveScreenshot('competition-train-320');
  await phone.tapButton('My card (1A)');
  await expect(phone.getByTestId('end-subtotal')).toHaveText('16');
  await phone.saveScreenshot('competition-card-320');
  await scoreEnd(phone, '7');
  await phone.setAirplaneMode(false);

  await expect
    .poll(async () => (await getEntry(anaEntry)).result)
    .toMatchObject({ total: 30 + 27 + 23, endCount: 3 });
});

test('an archer with no free sessions left scores on the target face', async ({
  club,
  openPhone,
}) => {
  const { anaEntry, getEntry } = await club.createLiveCompetition();
  for (let count = 0; count < FREE_SESSIONS_PER_MONTH; count++) {
    await club.ana.saveSession(
      buildFinishedSession('wa18', '9', {
        startedAt: new Date().toISOString(),
      }),
    );
  }
  const phone = await openPhone(club.ana);
  await expect(phone.getButton(/^New session.*0 of 10/)).toBeVisible();

  await phone.tapButton('My card (1A)');
  for (const x of [0, 0.15, 0.25]) {
    await tapFace(phone, x, 0);
  }
  await phone.saveScreenshot('competition-card-target');
  await phone.tapButton('Confirm end');

  await expect
    .poll(async () => (await getEntry(anaEntry)).result.total)
    .toBe(10 + 9 + 8);
});

test("an archer follows a target mate's card but cannot score it", async ({
  club,
  openPhone,
}) => {
  const { benEntry } = await club.createLiveCompetition();
  const phone = await openPhone(club.ana);
  await phone.tapButton('My card (1A)');
  await phone.getByRole('tab', /^1B Ben Okoro/).click();

  await submitEnds(club.ben, benEntry, ['9 8 7']);

  await expect(phone.getByTestId('total')).toHaveText('24');
  await expect(phone.getButton('Confirm end')).toBeHidden();
  await phone.saveScreenshot('competition-card-read-only');
});

test('an offline end that a referee scored differently is shown to the archer', async ({
  club,
  openPhone,
}) => {
  const { anaEntry } = await club.createLiveCompetition();
  const phone = await openPhone(club.ana);
  await phone.tapButton('My card (1A)');
  await phone.setAirplaneMode(true);
  await scoreEnd(phone, '10 9 9');
  await submitEnds(club.referee, anaEntry, ['9 9 9']);

  await phone.setAirplaneMode(false);

  await expect(
    phone.getText(/^End 1 was already scored differently.*10 9 9/),
  ).toBeVisible();
  await expect(phone.getByTestId('total')).toHaveText('27');
});

test("a disputed arrow goes through the referee's queue into the log", async ({
  club,
  openPhone,
}) => {
  const { anaEntry } = await club.createLiveCompetition();
  await submitEnds(club.ana, anaEntry, ['X 10 7', '10 9 8']);
  const [archer, referee] = await Promise.all([
    openPhone(club.ana),
    openPhone(club.referee),
  ]);
  await openCompetition(referee);

  await archer.tapButton('My card (1A)');
  await archer.tapButton('Disputes and rulings');
  await tapArrow(archer, 2, 'Arrow 2: 9');
  await archer.answerDialog('Call a referee');
  await referee.tapButton('Review');
  await referee.getButton(/End 2, arrow 2/).waitFor();
  await referee.saveScreenshot('competition-disputes');
  await referee.tapButton(/End 2, arrow 2/);
  await referee.fillField('Reason', 'Touches the line');
  await referee.tapButton('Approve 9');

  await expect(referee.getText('No disputed arrows')).toBeVisible();
  await expect(archer.getText('A referee approved arrow 2.')).toBeVisible();
  await archer.saveScreenshot('competition-arrows');
  await referee.selectChip('Ruling log');
  await expect(referee.getByTestId('ruling')).toContainText(
    /Ana Silva.*Approved.*Touches the line.*Emre Kaya/,
  );
  await referee.saveScreenshot('competition-log');
});

test('a referee finds the target that is behind and scores for its guest', async ({
  club,
  openPhone,
}) => {
  const { anaEntry, benEntry, addGuest } = await club.createLiveCompetition();
  await club.organizer.call(moveEntry, {
    params: await addGuest('Gil Guest'),
    body: { slotIndex: 4 },
  });
  await submitEnds(club.ana, anaEntry, ['9 9 9', '9 9 9']);
  await submitEnds(club.ben, benEntry, ['9 9 9', '9 9 9']);
  const phone = await openPhone(club.referee);
  await openCompetition(phone);
  await phone.selectChip('Targets');
  await expect(phone.getByTestId('target').first()).toContainText(
    '2 ends behind',
  );

  await phone.tapButton(/Gil Guest/);
  await scoreEnd(phone, '7 6 5');
  await phone.tapButton('Back');

  await expect(phone.getByTestId('target').first()).toContainText(
    '1 end behind',
  );
  await phone.saveScreenshot('competition-targets');
});

test("after the close, the archer's history shows the ruled total", async ({
  club,
  server,
  openPhone,
}) => {
  const { anaEntry, close } = await club.createLiveCompetition();
  await submitEnds(club.ana, anaEntry, Array(20).fill('10 9 9'));
  await club.referee.call(resolveArrow, {
    params: anaEntry,
    body: buildRuling('10', '9'),
  });
  await close();
  await server.runQueuedJobs();

  const phone = await openPhone(club.ana);

  await expect(phone.getButton(/^WA 18m.*559/)).toBeVisible();
  await expect(phone.getButton(/^New session.*10 of 10/)).toBeVisible();
});

test('a token that the socket refuses returns to Sign-in', async ({
  club,
  server,
  openPhone,
}) => {
  const { anaEntry } = await club.createLiveCompetition();
  const phone = await openPhone(club.viewer);
  await openCompetition(phone);
  await expect(phone.getByTestId('standing')).toHaveCount(2);
  await submitEnds(club.ana, anaEntry, ['9 9 9']);
  await expect(phone.getText('27')).toBeVisible();
  // With HTTP blocked, only the socket can report the refusal.
  await phone.page.route(`${server.url}/**`, route => route.abort());

  for (const socket of await server.context.io.local.fetchSockets()) {
    await revokeSessionToken(server.context, socket.data.tokenHash);
  }

  await expect(phone.getButton(/Apple/)).toBeVisible();
});
