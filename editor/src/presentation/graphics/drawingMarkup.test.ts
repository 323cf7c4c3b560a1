// @vitest-environment jsdom
import { expect, it } from 'vitest';

import { prepareDrawing } from './drawingMarkup';
import { parseXml } from './xml';

const ROTATED_SHAPE = '<sp><spPr><xfrm rot="2700000"/></spPr></sp>';

function createGroup(flipAttributes: string, content: string) {
  return `<grpSp><grpSpPr><xfrm ${flipAttributes}/></grpSpPr>${content}</grpSp>`;
}

function readRotation(xml: string) {
  return parseXml(prepareDrawing(xml)).querySelector('sp xfrm').getAttribute('rot');
}

it('reverses the rotation of a shape in a flipped group', () => {
  expect(readRotation(createGroup('flipH="1"', ROTATED_SHAPE))).toBe('-2700000');
});

it('keeps the rotation of a shape that two groups flip', () => {
  const xml = createGroup('flipH="1"', createGroup('flipV="1"', ROTATED_SHAPE));

  expect(readRotation(xml)).toBe('2700000');
});

it('removes an inner shadow', () => {
  expect(prepareDrawing('<effectLst><innerShdw/></effectLst>')).toBe('<effectLst/>');
});
