import { demoTest as test } from './support/fixtures';
import type { Tour } from './support/tour';

async function openCompetition(tour: Tour, name: string) {
  await tour.openTab('Club');
  await tour.tapControl('competition.list.title');
  await tour.tapControl(tour.getRow(name));
}

test("an organizer's screens have no faults", async ({ startTour }) => {
  const tour = await startTour('admin');
  await tour.openTab('Club');
  await tour.tapControl('competition.list.title');
  await tour.inspectScreen('competitions');
  await tour.visitScreen('competition-form', 'competition.form.newTitle');
  await tour.tapControl(tour.getRow('Ashdown Open'));
  await tour.inspectScreen('competition-leaderboard');
  await tour.selectChip('competition.views.targets');
  await tour.inspectScreen('competition-targets');
  await tour.selectChip('competition.views.entries');
  await tour.inspectScreen('competition-entries');
  await tour.visitScreen('competition-referees', 'competition.referees.title');
  await tour.visitScreen('competition-entry', tour.getRow('Maya Okafor'), () =>
    tour.visitScreen('competition-entry-form', 'common.edit'),
  );
  await tour.openMenu();
  await tour.visitScreen(
    'competition-add-members',
    'competition.entries.addMembers',
  );
  await tour.openMenu();
  await tour.visitScreen(
    'competition-add-guest',
    'competition.entries.addGuest',
  );
});

test("an archer's card has no faults", async ({ startTour }) => {
  const tour = await startTour('athlete');
  await tour.tapControl(
    tour.getControl('button', 'competition.card.own', { slot: '1A' }),
  );
  await tour.selectChip('train.scoring.keypad');
  await tour.inspectScreen('competition-card');
  await tour.visitScreen('competition-arrows', 'competition.rulings.title');
});

test("a referee's screens have no faults", async ({ startTour }) => {
  const tour = await startTour('referee');
  await openCompetition(tour, 'Ashdown Open');
  await tour.tapControl('sync.review');
  await tour.inspectScreen('competition-disputes');
  await tour.visitSheet('competition-ruling', tour.getRow('1B'));
  await tour.selectChip('competition.views.log');
  await tour.inspectScreen('competition-ruling-log');
});

test('the match screens have no faults', async ({ startTour }) => {
  const tour = await startTour('admin');
  await openCompetition(tour, 'Club Championship');
  await tour.inspectScreen('competition-results');
  await tour.selectChip('competition.views.matches');
  await tour.inspectScreen('match-brackets');
  await tour.visitScreen(
    'match-bracket-form',
    tour.getRow(tour.translateKey('competition.brackets.create')),
  );
});

test('scoring a match has no faults', async ({ startTour }) => {
  const tour = await startTour('referee');
  await openCompetition(tour, 'Club Championship');
  await tour.selectChip('competition.views.matches');
  await tour.tapControl('common.bows.recurve');
  await tour.inspectScreen('match-bracket');
  const undecidedMatch = tour.phone
    .getByRole('button')
    .getByTestId('match-score')
    .filter({ hasNotText: tour.translateKey('competition.match.winner') })
    .first();
  await tour.visitScreen('match', undecidedMatch);
});
