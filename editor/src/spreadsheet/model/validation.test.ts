import { expect, it } from 'vitest';

import { createSheet, getConstant, setSheetSettings, toPosition } from '../testing/workbooks';
import { findValidation, isValueAllowed } from './validation';

it.each([
  ['whole', ['1', '6'], 6, true],
  ['whole', ['1', '6'], 7, false],
  ['whole', ['1', '6'], 2.5, false],
  ['decimal', ['1', '6'], 'gut', false],
  ['decimal', ['1', 'MAX(9,10)'], 99, true],
  ['list', ['"ja,nein"'], 'Ja', true],
  ['list', ['"ja,nein"'], 'vielleicht', false],
  ['list', ['\u0001$1,$1,$1,$2\u0001'], 'blau', true],
  ['list', ['\u0001$1,$1,$1,$2\u0001'], 'grün', false],
])('a %s rule with %j gives for %s: %s', (type, formulas, value, expected) => {
  const validations = [{ type, formulas, areas: ['2,1,2,1'], isEnforced: true }];
  const sheet = setSheetSettings(createSheet(['rot', 'blau']), { validations });
  expect(isValueAllowed(findValidation(sheet, toPosition('A2'), getConstant), value)).toBe(
    expected,
  );
});
