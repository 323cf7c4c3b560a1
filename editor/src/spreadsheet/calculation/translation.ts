/**
 * Rewrites a formula so that IronCalc gives Excel's result, or finds that it cannot.
 * Mirrored by server/ranzen/ooxml/xlsx/calculation/translation.py.
 */
import type { Formula } from '../model/schema';
import { splitSheetPrefix } from '../model/storedFormulas';
import type { EngineWorkbook } from './protocol';
import { ReferenceExpander, type Precedent } from './referenceExpansion';
import { RULES, SCALAR_PARAMETERS } from './rules';
import {
  canBeText,
  COMPARISON_OPERATORS,
  countReferencedCells,
  getReferenceSize,
  hasUnknownShape,
  isArray,
  isBuiltInFunction,
  isCall,
  isComputedArray,
  isElementwise,
  listMappedIndexes,
  listUnknownShapeIndexes,
  parseCalls,
  splitOperands,
  UnsupportedFormulaError,
  type Call,
  type FormulaNode,
} from './syntax';

const ARITHMETIC_OPERATORS = ['+', '-', '*', '/', '^', '%'];
const MAP_PARAMETER = '_element';
const TEXT_LIMIT = /^"[<>]=?[^-=>0-9]/;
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

/** The formula would build an array that exhausts a phone's memory. */
class OversizedResultError extends Error {}

export class FormulaTranslator {
  /** Filled by `translate`. */
  readonly precedents: Precedent[] = [];
  /** Set by `translate` if the result can change while all `precedents` stay the same. */
  isVolatile = false;

  constructor(
    private readonly workbook: EngineWorkbook,
    private readonly sheet: number,
    private readonly row: number,
    private readonly formula: Formula,
    /** Where any sheet holds text such as "1,5", if known. Other references need no conversion. */
    private readonly numericTextColumns?: number[],
  ) {}

  /** Returns undefined if the engine cannot compute the formula. */
  translate(): string | undefined {
    const expander = new ReferenceExpander(this.workbook, this.sheet, this.row, this.precedents);
    try {
      const nodes = parseCalls(expander.expandReferences(this.formula.formula));
      return this.translateExpression(nodes, true);
    } catch (error) {
      // An imported formula worked in Excel, so it keeps its stored value.
      if (error instanceof OversizedResultError) return this.formula.language && '#SPILL!';
      if (error instanceof UnsupportedFormulaError) return undefined;
      throw error;
    }
  }

  private translateExpression(nodes: FormulaNode[], isScalar: boolean): string {
    if (nodes[0] && nodes.length === 1) return this.translateNode(nodes[0], isScalar);
    requireSmallRanges(nodes);
    const { operands, operators } = splitOperands(nodes, COMPARISON_OPERATORS);
    const texts = operands.map((operand) => this.translateConcatenation(operand, isScalar));
    const result = joinOperands(texts, operators);
    const name = RULES.orderOperators[operators.join()];
    if (!name || !operands.every((operand) => canBeText(operand))) return result;
    return callForText(name, operands, texts, result);
  }

  private translateConcatenation(nodes: FormulaNode[], isScalar: boolean): string {
    const { operands, operators } = splitOperands(nodes, ['&']);
    if (operators.length === 0) return this.translateArithmetic(nodes, isScalar);
    return operands
      .map((operand) => this.wrapInLambda('_STRING', this.translateArithmetic(operand, isScalar)))
      .join('&');
  }

  private translateArithmetic(nodes: FormulaNode[], isScalar: boolean): string {
    const { operands, operators } = splitOperands(nodes, ARITHMETIC_OPERATORS);
    // A leading plus sign alone leaves text as it is.
    const isNumeric =
      operators.length > 0 && (operators.join() !== '+' || operands[0]?.length !== 0);
    const texts = operands.map((operand) => {
      const text = operand.map((node) => this.translateNode(node, isScalar)).join('');
      return isNumeric ? this.convertToNumber(operand, text) : text;
    });
    return joinOperands(texts, operators);
  }

  private convertToNumber(nodes: FormulaNode[], text: string): string {
    const name = canBeText(nodes, this.numericTextColumns) && this.findLambda('_NUMBER');
    return name ? callForText(name, [nodes], [text], text) : text;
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
    const isKnown = call.name
      ? isBuiltInFunction(call.name) || this.isDefinedName(call.name)
      : call.arguments.length === 1;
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
    // A formula from before dynamic arrays intersects a range here, and so does the engine.
    const isIntersected = isScalar && !this.formula.mode;
    const appliedIndexes = isIntersected ? [] : listUnknownShapeIndexes(call);
    const iterators = new Map(mappedIndex === undefined ? [] : [[mappedIndex, 'MAP']]);
    appliedIndexes.forEach((index) => iterators.set(index, '_APPLY'));
    let result = this.formatCall(
      call,
      texts.map((text, index) => (iterators.has(index) ? `${MAP_PARAMETER}${index}` : text)),
    );
    for (const [index, iterator] of iterators)
      result = `${iterator}(${texts[index]},LAMBDA(${MAP_PARAMETER}${index},${result}))`;
    return result;
  }

