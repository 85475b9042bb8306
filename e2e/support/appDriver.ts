import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { API_PORT } from './ports';

/** The steps that tests of several screens share. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getRadio(name) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  /** Ignores the screens that the navigator keeps mounted behind the current one. */
  getVisibleText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  getTopicField() {
    return this.page.getByRole('textbox', { name: 'Topic' });
  }

  /** Also restarts the app: stored data lasts as long as the test's browser context. */
  async launchApp() {
    await this.page.goto(`/?apiUrl=http://127.0.0.1:${API_PORT}`);
    await expect(this.getTopicField()).toBeVisible();
  }

  /** Stores `{ deck, slides }` documents directly, and restarts the app. */
  async insertDocuments(documents) {
    await this.page.evaluate(
      (json) => globalThis.devEnvironment.insertDocuments(JSON.parse(json)),
      JSON.stringify(documents)
    );
    // The rows may have joined one of the app's transactions, which a restart would roll back.
    // BEGIN fails until that transaction has committed.
    await expect(() =>
      this.page.evaluate(async () => {
        const connection = await globalThis.devEnvironment.services.openDatabase();
        await connection.execAsync('BEGIN; COMMIT;');
      })
    ).toPass();
    await this.launchApp();
  }

  queryRows(sql) {
    return this.page.evaluate(async (query) => {
      const connection = await globalThis.devEnvironment.services.openDatabase();
      return connection.getAllAsync(query, []);
    }, sql);
  }

  /** Until then, the app ignores a tap on another control at the same position. */
  waitForDoubleTapTimeout() {
    return this.page.waitForTimeout(300);
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  async selectDevOption(label) {
    const panel = this.page.getByRole('dialog', { name: 'Dev panel' });
    await this.getButton('Open dev panel').click();
    await panel.getByRole('radio', { name: label, exact: true }).click();
    await panel.getByRole('button', { name: 'Done' }).click();
    await expect(panel).toBeHidden();
    await this.waitForDoubleTapTimeout();
  }

  async selectLanguage(englishName) {
    const searchField = this.page.getByRole('searchbox', { name: 'Search languages' });
    await this.getButton(/language, /i).click();
    await searchField.click();
    await searchField.fill(englishName);
    await this.getRadio(englishName).click();
    await expect(searchField).toBeHidden();
  }

  async startGeneration({
    topic = 'Quarterly sales review',
    style,
    length,
    language,
    accent,
  } = {}) {
    await this.getTopicField().fill(topic);
    if (style) await this.getRadio(style).click();
    if (length) await this.getRadio(new RegExp(`^${length}`)).click();
    if (accent) await this.getRadio(accent).click();
    if (language) await this.selectLanguage(language);
    await this.getButton('Generate').click();
  }

  /** Presses Export, and returns the file that the share sheet's stand-in downloads. */
  async exportPptx() {
    const downloadEvent = this.page.waitForEvent('download');
    await this.getButton('Export').click();
    const download = await downloadEvent;
    return { fileName: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
  }

  /** Generates a deck from Home, and waits for the editor. */
  async generateDeck(options) {
    await this.startGeneration(options);
    await expect(this.getButton('Export')).toBeVisible();
  }
}
