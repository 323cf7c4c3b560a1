from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ranzen.nodes.schemas import Node
from ranzen.pagination import PageQuery
from ranzen.schemas import EMPTY_AS_NONE, ApiModel, OptionalId, RequestModel
from ranzen.search.snippets import TextRange

MAX_QUERY_LENGTH = 255


class SearchType(StrEnum):
    FOLDER = "folder"
    FILE = "file"
    OFFICE_DOC = "officeDoc"
    TEXT = "text"
    SPREADSHEET = "spreadsheet"
    PRESENTATION = "presentation"
    PDF = "pdf"
    IMAGE = "image"
    MEDIA = "media"


class SearchQuery(PageQuery):
    q: str = Field(default="", max_length=MAX_QUERY_LENGTH)
    """Every term must occur in the name, a tag or the content. Can be empty with a filter."""
    type: Annotated[SearchType | None, EMPTY_AS_NONE] = None
    space_id: OptionalId = None
    tag: str | None = Field(default=None, max_length=MAX_QUERY_LENGTH)
    owner_id: OptionalId = None


class Snippet(ApiModel):
    text: str
    """Plain text, never markup."""
    highlights: list[TextRange]


class LocationScope(StrEnum):
    PERSONAL = "personal"
    SPACE = "space"
    SHARED = "shared"


class SearchLocation(ApiModel):
    scope: LocationScope
    names: list[str]
    """The space and the folders above the node that the user may see, topmost first."""


class SearchResult(ApiModel):
    node: Node
    location: SearchLocation
    name_highlights: list[TextRange]
    matched_tags: list[str]
    snippet: Snippet | None
    """Null unless the content matches."""


class TagQuery(RequestModel):
    q: str = Field(default="", max_length=MAX_QUERY_LENGTH)


class FilterOption(ApiModel):
    id: UUID
    name: str


class SearchFilterOptions(ApiModel):
    spaces: list[FilterOption]
    owners: list[FilterOption]
    tags: list[str]