  private formatCall(call: Call, argumentTexts: string[]): string {
    // The engine takes (1+2)% and 1+2% for the same formula, and calculates only one.
    if (!call.name) return `(IF(TRUE,${argumentTexts[0]}))`;
    if (call.name === 'COUNT' && call.arguments.some(canBeComputedArray))
      return `(${argumentTexts.map((text) => `_COUNT_NUMBERS(${text || 0})`).join('+')})`;
    let texts = argumentTexts.map((text, index) => this.wrapArgument(call, index, text));
    if (call.name === 'SUBTOTAL' && this.workbook.sheets[this.sheet]?.isFiltered) {
      // The engine knows hidden rows but no filters, and the codes from 101 skip those.
      texts[0] = `MOD(${texts[0]},100)+100`;
    }
    if (call.name === 'CONCAT' || call.name === 'TEXTJOIN') texts = joinArrays(call, texts);
    if (call.name === 'OFFSET') {
      // The engine reads an empty height or width as 0.
      if (texts[3] === '') texts[3] = `ROWS(${texts[0]})`;
      if (texts[4] === '') texts[4] = `COLUMNS(${texts[0]})`;
    }
    const replacement = this.findLambda(`_${call.name}`);
    if (replacement && !RULES.defaultArgumentFunctions.includes(call.name)) {
      // Excel reads the empty argument of VLOOKUP(A1,B:C,2,) as 0, a lambda as omitted.
      texts = texts.map((text) => text || '0');
    }
    const result = `${replacement ?? call.spelling}(${texts.join()})`;
    return call.name === 'COUNTIF' ? result : guardTextLimits(call, argumentTexts, result);
  }

  private isDefinedName(name: string): boolean {
    return this.workbook.names.some((entry) => entry.name.toUpperCase() === name);
  }

  private wrapArgument(call: Call, index: number, argumentText: string): string {
    const nodes = call.arguments[index] ?? [];
    if (RULES.booleanCountingFunctions.includes(call.name) && canBeComputedArray(nodes))
      return `_WITHOUT_BOOLEANS(${argumentText})`;
    if (RULES.referenceFunctions.includes(call.name) && hasUnknownShape(nodes))
      return `_REFERENCE(${argumentText})`;
    const isUnmappedArray = isArray(nodes) && !listMappedIndexes(call).includes(index);
    if (
      RULES.columnScanningFunctions.includes(call.name) &&
      isUnmappedArray &&
      getReferenceSize(nodes) > RULES.maxResultCells
    )
      return `_USED_ROWS(${argumentText})`;
    const text = isNumberParameter(call, index)
      ? this.convertToNumber(nodes, argumentText)
      : argumentText;
    const rule = RULES.wrappedArguments[call.name];
    if (!rule || !text) return text;
    if (index < rule.start || (index - rule.start) % (rule.step || call.arguments.length) !== 0) {
      // Beside a criterion, the engine accepts A1:A1 but not A1.
      const isCell = getReferenceSize(nodes) === 1 && !text.includes(':');
      const needsRange = isCell && rule.lambda === '_CRITERION';
      return needsRange ? `${text}:${splitSheetPrefix(text).target}` : text;
    }
    if (!isUnmappedArray || RULES.elementwiseLambdas.includes(rule.lambda))
      return this.wrapInLambda(rule.lambda, text);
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

function joinOperands(texts: string[], operators: string[]): string {
  return texts.map((text, index) => text + (operators[index] ?? '')).join('');
}

/** Calls the lambda `name`. Single cells are tested first, which is ten times faster. */
function callForText(
  name: string,
  operands: FormulaNode[][],
  texts: string[],
  plainText: string,
): string {
  const call = `${name}(${texts.join()})`;
  const areCells = operands.every((operand) => getReferenceSize(operand) === 1);
  return areCells ? `IF(ISTEXT(${texts[0]}),${call},${plainText})` : call;
}

/** Makes `callText` fail if a criterion compares with text, as ">M" does. */
function guardTextLimits(call: Call, texts: string[], callText: string): string {
  if (RULES.wrappedArguments[call.name]?.lambda !== '_CRITERION') return callText;
  let result = callText;
  for (const [index, nodes] of call.arguments.entries()) {
    if (TEXT_LIMIT.test(joinTokens(nodes)))
      result = `IF(_IS_TEXT_LIMIT(${texts[index]}),#NAME?,${result})`;
  }
  return result;
}

/** Joins each array argument to one text, since the engine joins only ranges. */
function joinArrays(call: Call, texts: string[]): string[] {
  const options = call.name === 'TEXTJOIN' ? texts.slice(0, 2).join() : '"",TRUE';
  return texts.map((text, index) => {
    const nodes = call.arguments[index];
    return isArray(nodes) || hasUnknownShape(nodes) ? `_JOIN(${options},${text})` : text;
  });
}

/** Returns whether the function reads text in the argument at `index` as a number. */
function isNumberParameter(call: Call, index: number): boolean {
  const groups = [
    RULES.textFunctions,
    RULES.textParameterFunctions,
    RULES.selectionFunctions,
    RULES.arrayResultFunctions,
  ];
  if (!isBuiltInFunction(call.name) || groups.some((group) => group.includes(call.name)))
    return false;
  if (isElementwise(call) || SCALAR_PARAMETERS[call.name]?.includes(index)) return true;
  // Functions such as SUM skip the text in cells and arrays.
  const nodes = call.arguments[index] ?? [];
  return canBeText(nodes, []) && !isArray(nodes) && !hasUnknownShape(nodes);
}

function canBeComputedArray(nodes: FormulaNode[]): boolean {
  return isComputedArray(nodes) || hasUnknownShape(nodes);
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
