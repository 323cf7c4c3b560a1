/**
 * Rewrites a formula so that IronCalc gives Excel's result, or finds that it cannot.
 * Mirrored by server/ranzen/ooxml/xlsx/calculation/translation.py.
 */
import { isFunction, isRange, isReference, isWhitespace, tokenTypes, type Token } from '@borgar/fx';

import { countCells, type Area } from '../model/areas';
import type { Formula } from '../model/schema';
import {
  offsetFormula,
  parseArea,
  splitSheetPrefix,
  tokenizeFormula,
} from '../model/storedFormulas';
import { findFunction, normalizeFunctionName } from '../notation/vocabulary';
import type { EngineWorkbook } from './protocol';
import { RULES, SCALAR_PARAMETERS } from './rules';
import { resolveTableReference } from './tableReferences';

const MAX_NESTING_DEPTH = 64;
const MAX_NAME_DEPTH = 8;
const MAX_TOKEN_COUNT = 8192;
/** The operators that bind no tighter than concatenation. */
const OPERAND_BOUNDARIES = ['&', '=', '<>', '<', '>', '<=', '>='];
/** The file format's spelling of the operators @ and #. */
const OPERATOR_FUNCTIONS = ['SINGLE', 'ANCHORARRAY'];
const MAP_PARAMETER = '_element';
/** LOOKUP can read past the end of its result range. */
const VOLATILE_FUNCTIONS = [
  'INDIRECT',
  'LOOKUP',
  'NOW',
  'OFFSET',
  'RAND',
  'RANDARRAY',
  'RANDBETWEEN',
  'TODAY',
];

interface Call {
  /** Empty for plain parentheses. */
  spelling: string;
  name: string;
  arguments: FormulaNode[][];
}
type FormulaNode = Token | Call;

/** IronCalc would fail on the formula or return a wrong result. */
class UnsupportedFormulaError extends Error {}
/** The formula would build an array that exhausts a phone's memory. */
class OversizedResultError extends Error {}

export class FormulaTranslator {
  /** Filled by `translate`. */
  readonly precedents: { sheet: number; area: Area }[] = [];
  /** Set by `translate` if the result can change while all `precedents` stay the same. */
  isVolatile = false;

  constructor(
    private readonly workbook: EngineWorkbook,
    private readonly sheet: number,
    private readonly row: number,
    private readonly formula: Formula,
  ) {}

  /** Returns undefined if the engine cannot compute the formula. */
  translate(): string | undefined {
    try {
      const nodes = parseCalls(this.expandReferences(this.formula.formula, 0));
      return this.translateExpression(nodes, true);
    } catch (error) {
      // An imported formula worked in Excel, so it keeps its stored value.
      if (error instanceof OversizedResultError) return this.formula.language && '#SPILL!';
      if (error instanceof UnsupportedFormulaError) return undefined;
      throw error;
    }
  }

  /** Tokenizes `text`, with names and table references replaced by what they stand for. */
  private expandReferences(text: string, depth: number): Token[] {
    const tokens: Token[] = [];
    for (const token of tokenizeFormula(text)) {
      if (depth > MAX_NAME_DEPTH || tokens.length > MAX_TOKEN_COUNT)
        throw new UnsupportedFormulaError();
      tokens.push(...(isReference(token) ? this.expandReference(token, depth) : [token]));
    }
    return tokens;
  }

  private expandReference(token: Token, depth: number): Token[] {
    const { sheetName, target } = splitSheetPrefix(token.value);
    const sheet =
      sheetName === undefined
        ? this.sheet
        : this.workbook.sheets.findIndex(({ name }) => name === sheetName);
    if (sheet < 0) throw new UnsupportedFormulaError();
    const area = isRange(token) ? parseArea(target) : undefined;
    if (area) this.precedents.push({ sheet, area });
    if (area || target.startsWith('_xlpm.')) return [token];
    const definition =
      resolveTableReference(target, this.workbook, this.row) ?? this.findDefinition(target, sheet);
    const tokens = this.expandReferences(definition, depth + 1);
    return tokens.length === 1
      ? tokens
      : [...tokenizeFormula('('), ...tokens, ...tokenizeFormula(')')];
  }

  private findDefinition(name: string, sheet: number): string {
    const matches = this.workbook.names.filter(
      (entry) => entry.name.toLowerCase() === name.toLowerCase(),
    );
    const { formula } =
      matches.find((entry) => entry.sheet === sheet) ??
      matches.find((entry) => entry.sheet === undefined) ??
      {};
    if (!formula || hasRelativeReference(formula)) throw new UnsupportedFormulaError();
    return formula;
  }

