import { RECURVE_OPEN } from '../../dev/server/competitionSetup';
import {
  createBracket,
  listBrackets,
  submitMatchEnd,
} from '../../src/contract/competitionBrackets';
import { disputeArrow } from '../../src/contract/competitionCards';
import { buildScores, submitEnds } from '../competitionFactory';
import { readSharedText } from './support/club';
import {
  chooseMenuAction,
  expect,
  expectStandings,
  openCompetition,
  openCompetitionList,
  test,
} from './support/competition';

test('an organizer creates a competition, enters archers, appoints a referee and goes live', async ({
  club,
  openPhone,
}) => {
  const phone = await openPhone(club.organizer);
  await openCompetitionList(phone);
  await phone.tapButton('New competition');
  await phone.fillField('Name', 'Spring Shoot');
  await phone.selectOption('Round', 'Portsmouth');
  await phone.tapButton('Create draft');

  await phone.tapButton('Add archers');
  await phone.tapButton('Add club members');
  await phone.getByRole('checkbox', 'Ana Silva').click();
  await phone.getByRole('checkbox', 'Ben Okoro').click();
  await phone.saveScreenshot('competition-add-members');
  await phone.tapButton('Add 2 archers');
  await phone.tapButton('Add archers');
  await phone.tapButton('Add a guest');
  await phone.fillField('Name', 'Gil Morgan');
  await phone.selectChip('Barebow');
  await phone.selectOption('Age group', 'Under 18');
  await phone.tapButton('Save');
  await phone.tapButton(/^Referees/);
  await phone.getByRole('checkbox', 'Emre Kaya').click();
  await phone.tapButton('Save');

  await expect(phone.getButton('Referees Emre Kaya')).toBeVisible();
  await expect(
    phone.getButton('1C Gil Morgan Barebow · Open · Under 18 · Guest'),
  ).toBeVisible();
  await phone.saveScreenshot('competition-draft');
  await phone.tapButton('Go live');
  await phone.answerDialog('Go live');
  await expect(phone.getByTestId('standing')).toHaveCount(3);
});

test('an organizer swaps two target places and marks an archer absent', async ({
  club,
  openPhone,
}) => {
  await club.createLiveCompetition();
  const phone = await openPhone(club.organizer);
  await openCompetition(phone);
  await phone.selectChip('Archers');
  await phone.tapButton(/^1A Ana Silva/);

  await phone.selectOption('Target place', '1B · Ben Okoro');
  await phone.selectChip('Absent');
  await expect(phone.getByRole('radio', 'Absent')).toBeChecked();
  await phone.saveScreenshot('competition-entry');
  await phone.tapButton('Back');

  await expect(phone.getButton(/^1A Ben Okoro/)).toBeVisible();
  await expect(phone.getButton(/^1B Ana Silva.*Absent/)).toBeVisible();
});

test('closing warns of unfinished cards and disputes, and the results export as CSV', async ({
  club,
  openPhone,
}) => {
  const { anaEntry, benEntry } = await club.createLiveCompetition();
  await submitEnds(club.ana, anaEntry, ['10 9 8']);
  await submitEnds(club.ben, benEntry, ['10 9 8']);
  await club.ben.call(disputeArrow, {
    params: anaEntry,
    body: { endIndex: 0, arrowIndex: 0 },
  });
  const phone = await openPhone(club.organizer);
  await openCompetition(phone);

  await chooseMenuAction(phone, 'Close competition');
  await expect(phone.page.getByRole('alertdialog')).toContainText(
    /2 cards are unfinished.*1 disputed arrow has no ruling/s,
  );
  await phone.answerDialog('Make results final');

  await expect(phone.getText('Closed')).toBeVisible();
  await expectStandings(phone, [/^1=\sAna Silva/, /^1=\sBen Okoro/]);
  const csvText = await readSharedText(phone, () =>
    chooseMenuAction(phone, 'Export results as CSV'),
  );
  expect(csvText.split('\r\n').slice(1, -1)).toEqual([
    'Recurve,Open,Adult,1,Ana Silva,1A,,3,27,1,1',
    'Recurve,Open,Adult,1,Ben Okoro,1B,,3,27,1,1',
  ]);
});

test('a tie for the last place of a bracket needs a shoot-off winner', async ({
  club,
  openPhone,
}) => {
  const { anaEntry, benEntry, addGuest, close } =
    await club.createLiveCompetition();
  await submitEnds(club.referee, await addGuest('Gil Guest'), ['10 10 10']);
  await submitEnds(club.ana, anaEntry, ['10 9 8']);
  await submitEnds(club.ben, benEntry, ['9 9 9']);
  await close();
  const phone = await openPhone(club.organizer);
  await openCompetition(phone);
  await phone.selectChip('Matches');
  await phone.tapButton(/Set up matches/);

  await phone.selectChip('Top 2');
  await expect(phone.getButton('Create bracket')).toBeDisabled();
  await phone.getByRole('checkbox', 'Ben Okoro').click();
  await phone.saveScreenshot('competition-new-bracket');
  await phone.tapButton('Create bracket');
  await phone.tapButton(/2 archers/);

  await expect(phone.getByTestId('match-score')).toHaveText(
    '1 Gil Guest 0 2 Ben Okoro 0',
    { useInnerText: true },
  );
});

test("a match that is level at 5–5 goes to a shoot-off and the referee's call", async ({
  club,
  openPhone,
}) => {
  const { params, anaEntry, benEntry, addGuest, close } =
    await club.createLiveCompetition();
  await submitEnds(club.referee, await addGuest('Gil Guest'), ['10 10 10']);
  await submitEnds(club.ana, anaEntry, ['9 9 9']);
  await submitEnds(club.ben, benEntry, ['8 8 8']);
  await close();
  await club.organizer.call(createBracket, {
    params,
    body: { ...RECURVE_OPEN, cutSize: 3, shootOffWinnerIds: [] },
  });
  const { brackets } = await club.referee.call(listBrackets, { params });
  for (const endIndex of [0, 1, 2, 3]) {
    for (const { entryId } of [anaEntry, benEntry]) {
      await club.referee.call(submitMatchEnd, {
        params: { ...params, bracketId: brackets[0]!.id },
        body: {
          matchNumber: 3,
          entryId,
          endIndex,
          scores: buildScores('10 9 8'),
        },
      });
    }
  }
  const phone = await openPhone(club.referee);
  await openCompetition(phone);
  await phone.selectChip('Matches');
  await phone.tapButton(/3 archers/);
  await phone.tapButton(/Ben Okoro/);

  for (const [turn, labels] of [
    ['End 5 · Ben Okoro', '9 9 9'],
    ['End 5 · Ana Silva', '8 10 9'],
    ['Shoot-off · Ben Okoro', '9'],
    ['Shoot-off · Ana Silva', '9'],
  ] as const) {
    await expect(phone.getText(turn)).toBeVisible();
    for (const label of labels.split(' ')) {
      await phone.tapButton(label);
    }
    await phone.tapButton('Confirm end');
  }
  await phone.getButton('Ana Silva').waitFor();
  await phone.saveScreenshot('competition-shoot-off');
  await phone.tapButton('Ana Silva');
  await phone.answerDialog('Record decision');

  await expect(phone.getByTestId('match-score')).toHaveText(
    '3 Ben Okoro 5 2 Ana Silva Winner 6',
    { useInnerText: true },
  );
  await phone.tapButton('Back');
  await expect(phone.getButton('1 Gil Guest 0 2 Ana Silva 0')).toBeVisible();
  await phone.saveScreenshot('competition-bracket');
});
