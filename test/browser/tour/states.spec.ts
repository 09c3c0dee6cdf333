import { expect } from '@playwright/test';
import { setUpClub } from '../../../dev/server/clubSetup';
import { setUpCompetition } from '../../../dev/server/competitionSetup';
import { openSettings, test } from './support/fixtures';
import type { Tour } from './support/tour';

const SERVER_STATES = [
  {
    stateName: 'empty',
    feedTitleKey: 'feed.emptyTitle',
    enterState: async () => {},
  },
  {
    stateName: 'offline',
    feedTitleKey: 'common.offlineTitle',
    enterState: (tour: Tour) => tour.phone.setAirplaneMode(true),
  },
  {
    stateName: 'error',
    feedTitleKey: 'common.loadFailed',
    enterState: (tour: Tour, serverUrl: string) =>
      tour.phone.page.route(`${serverUrl}/**`, route =>
        route.fulfill({
          status: 500,
          json: {
            error: { key: 'errors.internal', message: 'Simulated failure' },
          },
        }),
      ),
  },
] as const;

for (const { stateName, feedTitleKey, enterState } of SERVER_STATES) {
  test(`the ${stateName} states of the tabs have no faults`, async ({
    server,
    createAccount,
    startTour,
  }) => {
    const tour = await startTour((await createAccount()).identityToken);
    tour.namePrefix = `${stateName}-`;
    await enterState(tour, server.url);

    await tour.openTab('Feed');
    // The Profile tab stays mounted behind the feed, and can show the same title.
    await expect(
      tour.phone.getText(tour.translateKey(feedTitleKey)).first(),
    ).toBeVisible();
    await tour.inspectScreen('feed');
    await tour.openTab('Stats');
    await tour.visitScreen('rankings', 'stats.rankings.title');
    await tour.openTab('Club');
    await tour.inspectScreen('club');
    await tour.openTab('Profile');
    await tour.inspectScreen('profile');
    await tour.tapControl('account.settings');
    await tour.tapControl('profile.privacy.title');
    await tour.visitScreen('follow-requests', 'profile.lists.requests');
    await tour.visitScreen('blocked', 'profile.block.listTitle');
  });

  test(`the ${stateName} states of a club have no faults`, async ({
    server,
    createAccount,
    startTour,
  }) => {
    const owner = await createAccount();
    await setUpClub(owner);
    const tour = await startTour(owner.identityToken);
    await tour.openTab('Club');
    await tour.getControl('button', 'club.members.title').waitFor();
    tour.namePrefix = `${stateName}-club-`;
    await enterState(tour, server.url);

    await tour.visitScreen('members', 'club.members.title');
    await tour.visitScreen('teams', 'club.teams.title');
    await tour.visitScreen('calendar', 'club.calendar.title');
    await tour.visitScreen('dues', 'club.dues.title');
    await tour.visitScreen('assignments', 'club.assignments.title');
    await tour.visitScreen('competitions', 'competition.list.title');
    await tour.visitScreen('squad', 'club.squad.title');
  });
}

test("a new archer's own screens have no faults", async ({
  createAccount,
  startTour,
}) => {
  const tour = await startTour((await createAccount()).identityToken);
  tour.namePrefix = 'empty-';

  await tour.inspectScreen('train');
  await tour.visitScreen('counter', 'train.counter');
  await tour.openTab('Stats');
  await tour.inspectScreen('stats');
  await tour.visitScreen('bests', 'stats.bests.title');
  await tour.visitScreen('season-card', 'cards.seasonCard');
  await tour.openTab('Feed');
  await tour.visitScreen('discover', 'profile.discover.title');
  await tour.openTab('Club');
  await tour.visitScreen('join-club', 'club.join.title');
  await openSettings(tour);
  await tour.visitScreen('bows', 'equipment.title');
});

test('a competition without entries has no faults', async ({
  createAccount,
  startTour,
}) => {
  const owner = await createAccount();
  const { clubId } = await setUpClub(owner);
  await setUpCompetition(owner, clubId, { name: 'Winter Open' });
  const tour = await startTour(owner.identityToken);
  await tour.openTab('Club');
  await tour.tapControl('competition.list.title');

  await tour.visitScreen('empty-competition', tour.getRow('Winter Open'));
});
