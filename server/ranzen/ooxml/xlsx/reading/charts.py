"""Bar, line, scatter and pie charts, reduced to what the editor draws."""

from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.package import Element
from ranzen.ooxml.xlsx.formulas import REFERENCE_DELIMITER, FormulaEncoder
from ranzen.ooxml.xlsx.markup import JsonObject, get_attribute, get_flag, omit_empty, parse_number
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


def read_chart(root: Element, palette: Palette, encoder: FormulaEncoder) -> JsonObject | None:
    """Return None if the chart has a plot of another kind."""
    children = root.iterfind("{*}chart/{*}plotArea/*")
    plots = [child for child in children if get_local_name(child).endswith("Chart")]
    if not plots or any(get_local_name(plot) not in CHART_TYPES for plot in plots):
        return None
    axes = list(root.iter("{*}catAx", "{*}dateAx")) + list(root.iter("{*}valAx"))
    axis_titles = dict(enumerate(_read_title(axis) for axis in axes))
    return omit_empty(
        {
            "type": CHART_TYPES[get_local_name(plots[0])],
            "title": _read_chart_title(next(root.iterchildren("{*}chart"))),
            "categoryTitle": axis_titles.get(0),
            "valueTitle": axis_titles.get(1),
            "isHorizontal": get_attribute(plots[0].find("{*}barDir")) == "bar",
            "grouping": get_attribute(plots[0].find("{*}grouping")),
            "colors": [color for name in ACCENT_NAMES if (color := palette.get_theme_color(name))],
            "series": [
                _read_series(series, CHART_TYPES[get_local_name(plot)], palette, encoder)
                for plot in plots
                for series in plot.iterchildren("{*}ser")
            ],
        }
    )


def _read_chart_title(chart: Element) -> str | None:
    """Return None if the name of a single series serves as the title, and "" for no title."""
    return _read_title(chart) or (
        "" if get_flag(chart.find("{*}autoTitleDeleted"), "val") else None
    )


def _read_title(owner: Element) -> str | None:
    title = owner.find("{*}title")
    texts = [] if title is None else title.iter("{*}t", "{*}v")
    return "".join(text.text or "" for text in texts) or None


def _read_series(
    series: Element, chart_type: str, palette: Palette, encoder: FormulaEncoder
) -> JsonObject:
    is_line_hidden = series.find("{*}spPr/{*}ln/{*}noFill") is not None
    color_path = "{*}spPr/{*}solidFill" if chart_type == "bar" else "{*}spPr//{*}solidFill"
    return omit_empty(
        {
            "name": _read_data(series, ["{*}tx"], encoder),
            "categories": _read_data(series, ["{*}cat", "{*}xVal"], encoder),
            "values": _read_data(series, ["{*}val", "{*}yVal"], encoder),
            "color": palette.read_drawing_color(series.find(color_path)),
            "hasLine": chart_type in ("line", "scatter") and not is_line_hidden,
            "hasTrendline": get_attribute(series.find(".//{*}trendlineType")) == "linear",
        }
    )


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
