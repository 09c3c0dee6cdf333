import { getLocalDate } from '../../server/clubs/localDate';
import { createEvent, getAttendance } from '../../src/contract/clubCalendar';
import { importMembers } from '../../src/contract/clubMembers';
import { buildEvent, buildNumberedMembers } from '../clubFactory';
import { expect, expectFigures, tapMenuAction, test } from './support/club';

/** Five days before British clocks go forward. */
const TUESDAY_NOON = new Date('2027-03-23T12:00:00Z');

test('a weekly event keeps its local time across a clock change', async ({
  club,
  openClubTab,
}) => {
  const phone = await openClubTab(club.owner);
  await phone.page.clock.setSystemTime(TUESDAY_NOON);

  await phone.tapButton(/^Calendar/);
  await phone.tapButton('New event');
  await phone.fillField('Title', 'Club night');
  await phone.page.getByLabel('Start time').fill('18:30');
  await phone.selectOption('Repeat', 'Every week, until a date');
  await phone.saveScreenshot('club-event-form');
  await phone.tapButton('Save');
  await phone.selectChip('List');

  await expect(phone.getButton(/Club night/)).toHaveText([
    'Tue23Club night18:30',
    'Tue30Club night18:30',
  ]);
});

test('canceling one date leaves the others', async ({ club, openClubTab }) => {
  await club.owner.call(createEvent, {
    params: club.params,
    body: buildEvent(),
  });
  const phone = await openClubTab(club.owner);
  await phone.page.clock.setSystemTime(TUESDAY_NOON);
  await phone.tapButton(/^Calendar/);
  await phone.selectChip(/30 March, 1 event$/);
  await phone.tapButton(/Club night/);

  await tapMenuAction(phone, 'Cancel this date');
  await phone.answerDialog('Cancel this date');
  await expect(phone.getText('This date is cancelled')).toBeVisible();
  await phone.tapButton('Back');

  await expect(
    phone.getButton('Tue 30 Club night 18:30 · Sports hall Cancelled'),
  ).toBeVisible();
  await expect(phone.getByRole('radio', /March, 1 event$/)).toHaveCount(4);
});

test('an offline phone takes the register for 15 members without accounts, and it syncs', async ({
  club,
  createAccount,
  openClubTab,
}) => {
  const { owner, params } = club;
  const teamId = await club.addTeam('Juniors');
  const members = buildNumberedMembers('Junior', 15, { teamName: 'Juniors' });
  await owner.call(importMembers, {
    params,
    body: { members, isPreview: false },
  });
  const date = getLocalDate(new Date(Date.now() + 86_400_000), 'Europe/London');
  const event = await owner.call(createEvent, {
    params,
    body: buildEvent({ teamId, firstDate: date }),
  });
  const coach = await createAccount();
  await club.addAccount(coach, { role: 'coach' });
  const phone = await openClubTab(coach);
  await expect(phone.getButton('Take the register')).toBeVisible();
  await expect(phone.getButton('Assignments 0 open')).toBeVisible();
  await phone.openTab('Train');

  await phone.setAirplaneMode(true);
  await phone.launchApp();
  await phone.openTab('Club');
  await phone.tapButton('Take the register');
  for (const { name } of members.slice(0, 12)) {
    await phone.getByRole('checkbox', `${name} present`).click();
  }
  await phone.getByRole('checkbox', 'Junior 13 absent').click();
  await phone.tapButton('Mark the rest absent');
  await phone.tapButton('Back');
  await phone.launchApp();
  await phone.openTab('Club');
  await phone.tapButton('Take the register');
  await expectFigures(phone, { Present: '12', Absent: '3', Unmarked: '0' });
  await phone.saveScreenshot('club-register-offline');
  await phone.setAirplaneMode(false);

  await expect
    .poll(() =>
      owner.call(getAttendance, {
        params: { ...params, eventId: event.id, date },
      }),
    )
    .toMatchObject({
      marks: members.map(({ name }, index) => ({
        name,
        status: index < 12 ? 'present' : 'absent',
      })),
    });
});

test("an athlete sees an admin's edit of an event, and no register", async ({
  club,
  createAccount,
  openClubTab,
}) => {
  const firstDate = getLocalDate(new Date(), 'Europe/London');
  await club.owner.call(createEvent, {
    params: club.params,
    body: buildEvent({ firstDate }),
  });
  const athlete = await createAccount();
  await club.addAccount(athlete);
  const ownerPhone = await openClubTab(club.owner);

  await ownerPhone.tapButton('Take the register');
  await tapMenuAction(ownerPhone, 'Edit event');
  await ownerPhone.fillField('Place', 'Top field');
  await ownerPhone.tapButton('Save');
  await expect(ownerPhone.getText('Whole club · Top field')).toBeVisible();

  const phone = await openClubTab(athlete);
  await phone.tapButton('View event');
  await expect(phone.getText('Top field')).toBeVisible();
  await expect(phone.getByRole('checkbox')).toHaveCount(0);
  await phone.saveScreenshot('club-event-athlete');
});
