/** Hands a file's conditional formats to IronCalc, which evaluates them, and reads the outcome. */
import type {
  CfRuleInput,
  Cfvo,
  Dxf,
  ExtendedCellStyle,
  Icon,
  ValueOperator,
} from '@ironcalc/wasm';
import { pickBy } from 'es-toolkit';

import type { CellStyle } from '../model/schema';
import type { ConditionalAppearance, EngineConditionalFormat, EngineWorkbook } from './protocol';
import { FormulaTranslator } from './translation';

const OPERATORS: Record<string, ValueOperator> = {
  equal: 'Equal',
  notEqual: 'NotEqual',
  greaterThan: 'GreaterThan',
  greaterThanOrEqual: 'GreaterThanOrEqual',
  lessThan: 'LessThan',
  lessThanOrEqual: 'LessThanOrEqual',
  between: 'Between',
  notBetween: 'NotBetween',
};
/** From the lowest to the highest values. A set of three or four takes some of the five. */
const ARROW_ICONS: Icon[] = [
  'ArrowDown',
  'ArrowAngleDown',
  'ArrowRight',
  'ArrowAngleUp',
  'ArrowUp',
];
const SYMBOL_ICONS: Icon[] = ['Cross', 'Cross', 'Exclamation', 'Check', 'Check'];
const ICON_COLORS = ['#D32F2F', '#F08200', '#E0B000', '#7CB342', '#1FA24A'];
const ICON_SYMBOLS: Partial<Record<Icon, string>> = {
  ArrowDown: '↓',
  ArrowAngleDown: '↘\uFE0E',
  ArrowRight: '→',
  ArrowAngleUp: '↗\uFE0E',
  ArrowUp: '↑',
  Cross: '✕',
  Exclamation: '!',
  Check: '✓',
};

/** Rewrites the rule's formulas like those of cells. */
export function translateRule(
  rule: EngineConditionalFormat,
  workbook: EngineWorkbook,
  sheet: number,
): EngineConditionalFormat {
  const row = rule.areas[0]?.top ?? 1;
  const translate = (formula: string): string =>
    new FormulaTranslator(workbook, sheet, row, { formula }).translate() ?? formula;
  return {
    ...rule,
    formulas: rule.formulas.map(translate),
    thresholds: rule.thresholds.map((entry) => ({ ...entry, formula: translate(entry.formula) })),
  };
}

export function convertRule(rule: EngineConditionalFormat): CfRuleInput {
  const [formula = 'FALSE', formula2 = null] = rule.formulas;
  const highlight = { format: convertStyle(rule.style), stop_if_true: Boolean(rule.stopsIfTrue) };
  switch (rule.type) {
    case 'cellIs':
      return {
        type: 'CellIs',
        operator: OPERATORS[rule.operator ?? ''] ?? 'Equal',
        formula,
        formula2,
        ...highlight,
      };
    case 'duplicateValues':
      return { type: 'DuplicateValues', ...highlight };
    case 'uniqueValues':
      return { type: 'UniqueValues', ...highlight };
    case 'aboveAverage':
      return { type: rule.isReversed ? 'BelowAverage' : 'AboveAverage', ...highlight };
    case 'top10':
      return {
        type: rule.isReversed ? 'Bottom10' : 'Top10',
        rank: rule.rank ?? 0,
        percent: Boolean(rule.isPercent),
        ...highlight,
      };
    case 'colorScale':
    case 'dataBar':
    case 'iconSet':
      return convertScaleRule(rule);
    default:
      // Files give an equivalent formula for text, date, blank and error rules.
      return { type: 'Formula', formula: `=${formula}`, ...highlight };
  }
}

/** The engine's own cells have the default style, so every difference comes from a rule. */
export function readAppearance({
  style,
  icon,
  data_bar: bar,
}: ExtendedCellStyle): ConditionalAppearance | undefined {
  const { font, fill } = style;
  const changes: CellStyle = pickBy(
    {
      isBold: font.b,
      isItalic: font.i,
      isUnderlined: font.u,
      isStruck: font.strike,
      color: typeof font.color === 'string' && font.color !== '#000000' ? font.color : undefined,
      fill: typeof fill.color === 'string' ? fill.color : undefined,
    },
    Boolean,
  );
  if (!icon && !bar && Object.keys(changes).length === 0) return undefined;
  return {
    style: changes,
    bar: bar ? { color: String(bar.positive_color), fraction: bar.value } : undefined,
    icon: icon ? { symbol: ICON_SYMBOLS[icon.icon] ?? '●', color: String(icon.color) } : undefined,
    isValueHidden: (bar ?? icon)?.show_value === false,
  };
}

function convertStyle(style: CellStyle): Dxf {
  const { isBold: b, isItalic: i, isUnderlined: u, isStruck: strike, color, fill } = style;
  return {
    font: pickBy({ b, i, u, strike, color: color ?? undefined }, Boolean),
    ...(fill && { fill: { color: fill } }),
  };
}

function convertScaleRule(rule: EngineConditionalFormat): CfRuleInput {
  const limits = rule.thresholds.map(convertThreshold);
  const show_value = !rule.isValueHidden;
  if (rule.type === 'colorScale') {
    return {
      type: 'ColorScale',
      thresholds: limits.map((cfvo, index) => ({ cfvo, color: rule.colors[index] })),
    };
  }
  if (rule.type === 'dataBar') {
    const [min = null, max = null] = limits;
    const [color] = rule.colors;
    return {
      type: 'DataBar',
      min,
      max,
      positive_color: color,
      negative_color: color,
      is_gradient: false,
      show_value,
    };
  }
  const icons = [
    ...(rule.iconSet?.includes('Arrows') ? ARROW_ICONS : []),
    ...(rule.iconSet?.includes('Symbols') ? SYMBOL_ICONS : []),
  ];
  const thresholds = limits.map((cfvo, index) => {
    const fraction = index / (limits.length - 1);
    const level = Math.round(
      (rule.isReversed ? 1 - fraction : fraction) * (ICON_COLORS.length - 1),
    );
    const is_strict = Boolean(rule.thresholds[index]?.isInclusive);
    return { cfvo, icon: icons[level] ?? 'Circle', color: ICON_COLORS[level], is_strict };
  });
  return { type: 'IconSet', thresholds, show_value };
}

function convertThreshold({ type, formula }: { type: string; formula: string }): Cfvo {
  const number = Number(formula);
  if (/min$/i.test(type)) return 'Min';
  if (/max$/i.test(type)) return 'Max';
  if (Number.isNaN(number)) return { Formula: `=${formula}` };
  if (type === 'percent') return { Percent: number };
  return type === 'percentile' ? { Percentile: number } : { Number: number };
}
