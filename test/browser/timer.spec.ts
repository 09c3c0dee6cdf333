import type { NotifierSignal } from '../../src/services/notifier';
import { expect, test as base } from './support/fixtures';
import type { Phone } from './support/phone';
import { startRound } from './support/scoring';

const YELLOW = 'rgb(249, 225, 30)';
const SIGNAL_LOG_KEY = 'playedSignals';

/** A signed-in phone whose clock moves only when a test moves it. */
const test = base.extend<{ phone: Phone }>({
  async phone({ openPhone, createAccount }, provideFixture) {
    const phone = await openPhone(await createAccount());
    await phone.page.clock.install();
    await phone.page.addInitScript(key => {
      window.addEventListener('timersignal', event => {
        const signal = {
          ...(event as CustomEvent).detail,
          playedAtMs: Date.now(),
        };
        localStorage.setItem(
          key,
          JSON.stringify([
            ...JSON.parse(localStorage.getItem(key) ?? '[]'),
            signal,
          ]),
        );
      });
    }, SIGNAL_LOG_KEY);
    await phone.launchApp();
    await phone.tapButton(/^Timer/);
    await phone.selectChip('120 s');
    await phone.page.clock.pauseAt(Date.now() + 60_000);
    await provideFixture(phone);
  },
});

async function startTimer(phone: Phone, permissionAnswer = 'Allow') {
  await phone.tapButton('Start');
  await phone.answerDialog(permissionAnswer);
  await phone.getButton('Pause').waitFor();
}

/** Times are from the first signal. */
async function listPlayedSignals(phone: Phone) {
  const log = await phone.page.evaluate(
    key => localStorage.getItem(key),
    SIGNAL_LOG_KEY,
  );
  const signals: (NotifierSignal & { playedAtMs: number })[] = JSON.parse(
    log ?? '[]',
  );
  return signals.map(({ blastCount, isAudible, playedAtMs }) => {
    const timeSec = (playedAtMs - signals[0]!.playedAtMs) / 1000;
    return `${blastCount}${isAudible ? '' : ' silent'} at ${timeSec} s`;
  });
}

function expectReading(phone: Phone, reading: string) {
  return expect(phone.getByRole('timer')).toHaveAccessibleName(reading);
}

test('acceptance 3: 120 s gives 2 whistles at 0 s, 1 at 10 s, yellow at 100 s and 3 at 130 s', async ({
  phone,
}) => {
  const { clock } = phone.page;
  await phone.saveScreenshot('timer-ready');
  await startTimer(phone);
  await expectReading(phone, 'To the line, 10 seconds left');

  await clock.runFor(10_000);
  await expectReading(phone, 'Shoot, 120 seconds left');
  await phone.saveScreenshot('timer-shoot');
  await clock.runFor(89_999);
  await expectReading(phone, 'Shoot, 31 seconds left');
  await expect(phone.getByRole('timer')).not.toHaveCSS(
    'background-color',
    YELLOW,
  );
  await clock.runFor(1);
  await expect(phone.getByRole('timer')).toHaveCSS('background-color', YELLOW);
  await clock.runFor(30_000);

  await expectReading(phone, 'Score and collect, 0 seconds left');
  expect(await listPlayedSignals(phone)).toEqual([
    '2 at 0 s',
    '1 at 10 s',
    '3 at 130 s',
  ]);
});

test('acceptance 4: the Notifier gives every signal on time although the app can schedule nothing after Start', async ({
  phone,
}) => {
  await startTimer(phone);
  await phone.tapButton('Back');
  await phone.getByRole('timer').waitFor({ state: 'hidden' });
  await phone.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    Object.assign(window, {
      setTimeout: () => 0,
      setInterval: () => 0,
      requestAnimationFrame: () => 0,
    });
  });

  await phone.page.clock.runFor(200_000);

  expect(await listPlayedSignals(phone)).toEqual([
    '2 at 0 s',
    '1 at 10 s',
    '3 at 130 s',
  ]);
});

test('the browser plays the whistle file to its end', async ({ phone }) => {
  await phone.page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('ended', () =>
        localStorage.setItem('playedSec', this.duration.toFixed(2)),
      );
      return play.call(this);
    };
  });

  await startTimer(phone);

  // Two blasts of 0.5 s and one gap of 0.25 s.
  await expect
    .poll(() => phone.page.evaluate(() => localStorage.getItem('playedSec')))
    .toBe('1.25');
});

