/** Converts between a formula as a user types it and its English form in a file. */
import {
  isFunction,
  isLiteral,
  isReference,
  isWhitespace,
  parse,
  parseStructRef,
  stringifyStructRef,
  tokenize,
  tokenTypes,
  type Token,
} from '@borgar/fx';

import type { Language } from '@/localization/language';

import { EditRefusedError, refuseIf } from '../edits/restrictions';
import { tokenizeFormula } from '../model/storedFormulas';
import { acceptsArgumentCount } from './argumentCounts';
import { delocalizeError, findFunction, localizeError, normalizeFunctionName } from './vocabulary';

const MAX_FORMULA_LENGTH = 8192;
const MAX_NESTING_DEPTH = 64;
const MAX_STRING_LENGTH = 255;
const ENGINE_ERRORS = ['#ERROR!', '#CIRC!'];
const VARIABLE_PREFIX = '_xlpm.';
/** Strings, quoted sheet names and table specifiers, whose text is never translated. */
export const LITERAL_PATTERN = /"(?:[^"]|"")*"|'(?:[^']|'')*'|\[(?:[^[\]]|\[[^\]]*\])*\]/u;
const WORD_PATTERN = new RegExp(
  String.raw`${LITERAL_PATTERN.source}|#[\p{L}/\d]+[!?]?|[\p{L}_$][\p{L}\p{M}\d_.$]*[(!]?|\d+,\d+|[{}.;\\]`,
  'gu',
);
const ENGLISH_BOOLEANS: Record<string, string> = { WAHR: 'TRUE', FALSCH: 'FALSE' };
/** What phone keyboards and word processors put in place of ASCII operators. */
const ASCII_OPERATORS: Record<string, string> = {
  '×': '*',
  '·': '*',
  '÷': '/',
  '−': '-',
  '–': '-',
};

export function localizeFormula(formula: string, language: Language): string {
  const shortened = formula
    .replace(/_xlfn\.ANCHORARRAY\(([^()]+)\)/g, '$1#')
    .replace(/_xlfn\.SINGLE\(([^()]+)\)/g, '@$1');
  let isInArray = false;
  const parts = tokenizeFormula(shortened).map(({ type, value }) => {
    if (value === '{' || value === '}') isInArray = value === '{';
    if (type === tokenTypes.FUNCTION) return findFunction(value)?.[language] ?? value;
    if (type === tokenTypes.REF_NAMED) return value.replace(VARIABLE_PREFIX, '');
    if (language === 'en') return value;
    if (type === tokenTypes.NUMBER) return value.replace(/^\./, '0.').replace('.', ',');
    if (type === tokenTypes.BOOLEAN) return value.toUpperCase() === 'TRUE' ? 'WAHR' : 'FALSCH';
    if (value === ',') return isInArray ? '.' : ';';
    return localizeError(value, language);
  });
  return `=${parts.join('')}`;
}

/** `input` starts with `=`. `tableName` is the table around the cell, which `[@Column]` refers to. */
export function parseFormulaInput(input: string, language: Language, tableName?: string): string {
  refuseIf(input.length > MAX_FORMULA_LENGTH, 'formulaTooLong');
  const english = translateWords(replaceTypography(input.slice(1).trim()), language);
  const tokens = closeParentheses(tokenizeFormula(english));
  try {
    parse(tokenize(tokens.map(({ value }) => value).join('')));
  } catch {
    throw new EditRefusedError('invalidFormula');
  }
  requireExcelSyntax(tokens.filter((token) => !isWhitespace(token)));
  const calls = listCalls(tokens);
  refuseIf(
    calls.some((call) => !acceptsArgumentCount(call.name, call.arguments.length)),
    'argumentCount',
  );
  return spellForFile(tokens, listVariables(calls), tableName);
}

/** Refuses what the parser accepts although it is no formula in Excel's file format. */
function requireExcelSyntax(tokens: Token[]): void {
  tokens.forEach((token, index) => {
    const { type, value } = token;
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    const stringLength =
      type === tokenTypes.STRING ? value.slice(1, -1).replaceAll('""', '"').length : 0;
    refuseIf(stringLength > MAX_STRING_LENGTH, 'formulaTooLong');
    refuseIf(isLiteral(token) && [previous, next].some(isOperand), 'invalidFormula');
    refuseIf(type === tokenTypes.NUMBER && !Number.isFinite(Number(value)), 'invalidFormula');
    refuseIf(value === '@' && !(next && isReference(next)), 'invalidFormula');
    refuseIf(value === '#' && !(previous && isReference(previous)), 'invalidFormula');
    refuseIf(ENGINE_ERRORS.includes(value), 'invalidFormula');
  });
}

