"""The values of the Yjs document that export reads. Clients can store anything there."""

from collections.abc import Mapping
from typing import Annotated, Any, TypeVar

from pycrdt import Doc, Map
from pydantic import (
    AliasPath,
    BaseModel,
    ConfigDict,
    Field,
    InstanceOf,
    OnErrorOmit,
    TypeAdapter,
    ValidationError,
    ValidatorFunctionWrapHandler,
    field_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticUseDefault

from ranzen.ooxml.pptx.frames import Frame, Length
from ranzen.ooxml.pptx.shared_types import SharedText, read_map

Fill = Annotated[str, Field(pattern="^(#[0-9A-Fa-f]{6}|none)$")]


class Entry(BaseModel):
    """A malformed field takes its default, which leaves the file's value unchanged."""

    model_config = ConfigDict(alias_generator=to_camel, allow_inf_nan=False, defer_build=True)

    @field_validator("*", mode="wrap")
    @classmethod
    def ignore_invalid_value(cls, value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
        try:
            return validate(value)
        except ValidationError as error:
            raise PydanticUseDefault from error


class OrderedEntry(Entry):
    position: float = 0


class TrackEdit(OrderedEntry):
    """A table's row or column."""

    size: Length = 0


class CellEdit(Entry):
    source: str = ""
    fill: Fill | None = None
    text: InstanceOf[SharedText] | None = None
    row_span: Annotated[int, Field(ge=1)] = 1
    column_span: Annotated[int, Field(ge=1)] = 1


class ShapeEdit(OrderedEntry):
    source: str = Field(default="", validation_alias=AliasPath("definition", "source"))
    image_id: str = Field(default="", validation_alias=AliasPath("definition", "imageId"))
    frame: Frame | None = None
    fill: Fill | None = None
    outline_color: Fill | None = None
    outline_width: Annotated[float, Field(gt=0, le=1584)] | None = None
    font_scale: Annotated[float, Field(ge=0.01, le=1)] | None = None
    text: InstanceOf[SharedText] | None = None
    rows: dict[str, OnErrorOmit[TrackEdit]] = Field(default_factory=dict)
    columns: dict[str, OnErrorOmit[TrackEdit]] = Field(default_factory=dict)
    cells: dict[str, OnErrorOmit[CellEdit]] = Field(default_factory=dict)


class SlideEdit(OrderedEntry):
    source: str = ""
    layout_id: str = ""
    background: Fill | None = None
    is_hidden: bool | None = None
    shapes: dict[str, OnErrorOmit[ShapeEdit]] | None = None
    notes: InstanceOf[SharedText] | None = None


EntryType = TypeVar("EntryType", bound=OrderedEntry)


def read_slide_edits(document: Doc[Any]) -> dict[str, SlideEdit]:
    adapter = TypeAdapter(dict[str, OnErrorOmit[SlideEdit]])
    return sort_entries(adapter.validate_python(read_map(document.get("slides", type=Map))))


def sort_entries(entries: Mapping[str, EntryType]) -> dict[str, EntryType]:
    """Order by position and then by id, as the editor does."""
    return dict(sorted(entries.items(), key=lambda item: (item[1].position, item[0])))
