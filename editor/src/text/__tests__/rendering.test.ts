// @vitest-environment jsdom
import { expect, it } from 'vitest';

import type { BlockFormat } from '../model/definitions';
import { extendBoundsToFrame } from '../rendering/metafiles';
import { createEditor } from './createEditor';

const BORDER = { style: 'single', width: 1, color: '#000000' };
const PICTURE = '<span data-node="image" data-source="21"></span>';
const SHAPE = '<span data-node="lockedInline" data-kind="shape" data-source="22"></span>';

function countElements(html: string, selector: string): number {
  return createEditor(html).editor.view.dom.querySelectorAll(selector).length;
}

function buildParagraph(layout: BlockFormat): string {
  return `<p data-layout='${JSON.stringify(layout)}'>Merke</p>`;
}

it('draws one box around paragraphs with the same borders', () => {
  const html = buildParagraph({ borderBottom: BORDER }).repeat(3) + buildParagraph({});
  expect(countElements(html, '[data-box-continues]')).toBe(2);
});

it('keeps the lines between paragraphs that ask for them', () => {
  const html = buildParagraph({ borderBottom: BORDER, borderBetween: BORDER }).repeat(3);
  expect(countElements(html, '[data-box-continues]')).toBe(0);
});

it('drops automatic spacing at the edges of a cell', () => {
  const html = `<table><tr><td>${buildParagraph({ hasAutomaticSpacing: true })}</td></tr></table>`;
  expect(countElements(html, '[data-joins-previous][data-joins-next]')).toBe(1);
});

it('shows only the label of an empty text box', () => {
  const attributes = `data-kind="textBox" data-preview='[{"type":"paragraph"}]'`;
  const html = `<p><span data-node="lockedInline" ${attributes}></span></p>`;
  expect(countElements(html, '[data-locked=chip]')).toBe(1);
});

it('leaves a pasted copy of a picture out of its figure', () => {
  expect(countElements(`<p>${PICTURE}${SHAPE}${PICTURE}</p>`, '.figure-item')).toBe(2);
});

it('draws no figure once its parts are in different paragraphs', () => {
  expect(countElements(`<p>${PICTURE}</p><p>${SHAPE}</p>`, '.figure')).toBe(0);
});

it('extends the bounds of an EMF to its frame', () => {
  const header = new Int32Array(22);
  const frame = [0, 0, 10_000, 5000];
  const screenPixelsAndMillimetres = [2000, 900, 500, 300];
  header.set([...frame, 0x464d4520], 6);
  header.set(screenPixelsAndMillimetres, 18);

  extendBoundsToFrame(header.buffer);

  expect([...header.slice(2, 6)]).toEqual([0, 0, 400, 150]);
});
