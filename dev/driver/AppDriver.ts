import type { BrowserContextOptions, Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;

/** A Thursday evening. London is on UTC in January. */
const DEFAULT_START_TIME = '2027-01-07T19:00Z';
const LONG_ACTION_TIMEOUT_MS = 90_000;

interface StartOptions {
  /** An ISO date and time with an offset. The dev clock runs on from it. */
  time?: string;
  isOnboarded?: boolean;
}

/** Operates the dev entry through accessible names and the dev panel, for browser tests and benches. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async startApp({ time = DEFAULT_START_TIME, isOnboarded = true }: StartOptions = {}): Promise<void> {
    const initialValues = {
      'quiltday.dev.clockOffsetMs': Date.parse(time) - Date.now(),
      'quiltday.settings': { noticeAccepted: isOnboarded, onboardingComplete: isOnboarded },
    };
    await this.page.addInitScript((values) => {
      for (const [key, value] of Object.entries(values)) {
        if (localStorage.getItem(key) === null) localStorage.setItem(key, JSON.stringify(value));
      }
    }, initialValues);
    await this.page.goto('/');
    await this.page.getByRole('heading', { level: 1 }).waitFor();
  }

  /** The topmost sheet if one is open, and otherwise the app. */
  getScope(): Locator {
    return this.page.locator('#root, [aria-modal]').last();
  }

  findRole(role: Role, name: Name): Locator {
    return this.getScope().getByRole(role, { name, exact: true });
  }

  findText(text: Name): Locator {
    return this.getScope()
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  async tapButtons(...names: Name[]): Promise<void> {
    for (const name of names) await this.findRole('button', name).first().click();
  }

  async tapRadios(...names: Name[]): Promise<void> {
    for (const name of names) await this.findRole('radio', name).click();
  }

  async tapCheckboxes(...names: Name[]): Promise<void> {
    for (const name of names) await this.findRole('checkbox', name).click();
  }

  /** Opens a tab, then taps each of `buttonNames`. */
  async openTab(tabName: string, ...buttonNames: Name[]): Promise<void> {
    await this.findRole('tab', tabName).click();
    await this.tapButtons(...buttonNames);
  }

  async fillField(label: Name, text: string): Promise<void> {
    await this.findRole('textbox', label).fill(text);
  }

  async pickDateTime(label: string, value: string): Promise<void> {
    await this.tapButtons(new RegExp(`^${label},`));
    await this.getScope().locator('input.picker-input').fill(value);
    await this.tapButtons('Set');
  }

  async downloadFile(buttonName: string): Promise<Buffer> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: LONG_ACTION_TIMEOUT_MS }),
      this.tapButtons(buttonName),
    ]);
    return readFile(await download.path());
  }

  async chooseFile(content: string | Buffer): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapButtons('Choose a file'),
    ]);
    await chooser.setFiles({ name: 'file', mimeType: 'text/plain', buffer: Buffer.from(content) });
  }

  /** Opens the dev panel, runs `operation` on it and closes it. */
  async operatePanel<Result>(operation: (panel: Locator) => Promise<Result>): Promise<Result> {
    await this.page.evaluate(() => {
      history.replaceState(null, '', '?panel');
      window.dispatchEvent(new PopStateEvent('popstate'));
    });
    const panel = this.page.locator('#dev-panel');
    const result = await operation(panel);
    // A sheet that `operation` opened may cover the button.
    await panel.getByRole('button', { name: 'Close panel' }).dispatchEvent('click');
    return result;
  }

  tapPanelButtons(...names: string[]): Promise<void> {
    return this.operatePanel(async (panel) => {
      for (const name of names) {
        await panel.getByRole('button', { name, exact: true }).click();
        await panel
          .locator('button:disabled')
          .waitFor({ state: 'detached', timeout: LONG_ACTION_TIMEOUT_MS });
      }
    });
  }

  selectPanelOptions(valuesByLabel: Record<string, string | number | boolean>): Promise<void> {
    return this.operatePanel(async (panel) => {
      for (const [label, value] of Object.entries(valuesByLabel)) {
        await panel.getByRole('combobox', { name: label, exact: true }).selectOption(String(value));
      }
    });
  }

  /** Sets the dev clock to the local `dateTime` (`YYYY-MM-DDTHH:mm`) and brings the app to the foreground. */
  setClock(dateTime: string): Promise<void> {
    return this.operatePanel((panel) => panel.getByLabel('Date and time').fill(dateTime));
  }
}
