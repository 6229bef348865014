import { expect, type Locator, type Page } from '@playwright/test';

import type { Credentials } from '../../dev/server/testServer';

type Name = string | RegExp;

/** Operates the preview as a user does. Screens under the current one are hidden, and ignored. */
export class AppDriver {
  /** Calls of `tap` since sign-in or the last `resetTapCount`. */
  tapCount = 0;

  constructor(
    readonly page: Page,
    private readonly previewUrl: string,
  ) {}

  /** `query` holds the preview's options, such as `{ camera: 'denied' }`. */
  async open(query: Record<string, string> = {}) {
    await this.page.goto(`${this.previewUrl}&${new URLSearchParams(query)}`);
  }

  /** Opens the app, signs in, and picks `centerName`, which a user of one center omits. */
  async signIn(credentials: Credentials, centerName?: string, query?: Record<string, string>) {
    await this.open(query);
    // These selectors hold in every language.
    await this.page.locator('input[type=email], input[inputmode=email]').fill(credentials.email);
    await this.page.locator('input[type=password]').fill(credentials.password);
    await this.page.locator('input[type=password]').press('Enter');
    if (centerName) {
      await this.tap(this.getText(centerName));
    }
    await expect(this.page.getByRole('tablist')).toBeVisible();
    this.resetTapCount();
  }

  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: Name): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  /** Taps `target`, or the button of that name, and counts the tap. */
  async tap(target: Locator | Name) {
    const isName = typeof target === 'string' || target instanceof RegExp;
    await (isName ? this.getButton(target) : target).click();
    this.tapCount += 1;
  }

  async openTab(name: string) {
    await this.tap(this.page.getByRole('tab', { name }));
  }

  /** Holds `code` in front of the fake camera, once it is reading. That costs no tap. */
  async scan(code: string) {
    await expect(this.page.getByTestId('fake-camera').filter({ visible: true })).toBeVisible();
    await this.page.evaluate((detail) => {
      window.dispatchEvent(new CustomEvent('fake-camera-scan', { detail }));
    }, code);
  }

  resetTapCount() {
    this.tapCount = 0;
  }
}
