import { expect, type Locator, type Request } from '@playwright/test';
import type { i18n as I18n } from 'i18next';
import type { TranslationKey } from '../../../../src/i18n/i18n';
import type { Phone } from '../../support/phone';
import {
  findAxeViolations,
  findSmallTargets,
  findSplitWords,
} from './screenChecks';

export const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_VIEWPORT = { width: 390, height: 844 };
/** A layout event, the render that it causes, and a canvas's redraw take one frame each. */
const SETTLING_FRAME_COUNT = 3;

/** A key stands for the button whose name starts with that key's text. */
type Control = TranslationKey | Locator;
type Steps = () => Promise<unknown>;

function createPrefixPattern(text: string) {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}($|[ :])`);
}

/** Drives a phone in any language and collects the faults of the screens that it inspects. */
export class Tour {
  readonly faults = new Set<string>();
  /** Starts each screen's name, so that one walk can run in several states. */
  namePrefix = '';
  private readonly pendingRequests = new Set<Request>();

  constructor(
    readonly phone: Phone,
    private readonly i18n: I18n,
    private readonly savesScreenshots: boolean,
  ) {
    phone.page
      .on('request', request => {
        if (request.resourceType() === 'xhr') {
          this.pendingRequests.add(request);
        }
      })
      .on('requestfinished', request => this.pendingRequests.delete(request))
      .on('requestfailed', request => this.pendingRequests.delete(request));
  }

  translateKey(key: TranslationKey, values: Record<string, unknown> = {}) {
    return this.i18n.t(key, values) as string;
  }

  /** The last match, because a sheet and a footer follow the content. */
  getControl(
    role: 'button' | 'radio' | 'tab',
    key: TranslationKey,
    values?: Record<string, unknown>,
  ) {
    const name = createPrefixPattern(this.translateKey(key, values));
    return this.phone.getByRole(role, name).last();
  }

  /** The first button that contains `text`, which is users' data and so not translated. */
  getRow(text: string) {
    return this.phone.page.getByRole('button', { name: text }).first();
  }

  async tapControl(control: Control) {
    await this.getLocator(control).click();
  }

  async selectChip(key: TranslationKey) {
    await this.getControl('radio', key).click();
  }

  async openTab(name: 'Feed' | 'Train' | 'Stats' | 'Club' | 'Profile') {
    await this.getControl('tab', `common.tabs.${name}`).click();
  }

  async goBack() {
    await this.phone.tapButton(this.translateKey('common.back'));
  }

  /** Opens a screen, inspects it, runs `steps` on it and goes back. */
  async visitScreen(name: string, opener: Control, steps?: Steps) {
    const openerElement = (await this.getLocator(opener).elementHandle())!;
    await this.tapControl(opener);
    await openerElement.waitForElementState('hidden');
    await this.inspectScreen(name);
    await steps?.();
    await this.goBack();
  }

  async visitSheet(name: string, opener: Control) {
    await this.tapControl(opener);
    await this.phone.getByRole('dialog').waitFor();
    await this.inspectScreen(name);
    await this.tapControl('common.close');
    await expect(this.phone.getByRole('dialog')).toHaveCount(0);
  }

  async openMenu() {
    await this.phone
      .getButton(this.translateKey('common.moreActions'))
      .first()
      .click();
  }

  async inspectScreen(screenName: string) {
    const { page } = this.phone;
    const name = this.namePrefix + screenName;
    await this.waitForData();
    await this.waitForLayout();
    this.addFaults(name, await findAxeViolations(page));
    this.addFaults(name, await findSmallTargets(page));
    if (this.savesScreenshots) {
      // Line breaks depend on the installed fonts, so `npm test` does not check them.
      this.addFaults(name, await findSplitWords(page));
      await this.saveScreenshot(`${name}-320-dark`);
      await page.emulateMedia({ colorScheme: 'light' });
      await this.saveScreenshot(`${name}-320-light`);
      await page.setViewportSize(LARGE_VIEWPORT);
      await this.saveScreenshot(`${name}-390-light`);
      this.addFaults(name, await findAxeViolations(page));
      await page.emulateMedia({ colorScheme: 'dark' });
      await this.saveScreenshot(`${name}-390-dark`);
      await page.setViewportSize(SMALL_VIEWPORT);
      await this.waitForLayout();
    }
  }

  private getLocator(control: Control) {
    return typeof control === 'string'
      ? this.getControl('button', control)
      : control;
  }

  private addFaults(screenName: string, faults: string[]) {
    faults.forEach(fault => this.faults.add(`${screenName}: ${fault}`));
  }

  private async waitForData() {
    await expect
      .poll(() => this.pendingRequests.size, { intervals: [25] })
      .toBe(0);
    await expect(
      this.phone.getByRole('progressbar', this.translateKey('common.loading')),
    ).toHaveCount(0);
  }

  private async waitForLayout() {
    await this.phone.page.evaluate(async frameCount => {
      await Promise.allSettled(
        document
          .getAnimations()
          .filter(({ effect }) => effect?.getTiming().iterations === 1)
          .map(animation => animation.finished),
      );
      for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
        await new Promise(requestAnimationFrame);
      }
    }, SETTLING_FRAME_COUNT);
  }

  private async saveScreenshot(name: string) {
    await this.waitForLayout();
    await this.phone.saveScreenshot(`tour/${this.i18n.language}/${name}`);
  }
}
