"""The table of rights: which actions each access level allows."""

from enum import IntEnum, StrEnum
from functools import cache, cached_property

from pydantic import ConfigDict

from ranzen.schemas import ApiModel, JsonObject


class AccessLevel(IntEnum):
    NONE = 0
    VIEW = 1
    COMMENT = 2
    EDIT = 3
    OWN = 4
    MANAGE = 5


class Capability(StrEnum):
    """An action on a node. The value is the name of its field in Capabilities."""

    VIEW = "can_view"
    COMMENT = "can_comment"
    EDIT = "can_edit"
    ADD_CHILDREN = "can_add_children"
    RENAME = "can_rename"
    MOVE = "can_move"
    TRASH = "can_trash"
    SHARE = "can_share"
    MODERATE_COMMENTS = "can_moderate_comments"
    MOVE_TO_OTHER_DRIVE = "can_move_to_other_drive"
    DELETE_PERMANENTLY = "can_delete_permanently"


class Capabilities(ApiModel):
    """The actions that the current user may take on a node."""

    model_config = ConfigDict(frozen=True)

    can_view: bool
    can_comment: bool
    can_edit: bool
    can_add_children: bool
    can_rename: bool
    can_move: bool
    can_trash: bool
    can_share: bool
    can_moderate_comments: bool
    can_move_to_other_drive: bool
    can_delete_permanently: bool

    def allows(self, capability: Capability) -> bool:
        return bool(getattr(self, capability))

    @cached_property
    def json_object(self) -> JsonObject:
        return self.model_dump()


@cache
def build_capabilities(
    level: AccessLevel,
    parent_level: AccessLevel,
    *,
    is_folder: bool,
    is_in_submission: bool = False,
    is_handed_in: bool = False,
) -> Capabilities:
    """`parent_level` is the level on the parent folder, and NONE for a root.

    Renaming, moving and trashing change the parent folder. This keeps a recipient from applying
    them to the shared node itself.
    """
    can_rename = parent_level >= AccessLevel.EDIT
    can_remove = can_rename and not is_handed_in
    manages_parent = parent_level is AccessLevel.MANAGE
    owns_file = level >= AccessLevel.OWN and not is_folder
    return Capabilities(
        can_view=level >= AccessLevel.VIEW,
        can_comment=level >= AccessLevel.COMMENT,
        can_edit=level >= AccessLevel.EDIT,
        can_add_children=level >= AccessLevel.EDIT and is_folder,
        can_rename=can_rename,
        can_move=can_remove,
        can_trash=can_remove,
        can_share=(manages_parent or owns_file) and not is_in_submission,
        can_moderate_comments=level >= AccessLevel.OWN,
        can_move_to_other_drive=manages_parent and not is_in_submission,
        can_delete_permanently=manages_parent and not is_handed_in,
    )
