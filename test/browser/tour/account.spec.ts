import { tapAndGetSharedPath } from '../support/transfer';
import { demoTest as test, openSettings, signIn } from './support/fixtures';

const SCORE_FILE = {
  name: 'scores.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    'Date,Round,Score\n03/04/2026,Portsmouth,540\n05/04/2026,Club shoot,312\n06/04/2026,York,none',
  ),
};

test('the sign-in screens have no faults', async ({ startTour }) => {
  const tour = await startTour('beginner');
  await openSettings(tour);
  await tour.tapControl('account.signOut');
  await tour.phone.answerDialog(tour.translateKey('account.signOut'));
  await tour.getControl('button', 'account.signInWithApple').waitFor();
  await tour.inspectScreen('account-sign-in');
  await signIn(tour, 'new-archer');
  await tour.selectChip('account.adult');
  await tour.inspectScreen('account-setup');
});

test('the settings screens have no faults', async ({ startTour }) => {
  const tour = await startTour('beginner');
  await openSettings(tour);
  await tour.inspectScreen('settings');
  await tour.visitScreen('settings-profile', 'account.editProfile');
  await tour.visitScreen('settings-category', 'stats.category.title');
  await tour.visitScreen('settings-paywall', 'pro.title');
  await tour.visitScreen('settings-sync', 'sync.title');
  await tour.visitScreen('settings-privacy', 'profile.privacy.title', () =>
    tour.visitSheet('settings-terms', 'feed.terms.title'),
  );
  await tour.visitScreen('settings-deletion', 'profile.deletion.title');
});

test('the equipment screens have no faults', async ({ startTour }) => {
  const tour = await startTour('athlete');
  await openSettings(tour);
  await tour.tapControl('equipment.title');
  await tour.inspectScreen('bows');
  await tour.visitScreen(
    'bow',
    tour.getRow('Competition recurve'),
    async () => {
      await tour.visitSheet('bow-sight-mark', 'equipment.marks.add');
      await tour.visitScreen('bow-form', 'equipment.edit');
    },
  );
});

test('the import and export screens have no faults', async ({ startTour }) => {
  const tour = await startTour('beginner');
  const chooseFile = () => tour.tapControl('transfer.import.chooseFile');
  await openSettings(tour);
  await tour.tapControl('transfer.title');
  await tour.inspectScreen('transfer');
  await tour.visitScreen(
    'transfer-import',
    'transfer.import.title',
    async () => {
      await tour.phone.pickFile(SCORE_FILE, chooseFile);
      await tour.phone.getByTestId('counts').waitFor();
      await tour.inspectScreen('transfer-import-preview');
    },
  );
  const backupPath = await tapAndGetSharedPath(
    tour.phone,
    new RegExp(`^${tour.translateKey('transfer.export.backup')}`),
  );
  await tour.visitScreen(
    'transfer-restore',
    'transfer.restore.title',
    async () => {
      await tour.phone.pickFile(backupPath, chooseFile);
      await tour.phone.getByTestId('counts').waitFor();
      await tour.inspectScreen('transfer-restore-preview');
    },
  );
});
