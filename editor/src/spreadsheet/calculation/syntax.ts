/**
 * A formula's syntax tree, and what it tells about the type and shape of each expression.
 * Mirrored by server/ranzen/ooxml/xlsx/calculation/syntax.py.
 */
import { isFunction, isRange, isWhitespace, tokenTypes, type Token } from '@borgar/fx';

import { countCells } from '../model/areas';
import { parseArea } from '../model/storedFormulas';
import { findFunction, normalizeFunctionName } from '../notation/vocabulary';
import { RULES, SCALAR_PARAMETERS } from './rules';

const MAX_NESTING_DEPTH = 64;
const ARRAY_TOKEN_TYPE = 'array';
/** The file format's spelling of the operators @ and #. */
const OPERATOR_FUNCTIONS = ['SINGLE', 'ANCHORARRAY'];
export const COMPARISON_OPERATORS = ['=', '<>', '<', '>', '<=', '>='];
/** The prefix of a variable of LET or LAMBDA. */
export const VARIABLE_PREFIX = '_xlpm.';

export interface Call {
  /** Empty for plain parentheses. */
  spelling: string;
  name: string;
  arguments: FormulaNode[][];
}
export type FormulaNode = Token | Call;

/** IronCalc would fail on the formula or return a wrong result. */
export class UnsupportedFormulaError extends Error {}

/** Nests the tokens by their parentheses. An array constant becomes one token. */
export function parseCalls(allTokens: Token[]): FormulaNode[] {
  const tokens = allTokens.filter((token) => !isWhitespace(token));
  const root: Call = { spelling: '', name: '', arguments: [[]] };
  const stack = [root];
  let arrayText = '';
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
    if (token.value === '}') {
      current.arguments.at(-1)?.push({ type: ARRAY_TOKEN_TYPE, value: arrayText + token.value });
      arrayText = '';
    } else if (arrayText || token.value === '{') arrayText += token.value;
    else if (token.value === '(') {
      const spelling = previous && isFunction(previous) ? previous.value : '';
      const call: Call = { spelling, name: normalizeFunctionName(spelling), arguments: [[]] };
      current.arguments.at(-1)?.push(call);
      stack.push(call);
    } else if (token.value === ')') {
      flattenUnions(current);
      stack.pop();
    } else if (token.value === ',') current.arguments.push([]);
    else if (!isFunction(token)) current.arguments.at(-1)?.push(token);
  }
  if (stack.length !== 1 || root.arguments.length > 1 || arrayText)
    throw new UnsupportedFormulaError();
  return root.arguments.flat();
}

/** Turns SUM((A1,B1)) into SUM(A1,B1), since the engine has no union operator. */
function flattenUnions(call: Call): void {
  if (RULES.unionFunctions.includes(call.name))
    call.arguments = call.arguments.flatMap(listMembers);
}

function listMembers(nodes: FormulaNode[]): FormulaNode[][] {
  const [node] = nodes;
  const isParenthesized = node && nodes.length === 1 && isCall(node) && !node.name;
  return isParenthesized ? node.arguments.flatMap(listMembers) : [nodes];
}

export function isCall(node: FormulaNode): node is Call {
  return 'spelling' in node;
}

export function isBuiltInFunction(name: string): boolean {
  return findFunction(name)?.en === name || OPERATOR_FUNCTIONS.includes(name);
}

export function isElementwise({ name }: Call): boolean {
  return !name || RULES.elementwiseFunctions.includes(name);
}

/** Lists the arrays that stand where the engine takes a single value. */
export function listMappedIndexes(call: Call): number[] {
  return SCALAR_PARAMETERS[call.name]?.filter((index) => isArray(call.arguments[index])) ?? [];
}

/** Like `listMappedIndexes`, for arguments whose shape only the calculation reveals. */
export function listUnknownShapeIndexes(call: Call): number[] {
  const indexes = SCALAR_PARAMETERS[call.name] ?? [];
  return indexes.filter((index) => hasUnknownShape(call.arguments[index]));
}

/** Returns the operands, and those of the `separators` that stand between them. */
export function splitOperands(
  nodes: FormulaNode[],
  separators: string[],
): { operands: FormulaNode[][]; operators: string[] } {
  const operands: FormulaNode[][] = [[]];
  const operators: string[] = [];
  for (const node of nodes) {
    if (!isCall(node) && separators.includes(node.value)) {
      operands.push([]);
      operators.push(node.value);
    } else {
      operands.at(-1)?.push(node);
    }
  }
  return { operands, operators };
}

export function countReferencedCells(node: FormulaNode): number {
  if (isCall(node) || !isRange(node)) return 0;
  const area = node.value.includes(':') ? parseArea(node.value) : undefined;
  return area ? countCells(area) : 1;
}

/** Returns the cell count if `nodes` is a plain reference, and otherwise 0. */
export function getReferenceSize(nodes: FormulaNode[]): number {
  return nodes[0] && nodes.length === 1 ? countReferencedCells(nodes[0]) : 0;
}

export function isArray(nodes: FormulaNode[] = []): boolean {
  return nodes.some((node) => {
    if (!isCall(node)) return node.type === ARRAY_TOKEN_TYPE || countReferencedCells(node) > 1;
    if (isElementwise(node)) return node.arguments.some(isArray);
    return RULES.arrayResultFunctions.includes(node.name) || listMappedIndexes(node).length > 0;
  });
}

export function isComputedArray(nodes: FormulaNode[]): boolean {
  const isSpill =
    nodes.length === 1 && nodes.every((node) => isCall(node) && node.name === 'ANCHORARRAY');
  return !isSpill && !getReferenceSize(nodes) && isArray(nodes);
}

export function hasUnknownShape(nodes: FormulaNode[] = []): boolean {
  return nodes.some((node) => {
    if (!isCall(node)) return node.value.startsWith(VARIABLE_PREFIX);
    if (isElementwise(node)) return node.arguments.some(hasUnknownShape);
    return (
      RULES.unknownShapeFunctions.includes(node.name) ||
      !isBuiltInFunction(node.name) ||
      listUnknownShapeIndexes(node).length > 0
    );
  });
}

/** With `textColumns`, a reference counts only if it covers one of them. */
export function canBeText(nodes: FormulaNode[], textColumns?: number[]): boolean {
  const [node] = nodes;
  if (!node || nodes.length > 1) {
    const { operators } = splitOperands(nodes, ['&', ...COMPARISON_OPERATORS]);
    return operators.length > 0 && operators.every((operator) => operator === '&');
  }
  if (!isCall(node)) {
    const isCellText = isRange(node) && (!textColumns || coversColumn(node, textColumns));
    return isCellText || node.value.includes('"') || node.value.startsWith(VARIABLE_PREFIX);
  }
  const { name } = node;
  if (RULES.textFunctions.includes(name)) return true;
  if (!name || RULES.selectionFunctions.includes(name) || RULES.arrayResultFunctions.includes(name))
    return node.arguments.some((argument) => canBeText(argument, textColumns));
  return !isBuiltInFunction(name);
}

function coversColumn(reference: Token, columns: number[]): boolean {
  const area = columns.length > 0 && parseArea(reference.value);
  return columns.some((column) => area && area.left <= column && column <= area.right);
}
