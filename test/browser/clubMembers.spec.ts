import { setUpClub } from '../../dev/server/clubSetup';
import { runOperatorCommand } from '../../server/operator/operatorCommand';
import {
  expect,
  expectFigures,
  readSharedText,
  tapMenuAction,
  test,
} from './support/club';
import type { Phone } from './support/phone';

async function shareCode(phone: Phone) {
  const message = await readSharedText(phone, () =>
    phone.tapButton('Share code'),
  );
  return /\w{5}-\w{5}/.exec(message)![0];
}

async function enterCode(phone: Phone, code: string) {
  await phone.fillField('Invitation code', code);
  await phone.tapButton('Join with this code');
}

test('one archer creates a club and another joins it with the shared code', async ({
  createAccount,
  openClubTab,
}) => {
  const ownerPhone = await openClubTab(await createAccount());
  await ownerPhone.saveScreenshot('club-none');
  await ownerPhone.tapButton('Create a club');
  await ownerPhone.fillField('Club name', 'Wealden Archers');
  await ownerPhone.selectOption('Currency', 'British pound (GBP)');
  await ownerPhone.saveScreenshot('club-create');
  await ownerPhone.tapButton('Create club');
  await ownerPhone.tapButton('Invite people');
  const code = await shareCode(ownerPhone);

  const phone = await openClubTab(await createAccount());
  await phone.tapButton('Join a club');
  await enterCode(phone, 'wrong');
  await expect(phone.getText(/This code isn't valid/)).toBeVisible();
  await phone.saveScreenshot('club-join');
  await enterCode(phone, code.toLowerCase());
  await phone.answerDialog('Join');

  await expect(phone.getByRole('heading', 'Wealden Archers')).toBeVisible();
  await expect(phone.getButton('Members 2 members')).toBeVisible();
});

test('an admin approves a request to join', async ({
  club,
  createAccount,
  openClubTab,
}) => {
  const phone = await openClubTab(
    await createAccount({ displayName: 'Sam Whitlock' }),
  );
  await phone.tapButton('Join a club');
  await phone.getByRole('searchbox').fill('bowmen');
  await phone.tapButton(/^Ashdown Bowmen/);
  await phone.answerDialog('Ask to join');
  await expect(phone.getText('Requested')).toBeVisible();

  const ownerPhone = await openClubTab(club.owner);
  await ownerPhone.tapButton('Review');
  await ownerPhone.tapButton('Approve Sam Whitlock');
  await expect(ownerPhone.getText('Nobody is waiting')).toBeVisible();

  await phone.tapButton('Back');
  await expect(phone.getButton('Members 2 members')).toBeVisible();
});

test('a personal invitation links an account to a member who had none', async ({
  club,
  createAccount,
  openClubTab,
}) => {
  const ownerPhone = await openClubTab(club.owner);
  await ownerPhone.tapButton(/^Members/);
  await ownerPhone.tapButton('Add member');
  await ownerPhone.fillField('Name', 'Oliver Pryce');
  await ownerPhone.selectChip('Coach');
  await ownerPhone.saveScreenshot('club-member-form');
  await ownerPhone.tapButton('Save');
  await ownerPhone.tapButton('Oliver Pryce No account Coach');
  await ownerPhone.tapButton(/^Invite to the app/);
  const code = await shareCode(ownerPhone);

  const phone = await openClubTab(await createAccount());
  await phone.tapButton('Join a club');
  await enterCode(phone, code);
  await expect(
    phone.getText('Join Ashdown Bowmen as Oliver Pryce?'),
  ).toBeVisible();
  await phone.answerDialog('Join');

  await phone.tapButton('Members 2 members');
  await expect(phone.getButton('Oliver Pryce Coach')).toBeVisible();
});

test('an admin links a member who is listed twice', async ({
  club,
  createAccount,
  openClubTab,
}) => {
  await club.addUnlinkedMember('Oliver Pryce');
  await club.addAccount(await createAccount({ displayName: 'Ollie' }));
  const phone = await openClubTab(club.owner);

  await phone.tapButton(/^Members/);
  await phone.tapButton(/^Oliver Pryce/);
  await phone.tapButton(/^Link to an account/);
  await phone.tapButton(/^Ollie/);
  await phone.answerDialog('Link');

  await expect(phone.getButton('Oliver Pryce Athlete')).toBeVisible();
  await expect(phone.getButton(/^Ollie/)).toBeHidden();
});

test('an admin finds and removes a member', async ({ club, openClubTab }) => {
  await club.addUnlinkedMember('Zoë Müller');
  const phone = await openClubTab(club.owner);

  await phone.tapButton(/^Members/);
  await phone.getByRole('searchbox').fill('muller');
  await phone.tapButton(/^Zoë Müller/);
  await phone.tapButton('Remove from club');
  await phone.answerDialog('Remove');

  await expect(phone.getText('Nothing matches your search')).toBeVisible();
});

test('the owner hands the club over and leaves', async ({
  club,
  createAccount,
  openClubTab,
}) => {
  await club.addAccount(await createAccount({ displayName: 'Maya Okafor' }));
  const phone = await openClubTab(club.owner);

  await phone.tapButton(/^Members/);
  await phone.tapButton(/^Maya Okafor/);
  await phone.tapButton('Hand the club over');
  await phone.answerDialog('Hand over');
  await expect(phone.getButton('Hand the club over')).toBeHidden();
  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await tapMenuAction(phone, 'Leave club');
  await phone.answerDialog('Leave club');

  await expect(phone.getText('Shoot with your club')).toBeVisible();
});

test('an admin creates a team and chooses its members', async ({
  club,
  openClubTab,
}) => {
  await club.addUnlinkedMember('Ruby Chen');
  const phone = await openClubTab(club.owner);

  await phone.tapButton(/^Teams/);
  await phone.tapButton('New team');
  await phone.fillField('Team name', 'Juniors');
  await phone.tapButton('Save');
  await phone.tapButton('Juniors 0 members');
  await phone.tapButton('Choose members');
  await phone.getByRole('checkbox', 'Ruby Chen').click();
  await expect(phone.getByRole('checkbox', 'Ruby Chen')).toBeChecked();
  await phone.saveScreenshot('club-team-members');
  await phone.tapButton('Done');

  await expect(phone.getButton(/^Ruby Chen Juniors/)).toBeVisible();
});

test('a spreadsheet is previewed with its errors, and importing it again adds nobody', async ({
  club,
  openClubTab,
}) => {
  const lines = [
    '\uFEFFAshdown Bowmen members;;;',
    'SURNAME;FIRST NAME;E-MAIL;Class',
    'Marsh;Helen;helen@example.org;Seniors',
    ';;;',
    'Müller;Zoë;mullers@example.org;Juniors',
    'Müller;Jörg;mullers@example.org;juniors',
    'Reid;Isla;isla at example;Juniors',
  ];
  const file = {
    name: 'members.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  };
  const phone = await openClubTab(club.owner);
  await phone.tapButton(/^Members/);

  await phone.tapButton('Import');
  await phone.pickFile(file, () => phone.tapButton('Choose a file'));
  await phone.selectOption('Team', 'Class');
  await phone.saveScreenshot('club-import-columns');
  await phone.tapButton('Preview');
  await expectFigures(phone, { New: '2', 'In the club': '1', Errors: '1' });
  await expect(phone.getText('Line 7')).toBeVisible();
  await phone.saveScreenshot('club-import-preview');
  await phone.tapButton('Add 2 members');
  await expect(phone.getButton(/^Jörg Müller Juniors/)).toBeVisible();

  await phone.tapButton('Import');
  await phone.pickFile(file, () => phone.tapButton('Choose a file'));
  await phone.tapButton('Preview');
  await expectFigures(phone, { New: '0', 'In the club': '3' });
});

test("acceptance 9: a verified club's admin verifies a member, and the badge shows on their profile", async ({
  server,
  club,
  createAccount,
  openClubTab,
}) => {
  await runOperatorCommand(server.context, ['verify-club', club.clubId]);
  await club.addAccount(await createAccount({ displayName: 'Maya Okafor' }));
  const phone = await openClubTab(club.owner);
  await phone.tapButton(/^Members/);
  await phone.tapButton('Maya Okafor Athlete');

  await phone.tapButton(/^Verify member/);
  await expect(phone.getButton('Remove verification')).toBeVisible();
  await phone.saveScreenshot('club-member');
  await phone.tapButton('Profile and sessions');

  await expect(phone.getButton('Remove verification')).toBeHidden();
  await expect(phone.getByRole('img', 'Verified')).toBeVisible();
});

test('a member of two clubs switches between them', async ({
  club,
  createAccount,
  openClubTab,
}) => {
  const otherClub = await setUpClub(await createAccount(), {
    name: 'Wealden Archers',
  });
  await otherClub.addAccount(club.owner);
  const phone = await openClubTab(club.owner);

  await tapMenuAction(phone, 'Switch to Wealden Archers');

  await expect(phone.getText('Athlete')).toBeVisible();
  await expect(phone.getButton(/^Squad/)).toBeHidden();
});
