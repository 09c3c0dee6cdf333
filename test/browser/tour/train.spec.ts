import { buildRoundSession, enterArrows } from '../../sessionFactory';
import { demoTest as test } from './support/fixtures';
import type { Tour } from './support/tour';

/** Face coordinates: 1 is the radius and y grows up. */
const END_POSITIONS = [
  { x: 0.02, y: 0.03 },
  { x: -0.13, y: -0.07 },
  { x: 0.06, y: -0.24 },
  { x: -0.05, y: 0.06 },
  { x: 0.12, y: 0.1 },
  { x: -0.02, y: -0.15 },
];

async function chooseRound(tour: Tour, roundName: string) {
  await tour.tapControl('train.newSession');
  await tour.selectChip('train.setup.round');
  await tour.phone.selectOption(tour.translateKey('archery.round'), roundName);
}

async function tapArrows(tour: Tour, arrowCount: number) {
  const face = tour.phone.getByRole(
    'img',
    tour.translateKey('archery.targetFace'),
  );
  const { width, height } = (await face.boundingBox())!;
  const radius = Math.min(width, height) / 2;
  for (const { x, y } of END_POSITIONS.slice(0, arrowCount)) {
    await face.click({
      position: { x: width / 2 + x * radius, y: height / 2 - y * radius },
    });
  }
}

async function inspectBothInputs(tour: Tour, name: string) {
  await tour.inspectScreen(`${name}-target`);
  await tour.selectChip('train.scoring.keypad');
  await tour.inspectScreen(`${name}-keypad`);
}

async function addGuest(tour: Tour, name: string) {
  await tour.tapControl('transfer.guests.add');
  await tour.phone.fillField(tour.translateKey('transfer.guests.name'), name);
  await tour.tapControl('common.done');
}

test('the session set-up screens have no faults', async ({ startTour }) => {
  const tour = await startTour('athlete');
  await tour.tapControl('train.newSession');
  await tour.selectChip('train.setup.round');
  await tour.inspectScreen('setup-round');
  await tour.visitSheet('setup-round-picker', 'archery.round');
  await tour.selectChip('train.setup.practice');
  await tour.inspectScreen('setup-practice');
  await tour.visitSheet('setup-guest', 'transfer.guests.add');
  await tour.visitScreen(
    'setup-paper-score',
    'transfer.paper.title',
    async () => {
      await tour.tapControl('common.save');
      await tour.inspectScreen('error-form');
    },
  );
});

test('the scoring screens have no faults', async ({ startTour }) => {
  const tour = await startTour('athlete');
  await chooseRound(tour, 'WA 70m');
  await tour.tapControl('train.setup.start');
  for (let endIndex = 0; endIndex < 3; endIndex++) {
    await tapArrows(tour, 6);
    await tour.tapControl('train.scoring.confirmEnd');
  }
  await tapArrows(tour, 3);
  await inspectBothInputs(tour, 'scoring');
  await tour.visitSheet('scoring-menu', 'common.moreActions');
  await tour.goBack();
  await tour.inspectScreen('train');
});

test('scoring with friends has no faults', async ({ startTour }) => {
  const tour = await startTour('coach');
  await chooseRound(tour, 'York');
  for (const name of ['Sam', 'Alexandra', 'Maximilian']) {
    await addGuest(tour, name);
  }
  await tour.tapControl('train.setup.start');
  await tapArrows(tour, 6);
  await inspectBothInputs(tour, 'scoring-friends');
});

test('scoring on a course has no faults', async ({ startTour }) => {
  const tour = await startTour('referee');
  await chooseRound(tour, 'WA Field 24 Red Marked');
  await tour.tapControl('train.setup.start');
  await tapArrows(tour, 2);
  await inspectBothInputs(tour, 'scoring-course');
});

test('the scan screens have no faults', async ({ startTour }) => {
  const tour = await startTour('admin');
  await chooseRound(tour, 'WA 1440 (VI)');
  await tour.tapControl('train.setup.start');
  await tour.tapControl('scan.button');
  await tour.inspectScreen('scan-capture');
  await tour.tapControl('scan.takePhoto');
  await tour.phone.pickFile('test/scanPhotos/wa60.jpg', () =>
    tour.phone.answerDialog('Allow'),
  );
  await tour.phone.getByRole('img', tour.translateKey('scan.photo')).waitFor();
  await tour.inspectScreen('scan-review');
  await tour.tapControl('scan.outline.adjust');
  await tour.inspectScreen('scan-outline');
});

test('the analysis screens have no faults', async ({ startTour }) => {
  const tour = await startTour('athlete');
  await tour.tapControl(tour.getRow('WA 70m'));
  await tour.inspectScreen('session');
  await tour.tapControl('analysis.distribution.title');
  await tour.tapControl('analysis.statistics.title');
  await tour.phone
    .getText(tour.translateKey('analysis.statistics.bestEnd'))
    .scrollIntoViewIfNeeded();
  await tour.inspectScreen('session-statistics');
  await tour.visitSheet('session-sight-advice', 'coach.sight.title');
  await tour.phone.setAirplaneMode(true);
  await tour.visitScreen('offline-coach', 'coach.ask');
  await tour.phone.setAirplaneMode(false);
  await tour.visitScreen('session-coach', 'coach.ask');
  await tour.visitScreen('session-card', 'cards.title');
  await tour.openMenu();
  await tour.visitScreen('session-score-sheet', 'transfer.sheet.title');
});

test('the counter and timer have no faults', async ({ startTour }) => {
  const tour = await startTour('athlete');
  await tour.visitScreen('counter', 'train.counter');
  await tour.tapControl('train.timer');
  await tour.inspectScreen('timer');
  await tour.visitSheet('timer-options', 'timer.options');
  await tour.tapControl('timer.start');
  await tour.phone.answerDialog('Allow');
  await tour.phone.getText(tour.translateKey('timer.steps.shoot')).waitFor();
  await tour.inspectScreen('timer-running');
});

test('the sync conflict screens have no faults', async ({
  startTour,
  createAccount,
}) => {
  const account = await createAccount();
  const session = enterArrows(buildRoundSession('portsmouth'), ['9', '9', '9']);
  await account.saveSession(session);
  const tour = await startTour(account.identityToken);
  await tour.tapControl('train.continue');
  await tour.phone.setAirplaneMode(true);
  await tapArrows(tour, 1);
  await tour.inspectScreen('offline-scoring');
  await tour.tapControl('voice.start');
  await tour.phone.answerDialog('Deny');
  await tour.phone.getByRole('dialog').waitFor();
  await tour.inspectScreen('error-microphone');
  await tour.tapControl('common.close');
  await tour.goBack();
  await account.saveSession(enterArrows(session, ['10', '10']));
  await tour.phone.setAirplaneMode(false);
  await tour.getControl('button', 'sync.review').waitFor();

  await tour.inspectScreen('sync-banner');
  await tour.visitScreen('sync-problems', 'sync.review', () =>
    tour.visitScreen('sync-conflict', tour.getRow('Portsmouth')),
  );
});

test('the statistics screens have no faults', async ({ startTour }) => {
  const tour = await startTour('athlete');
  await tour.openTab('Stats');
  await tour.inspectScreen('stats');
  await tour.visitScreen('stats-bests', 'stats.bests.title');
  await tour.visitScreen('stats-rankings', 'stats.rankings.title');
  await tour.tapControl('stats.chooseDates');
  await tour.inspectScreen('stats-dates');
});
