import { ensureChild, parseXml, serializeXml } from './xml';

const UNSUPPORTED_CHART = /<(\w+:)?(surface|surface3D|ofPie)Chart>/;
/** PowerPoint starts an automatic axis above zero if all values exceed this share of the largest. */
const NARROW_RANGE_RATIO = 5 / 6;

/** pptx-renderer draws an English error text in place of these charts. */
export function isUnsupportedChart(chartXml: string): boolean {
  return UNSUPPORTED_CHART.test(chartXml);
}

/** Corrects the XML of a chart for the ways in which pptx-renderer differs from PowerPoint. */
export function prepareChart(chartXml: string): string {
  return narrowValueAxis(neutralizeBubbleLabels(chartXml));
}

/** pptx-renderer writes the name of a bubble series into its tooltip as HTML. */
function neutralizeBubbleLabels(chartXml: string): string {
  const chart = parseXml(chartXml);
  if (chart.getElementsByTagNameNS('*', 'bubbleChart').length === 0) return chartXml;
  const textTypes = NodeFilter.SHOW_TEXT | NodeFilter.SHOW_CDATA_SECTION;
  const walker = chart.ownerDocument.createTreeWalker(chart, textTypes);
  while (walker.nextNode()) {
    walker.currentNode.nodeValue = walker.currentNode.nodeValue?.replaceAll('<', '＜') ?? '';
  }
  return serializeXml(chart);
}

/** pptx-renderer starts every automatic axis at zero, where similar values look equal. */
function narrowValueAxis(chartXml: string): string {
  const chart = parseXml(chartXml);
  const [scaling, secondScaling] = chart.querySelectorAll('valAx > scaling');
  const isAutomatic = !chart.querySelector('min, max, logBase, majorUnit, grouping[val$="tacked"]');
  if (!scaling || secondScaling || !isAutomatic) return chartXml;

  const values = [...chart.querySelectorAll('val v')].map(({ textContent }) => Number(textContent));
  values.sort((left, right) => left - right);
  const [minimum = 0, maximum = 0] = [values[0], values.at(-1)];
  if (!(minimum > maximum * NARROW_RANGE_RATIO && minimum < maximum)) return chartXml;

  const step = 10 ** Math.floor(Math.log10(maximum - minimum));
  const start = Math.floor((minimum - (maximum - minimum) / 2) / step) * step;
  ensureChild(scaling, 'min').setAttribute('val', String(start));
  ensureChild(scaling, 'max').setAttribute('val', String((Math.floor(maximum / step) + 1) * step));
  return serializeXml(chart);
}
