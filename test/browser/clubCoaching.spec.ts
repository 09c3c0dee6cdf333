import { getLocalDate } from '../../server/clubs/localDate';
import { buildSessionTimes } from '../clubFactory';
import { buildFinishedSession } from '../sessionFactory';
import { expect, expectFigures, test } from './support/club';

/** 60 arrows of one value, shot just now. */
function buildPortsmouth(label: string) {
  const now = new Date();
  return buildFinishedSession('portsmouth', label, {
    ...buildSessionTimes(now.toISOString()),
    shotDate: getLocalDate(now, 'Europe/London'),
  });
}

test('acceptance 10: an assignment of 300 arrows becomes done when sessions total 300', async ({
  club,
  createAccount,
  openClubTab,
}) => {
  const athlete = await createAccount({ displayName: 'Maya Okafor' });
  await club.addAccount(athlete);
  const coachPhone = await openClubTab(club.owner);
  await coachPhone.tapButton(/^Assignments/);
  await coachPhone.tapButton('New assignment');
  await coachPhone.selectOption('For', 'Maya Okafor');
  await coachPhone.fillField('Number of arrows', '300');
  await coachPhone.tapButton('Set assignment');
  await expect(coachPhone.getButton(/Open 0 of 300 arrows$/)).toBeVisible();
  for (let sessionIndex = 0; sessionIndex < 4; sessionIndex++) {
    await athlete.saveSession(buildPortsmouth('9'));
  }
  const phone = await openClubTab(athlete);
  await phone.tapButton('Assignments 1 open');
  await phone.tapButton(/Open 240 of 300 arrows$/);
  await expect(phone.getText('Set by Helen Marsh')).toBeVisible();

  await athlete.saveSession(buildPortsmouth('9'));

  await phone.tapButton('Back');
  await expect(phone.getButton(/Done 300 of 300 arrows$/)).toBeVisible();
});

test("a team's round score shows each athlete's progress", async ({
  club,
  createAccount,
  openClubTab,
}) => {
  const teamId = await club.addTeam('Juniors');
  for (const [displayName, label] of [
    ['Ann', '9'],
    ['Ben', '8'],
  ] as const) {
    const athlete = await createAccount({ displayName });
    await club.addAccount(athlete, { teamId });
    await athlete.saveSession(buildPortsmouth(label));
  }
  const phone = await openClubTab(club.owner);

  await phone.tapButton(/^Assignments/);
  await phone.tapButton('New assignment');
  await phone.selectOption('For', 'Everyone in Juniors');
  await phone.selectChip('Round score');
  await phone.selectOption('Round', 'Portsmouth');
  await phone.fillField('Score to reach', '500');
  await phone.saveScreenshot('club-assignment-form');
  await phone.tapButton('Set assignment');
  await phone.tapButton(/^Score 500 on Portsmouth.*1 of 2 athletes done$/);

  await expect(phone.getButton('Ann Done Best score: 540')).toBeVisible();
  await expect(phone.getButton('Ben Open Best score: 480')).toBeVisible();
});

test("a coach opens a private junior's session from the squad", async ({
  club,
  createAccount,
  openClubTab,
}) => {
  const coach = await createAccount();
  await club.addAccount(coach, { role: 'coach' });
  const junior = await createAccount({
    displayName: 'Ruby Chen',
    isMinor: true,
  });
  await club.addAccount(junior);
  await junior.saveSession(buildPortsmouth('8'));
  await junior.saveSession(buildPortsmouth('9'));
  const phone = await openClubTab(coach);

  await phone.tapButton(/^Squad/);
  await expectFigures(phone, { Arrows: '120', Best: '540', Trend: '+60' });
  await phone.tapButton(/^Ruby Chen/);
  await phone.tapButton(/^Portsmouth.*480$/);

  await expect(phone.getByRole('group', /480.*600/)).toBeVisible();
});