  private translateExpression(nodes: FormulaNode[], isScalar: boolean): string {
    if (nodes.length > 1) requireSmallRanges(nodes);
    const operands: FormulaNode[][] = [[]];
    const operators = [''];
    for (const node of nodes) {
      if (!isCall(node) && OPERAND_BOUNDARIES.includes(node.value)) {
        operands.push([]);
        operators.push(node.value);
      } else {
        operands.at(-1)?.push(node);
      }
    }
    const texts = operands.map((operand, index) => {
      const text = operand.map((node) => this.translateNode(node, isScalar)).join('');
      const isConcatenated = operators.slice(index, index + 2).includes('&') && !isArray(operand);
      return operators[index] + (isConcatenated ? this.wrapInLambda('_STRING', text) : text);
    });
    return texts.join('');
  }

  private translateNode(node: FormulaNode, isScalar: boolean): string {
    if (isCall(node)) return this.translateCall(node, isScalar);
    // The engine fails on the range operator, as in A1:INDEX(…).
    if (node.value === ':') throw new UnsupportedFormulaError();
    const cellCount = isScalar ? countReferencedCells(node) : 0;
    if (cellCount > 1 && !this.formula.mode) return `@${node.value}`;
    if (cellCount > RULES.maxResultCells) throw new OversizedResultError();
    return node.value;
  }

  private translateCall(call: Call, isScalar: boolean): string {
    const isKnown = call.name ? this.isKnownFunction(call.name) : call.arguments.length === 1;
    if (!isKnown || (this.workbook.isDate1904 && RULES.dateFunctions.includes(call.name))) {
      throw new UnsupportedFormulaError();
    }
    this.isVolatile ||= VOLATILE_FUNCTIONS.includes(call.name) || this.isDefinedName(call.name);
    if (isMiscalculated(call)) throw new UnsupportedFormulaError();
    const [mappedIndex] = listMappedIndexes(call);
    if (RULES.arrayFunctions.includes(call.name) || mappedIndex !== undefined)
      requireSmallRanges(call.arguments.flat());
    const staysScalar = !call.name || RULES.scalarFunctions.includes(call.name);
    const texts = call.arguments.map((nodes, index) =>
      this.translateExpression(nodes, isScalar && (staysScalar || index === mappedIndex)),
    );
    if (mappedIndex === undefined) return this.formatCall(call, texts);
    const [array] = texts.splice(mappedIndex, 1, MAP_PARAMETER);
    return `MAP(${array},LAMBDA(${MAP_PARAMETER},${this.formatCall(call, texts)}))`;
  }

  private formatCall(call: Call, argumentTexts: string[]): string {
    const texts = argumentTexts.map((text, index) => this.wrapArgument(call, index, text));
    if (call.name === 'SUBTOTAL' && this.workbook.sheets[this.sheet]?.isFiltered) {
      // The engine knows hidden rows but no filters, and the codes from 101 skip those.
      texts[0] = `MOD(${texts[0]},100)+100`;
    }
    const replacement = this.findLambda(`_${call.name}`);
    // Excel reads the empty argument of VLOOKUP(A1,B:C,2,) as 0, a lambda as omitted.
    if (replacement) return `${replacement}(${texts.map((text) => text || '0').join()})`;
    return `${call.spelling}(${texts.join()})`;
  }

  private isKnownFunction(name: string): boolean {
    return (
      findFunction(name)?.en === name ||
      OPERATOR_FUNCTIONS.includes(name) ||
      this.isDefinedName(name)
    );
  }

  private isDefinedName(name: string): boolean {
    return this.workbook.names.some((entry) => entry.name.toUpperCase() === name);
  }

  private wrapArgument(call: Call, index: number, text: string): string {
    if (
      RULES.booleanCountingFunctions.includes(call.name) &&
      isComputedArray(call.arguments[index])
    )
      return this.wrapInLambda('_WITHOUT_BOOLEANS', text);
    const isMapped = listMappedIndexes(call).includes(index);
    if (
      RULES.columnScanningFunctions.includes(call.name) &&
      !isMapped &&
      isLargeRange(call.arguments[index])
    )
      return this.wrapInLambda('_USED_ROWS', text);
    const rule = RULES.wrappedArguments[call.name];
    if (!rule || !text || index < rule.start) return text;
    if ((index - rule.start) % (rule.step || call.arguments.length) !== 0) return text;
    if (isMapped || !isArray(call.arguments[index])) return this.wrapInLambda(rule.lambda, text);
    if (rule.lambda === '_CRITERION') throw new UnsupportedFormulaError();
    return text;
  }

  private wrapInLambda(name: string, text: string): string {
    const lambdaName = this.findLambda(name);
    return lambdaName ? `${lambdaName}(${text})` : text;
  }

  private findLambda(name: string): string | undefined {
    const language = this.formula.language ?? this.workbook.language;
    return [`${name}_${language.toUpperCase()}`, name].find((entry) => entry in RULES.lambdas);
  }
}

