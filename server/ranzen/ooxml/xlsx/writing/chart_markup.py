"""The DrawingML of a chart that was created in the editor."""

from collections.abc import Callable

from lxml.builder import ElementMaker

from ranzen.ooxml.elements import remove_invalid_characters
from ranzen.ooxml.package import Element
from ranzen.ooxml.xlsx.schema import Chart, Series

CATEGORY_AXIS_ID = "1"
VALUE_AXIS_ID = "2"
DEFAULT_COLORS = ["#4472C4"]


class ChartBuilder:
    def __init__(
        self, chart: Chart, namespaces: dict[str, str], render_formula: Callable[[str], str]
    ) -> None:
        prefixes = {prefix: namespaces[prefix] for prefix in ("c", "a")}
        self._c = ElementMaker(namespace=namespaces["c"], nsmap=prefixes)
        self._a = ElementMaker(namespace=namespaces["a"], nsmap=prefixes)
        self._chart = chart
        self._colors = chart.colors or DEFAULT_COLORS
        self._render_formula = render_formula

    def build_chart_space(self) -> Element:
        c, a, chart = self._c, self._a, self._chart
        has_legend = chart.type == "pie" or len(chart.series) > 1
        legend = [c.legend(c.legendPos(val="b"), c.overlay(val="0"))] if has_legend else []
        return c.chartSpace(
            c.roundedCorners(val="0"),
            c.chart(
                *self._build_title(chart.title),
                c.autoTitleDeleted(val="1" if chart.title == "" else "0"),
                c.plotArea(c.layout(), self._build_plot(), *self._build_axes()),
                *legend,
                c.plotVisOnly(val="1"),
                c.dispBlanksAs(val="gap"),
            ),
            c.spPr(a.solidFill(a.srgbClr(val="FFFFFF"))),
        )

    def _build_title(self, text: str | None) -> list[Element]:
        c, a = self._c, self._a
        if not text:
            return []
        rich_text = c.tx(c.rich(a.bodyPr(), a.p(a.r(a.t(text)))))
        return [c.title(rich_text, c.overlay(val="0"))]

    def _build_plot(self) -> Element:
        c = self._c
        series = [
            self._build_series(index, entry) for index, entry in enumerate(self._chart.series)
        ]
        body = [
            c.varyColors(val="0"),
            *series,
            c.axId(val=CATEGORY_AXIS_ID),
            c.axId(val=VALUE_AXIS_ID),
        ]
        match self._chart.type:
            case "bar":
                return c.barChart(c.barDir(val="col"), c.grouping(val="clustered"), *body)
            case "line":
                return c.lineChart(c.grouping(val="standard"), *body)
            case "scatter":
                return c.scatterChart(c.scatterStyle(val="lineMarker"), *body)
            case "pie":
                return c.pieChart(c.varyColors(val="1"), *series[:1])

    def _build_series(self, index: int, series: Series) -> Element:
        c = self._c
        if self._chart.type == "scatter":
            data = self._build_data("xVal", "numRef", series.categories)
            data += self._build_data("yVal", "numRef", series.values)
        else:
            data = self._build_data("cat", "strRef", series.categories)
            data += self._build_data("val", "numRef", series.values)
        trendline = c.trendline(
            c.trendlineType(val="linear"), c.dispRSqr(val="0"), c.dispEq(val="0")
        )
        return c.ser(
            c.idx(val=str(index)),
            c.order(val=str(index)),
            *self._build_data("tx", "strRef", series.name),
            *self._build_appearance(index),
            *([trendline] if series.has_trendline and self._chart.type == "scatter" else []),
            *data,
            *([c.smooth(val="0")] if self._chart.type in ("line", "scatter") else []),
        )

    def _build_data(self, name: str, reference_name: str, formula: object) -> list[Element]:
        if not isinstance(formula, str):
            return []
        text = remove_invalid_characters(self._render_formula(formula))
        return [self._c(name, self._c(reference_name, self._c.f(text)))]

    def _build_fill(self, index: int) -> Element:
        return self._a.solidFill(self._a.srgbClr(val=self._colors[index % len(self._colors)][1:]))

    def _build_appearance(self, index: int) -> list[Element]:
        c, a = self._c, self._a
        if self._chart.type == "pie":
            points = range(len(self._colors))
            return [
                c.dPt(c.idx(val=str(point)), c.spPr(self._build_fill(point))) for point in points
            ]
        if self._chart.type == "bar":
            return [c.spPr(self._build_fill(index)), c.invertIfNegative(val="0")]
        line_fill = self._build_fill(index) if self._chart.type == "line" else a.noFill()
        marker = c.marker(c.symbol(val="circle"), c.size(val="6"), c.spPr(self._build_fill(index)))
        return [c.spPr(a.ln(line_fill, w="28575")), marker]

    def _build_axes(self) -> list[Element]:
        c, chart = self._c, self._chart
        if chart.type == "pie":
            return []
        is_scatter = chart.type == "scatter"
        category_axis = self._build_axis(
            "valAx" if is_scatter else "catAx",
            (CATEGORY_AXIS_ID, VALUE_AXIS_ID),
            [c.axPos(val="b"), *self._build_title(chart.category_title)],
        )
        value_axis = self._build_axis(
            "valAx",
            (VALUE_AXIS_ID, CATEGORY_AXIS_ID),
            [c.axPos(val="l"), c.majorGridlines(), *self._build_title(chart.value_title)],
        )
        value_axis.append(c.crossBetween(val="midCat" if is_scatter else "between"))
        return [category_axis, value_axis]

    def _build_axis(self, name: str, axis_ids: tuple[str, str], details: list[Element]) -> Element:
        c = self._c
        return c(
            name,
            c.axId(val=axis_ids[0]),
            c.scaling(c.orientation(val="minMax")),
            c.delete(val="0"),
            *details,
            c.numFmt(formatCode="General", sourceLinked="1"),
            c.majorTickMark(val="out"),
            c.minorTickMark(val="none"),
            c.tickLblPos(val="nextTo"),
            c.crossAx(val=axis_ids[1]),
            c.crosses(val="autoZero"),
        )
