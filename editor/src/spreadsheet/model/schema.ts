/** The values of the Yjs document. They are parsed, since any co-editor can write any of them. */
import * as z from 'zod/mini';

import { isLineId } from './lineIds';

const flag = z.optional(z.boolean());
const optionalText = z.optional(z.string());
const optionalNumber = z.optional(z.number());
const color = z.string().check(z.regex(/^#[\da-f]{6}$/i));
const language = z.enum(['de', 'en']);
const slot = z.string().check(z.refine(isLineId));

function listOf<Item extends z.ZodMiniType>(item: Item): z.ZodMiniCatch<z.ZodMiniArray<Item>> {
  return z.catch(z.array(item), []);
}

const borderSchema = z.object({ style: z.string(), color: z.optional(color) });
export type Border = z.infer<typeof borderSchema>;

const styleSchema = z.object({
  /** A pattern, or the id of a built-in format, which follows the user's language. */
  numberFormat: z.optional(z.union([z.number(), z.string()])),
  fontName: optionalText,
  fontSize: optionalNumber,
  isBold: flag,
  isItalic: flag,
  isUnderlined: flag,
  isStruck: flag,
  script: optionalText,
  color: z.nullish(color),
  fill: z.nullish(color),
  borderTop: z.nullish(borderSchema),
  borderRight: z.nullish(borderSchema),
  borderBottom: z.nullish(borderSchema),
  borderLeft: z.nullish(borderSchema),
  horizontal: z.nullish(z.string()),
  vertical: z.nullish(z.string()),
  isWrapped: flag,
  indent: optionalNumber,
  rotation: optionalNumber,
  isUnlocked: flag,
  isFormulaHidden: flag,
});
export type CellStyle = z.infer<typeof styleSchema>;
export type NumberFormat = NonNullable<CellStyle['numberFormat']>;

export const stylePatchSchema = z.extend(styleSchema, { base: z.number() });
/** The index of an imported style, or such an index with changes. */
export type StyleReference = number | z.infer<typeof stylePatchSchema>;

export const errorSchema = z.object({ error: z.string() });
export type CellError = z.infer<typeof errorSchema>;
export type CellValue = number | string | boolean | CellError;

const formulaSchema = z.object({
  formula: z.string(),
  /** Missing for a formula from before dynamic arrays, which intersects ranges implicitly. */
  mode: z.optional(z.enum(['array', 'dynamic'])),
  /** Rows and columns of the result in the imported file. */
  size: z.optional(z.tuple([z.int().check(z.positive()), z.int().check(z.positive())])),
  /** The author's language. Missing for an imported formula. */
  language: z.optional(language),
});
export type Formula = z.infer<typeof formulaSchema>;

const richTextSchema = z.object({
  text: z.string(),
  runs: listOf(z.extend(styleSchema, { text: z.string() })),
  stringIndex: z.nullish(z.number()),
});
export type RichText = z.infer<typeof richTextSchema>;

export const objectContentSchema = z.union([formulaSchema, richTextSchema, errorSchema]);
export type CellContent = CellValue | Formula | RichText;

export function isFormula(content: CellContent | undefined): content is Formula {
  return typeof content === 'object' && 'formula' in content;
}

export function isRichText(content: CellContent | undefined): content is RichText {
  return typeof content === 'object' && 'runs' in content;
}

export const lineSchema = z.object({
  /** Points for a row, characters for a column. */
  size: z.optional(z.number().check(z.gte(0), z.lte(10_000))),
  isCustomSize: flag,
  isHidden: flag,
  style: z.optional(z.union([z.number(), stylePatchSchema])),
});
export type LineProperties = z.infer<typeof lineSchema>;

export const annotationSchema = z.object({
  origin: z.string(),
  note: optionalText,
  link: optionalText,
});
export type Annotation = z.infer<typeof annotationSchema>;

/** A stored formula, or the chart's own values. */
const chartDataSchema = z.optional(
  z.union([z.string(), z.array(z.union([z.string(), z.number()]))]),
);
export type ChartData = z.infer<typeof chartDataSchema>;

const scaleSchema = z.optional(
  z.object({ minimum: optionalNumber, maximum: optionalNumber, isReversed: flag }),
);
export type Scale = z.infer<typeof scaleSchema>;

export const CHART_TYPES = ['bar', 'line', 'scatter', 'pie'] as const;
const chartSchema = z.object({
  type: z.enum(CHART_TYPES),
  title: optionalText,
  categoryTitle: optionalText,
  valueTitle: optionalText,
  secondaryTitle: optionalText,
  categoryScale: scaleSchema,
  valueScale: scaleSchema,
  secondaryScale: scaleSchema,
  isHorizontal: flag,
  grouping: optionalText,
  colors: listOf(color),
  /** The stored area from which the editor created the chart. Missing for an imported chart. */
  source: optionalText,
  series: listOf(
    z.object({
      name: chartDataSchema,
      categories: chartDataSchema,
      values: chartDataSchema,
      color: z.optional(color),
      pointColors: z.optional(z.record(z.string(), color)),
      isSecondary: flag,
      hasBars: flag,
      hasLabels: flag,
      hasLine: flag,
      hasTrendline: flag,
    }),
  ),
});
export type Chart = z.infer<typeof chartSchema>;

/** `x` and `y` are offsets in EMU from the cell's corner. */
const markerSchema = z.object({ row: slot, column: slot, x: z.number(), y: z.number() });
export type Marker = z.infer<typeof markerSchema>;

export const drawingSchema = z.object({
  kind: z.enum(['chart', 'image', 'shape', 'otherChart', 'otherObject']),
  anchor: z.object({
    start: markerSchema,
    end: z.optional(markerSchema),
    width: optionalNumber,
    height: optionalNumber,
  }),
  chart: z.optional(chartSchema),
  resourceId: z.optional(z.string().check(z.regex(/^[\da-f]{64}$/))),
  text: optionalText,
  fill: z.optional(color),
});
export type Drawing = z.infer<typeof drawingSchema>;

const tableSchema = z.object({
  name: z.string(),
  area: z.string(),
  headerRowCount: z.number(),
  totalsRowCount: z.number(),
  columnNames: listOf(z.string()),
  styles: z.partialRecord(z.enum(['body', 'header', 'totals', 'oddRow', 'evenRow']), styleSchema),
});
export type Table = z.infer<typeof tableSchema>;

const ruleSchema = z.object({
  areas: listOf(z.string()),
  type: z.string(),
  operator: optionalText,
  formulas: listOf(z.string()),
});
export type Rule = z.infer<typeof ruleSchema>;

const conditionalFormatSchema = z.extend(ruleSchema, {
  style: styleSchema,
  stopsIfTrue: flag,
  rank: optionalNumber,
  isPercent: flag,
  isReversed: flag,
  thresholds: listOf(z.object({ type: z.string(), formula: z.string(), isInclusive: z.boolean() })),
  colors: listOf(color),
  iconSet: optionalText,
  isValueHidden: flag,
});
export type ConditionalFormat = z.infer<typeof conditionalFormatSchema>;

const validationSchema = z.extend(ruleSchema, {
  isEnforced: flag,
  prompt: optionalText,
  errorMessage: optionalText,
});
export type Validation = z.infer<typeof validationSchema>;

export const sheetSettingsSchema = z.object({
  isHidden: flag,
  isProtected: flag,
  isFiltered: flag,
  hasLinkedObjects: flag,
  areGridLinesHidden: flag,
  areZerosHidden: flag,
  defaultColumnWidth: optionalNumber,
  defaultRowHeight: optionalNumber,
  trailingColumns: z.optional(z.extend(lineSchema, { start: z.number() })),
  locks: listOf(z.object({ reason: z.enum(['pivotTable', 'dataTable']), area: z.string() })),
  tables: listOf(tableSchema),
  conditionalFormats: listOf(conditionalFormatSchema),
  validations: listOf(validationSchema),
});
export type SheetSettings = z.infer<typeof sheetSettingsSchema>;

export const workbookSettingsSchema = z.object({
  language: z.catch(language, 'de'),
  isDate1904: flag,
  isStructureLocked: flag,
  styles: listOf(styleSchema),
  names: listOf(z.object({ name: z.string(), sheetId: optionalText, formula: z.string() })),
});
export type WorkbookSettings = z.infer<typeof workbookSettingsSchema>;

/** Returns a function that parses an object of the document once, and gives undefined if invalid. */
export function createParser<Value>(
  schema: z.ZodMiniType<Value>,
): (value: unknown) => Value | undefined {
  const cache = new WeakMap<object, Value | undefined>();
  return (value) => {
    if (typeof value !== 'object' || value === null) return undefined;
    if (!cache.has(value)) cache.set(value, schema.safeParse(value).data);
    return cache.get(value);
  };
}
