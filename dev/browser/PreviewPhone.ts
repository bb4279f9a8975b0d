import {
  chromium,
  type Browser,
  type Locator,
  type Page,
} from 'playwright-core';
import which from 'which';
import { DEV_PASSWORD } from '../logins';

// Tabs that are out of sight stay in the page, marked as hidden.
const CONTROLS =
  ':is([role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]):not([aria-hidden=true] *)';

export async function launchChromium(): Promise<Browser> {
  return chromium.launch({
    // A phone does not snap letters to whole pixels.
    args: ['--font-render-hinting=none'],
    executablePath: await which(process.env.CHROMIUM ?? 'chromium'),
  });
}

/** Drives the preview in Chromium as a person would drive a phone. */
export class PreviewPhone {
  /** Every warning and error that the page has logged. */
  readonly complaints: string[] = [];

  private constructor(readonly page: Page) {
    page.on('pageerror', error => this.complaints.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        this.complaints.push(message.text());
      }
    });
  }

  static async open(
    browser: Browser,
    previewUrl: string,
    viewport = { width: 390, height: 844 },
  ): Promise<PreviewPhone> {
    const phone = new PreviewPhone(
      await browser.newPage({
        viewport,
        deviceScaleFactor: 2,
        locale: 'en-GB',
      }),
    );
    // The first visit waits for the libraries to be bundled.
    await phone.page.goto(`${previewUrl}phone.html`, { timeout: 180_000 });
    return phone;
  }

  /** It finds the fields by their order, so it works in any language. */
  async signIn(companyCode: string, email: string): Promise<void> {
    const inputs = this.page.locator('input');
    await inputs.fill(companyCode);
    await inputs.press('Enter');
    await inputs.nth(1).fill(DEV_PASSWORD);
    await inputs.first().fill(email);
    await inputs.nth(1).press('Enter');
    await this.page.getByRole('tablist').waitFor();
  }

  /** Taps the control with this label, or holding this text. */
  async tap(name: string | RegExp): Promise<void> {
    const top = await this.topLayer();
    const labelled = top
      .locator(CONTROLS)
      .and(top.getByLabel(name, { exact: true }));
    const holding = top
      .locator(CONTROLS)
      .filter({ has: this.page.getByText(name, { exact: true }) });
    await labelled.or(holding).filter({ visible: true }).first().click();
  }

  async fill(label: string, text: string): Promise<void> {
    await (
      await this.topLayer()
    )
      .getByRole('textbox', { name: label, exact: true })
      .last()
      .fill(text);
  }

  async see(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Does what the control panel does. */
  async setControls(controls: object): Promise<void> {
    const stored = JSON.stringify(JSON.stringify(controls));
    await this.page.evaluate(
      `localStorage.setItem('preview-controls', ${stored}); dispatchEvent(new Event('storage'))`,
    );
  }

  async screenshot(path: string): Promise<void> {
    // Long enough for a sheet to rise and a reply to come.
    await this.page.waitForTimeout(700);
    await this.page.screenshot({ path });
  }

  private async topLayer(): Promise<Locator> {
    const sheets = this.page.locator('[aria-modal=true]');
    return (await sheets.count()) > 0
      ? sheets.last()
      : this.page.locator('body');
  }
}
