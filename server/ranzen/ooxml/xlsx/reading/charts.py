"""Bar, line, scatter and pie charts, reduced to what the editor draws."""

from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.package import Element
from ranzen.ooxml.xlsx.formulas import REFERENCE_DELIMITER, FormulaEncoder
from ranzen.ooxml.xlsx.markup import (
    JsonObject,
    get_attribute,
    get_flag,
    get_integer,
    get_number,
    omit_empty,
    parse_number,
)
from ranzen.ooxml.xlsx.reading.colors import ACCENT_NAMES, Palette

CHART_TYPES = {
    "barChart": "bar",
    "bar3DChart": "bar",
    "lineChart": "line",
    "line3DChart": "line",
    "scatterChart": "scatter",
    "pieChart": "pie",
    "pie3DChart": "pie",
    "doughnutChart": "pie",
}
AXIS_TAGS = ("{*}catAx", "{*}dateAx", "{*}valAx")


def read_chart(root: Element, palette: Palette, encoder: FormulaEncoder) -> JsonObject | None:
    """Return None if the chart has a plot of another kind."""
    children = root.iterfind("{*}chart/{*}plotArea/*")
    plots = [child for child in children if get_local_name(child).endswith("Chart")]
    if not plots or any(get_local_name(plot) not in CHART_TYPES for plot in plots):
        return None
    axes = {get_attribute(axis.find("{*}axId")): axis for axis in root.iter(*AXIS_TAGS)}
    plot_axes = [_find_axes(plot, axes) for plot in plots]
    category_axis, value_axis = plot_axes[0]
    # Excel draws a plot whose own value axis is deleted against the first one.
    secondary_axes = {
        plot: axis
        for plot, (_, axis) in zip(plots, plot_axes, strict=True)
        if axis is not None
        and axis is not value_axis
        and not get_flag(axis.find("{*}delete"), "val")
    }
    secondary_axis = next(iter(secondary_axes.values()), None)
    return omit_empty(
        {
            "type": CHART_TYPES[get_local_name(plots[0])],
            "title": _read_chart_title(next(root.iterchildren("{*}chart"))),
            "categoryTitle": _read_title(category_axis),
            "valueTitle": _read_title(value_axis),
            "secondaryTitle": _read_title(secondary_axis),
            "categoryScale": _read_scale(category_axis),
            "valueScale": _read_scale(value_axis),
            "secondaryScale": _read_scale(secondary_axis),
            "isHorizontal": get_attribute(plots[0].find("{*}barDir")) == "bar",
            "grouping": get_attribute(plots[0].find("{*}grouping")),
            "colors": [color for name in ACCENT_NAMES if (color := palette.get_theme_color(name))],
            "series": [
                _read_series(series, CHART_TYPES[get_local_name(plot)], palette, encoder)
                | omit_empty({"isSecondary": plot in secondary_axes})
                for plot in plots
                for series in plot.iterchildren("{*}ser")
            ],
        }
    )


def _find_axes(
    plot: Element, axes: dict[str | None, Element]
) -> tuple[Element | None, Element | None]:
    """Return the category axis and the value axis. A pie has neither."""
    matches = (axes.get(entry.get("val")) for entry in plot.iterchildren("{*}axId"))
    return next(matches, None), next(matches, None)


def _read_scale(axis: Element | None) -> JsonObject | None:
    if axis is None:
        return None
    return omit_empty(
        {
            "minimum": get_number(axis.find("{*}scaling/{*}min")),
            "maximum": get_number(axis.find("{*}scaling/{*}max")),
            "isReversed": get_attribute(axis.find("{*}scaling/{*}orientation")) == "maxMin",
        }
    )


def _read_chart_title(chart: Element) -> str | None:
    """Return None if the name of a single series serves as the title, and "" for no title."""
    return _read_title(chart) or (
        "" if get_flag(chart.find("{*}autoTitleDeleted"), "val") else None
    )


def _read_title(owner: Element | None) -> str | None:
    title = None if owner is None else owner.find("{*}title")
    texts = [] if title is None else title.iter("{*}t", "{*}v")
    return "".join(text.text or "" for text in texts) or None


def _read_series(
    series: Element, chart_type: str, palette: Palette, encoder: FormulaEncoder
) -> JsonObject:
    is_line_hidden = series.find("{*}spPr/{*}ln/{*}noFill") is not None
    accent_name = f"accent{get_integer(series.find('{*}idx'), 'val') + 1}"
    color_path = "{*}spPr/{*}solidFill" if chart_type == "bar" else "{*}spPr//{*}solidFill"
    return omit_empty(
        {
            "name": _read_data(series, ["{*}tx"], encoder),
            "categories": _read_data(series, ["{*}cat", "{*}xVal"], encoder),
            "values": _read_data(series, ["{*}val", "{*}yVal"], encoder),
            "color": palette.read_drawing_color(series.find(color_path))
            or palette.get_theme_color(accent_name),
            "pointColors": _read_point_colors(series, palette) or None,
            "hasBars": chart_type == "bar",
            "hasLabels": get_flag(series.find("{*}dLbls/{*}showVal"), "val"),
            "hasLine": chart_type in ("line", "scatter") and not is_line_hidden,
            "hasTrendline": get_attribute(series.find(".//{*}trendlineType")) == "linear",
        }
    )


def _read_point_colors(series: Element, palette: Palette) -> JsonObject:
    """Return the colours of single bars and slices by their index."""
    return {
        str(get_integer(point.find("{*}idx"), "val")): color
        for point in series.iterchildren("{*}dPt")
        if (color := palette.read_drawing_color(point.find("{*}spPr/{*}solidFill")))
    }


def _read_data(
    series: Element, tags: list[str], encoder: FormulaEncoder
) -> str | list[str | float] | None:
    """Return a stored formula, or the chart's own values if it refers to no plain range."""
    data = next(series.iterchildren(*tags), None)
    if data is None:
        return None
    formula = encoder.encode(data.findtext("*/{*}f") or "")
    if formula.rstrip(")").endswith(REFERENCE_DELIMITER):
        return formula
    texts = [value.text or "" for value in data.iter("{*}v")]
    return [text if (number := parse_number(text)) is None else number for text in texts]
