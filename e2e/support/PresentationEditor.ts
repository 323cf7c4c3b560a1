import { writeFile } from 'node:fs/promises';

import { expect, test, type Locator, type Page } from '@playwright/test';
import { memoize } from 'es-toolkit';

import { de as commonDe } from '../../editor/src/localization/locales/de';
import { en as commonEn } from '../../editor/src/localization/locales/en';
import { de } from '../../editor/src/presentation/locales/de';
import { en } from '../../editor/src/presentation/locales/en';
import type { Account } from './Account';
import type { EditorPage } from './EditorPage';
import { runPythonModule } from './python';
import { getCenter, Touchscreen } from './Touchscreen';

/** The output of server/tests/ooxml/pptx/describe_deck.py. Lengths are in EMU. */
export interface SavedSlide {
  notes: string;
  background: string;
  shapes: ({ type: string; text: string; cells: string[][]; xml: string } & Record<
    'left' | 'top' | 'width' | 'height' | 'rotation',
    number
  >)[];
}

const buildSampleDeck = memoize((slideCount: number) =>
  runPythonModule('tests.ooxml.pptx.sample_deck', String(slideCount)),
);

/** After the title slide, the deck repeats a picture, a table, a chart and an unknown object. */
export async function uploadSampleDeck(account: Account, slideCount = 5) {
  return account.uploadFile('Referat Vulkane.pptx', await buildSampleDeck(slideCount));
}

export class PresentationEditor {
  readonly page: Page;
  readonly texts: typeof en;
  readonly commonTexts: typeof commonEn;
  readonly touchscreen: Touchscreen;
  readonly canvas: Locator;
  readonly shapes: Locator;
  readonly selectedShape: Locator;
  readonly thumbnails: Locator;
  readonly textEditor: Locator;
  readonly slideShow: Locator;

  constructor(
    readonly session: EditorPage,
    language: 'de' | 'en' = 'en',
  ) {
    const { page } = session;
    this.page = page;
    this.texts = { de, en }[language];
    this.commonTexts = { de: commonDe, en: commonEn }[language];
    this.touchscreen = new Touchscreen(page);
    this.canvas = page.locator('section:has(> [data-editable])');
    this.shapes = this.canvas.locator('[data-shape-id]');
    this.selectedShape = this.canvas.locator('[aria-current]');
    this.thumbnails = page.getByRole('navigation').getByRole('listitem');
    this.textEditor = this.canvas.getByRole('textbox');
    this.slideShow = page.getByRole('dialog', { name: this.texts.present });
  }

  async tapButtons(...names: string[]) {
    for (const name of names)
      await this.page.getByRole('button', { name, exact: true }).last().tap();
  }

  /** Taps the centre of `target`, even where a handle or another shape covers it. */
  async tapCenter(target: Locator) {
    const { x, y } = await getCenter(target);
    await this.page.touchscreen.tap(x, y);
  }

  async showSlide(slideNumber: number) {
    await this.thumbnails.nth(slideNumber - 1).tap();
  }

  async insertShape(template: keyof typeof en.shapeTemplates) {
    await this.tapButtons(this.texts.addShape, this.texts.shapeTemplates[template]);
  }

  /** Puts the caret at the end of the shape's text. */
  async editText(shape: Locator) {
    await this.tapCenter(shape);
    await this.tapButtons(this.texts.editText);
    await expect(this.textEditor).toBeFocused();
  }

  async typeText(text: string) {
    await expect(this.textEditor).toBeFocused();
    await this.page.keyboard.type(text);
  }

  async downloadSlides(account: Account, nodeId: string): Promise<SavedSlide[]> {
    await this.session.waitForSaveState('saved');
    const savedPath = test.info().outputPath('saved.pptx');
    await writeFile(savedPath, await account.downloadFile(nodeId));
    return JSON.parse(String(await runPythonModule('tests.ooxml.pptx.describe_deck', savedPath)));
  }
}