function isOperand(token: Token | undefined): boolean {
  return token !== undefined && token.type !== tokenTypes.OPERATOR;
}

function replaceTypography(text: string): string {
  const pattern = new RegExp(`${LITERAL_PATTERN.source}|[„“”]([^„“”"]*)[„“”"]|[×·÷−–]`, 'gu');
  return text.replace(pattern, (match, quoted?: string) =>
    quoted === undefined ? (ASCII_OPERATORS[match] ?? match) : `"${quoted}"`,
  );
}

function translateWords(text: string, language: Language): string {
  let isInArray = false;
  return text.replace(WORD_PATTERN, (word) => {
    if (word === '{' || word === '}') isInArray = word === '{';
    if (word.endsWith('('))
      return `${findFunction(word.slice(0, -1))?.spelling ?? word.slice(0, -1)}(`;
    if (word === ';') return isInArray ? word : ',';
    if (language === 'en') return word;
    if (word === '.' || word === '\\') return isInArray ? ',' : word;
    if (word.startsWith('#')) return delocalizeError(word);
    return /^\d/.test(word)
      ? word.replace(',', '.')
      : (ENGLISH_BOOLEANS[word.toUpperCase()] ?? word);
  });
}

function closeParentheses(tokens: Token[]): Token[] {
  const countTokens = (text: string): number => tokens.filter(({ value }) => value === text).length;
  return [
    ...tokens,
    ...tokenizeFormula(')'.repeat(Math.max(0, countTokens('(') - countTokens(')')))),
  ];
}

interface Call {
  name: string;
  /** The tokens of each argument, without those in nested brackets. */
  arguments: Token[][];
}

function listCalls(tokens: Token[]): Call[] {
  const calls: Call[] = [];
  const openCalls: Call[] = [];
  tokens.forEach((token, index) => {
    const previous = tokens[index - 1];
    const current = openCalls.at(-1);
    if (token.value === ')' || token.value === '}') return void openCalls.pop();
    if (isWhitespace(token)) return;
    if (current?.arguments.length === 0) current.arguments.push([]);
    if (token.value === ',') current?.arguments.push([]);
    else current?.arguments.at(-1)?.push(token);
    if (token.value === '(' || token.value === '{') {
      const name = previous && isFunction(previous) ? normalizeFunctionName(previous.value) : '';
      const call: Call = { name, arguments: [] };
      calls.push(call);
      refuseIf(openCalls.push(call) > MAX_NESTING_DEPTH, 'formulaTooLong');
    }
  });
  return calls;
}

/** Lists the lower-case names that LET and LAMBDA declare. */
function listVariables(calls: Call[]): string[] {
  return calls.flatMap((call) =>
    call.arguments
      .slice(0, -1)
      .filter(
        (_tokens, index) => call.name === 'LAMBDA' || (call.name === 'LET' && index % 2 === 0),
      )
      .map(([token]) => token?.value.toLowerCase() ?? ''),
  );
}

function spellForFile(tokens: Token[], variables: string[], tableName?: string): string {
  const parts: string[] = [];
  for (const token of tokens) {
    const structured =
      token.type === tokenTypes.REF_STRUCT ? parseStructRef(token.value) : undefined;
    let text = variables.includes(token.value.toLowerCase())
      ? VARIABLE_PREFIX + token.value
      : token.value;
    if (structured) {
      const table = structured.table || tableName;
      refuseIf(!table, 'invalidFormula');
      text = stringifyStructRef({ ...structured, table }, { thisRow: true });
    }
    if (token.value === '#') parts.push(`_xlfn.ANCHORARRAY(${parts.pop()})`);
    else if (isReference(token) && parts.at(-1) === '@')
      parts.splice(-1, 1, `_xlfn.SINGLE(${text})`);
    else parts.push(text);
  }
  return parts.join('');
}
