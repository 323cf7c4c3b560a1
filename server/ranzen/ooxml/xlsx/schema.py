"""The values of the Yjs document that the export reads. Any of them can come from a client."""

from typing import Annotated, Any, Literal, TypeVar

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, TypeAdapter, ValidationError
from pydantic.alias_generators import to_camel

from ranzen.ooxml.elements import remove_invalid_characters
from ranzen.ooxml.office_format import Language
from ranzen.ooxml.xlsx.areas import MAX_COLUMN, MAX_ROW
from ranzen.ooxml.xlsx.axis import LINE_ID_PATTERN

ValueT = TypeVar("ValueT")

XmlText = Annotated[str, AfterValidator(remove_invalid_characters)]
Color = Annotated[str, Field(pattern="^#[0-9A-Fa-f]{6}$")]
Slot = Annotated[str, Field(pattern=f"^(?:{LINE_ID_PATTERN.pattern})$")]
Count = Annotated[int, Field(ge=0, lt=2**53)]
ArraySize = tuple[
    Annotated[int, Field(ge=1, le=MAX_ROW)], Annotated[int, Field(ge=1, le=MAX_COLUMN)]
]


class DocumentValue(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, frozen=True, allow_inf_nan=False)


class ErrorValue(DocumentValue):
    error: XmlText


class RichText(DocumentValue):
    text: str
    string_index: Count | None = None


class Formula(DocumentValue):
    formula: str
    # None for a formula from before dynamic arrays, which intersects ranges implicitly.
    mode: Literal["array", "dynamic"] | None = None
    # Rows and columns of the result in the imported file.
    size: ArraySize = (1, 1)
    # The author's language. None for an imported formula.
    language: Language | None = None


CellValue = float | str | bool | ErrorValue
CellContent = CellValue | RichText | Formula


class Border(DocumentValue):
    style: Literal["thin", "medium", "thick", "dashed", "dotted", "double"]
    color: Color | None = None


class StylePatch(DocumentValue):
    """Changes to the imported cell format `base`. A field that is set to None is removed."""

    base: Count = 0
    number_format: (
        Annotated[int, Field(ge=0, le=49)] | Annotated[XmlText, Field(min_length=1, max_length=255)]
    ) = 0
    font_name: Annotated[XmlText, Field(min_length=1, max_length=31)] = "Calibri"
    font_size: Annotated[float, Field(ge=1, le=409)] = 11
    is_bold: bool = False
    is_italic: bool = False
    is_underlined: bool = False
    is_struck: bool = False
    color: Color | None = None
    fill: Color | None = None
    border_top: Border | None = None
    border_right: Border | None = None
    border_bottom: Border | None = None
    border_left: Border | None = None
    horizontal: Literal["left", "center", "right"] | None = None
    vertical: Literal["top", "center", "bottom"] | None = None
    is_wrapped: bool = False


StyleReference = Count | StylePatch


class LineProperties(DocumentValue):
    # Points for a row, characters for a column.
    size: Annotated[float, Field(ge=0, le=10_000)] | None = None
    is_custom_size: bool = False
    is_hidden: bool = False
    style: StyleReference | None = None


class TrailingColumns(LineProperties):
    start: Count


class Annotation(DocumentValue):
    origin: str


class Marker(DocumentValue):
    row: Slot
    column: Slot
    x: Count
    y: Count


class Anchor(DocumentValue):
    start: Marker
    end: Marker | None = None


class Series(DocumentValue):
    # Stored formulas. Only an imported chart has lists, and its part is not rebuilt.
    name: str | list[Any] | None = None
    categories: str | list[Any] | None = None
    values: str | list[Any] | None = None
    has_trendline: bool = False


class Chart(DocumentValue):
    type: Literal["bar", "line", "scatter", "pie"]
    title: XmlText | None = None
    category_title: XmlText = ""
    value_title: XmlText = ""
    colors: list[Color] = []
    series: list[Series]


class Drawing(DocumentValue):
    anchor: Anchor
    chart: Chart | None = None


class Table(DocumentValue):
    name: str
    area: str
    header_row_count: Count
    totals_row_count: Count
    column_names: list[str]


class SheetSettings(DocumentValue):
    is_hidden: bool = False
    is_filtered: bool = False
    trailing_columns: TrailingColumns | None = None
    tables: list[Table] = []


class DefinedName(DocumentValue):
    name: str
    sheet_id: str | None = None
    formula: str


class WorkbookSettings(DocumentValue):
    language: Language = "de"
    is_date_1904: bool = False
    names: list[DefinedName] = []


def parse_value(adapter: TypeAdapter[ValueT], value: object) -> ValueT | None:
    try:
        return adapter.validate_python(value)
    except ValidationError:
        return None


def parse_entries(adapter: TypeAdapter[ValueT], entries: object) -> dict[str, ValueT]:
    """Return the valid entries of a map, so that one malformed value cannot prevent a save."""
    items = entries.items() if isinstance(entries, dict) else []
    return {
        key: parsed for key, value in items if (parsed := parse_value(adapter, value)) is not None
    }