test('pause cancels the pending signals and resume moves them', async ({
  phone,
}) => {
  await startTimer(phone);
  await phone.page.clock.runFor(4_000);
  await phone.tapButton('Pause');
  await phone.page.clock.runFor(200_000);
  await expectReading(phone, 'Paused, 6 seconds left');

  await phone.tapButton('Resume');
  await phone.page.clock.runFor(200_000);

  expect(await listPlayedSignals(phone)).toEqual([
    '2 at 0 s',
    '1 at 210 s',
    '3 at 330 s',
  ]);
});

test('a killed app reopens with the time that is left', async ({ phone }) => {
  await startTimer(phone);
  await phone.page.goto('about:blank');
  await phone.page.clock.runFor(103_000);

  await phone.launchApp();
  await phone.page.clock.resume();
  await phone.tapButton(/^Timer/);

  await expect(phone.getByRole('timer')).toHaveAccessibleName(
    /^Last 30 seconds/,
  );
});

test('two details of a custom length shoot in turn and swap order', async ({
  phone,
}) => {
  await phone.tapButton('Options');
  await phone.fillField('Shooting time in seconds', '45');
  await phone.getByRole('switch', 'Two details, AB and CD').check();
  await phone.saveScreenshot('timer-options');
  await phone.tapButton('Save');
  await startTimer(phone);
  await phone.page.clock.runFor(28_000);
  await expectReading(phone, 'AB · Last 30 seconds, 27 seconds left');
  await phone.saveScreenshot('timer-warning');

  await phone.tapButton('End early');
  await phone.page.clock.runFor(60_000);
  await phone.tapButton('Start next end');

  await expect(phone.getText('End 2 · CD then AB')).toBeVisible();
  expect(await listPlayedSignals(phone)).toEqual([
    '2 at 0 s',
    '1 at 10 s',
    '2 at 28 s',
    '1 at 38 s',
    '3 at 83 s',
    '2 at 88 s',
  ]);
});

test('an invalid length is refused beside its field', async ({ phone }) => {
  await phone.tapButton('Options');
  await phone.fillField('Shooting time in seconds', '0');
  await phone.tapButton('Save');

  await expect(
    phone.getText('Enter a whole number from 5 to 3,600'),
  ).toBeVisible();
});

test('an emergency stop gives five blasts, which only vibrate when the whistle is off', async ({
  phone,
}) => {
  await startTimer(phone);
  await phone.page.clock.runFor(30_000);
  await phone.tapButton('Vibrate only');

  await phone.tapButton('Emergency stop');
  await phone.page.clock.runFor(200_000);

  await expectReading(phone, 'Stop shooting, 100 seconds left');
  expect(await listPlayedSignals(phone)).toEqual([
    '2 at 0 s',
    '1 at 10 s',
    '5 silent at 30 s',
  ]);
});

test('in landscape the digits take half the height and every control is in view', async ({
  phone,
}) => {
  await startTimer(phone);
  await phone.page.setViewportSize({ width: 844, height: 390 });
  await phone.page.clock.runFor(15_000);
  await phone.page.clock.resume();

  const digits = phone.getByRole('timer').getByText(/^\d+$/);
  await expect
    .poll(async () => (await digits.boundingBox())!.height)
    .toBeGreaterThan(195);
  for (const name of ['Emergency stop', 'Pause', 'Reset']) {
    await expect(phone.getButton(name)).toBeInViewport({ ratio: 1 });
  }
  await phone.saveScreenshot('timer-landscape');
});

test('refused notifications show the Settings banner and are not asked for again', async ({
  phone,
}) => {
  await startTimer(phone, 'Deny');
  await phone.tapButton('Reset');

  await phone.tapButton('Start');

  await expect(phone.getButton('Pause')).toBeVisible();
  await expect(phone.getButton('Enable in Settings')).toBeVisible();
});

test('the Scoring screen shows the running timer', async ({ phone }) => {
  await startTimer(phone);
  await phone.page.clock.runFor(10_000);
  await phone.page.clock.resume();
  await phone.tapButton('Back');

  await startRound(phone, 'WA 70m');

  await expect(
    phone.getButton(/^Timer: Shoot, \d+ seconds left$/),
  ).toBeVisible();
  await phone.saveScreenshot('scoring-timer');
});
