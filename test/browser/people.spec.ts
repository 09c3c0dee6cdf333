import { simulateSession } from '../../dev/demo/simulateSession';
import { listNearbyPeople } from '../../src/contract/discover';
import { followPerson, getProfile } from '../../src/contract/people';
import { getCurrentUser } from '../../src/contract/users';
import { saveRound } from '../socialFixtures';
import {
  chooseFile,
  createPhotoFile,
  expect,
  expectLoadedImage,
  openSettingsRow,
  selectMenuAction,
  test,
} from './support/social';

/** The browser's position, rounded. 0.1° of latitude is 11 km. */
const HOME = { lat: 52.21, lon: 0.12 };

test('acceptance 11: the referee filter in Discover lists only referees', async ({
  createArcher,
  openFeed,
}) => {
  await createArcher('Emre', {
    role: 'referee',
    locationGeo: { ...HOME, lat: 52.31 },
  });
  await createArcher('Seo-yeon', { role: 'coach', locationGeo: HOME });
  await createArcher('Kenji', { role: 'athlete', locationGeo: HOME });
  const phone = await openFeed(
    await createArcher('Maya', { locationGeo: HOME }),
  );
  const rows = phone.getButton(/(Athlete|Coach|Referee)$/);
  await phone.tapButton('Discover');
  await expect(rows).toHaveCount(3);

  await phone.selectChip('Referees');

  await expect(rows).toHaveText([/Emre/]);
  await expect(phone.getText('11 km')).toBeVisible();
});

test('a marker on the map narrows the list to its area', async ({
  createArcher,
  openFeed,
}) => {
  await createArcher('Emre', { locationGeo: { ...HOME, lat: 52.31 } });
  await createArcher('Kenji', { locationGeo: HOME });
  const phone = await openFeed(
    await createArcher('Maya', { locationGeo: HOME }),
  );
  await phone.tapButton('Discover');
  await phone.selectChip('Map');

  await phone.tapButton('1 person, 11 km away');

  await expect(phone.getButton(/Athlete$/)).toHaveText([/Emre/]);
});

test('Discover lists an archer from confirming their age until opting out', async ({
  createArcher,
  openFeed,
}) => {
  const neighbor = await createArcher('Kenji', { locationGeo: HOME });
  const listNearby = async () =>
    (await neighbor.call(listNearbyPeople, { query: {} })).people;
  const phone = await openFeed(await createArcher('Maya'));
  await phone.tapButton('Discover');
  await expect(phone.getButton('Join Discover')).toBeDisabled();

  await phone.getByRole('switch', 'I am 18 or over').click();
  await phone.tapButton('Join Discover');
  await phone.answerDialog('Allow');
  await expect(phone.getButton('Kenji Athlete')).toBeVisible();
  expect(await listNearby()).toHaveLength(1);
  await selectMenuAction(phone, 'Leave Discover');
  await phone.answerDialog('Leave Discover');

  await expect.poll(listNearby).toEqual([]);
});

test('an archer who is found by name can be followed', async ({
  createArcher,
  openFeed,
}) => {
  await createArcher('Lucía Ferrer');
  const phone = await openFeed(await createArcher('Maya'));
  await phone.tapButton('Search people');
  await phone.getByRole('searchbox').fill('lucia');
  await phone.tapButton(/^Lucía Ferrer/);

  await phone.tapButton('Follow');

  await expect(phone.getButton('1 Followers')).toBeVisible();
  await expect(phone.getButton('Unfollow')).toBeVisible();
});

test("a profile opens the person's session without its notes", async ({
  createArcher,
  openFeed,
}) => {
  const author = await createArcher('Kenji');
  // Every arrow is at the same point of the 9 ring.
  const session = simulateSession({
    roundCode: 'wa720_70',
    bowType: 'recurve',
    date: new Date(2026, 5, 13),
    spread: 0,
    offset: { x: 0.15, y: 0 },
    seed: 1,
  });
  await author.saveSession({ ...session, notes: 'Sore shoulder' });
  await author.addPost({ sessionId: session.id });
  const phone = await openFeed(await createArcher('Maya'));
  await phone.tapButton(/^Kenji/);
  await phone.tapButton('All sessions');

  await phone.tapButton(/^WA 70m/);

  await expect(phone.getByTestId('total')).toHaveText('648');
  await expect(phone.getText('72 arrows placed')).toBeVisible();
  await expect(phone.getText(/Sore shoulder/)).toBeHidden();
  await phone.saveScreenshot('profile-shared-session');
});

