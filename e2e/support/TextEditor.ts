import type { Locator, Page } from '@playwright/test';
import { memoize } from 'es-toolkit';

import type { Account } from './Account';
import type { EditorOptions, EditorPage } from './EditorPage';
import { expect, test as baseTest } from './fixtures';
import { runPythonModule } from './python';

type SampleName = 'worksheet' | 'quiz' | 'long';

export const buildSample = memoize((name: SampleName) =>
  runPythonModule('tests.ooxml.docx.samples', name),
);

/** Operates the text editor as a person with a touch screen does. */
export class TextEditor {
  readonly page: Page;
  readonly body: Locator;

  constructor(readonly session: EditorPage) {
    this.page = session.page;
    this.body = this.page.locator('.ProseMirror');
  }

  async tapButtons(...names: string[]) {
    for (const name of names) {
      const dialog = this.page.getByRole('dialog');
      const scope = (await dialog.isVisible()) ? dialog : this.page;
      await scope.getByRole('button', { name, exact: true }).tap();
    }
  }

  async typeText(text: string) {
    await expect(this.body).toBeFocused();
    await this.page.keyboard.type(text);
  }

  /** Stands in for the selection handles, which belong to the phone and not to the page. */
  async selectText(text: string, collapseTo?: 'start' | 'end') {
    await this.body.focus();
    await this.body.evaluate(
      (body, [searchText, edge]) => {
        const walker = document.createTreeWalker(body, NodeFilter.SHOW_TEXT);
        while (walker.nextNode()) {
          const node = walker.currentNode;
          const start = node.textContent?.indexOf(searchText) ?? -1;
          const end = start + searchText.length;
          if (start < 0) continue;
          getSelection()?.setBaseAndExtent(
            node,
            edge === 'end' ? end : start,
            node,
            edge === 'start' ? start : end,
          );
          document.dispatchEvent(new Event('selectionchange'));
          return;
        }
        throw new Error(`No text node contains searchText=${searchText}`);
      },
      [text, collapseTo] as const,
    );
  }

  /** Joins the paragraph that starts with `text` to the one above. */
  async joinParagraph(text: string) {
    await this.selectText(text, 'start');
    await this.page.keyboard.press('Backspace');
  }

  async pasteHtml(html: string) {
    await this.page.evaluate((content) => {
      const item = new ClipboardItem({ 'text/html': new Blob([content], { type: 'text/html' }) });
      return navigator.clipboard.write([item]);
    }, html);
    await this.page.keyboard.press('ControlOrMeta+v');
  }
}

interface TextDocument {
  owner: Account;
  nodeId: string;
  /** Opens the document as its owner. */
  open: (options?: EditorOptions) => Promise<TextEditor>;
  /** Shares the document with a new student, and opens it on their device. */
  openAsStudent: (permission: 'view' | 'edit', name?: string) => Promise<TextEditor>;
  /** Downloads the file and opens it as a new upload, which shows what the file itself holds. */
  openSavedFile: () => Promise<TextEditor>;
}

interface Fixtures {
  /** Creates a teacher's document, which is empty unless a sample is named. */
  createTextDocument: (sampleName?: SampleName) => Promise<TextDocument>;
}

export const test = baseTest.extend<Fixtures>({
  createTextDocument: ({ createAccount, openEditor }, provide) =>
    provide(async (sampleName) => {
      const owner = await createAccount('teacher');
      const { id: nodeId } = sampleName
        ? await owner.uploadFile('Fadenpendel.docx', await buildSample(sampleName))
        : await owner.createDocument('text', 'Wandertag.docx');
      const openTextEditor = async (...args: Parameters<typeof openEditor>) => {
        const editor = new TextEditor(await openEditor(...args));
        await expect(editor.body).toBeVisible();
        return editor;
      };
      return {
        owner,
        nodeId,
        open: (options) => openTextEditor(owner, nodeId, options),
        openAsStudent: async (permission, name) => {
          const student = await createAccount('student', name);
          await owner.shareNode(nodeId, student, permission);
          return openTextEditor(student, nodeId);
        },
        openSavedFile: async () => {
          const copy = await owner.uploadFile('Kopie.docx', await owner.downloadFile(nodeId));
          return openTextEditor(owner, copy.id);
        },
      };
    }),
});

/** Opens `document` for its owner, who can disconnect and types `text`, and for a student. */
export async function startCoEditing(document: TextDocument, text: string) {
  const teacher = await document.open({ canDisconnect: true });
  const student = await document.openAsStudent('edit');
  await teacher.body.tap();
  await teacher.typeText(text);
  await expect(student.body).toHaveText(text.replaceAll('\n', ''));
  return { teacher, student };
}

export { expect };
