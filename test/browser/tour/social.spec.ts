import { demoTest as test } from './support/fixtures';

test('the feed screens have no faults', async ({ startTour }) => {
  const tour = await startTour('athlete');
  await tour.openTab('Feed');
  await tour.inspectScreen('feed');
  await tour.visitScreen('feed-composer', 'feed.newPost');
  await tour.visitScreen(
    'feed-story-composer',
    tour.phone.getButton(tour.translateKey('feed.stories.add')),
  );
  await tour.tapControl(tour.getRow('Zofia Nowak'));
  await tour.tapControl('feed.stories.pause');
  await tour.inspectScreen('feed-story');
  await tour.tapControl('common.close');
  await tour.visitScreen(
    'feed-post',
    tour.getRow(tour.translateKey('feed.comments.count', { count: 2 })),
    async () => {
      await tour.visitScreen(
        'feed-reactors',
        tour.getControl('button', 'feed.reactions.count', { count: 11 }),
      );
      await tour.openMenu();
      await tour.visitScreen('feed-report', 'feed.report.titles.post');
    },
  );
});

test('the Discover screens have no faults', async ({ startTour }) => {
  const tour = await startTour('athlete');
  await tour.openTab('Feed');
  await tour.tapControl('profile.discover.title');
  await tour.inspectScreen('discover');
  await tour.selectChip('profile.discover.views.map');
  await tour.inspectScreen('discover-map');
  await tour.tapControl('profile.search.title');
  await tour.inspectScreen('empty-search');
  await tour.phone.getByRole('searchbox').fill('Kenji');
  await tour.inspectScreen('discover-search');
  await tour.visitScreen('discover-person', tour.getRow('Kenji Watanabe'));
});

test('the profile screens have no faults', async ({ startTour }) => {
  const tour = await startTour('athlete');
  await tour.openTab('Profile');
  await tour.inspectScreen('profile');
  await tour.visitScreen(
    'profile-followers',
    tour.getRow(tour.translateKey('profile.lists.followers')),
  );
  await tour.visitScreen('profile-sessions', 'profile.allSessions', () =>
    tour.visitScreen('profile-session', tour.getRow('York')),
  );
});