test("a junior's profile is closed and can be asked to follow", async ({
  createArcher,
  openFeed,
}) => {
  const [archer, junior] = [
    await createArcher('Maya'),
    await createArcher('Ada', { isMinor: true }),
  ];
  await junior.addComment(await archer.addPost(await saveRound(archer)), 'Wow');
  const phone = await openFeed(archer);
  await phone.tapButton('1 comment');
  await phone.tapButton(/^Ada/);

  await phone.tapButton('Ask to follow');

  await expect(phone.getButton('Cancel request')).toBeVisible();
  await expect(phone.getText('This account is private')).toBeVisible();
  await phone.saveScreenshot('profile-private');
});

test('an account that is made private approves its followers', async ({
  createArcher,
  openPhone,
}) => {
  const [archer, requester] = [
    await createArcher('Maya'),
    await createArcher('Kenji'),
  ];
  const params = { id: archer.userId };
  const fetchProfile = () => requester.call(getProfile, { params });
  const phone = await openPhone(archer);
  await openSettingsRow(phone, 'Privacy and safety');
  await phone.getByRole('switch', 'Private account').click();
  await expect.poll(fetchProfile).toMatchObject({ details: null });
  await requester.call(followPerson, { params });

  await phone.tapButton('Follow requests');
  await expect(phone.getButton('Decline Kenji')).toBeVisible();
  await phone.saveScreenshot('profile-requests');
  await phone.tapButton('Approve Kenji');

  await expect.poll(fetchProfile).toMatchObject({ relationship: 'following' });
});

test('a chosen profile photo is shown', async ({ createArcher, openPhone }) => {
  const phone = await openPhone(await createArcher('Maya'));
  await phone.openTab('Profile');
  await phone.tapButton('Change profile photo');

  await chooseFile(phone, 'Choose a photo', await createPhotoFile());

  await expectLoadedImage(
    phone.getButton('Change profile photo').locator('img'),
    1200,
  );
});

test('a reported post leaves the feed and reaches the operator', async ({
  createArcher,
  openFeed,
  server,
}) => {
  const author = await createArcher('Kenji');
  const targetId = await author.addPost(await saveRound(author));
  const phone = await openFeed(await createArcher('Maya'));

  await selectMenuAction(phone, 'Report post');
  await phone.selectChip('Spam, scam or fake account');
  await phone.tapButton('Send report');

  await expect(phone.getText('No posts yet')).toBeVisible();
  expect(
    await server.db.selectFrom('reports').selectAll().execute(),
  ).toMatchObject([{ targetId, reason: 'spam' }]);
});

test("a block hides a person's posts until it is undone in Settings", async ({
  createArcher,
  openFeed,
}) => {
  const author = await createArcher('Kenji');
  await author.addPost(await saveRound(author), 'Steady day');
  const phone = await openFeed(await createArcher('Maya'));

  await selectMenuAction(phone, 'Block Kenji');
  await phone.answerDialog('Block');
  await expect(phone.getText('No posts yet')).toBeVisible();
  await openSettingsRow(phone, 'Privacy and safety');
  await phone.tapButton('Blocked people');
  await phone.tapButton('Unblock');
  await phone.answerDialog('Unblock');
  await expect(phone.getText("You haven't blocked anyone")).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await phone.openTab('Feed');

  await expect(phone.getText('Steady day')).toBeVisible();
});

test('deleting the account signs out, and the same login then starts afresh', async ({
  createArcher,
  openPhone,
}) => {
  const archer = await createArcher('Maya');
  const phone = await openPhone(archer);
  await openSettingsRow(phone, 'Delete account');

  await phone.tapButton('Delete my account');
  await phone.answerDialog('Delete');
  await phone.signIn(archer.identityToken);

  await expect(phone.getByRole('heading', 'Set up your profile')).toBeVisible();
  expect((await archer.send(getCurrentUser)).status).toBe(401);
});
