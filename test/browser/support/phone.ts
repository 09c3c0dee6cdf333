import {
  expect,
  type Browser,
  type BrowserContextOptions,
  type Locator,
  type Page,
} from '@playwright/test';
import path from 'node:path';
import { viteConfig } from '../../../dev/vite.config';

export interface PhoneOptions extends BrowserContextOptions {
  deviceName?: string;
}

/** One device with its own storage. Locators match only the screen on top. */
export class Phone {
  readonly page: Page;
  readonly pageErrors: Error[] = [];
  private readonly appUrl: string;

  /** The page is blank until `launchApp`. */
  static async create(
    browser: Browser,
    appUrl: string,
    apiUrl: string,
    { deviceName = 'iPhone 17', ...options }: PhoneOptions = {},
  ) {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      // Chromium does not count a page that was launched in airplane mode as loopback.
      permissions: ['local-network-access'],
      ...options,
    });
    await context.addInitScript(
      settings => {
        Object.assign(window, { LINECUTTER_API_URL: settings.apiUrl });
        if (location.protocol === 'http:') {
          localStorage.setItem('deviceName', settings.deviceName);
        }
      },
      { apiUrl, deviceName },
    );
    return new Phone(await context.newPage(), appUrl);
  }

  private constructor(page: Page, appUrl: string) {
    this.page = page;
    this.appUrl = appUrl;
    page.on('pageerror', error => this.pageErrors.push(error));
  }

  /** Starts a new process, without warning the running one. */
  async launchApp() {
    await this.page.goto(this.appUrl);
  }

  /** The app's own files stay available, as they are on a phone. */
  async setAirplaneMode(isEnabled: boolean) {
    const context = this.page.context();
    await context.unroute(`${this.appUrl}**`);
    if (isEnabled) {
      await context.route(`${this.appUrl}**`, route => {
        const { pathname } = new URL(route.request().url());
        return route.fulfill({
          path: path.join(
            viteConfig.build.outDir,
            pathname === '/' ? 'index.html' : pathname,
          ),
        });
      });
    }
    await context.setOffline(isEnabled);
  }

  getByRole(
    role: Parameters<Page['getByRole']>[0],
    name?: string | RegExp,
  ): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.getByRole('button', name);
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getByTestId(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async selectChip(name: string | RegExp) {
    await this.getByRole('radio', name).click();
  }

  async fillField(label: string, text: string) {
    await this.getByRole('textbox', label).fill(text);
  }

  /** Chooses in a SelectField, searching first if its list is long. */
  async selectOption(fieldLabel: string, optionLabel: string) {
    await this.tapButton(new RegExp(`^${fieldLabel.replace('?', '\\?')}: `));
    const sheet = this.page.getByRole('dialog', { name: fieldLabel });
    await sheet.waitFor();
    if (await sheet.getByRole('searchbox').isVisible()) {
      await sheet.getByRole('searchbox').fill(optionLabel);
    }
    await sheet.getByText(optionLabel, { exact: true }).click();
  }

  async openTab(name: string) {
    await this.getByRole('tab', name).click();
  }

  /** Answers a confirmation, or a permission prompt with "Allow" or "Deny". */
  async answerDialog(buttonName: string) {
    await this.page
      .getByRole('alertdialog')
      .getByRole('button', { name: buttonName, exact: true })
      .click();
  }

  /** Runs `openPicker` and answers the camera, library or document picker with `file`. */
  async pickFile(
    file: string | { name: string; mimeType: string; buffer: Buffer },
    openPicker: () => Promise<unknown>,
  ) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      openPicker(),
    ]);
    await chooser.setFiles(file);
  }

  async signIn(identityToken: string) {
    await this.tapButton(/Apple/);
    await this.fillField('Other login', identityToken);
    await this.tapButton('Use this login');
    await expect(this.getButton(/Apple/)).toBeHidden();
  }

  /** Saves to build/screenshots/<name>.png. */
  async saveScreenshot(name: string) {
    await this.page.screenshot({
      path: `build/screenshots/${name}.png`,
      animations: 'disabled',
    });
  }
}
