import type { ShapeTemplate } from '../model/design';

/** The share of a preset's width or height that its text leaves free: top, right, bottom, left. */
const TEXT_INSET_PERCENTAGES: Record<string, [number, number, number, number]> = {
  ellipse: [14.6, 14.6, 14.6, 14.6],
  flowChartConnector: [14.6, 14.6, 14.6, 14.6],
  wedgeEllipseCallout: [14.6, 14.6, 14.6, 14.6],
  cloud: [15, 21, 20, 14],
  cloudCallout: [15, 21, 20, 14],
  triangle: [50, 25, 0, 25],
  rtTriangle: [58, 42, 8, 8],
  diamond: [25, 25, 25, 25],
  flowChartDecision: [25, 25, 25, 25],
  pentagon: [24, 19, 0, 19],
  hexagon: [15, 15, 15, 15],
  octagon: [15, 15, 15, 15],
  star5: [38, 31, 24, 31],
  heart: [25, 17, 33, 17],
  can: [25, 0, 12, 0],
  rightArrow: [25, 12, 25, 0],
  leftArrow: [25, 0, 25, 12],
  upArrow: [12, 25, 0, 25],
  downArrow: [0, 25, 12, 25],
  irregularSeal1: [29, 23, 35, 21],
  irregularSeal2: [30, 32, 26, 25],
};

/** A corner radius is given in 100,000ths of the shorter side. */
const CORNER_RADIUS = /name="adj" fmla="val (\d+)"/;
const DEFAULT_CORNER_RADIUS = 16_667;

/** Returns the CSS `inset` of the rectangle that holds the text of a shape. */
export function getTextAreaInset({ definition, frame }: ShapeTemplate): string {
  const { preset = '', graphic } = definition;
  if (preset === 'roundRect') {
    const adjustment = Number(graphic?.xml.match(CORNER_RADIUS)?.[1] ?? DEFAULT_CORNER_RADIUS);
    const radius = Math.min(adjustment / 100_000, 0.5) * Math.min(frame.width, frame.height);
    return `${radius * (1 - Math.SQRT1_2)}px`;
  }
  return TEXT_INSET_PERCENTAGES[preset]?.map((percentage) => `${percentage}%`).join(' ') ?? '0';
}
