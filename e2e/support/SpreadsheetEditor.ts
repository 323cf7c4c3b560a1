import { writeFile } from 'node:fs/promises';

import { expect, test, type Locator, type Page } from '@playwright/test';
import { memoize } from 'es-toolkit';

import { de } from '../../editor/src/spreadsheet/locales/de';
import { en } from '../../editor/src/spreadsheet/locales/en';
import type { Account } from './Account';
import type { EditorPage } from './EditorPage';
import { runPythonModule } from './python';
import { getCenter, Touchscreen } from './Touchscreen';

const FILES_MODULE = 'tests.ooxml.xlsx.browser_files';

/** `description` is a name from browser_files.py, followed by its arguments. */
export const buildWorkbook = memoize((description: string) =>
  runPythonModule(FILES_MODULE, 'build', ...description.split(' ')),
);

/** Returns the contents, values, formats and charts of the file's sheets by name. */
export async function readSavedWorkbook(account: Account, nodeId: string) {
  const savedPath = test.info().outputPath('saved.xlsx');
  await writeFile(savedPath, await account.downloadFile(nodeId));
  return JSON.parse(String(await runPythonModule(FILES_MODULE, 'read', savedPath)));
}

/** Operates the spreadsheet editor by touch. */
export class SpreadsheetEditor {
  readonly page: Page;
  readonly texts: typeof de;
  readonly grid: Locator;
  readonly input: Locator;
  readonly status: Locator;

  constructor(
    readonly editor: EditorPage,
    language: 'de' | 'en',
  ) {
    this.page = editor.page;
    this.texts = { de, en }[language];
    this.grid = this.page.getByRole('grid');
    this.input = this.page.locator('textarea');
    this.status = this.page.getByRole('status', { name: this.texts.status });
  }

  getCell(reference: string): Locator {
    return this.page.locator(`#cell-${reference}`).first();
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  async tapButtons(...names: string[]) {
    for (const name of names) await this.getButton(name).tap();
  }

  /** Taps by coordinates, because a selection handle may lie above the cell. */
  async tapCell(reference: string) {
    await this.getCell(reference).evaluate((cell) => {
      const { left, right } = cell.getBoundingClientRect();
      if (left < 0 || right > window.innerWidth)
        cell.scrollIntoView({ block: 'nearest', inline: 'end' });
    });
    const { x, y } = await getCenter(this.getCell(reference));
    await this.page.touchscreen.tap(x, y);
  }

  async selectCell(reference: string) {
    const activeId = await this.grid.getAttribute('aria-activedescendant');
    if (activeId !== `cell-${reference}`) await this.tapCell(reference);
    await expect(this.grid).toHaveAttribute('aria-activedescendant', `cell-${reference}`);
  }

  async selectRange(first: string, last: string) {
    await this.selectCell(first);
    await this.drag(this.page.getByLabel(this.texts.handles.end), this.getCell(last));
  }

  async enterText(reference: string, text: string) {
    await this.selectCell(reference);
    await this.input.fill(text);
    await this.tapButtons(this.texts.confirmInput);
  }

  async chooseCellAction(name: string) {
    await this.tapButtons(this.texts.panels.cells, name);
  }

  async closePanel() {
    await this.page.keyboard.press('Escape');
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async expectCells(expectedTexts: Record<string, string>) {
    for (const [reference, text] of Object.entries(expectedTexts)) {
      await expect(this.getCell(reference), reference).toHaveText(text);
    }
  }

  async drag(source: Locator, target: Locator) {
    const [start, end] = [await getCenter(source), await getCenter(target)];
    const touchscreen = new Touchscreen(this.page);
    await touchscreen.pressFingers(start);
    await touchscreen.moveFingers([{ x: end.x - start.x, y: end.y - start.y }]);
    await touchscreen.liftFingers();
  }
}
