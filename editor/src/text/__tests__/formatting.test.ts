// @vitest-environment jsdom
import { describe, expect, it } from 'vitest';

import { setLink } from '../editing/links';
import { setParagraphStyle } from '../editing/paragraphs';
import { createEditor, pressKey, readLines, readMarks, typeText } from './createEditor';

describe('marks', () => {
  it('removes the mark when bold is turned off in normal text', () => {
    const { editor } = createEditor('<p><b>Text</b></p>');
    editor.chain().selectAll().toggleTextFormat('bold').run();
    expect(readMarks(editor, 'Text')).toEqual({});
  });

  it('overrides the style when bold is turned off in a bold heading', () => {
    const { editor } = createEditor('<h1>Text</h1>');
    editor.chain().selectAll().toggleTextFormat('bold').run();
    expect(readMarks(editor, 'Text')).toEqual({ bold: false });
  });

  it('replaces subscript with superscript', () => {
    const { editor } = createEditor('<p><sub>2</sub></p>');
    editor.chain().selectAll().toggleVerticalAlign('superscript').run();
    expect(readMarks(editor, '2')).toEqual({ verticalAlign: 'superscript' });
  });

  it('keeps a link when formatting is cleared', () => {
    const { editor } = createEditor('<p><a href="https://example.org/"><u>Text</u></a></p>');
    editor.chain().selectAll().clearTextFormat().run();
    expect(readMarks(editor, 'Text')).toEqual({ link: 'https://example.org/' });
  });

  it('types in the format of an empty paragraph’s mark', () => {
    const { editor } = createEditor(`<p data-mark-format='{"fontFamily":"Arial"}'></p>`);
    typeText(editor, 'Text');
    expect(readMarks(editor, 'Text')).toEqual({ fontFamily: 'Arial' });
  });

  it('removes a font size that would hide a newly applied style', () => {
    const { editor } = createEditor('<p><span style="font-size: 9pt">Text</span></p>');
    editor.commands.command(setParagraphStyle('berschrift1'));
    expect(readMarks(editor, 'Text')).toEqual({});
  });

  it('writes no CSS from a malformed colour', () => {
    const { editor } = createEditor('<p>Text</p>');
    editor.chain().selectAll().setTextFormat('color', 'red; position: fixed').run();
    expect(editor.view.dom.querySelector('span')?.getAttribute('style')).toBeNull();
  });
});

describe('lists', () => {
  it('starts a list after a hyphen and a space', () => {
    const { editor } = createEditor();
    typeText(editor, '- Brot');
    expect(readLines(editor)).toEqual(['• Brot']);
  });

  it('starts no list after the day of a German date', () => {
    const { editor } = createEditor();
    typeText(editor, '1. Mai');
    expect(editor.getText()).toBe('1. Mai');
  });

  it('ends the list when Enter is pressed in an empty item', () => {
    const { editor } = createEditor();
    typeText(editor, '- Brot');
    pressKey(editor, 'Enter');
    pressKey(editor, 'Enter');
    expect(readLines(editor)).toEqual(['• Brot', '']);
  });

  it('continues the numbers of the list directly above', () => {
    const { editor } = createEditor('<p>A</p><p>B</p>');
    editor.commands.toggleListType('number');
    editor.chain().setTextSelection(Infinity).toggleListType('number').run();
    expect(readLines(editor)).toEqual(['1. A', '2. B']);
  });

  it('starts again at 1 after other text', () => {
    const { editor } = createEditor('<p>A</p><p>Text</p><p>B</p>');
    editor.commands.toggleListType('number');
    editor.chain().setTextSelection(Infinity).toggleListType('number').run();
    expect(readLines(editor)).toEqual(['1. A', 'Text', '1. B']);
  });
});

describe('links', () => {
  it('links a typed web address without the punctuation after it', () => {
    const { editor } = createEditor();
    typeText(editor, 'Siehe www.example.org. Danke');
    expect(editor.getText()).toBe('Siehe www.example.org. Danke');
    expect(readMarks(editor, 'www.example.org')).toEqual({ link: 'https://www.example.org/' });
  });

  it('changes the address of the whole link at the caret', () => {
    const { editor } = createEditor('<p><a href="https://example.org/">Text</a></p>');
    editor.chain().setTextSelection(3).command(setLink('https://example.com/', '')).run();
    expect(readMarks(editor, 'Text')).toEqual({ link: 'https://example.com/' });
  });

  it('renders no href for a script address', () => {
    const { editor } = createEditor('<p>Text</p>');
    editor.chain().selectAll().setMark('link', { value: 'javascript:alert(1)' }).run();
    expect(editor.view.dom.querySelector('a')?.hasAttribute('href')).toBe(false);
  });
});
