import { expect, type Locator, type Page } from '@playwright/test';
import type { ParseKeys, TFunction } from 'i18next';
import {
  SETTINGS_STORAGE_KEY,
  type PreviewSettings,
} from '../../dev/preview/settings';
import { createI18n } from '../../src/i18n/createI18n';
import { LANGUAGE_OPTIONS } from '../../src/i18n/languages';
import type { Language } from '../../src/services/api/schema';
import { PREVIEW_URL } from './addresses';

type Role = Parameters<Page['getByRole']>[0];

/** Operates the preview by translation keys, so that one test runs in either language. */
export class AppDriver {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {
    this.t = createI18n(language).t;
  }

  /** Loads the app with the stored data kept, as a cold start does. */
  async restartApp(settings: Partial<PreviewSettings> = {}) {
    const state = { biometrics: 'not enrolled', ...settings };
    await this.page.addInitScript(
      // about:blank has no storage.
      ([key, value]) => location.host && localStorage.setItem(key, value),
      [SETTINGS_STORAGE_KEY, JSON.stringify({ state })] as const,
    );
    await this.page.goto(PREVIEW_URL);
  }

  /** Opens a fresh install at the Welcome screen. */
  async launchApp(settings?: Partial<PreviewSettings>) {
    await this.restartApp(settings);
    const name = LANGUAGE_OPTIONS.find(
      ({ value }) => value === this.language,
    )?.label;
    await this.page.getByRole('radio', { name }).click();
  }

  getByRole(role: Role, key: ParseKeys): Locator {
    return this.page.getByRole(role, { name: this.t(key), exact: true });
  }

  /** Screens below the top of the stack stay in the DOM, hidden only from screen readers. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .first();
  }

  /** A card or row whose text includes `text`. */
  getRow(text: string | RegExp): Locator {
    return this.page.getByRole('button', { name: text }).first();
  }

  async waitForText(key: ParseKeys) {
    await this.getText(this.t(key)).waitFor();
  }

  /** Scrolls to the text of `key` and waits until two screenshots in a row are equal. */
  async waitForScreen(key: ParseKeys) {
    await this.getText(this.t(key)).scrollIntoViewIfNeeded();
    let previousImage: Buffer = Buffer.of();
    const isStable = async () => {
      const image = await this.page.screenshot({
        scale: 'css',
        animations: 'disabled',
      });
      const isEqual = image.equals(previousImage);
      previousImage = image;
      return isEqual;
    };
    await expect.poll(isStable, { intervals: [150] }).toBe(true);
  }

  async pressButton(key: ParseKeys) {
    await this.getByRole('button', key).first().click();
  }

  async pressRow(key: ParseKeys) {
    await this.getRow(this.t(key)).click();
  }

  async openTab(name: 'Home' | 'Loans' | 'Collateral' | 'Profile') {
    await this.getByRole('tab', `tabs.${name}`).click();
  }

  async fillField(key: ParseKeys, text: string) {
    await this.getByRole('textbox', key).fill(text);
  }

  async chooseOption(key: ParseKeys, optionLabel: string | RegExp) {
    await this.getRow(new RegExp(`^${this.t(key)}`)).click();
    await this.page
      .getByRole('dialog')
      .getByRole('radio', { name: optionLabel })
      .click();
  }

  async chooseDate(key: ParseKeys, date: string) {
    await this.pressRow(key);
    await this.fillField(key, date);
    await this.pressButton('common.done');
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }
}
