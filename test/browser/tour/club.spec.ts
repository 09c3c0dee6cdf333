import { demoTest as test } from './support/fixtures';

const MEMBER_FILE = {
  name: 'members.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    'Name,Team,Email\nJörg Müller,Veterans,jm@example.org\nMaya Okafor,,\nAna Silva,,invalid',
  ),
};

test('the club screens have no faults', async ({ startTour }) => {
  const tour = await startTour('admin');
  await tour.openTab('Club');
  await tour.inspectScreen('club');
  await tour.visitScreen('club-invitation', 'club.invite.title');
  await tour.openMenu();
  await tour.visitScreen('club-form', 'club.form.editTitle');
  await tour.visitScreen('club-teams', 'club.teams.title', () =>
    tour.visitScreen('club-team', tour.getRow('Match team'), () =>
      tour.visitSheet('club-team-members', 'club.teams.chooseMembers'),
    ),
  );
});

test('the member screens have no faults', async ({ startTour }) => {
  const tour = await startTour('admin');
  await tour.openTab('Club');
  await tour.tapControl('club.members.title');
  await tour.inspectScreen('members');
  await tour.visitScreen('member', tour.getRow('Alfie Brooks'));
  await tour.visitScreen('member-form', 'club.members.add');
  await tour.tapControl('club.members.import');
  await tour.inspectScreen('member-import');
  await tour.phone.pickFile(MEMBER_FILE, () =>
    tour.tapControl('club.import.chooseFile'),
  );
  await tour.getControl('button', 'club.import.preview').waitFor();
  await tour.inspectScreen('member-import-columns');
  await tour.tapControl('club.import.preview');
  await tour.inspectScreen('member-import-preview');
});

test('the calendar screens have no faults', async ({ startTour }) => {
  const tour = await startTour('coach');
  await tour.openTab('Club');
  await tour.visitScreen('calendar-register', 'club.attendance.take');
  await tour.tapControl('club.calendar.title');
  await tour.inspectScreen('calendar');
  await tour.selectChip('club.calendar.views.list');
  await tour.inspectScreen('calendar-list');
  await tour.visitScreen('calendar-event-form', 'club.event.new');
});

test("a member's view of an event has no faults", async ({ startTour }) => {
  const tour = await startTour('athlete');
  await tour.openTab('Club');
  await tour.visitScreen('calendar-event', 'club.calendar.viewEvent');
});

test('the dues screens have no faults', async ({ startTour }) => {
  const tour = await startTour('admin');
  await tour.openTab('Club');
  await tour.tapControl('club.dues.title');
  await tour.inspectScreen('dues');
  await tour.visitScreen('dues-bill-form', 'club.bill.title');
  await tour.visitScreen(
    'dues-member',
    tour.getRow('Alfie Brooks'),
    async () => {
      await tour.visitSheet('dues-amount', 'club.dues.addBill');
      await tour.visitScreen('dues-log', 'club.dues.log');
    },
  );
});

test('the coaching screens have no faults', async ({ startTour }) => {
  const tour = await startTour('coach');
  await tour.openTab('Club');
  await tour.visitScreen('coaching-squad', 'club.squad.title');
  await tour.tapControl('club.assignments.title');
  await tour.inspectScreen('coaching-assignments');
  await tour.visitScreen('coaching-assignment', tour.getRow('Match team'));
  await tour.visitScreen('coaching-assignment-form', 'club.assignments.new');
});
