// @vitest-environment jsdom
import type { Editor } from '@tiptap/core';
import { delay } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  copyDocument,
  createEditor,
  EQUATION,
  pasteHtml,
  readLines,
  readMarks,
} from './createEditor';

function pasteIntoNewDocument(html: string, generationId = 'worksheet') {
  const client = createEditor(undefined, generationId);
  pasteHtml(client.editor, html);
  return client;
}

function buildWordListItem(marker: string, level: number, text: string) {
  return `<p class=MsoListParagraph style='mso-list:l0 level${level} lfo1'><![if !supportLists]><span
    style='mso-list:Ignore'>${marker}<span>&nbsp;</span></span><![endif]>${text}<o:p></o:p></p>`;
}

describe('pasting from other programs', () => {
  it('turns Word’s typed markers into a nested list', () => {
    const html =
      buildWordListItem('1.', 1, 'A') +
      buildWordListItem('o', 2, 'B') +
      buildWordListItem('2.', 1, 'C');
    expect(readLines(pasteIntoNewDocument(html).editor)).toEqual(['1. A', '◦ B', '2. C']);
  });

  it('flattens the nested lists of a web page', () => {
    const html = '<ol>\n<li>A <ul><li><div>B</div></li></ul></li>\n<li>\n<p>C</p></li></ol>';
    expect(readLines(pasteIntoNewDocument(html).editor)).toEqual(['1. A', '◦ B', '2. C']);
  });

  it('keeps Word’s size, colour and highlight', () => {
    const html = `<span style='font-size:14.0pt;color:#C00000;background:yellow'>Text</span>`;
    const expected = { fontSize: 14, color: '#C00000', highlight: '#FFFF00' };
    expect(readMarks(pasteIntoNewDocument(html).editor, 'Text')).toEqual(expected);
  });

  it('drops the default size and colours of a web page', () => {
    const html =
      '<span style="font-size: 14px; color: #202122; background-color: #fff">Text</span>';
    expect(readMarks(pasteIntoNewDocument(html).editor, 'Text')).toEqual({});
  });

  it('ignores the bold wrapper of Google Docs', () => {
    const html = '<b style="font-weight:normal;" id="docs-internal-guid-1"><p>Text</p></b>';
    expect(readMarks(pasteIntoNewDocument(html).editor, 'Text')).toEqual({});
  });

  it('keeps a table and makes its header cells bold', () => {
    const { editor } = pasteIntoNewDocument(
      '<table><tr><th>Kopf</th></tr><tr><td>1</td></tr></table>',
    );
    expect(editor.view.dom.querySelectorAll('td')).toHaveLength(2);
    expect(readMarks(editor, 'Kopf')).toEqual({ bold: true });
  });

  it('reports an image that it leaves out', () => {
    const client = pasteIntoNewDocument('<p>Text<img src="https://example.org/a.png"></p>');
    expect(client.editor.view.dom.querySelector('img')).toBeNull();
    expect(client.onPastedContentOmitted).toHaveBeenCalledOnce();
  });
});

describe('pasting images', () => {
  const EMBEDDED_IMAGE = '<img src="data:image/png;base64,AAAA" width="100" alt="Hund">';
  const SCREENSHOT = new File(['content'], 'image.png', { type: 'image/png' });

  function dispatchPaste({ view }: Editor, html: string, files: File[] = []) {
    const clipboardData = { files, getData: (type: string) => (type === 'text/html' ? html : '') };
    view.dom.dispatchEvent(Object.assign(new Event('paste'), { clipboardData }));
    return delay(0);
  }

  function listInlineNodes({ state }: Editor) {
    return state.doc.firstChild?.children.map(({ text, attrs }) => text ?? attrs);
  }

  it('uploads and inserts an image file', async () => {
    const { editor } = createEditor();
    await dispatchPaste(editor, '<img src="https://example.org/a.png">', [SCREENSHOT]);
    expect(listInlineNodes(editor)).toMatchObject([{ resourceId: 'photo', width: 300 }]);
  });

  it('keeps the position, size and description of an embedded image', async () => {
    const { editor } = createEditor();
    await dispatchPaste(editor, `<p>A${EMBEDDED_IMAGE}B</p>`);
    expect(listInlineNodes(editor)).toMatchObject(['A', { width: 75, label: 'Hund' }, 'B']);
  });

  it('pastes the text around a refused image', async () => {
    const { editor, uploadPastedImage } = createEditor();
    uploadPastedImage.mockResolvedValue(null);
    await dispatchPaste(editor, `<p>A${EMBEDDED_IMAGE}B</p>`);
    expect(listInlineNodes(editor)).toEqual(['AB']);
  });

  it('ignores the picture that Word adds to copied text', async () => {
    const { editor } = createEditor();
    await dispatchPaste(editor, '<p>Text</p>', [SCREENSHOT]);
    expect(listInlineNodes(editor)).toEqual(['Text']);
  });

  it('keeps text that was selected during the upload', async () => {
    const { editor } = createEditor('<p>Text</p>');
    const paste = dispatchPaste(editor, '', [SCREENSHOT]);
    editor.commands.setTextSelection({ from: 1, to: 5 });
    await paste;
    expect(listInlineNodes(editor)).toMatchObject(['Text', { resourceId: 'photo' }]);
  });

  it('inserts nothing once the editor has turned read-only', async () => {
    const { editor } = createEditor();
    const paste = dispatchPaste(editor, '', [SCREENSHOT]);
    editor.setEditable(false);
    await paste;
    expect(listInlineNodes(editor)).toEqual([]);
  });
});

describe('pasting from this editor', () => {
  const IMPORTED = `<p data-source="1"><span data-mark="runSource" data-value="2">Text</span>${EQUATION}</p>`;

  it('keeps locked content and source references within one document', () => {
    const original = createEditor(IMPORTED).editor;
    const { editor } = pasteIntoNewDocument(copyDocument(original));
    expect(editor.getJSON()).toEqual(original.getJSON());
  });

  it('drops the source references of another document', () => {
    const { editor } = pasteIntoNewDocument(copyDocument(createEditor(IMPORTED).editor), 'letter');
    expect(editor.getJSON()).toEqual(createEditor('<p>Text</p>').editor.getJSON());
  });

  it('reports an image from another document that was made from the same file', () => {
    const original = createEditor('<p><span data-node="image" data-resource-id="a"></span></p>');
    const client = pasteIntoNewDocument(copyDocument(original.editor), 'letter');
    expect(client.onPastedContentOmitted).toHaveBeenCalledOnce();
  });

  it('keeps the tabs and spaces of another document', () => {
    const original = createEditor().editor;
    original.view.dispatch(original.state.tr.insertText('Name:\tKlasse:  8b'));
    const { editor } = pasteIntoNewDocument(copyDocument(original), 'letter');
    expect(editor.getText()).toBe('Name:\tKlasse:  8b');
  });
});
