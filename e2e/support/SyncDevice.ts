import { writeFileSync } from 'node:fs';

import { expect, test, type Page } from '@playwright/test';

import { de as filesDe } from '../../src/features/files/presentation/locales/de';
import { en as filesEn } from '../../src/features/files/presentation/locales/en';
import { de as commonDe } from '../../src/infrastructure/localization/locales/de';
import { en as commonEn } from '../../src/infrastructure/localization/locales/en';
import { API_URL } from './addresses';
import { openCreateSheet, openTab } from './appActions';

/** A signed-in app that makes queued changes, loses its connection and restarts. */
export class SyncDevice {
  readonly files;
  readonly common;

  constructor(
    readonly page: Page,
    language: 'de' | 'en' = 'en',
  ) {
    this.files = { de: filesDe, en: filesEn }[language];
    this.common = { de: commonDe, en: commonEn }[language];
  }

  getRow(name: string) {
    return this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(name, { exact: true }) });
  }

  /** Finds text on the screen in front; the screens beneath it stay in the page. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  pressButton(name: string) {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  goBack() {
    return this.pressButton(this.common.back);
  }

  selectSegment(segment: keyof typeof filesDe.segments) {
    return openTab(this.page, this.files.segments[segment]);
  }

  async createFolder(name: string) {
    await openCreateSheet(this.page);
    await this.getRow(this.files.create.folder.title).click();
    await this.submitName(name, this.common.create);
  }

  async uploadFiles(contentsByName: Record<string, string | Buffer>) {
    // Playwright hands a path to the browser at once, and a large buffer only slowly.
    const filePaths = Object.entries(contentsByName).map(([name, content]) => {
      const filePath = test.info().outputPath(name);
      writeFileSync(filePath, content);
      return filePath;
    });
    await openCreateSheet(this.page);
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getRow(this.files.create.upload).click();
    await (await fileChooser).setFiles(filePaths);
  }

  async chooseAction(nodeName: string, action: string) {
    await this.pressButton(this.files.actions.menu.replace('%{name}', nodeName));
    await this.getRow(action).click();
  }

  async renameNode(nodeName: string, newName: string) {
    await this.chooseAction(nodeName, this.files.actions.rename);
    await this.submitName(newName, this.common.save);
  }

  waitForEmptyFolder() {
    return expect(this.getText(this.files.emptyFolder)).toBeVisible();
  }

  /** Like airplane mode. */
  async disconnect() {
    await this.page.context().setOffline(true);
  }

  async reconnect() {
    await this.page.unroute(`${API_URL}/**`);
    await this.page.context().setOffline(false);
  }

  /** A browser needs the network to load the app, so only the API stays unreachable meanwhile. */
  async restartOffline() {
    await this.page.route(`${API_URL}/**`, (route) => route.abort());
    await this.page.context().setOffline(false);
    await this.page.goto(new URL('/', this.page.url()).href);
    await expect(this.page.getByRole('tab', { name: this.common.tabs.files })).toBeVisible();
    await this.disconnect();
  }

  private async submitName(name: string, buttonName: string) {
    await this.page.getByRole('textbox', { name: this.files.name.label }).fill(name);
    await this.pressButton(buttonName);
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }
}
