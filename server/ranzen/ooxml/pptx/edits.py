"""The values of the Yjs document that export reads. Clients can store anything there."""

from collections.abc import Mapping
from typing import Annotated, Any, Self, TypeVar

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
    model_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticUseDefault

from ranzen.ooxml.pptx.frames import Frame, Length
from ranzen.ooxml.pptx.shared_types import SharedText, read_map

Fill = Annotated[str, Field(pattern="^(#[0-9A-Fa-f]{6}|none)$")]

# editor/src/presentation/model/snapshots.ts restores rows and columns with the same values.
RESTORED_ROW_HEIGHT = 56
RESTORED_COLUMN_WIDTH = 160
LAST_POSITION = 1e6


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

    @model_validator(mode="after")
    def restore_tracks(self) -> Self:
        """Keep a deleted row or column that has text in a concurrently inserted cell."""
        for cell_id, cell in self.cells.items():
            if cell.text and any(paragraph.children for paragraph in cell.text.paragraphs):
                row_id, _, column_id = cell_id.partition(":")
                _restore_track(self.rows, row_id, RESTORED_ROW_HEIGHT)
                _restore_track(self.columns, column_id, RESTORED_COLUMN_WIDTH)
        return self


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


def _restore_track(tracks: dict[str, TrackEdit], track_id: str, size: float) -> None:
    """A numeric `track_id` is the track's initial position."""
    if track_id not in tracks:
        position = float(track_id) if track_id.isdecimal() else LAST_POSITION
        tracks[track_id] = TrackEdit(position=position, size=size)
