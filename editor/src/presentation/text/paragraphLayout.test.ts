import { expect, it } from 'vitest';

import { slideTextSchema } from './extensions';
import { formatListNumber } from './listNumbers';
import { computeParagraphAttributes } from './paragraphLayout';

function createParagraph(attributes = {}, marks = []) {
  return slideTextSchema.node('paragraph', attributes, slideTextSchema.text('Lava', marks));
}

function computeAttributes(paragraphs, levelFormat = {}) {
  const textStyle = { lineSpacingReduction: 0, levels: [levelFormat, levelFormat] };
  return computeParagraphAttributes(slideTextSchema.node('doc', null, paragraphs), textStyle);
}

it('numbers each list level separately', () => {
  const paragraphs = [0, 1, 1, 0, 1].map((listLevel) => createParagraph({ listLevel }));

  const attributes = computeAttributes(paragraphs, { listType: 'number' });

  expect(attributes.map((entry) => entry['data-marker'])).toEqual(['1.', '1.', '2.', '2.', '1.']);
});

it('gives a new list a hanging indent', () => {
  const [{ style }] = computeAttributes([createParagraph({ listType: 'bullet' })]);

  expect(style).toContain('padding-inline-start: 36px; text-indent: -36px');
});

it('removes the indent together with an inherited bullet', () => {
  const levelFormat = { listType: 'bullet', marginLeft: 30, indent: -30 };

  const [{ style }] = computeAttributes([createParagraph({ listType: 'none' })], levelFormat);

  expect(style).toContain('padding-inline-start: 0px; text-indent: 0px');
});

it('keeps the indent of an imported list', () => {
  const importedFormat = { listType: 'bullet', marginLeft: 50, indent: -20 };

  const [{ style }] = computeAttributes([createParagraph({ listType: 'bullet', importedFormat })]);

  expect(style).toContain('padding-inline-start: 50px; text-indent: -20px');
});

it('sizes a line by its runs when they are smaller than the inherited font', () => {
  const paragraph = createParagraph({}, [slideTextSchema.mark('fontSize', { value: 10 })]);

  const [{ style }] = computeAttributes([paragraph], { fontSize: 32 });

  expect(style).toContain('font-size: calc(10 *');
});

it('draws a picture bullet in place of the bullet character', () => {
  const levelFormat = { listType: 'bullet', bulletImage: 'media/star.png' };

  const [{ style }] = computeAttributes([createParagraph()], levelFormat);

  expect(style).toContain('transparent; --marker-image: var(--bullet-media-star-png)');
});

it('ends a tab at the first tab stop, measured from the edge of the text box', () => {
  const [{ style }] = computeAttributes([createParagraph()], { marginLeft: 30, firstTabStop: 330 });

  expect(style).toContain('tab-size: 300px');
});

it.each([
  [3, 'arabicParenR', '3)'],
  [28, 'alphaLcParenBoth', '(bb)'],
  [14, 'romanUcPeriod', 'XIV.'],
])('formats item %i as %s', (number, numberFormat, expected) => {
  expect(formatListNumber(number, numberFormat)).toBe(expected);
});
