// @vitest-environment jsdom
import { findNext } from 'prosemirror-search';
import { describe, expect, it } from 'vitest';

import { formatNumber } from '@/richText/numberFormats';

import {
  getSearchProgress,
  replaceAllMatches,
  runSearchCommand,
  setSearchQuery,
} from '../editing/search';
import { normalizeAddress } from '../model/address';
import type { ListDefinition } from '../model/definitions';
import { ListCounter } from '../model/lists';
import { computeStatistics } from '../model/statistics';
import { createEditor, readMarks } from './createEditor';

Element.prototype.scrollIntoView = () => {};

describe('find and replace', () => {
  it('finds a word whose formatting changes in the middle', () => {
    const { editor } = createEditor('<p>Übung, ü<b>bung</b></p>');
    setSearchQuery(editor, 'übung');
    runSearchCommand(editor, findNext);
    expect(getSearchProgress(editor.state)).toEqual({ matchNumber: 2, matchCount: 2 });
  });

  it('inserts the replacement literally and in the format of the match', () => {
    const { editor } = createEditor('<p><b>(Preis)</b></p>');
    setSearchQuery(editor, '(Preis)');
    replaceAllMatches(editor, '$1 \\n $&');
    expect(readMarks(editor, '$1 \\n $&')).toEqual({ bold: true });
  });
});

describe('computeStatistics', () => {
  it('separates words at paragraphs and line breaks, but not at formatting', () => {
    const { editor } = createEditor('<p>Wander<b>tag</b> – 8b</p><p>Bus<br>Bahn</p>');
    expect(computeStatistics(editor.state.doc).wordCount).toBe(4);
  });
});

describe('normalizeAddress', () => {
  it.each([
    [' example.org ', 'https://example.org/'],
    ['HTTP://example.org/a b', 'http://example.org/a%20b'],
    ['münchen.example', 'https://xn--mnchen-3ya.example/'],
    ['weber@example.org', 'mailto:weber@example.org'],
    ['Hausaufgabe', null],
    ['javascript:alert(window.name)', null],
  ])('converts "%s" to %s', (input, expected) => {
    expect(normalizeAddress(input)).toBe(expected);
  });
});

describe('list numbers', () => {
  function createList(isRestart = false): ListDefinition {
    const level = { numberFormat: 'decimal', start: 1, isRestart, format: {} };
    return { counterId: '0', levels: ['%1.', '%1.%2'].map((text) => ({ ...level, text })) };
  }

  it('restarts a level after an item of the level above', () => {
    const [counter, list] = [new ListCounter(), createList()];
    const markers = [0, 1, 1, 0, 1].map((level) => counter.getNextMarker(list, level));
    expect(markers).toEqual(['1.', '1.1', '1.2', '2.', '2.1']);
  });

  it('shares a counter between lists until one restarts it', () => {
    const [counter, restarted] = [new ListCounter(), createList(true)];
    const lists = [createList(), createList(), restarted, restarted];
    expect(lists.map((list) => counter.getNextMarker(list, 0))).toEqual(['1.', '2.', '1.', '2.']);
  });

  it.each([
    [28, 'lowerLetter', 'bb'],
    [49, 'upperRoman', 'XLIX'],
    [7, 'decimalZero', '07'],
  ])('formats %i as %s', (value, numberFormat, expected) => {
    expect(formatNumber(value, numberFormat)).toBe(expected);
  });
});