function isCall(node: FormulaNode): node is Call {
  return 'spelling' in node;
}

function hasRelativeReference(formula: string): boolean {
  return (
    offsetFormula(formula, { row: 1, column: 1 }) !== offsetFormula(formula, { row: 0, column: 0 })
  );
}

function countReferencedCells(node: FormulaNode): number {
  if (isCall(node) || !isRange(node)) return 0;
  const area = node.value.includes(':') ? parseArea(node.value) : undefined;
  return area ? countCells(area) : 1;
}

/** Lists the arrays that stand where the engine takes a single value. */
function listMappedIndexes(call: Call): number[] {
  return SCALAR_PARAMETERS[call.name]?.filter((index) => isArray(call.arguments[index])) ?? [];
}

/** Returns whether IronCalc is known to differ from Excel or LibreOffice on such a call. */
function isMiscalculated(call: Call): boolean {
  const pattern = RULES.unsupportedArguments[call.name];
  const mappedIndexes = listMappedIndexes(call);
  const isUnsupportedArgument = (nodes: FormulaNode[], index: number): boolean =>
    (pattern !== undefined && new RegExp(pattern).test(joinTokens(nodes))) ||
    (RULES.referenceFunctions.includes(call.name) &&
      !mappedIndexes.includes(index) &&
      isComputedArray(nodes));
  return (
    RULES.unsupportedFunctions.includes(call.name) ||
    mappedIndexes.length > 1 ||
    call.arguments.some(isUnsupportedArgument) ||
    hasUnequalRanges(call)
  );
}

function joinTokens(nodes: FormulaNode[]): string {
  return nodes.map((node) => (isCall(node) ? '' : node.value)).join('');
}

/** Excel resizes the values of SUMIF to the shape of its range, and IronCalc does not. */
function hasUnequalRanges({ name, arguments: [range = [], , values = []] }: Call): boolean {
  if (name !== 'SUMIF' && name !== 'AVERAGEIF') return false;
  const tokens = [...range, ...values].filter((node) => !isCall(node));
  return new Set(tokens.map(countReferencedCells)).size > 1;
}

function requireSmallRanges(nodes: FormulaNode[]): void {
  if (nodes.some((node) => countReferencedCells(node) > RULES.maxOperandCells)) {
    throw new OversizedResultError();
  }
}

function isArray(nodes: FormulaNode[] = []): boolean {
  return nodes.some((node) =>
    isCall(node) ? returnsArray(node) : node.value === '{' || countReferencedCells(node) > 1,
  );
}

function returnsArray(call: Call): boolean {
  if (!call.name || RULES.elementwiseFunctions.includes(call.name))
    return call.arguments.some((nodes) => isArray(nodes));
  return RULES.arrayResultFunctions.includes(call.name) || listMappedIndexes(call).length > 0;
}

function isLargeRange(nodes: FormulaNode[] = []): boolean {
  return (
    nodes.length === 1 && nodes.every((node) => countReferencedCells(node) > RULES.maxResultCells)
  );
}

function isComputedArray(nodes: FormulaNode[] = []): boolean {
  const isSingleReference =
    nodes.length === 1 && nodes.every((node) => !isCall(node) || node.name === 'ANCHORARRAY');
  return !isSingleReference && isArray(nodes);
}

/** Nests the tokens by their parentheses. An array constant stays a flat run of tokens. */
function parseCalls(allTokens: Token[]): FormulaNode[] {
  const tokens = allTokens.filter((token) => !isWhitespace(token));
  const root: Call = { spelling: '', name: '', arguments: [[]] };
  const stack = [root];
  let isInArray = false;
  for (const [index, token] of tokens.entries()) {
    const previous = tokens[index - 1];
    const current = stack.at(-1);
    const isIntersection = isRange(token) && previous !== undefined && isRange(previous);
    if (
      !current ||
      token.type === tokenTypes.UNKNOWN ||
      isIntersection ||
      stack.length > MAX_NESTING_DEPTH
    ) {
      throw new UnsupportedFormulaError();
    }
    if (token.value === '{' || token.value === '}') isInArray = token.value === '{';
    if (token.value === '(') {
      const spelling = previous && isFunction(previous) ? previous.value : '';
      const call: Call = { spelling, name: normalizeFunctionName(spelling), arguments: [[]] };
      current.arguments.at(-1)?.push(call);
      stack.push(call);
    } else if (token.value === ')') stack.pop();
    else if (token.value === ',' && !isInArray) current.arguments.push([]);
    else if (!isFunction(token)) current.arguments.at(-1)?.push(token);
  }
  if (stack.length !== 1 || root.arguments.length > 1) throw new UnsupportedFormulaError();
  return root.arguments.flat();
}
