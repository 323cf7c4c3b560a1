from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, Computed, ForeignKey, Index, Text, or_, text
from sqlalchemy.orm import Mapped, mapped_column

from ranzen.database import Base, ByteCount, CreatedAt, UuidPrimaryKey

FOLDER_MIME = "inode/directory"
MAX_NAME_LENGTH = 255
# German order with numbers by value: "Ä" with "A", "Blatt 2" before "Blatt 10".
NATURAL_COLLATION = "german_natural"


class NodeKind(StrEnum):
    FOLDER = "folder"
    FILE = "file"
    OFFICE_DOC = "officeDoc"


class DocumentType(StrEnum):
    TEXT = "text"
    SPREADSHEET = "spreadsheet"
    PRESENTATION = "presentation"


class Node(Base):
    """A folder or file. A node without a parent is the root of a drive or of a submission."""

    __tablename__ = "nodes"
    __table_args__ = (
        CheckConstraint(
            f"char_length(name) BETWEEN 1 AND {MAX_NAME_LENGTH} AND strpos(name, '/') = 0",
            name="name_is_valid",
        ),
        CheckConstraint(
            "parent_id IS NOT DISTINCT FROM ancestor_ids[cardinality(ancestor_ids)]",
            name="parent_is_last_ancestor",
        ),
        CheckConstraint("id <> ALL (ancestor_ids)", name="has_no_cycle"),
        CheckConstraint(
            "(kind = 'officeDoc') = (document_type IS NOT NULL)", name="office_doc_has_type"
        ),
        Index(
            "uq_nodes_parent_id_name_key",
            "parent_id",
            "name_key",
            unique=True,
            postgresql_where=text("deleted_at IS NULL"),
        ),
        Index("ix_nodes_listing", "parent_id", "is_file", "name", "id"),
        Index(None, "ancestor_ids", postgresql_using="gin"),
        Index(None, "trash_root_id", postgresql_where=text("trash_root_id IS NOT NULL")),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    drive_id: Mapped[UUID] = mapped_column(
        ForeignKey("drives.id", deferrable=True, initially="DEFERRED"), index=True
    )
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("nodes.id"))
    # From the root down to the parent.
    ancestor_ids: Mapped[list[UUID]] = mapped_column(default=list)
    # The drive's user in a personal drive; the creator in a space.
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The creator. Nobody else sees a file until its first version is clean.
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))

    kind: Mapped[NodeKind]
    is_file: Mapped[bool] = mapped_column(Computed("kind <> 'folder'", persisted=True))
    document_type: Mapped[DocumentType | None]
    name: Mapped[str] = mapped_column(Text(collation=NATURAL_COLLATION))
    name_key: Mapped[str] = mapped_column(
        Text(collation="C"), Computed("lower(name)", persisted=True)
    )
    mime: Mapped[str] = mapped_column(default=FOLDER_MIME)
    size_bytes: Mapped[ByteCount] = mapped_column(default=0)
    tags: Mapped[list[str]] = mapped_column(default=list)
    search_name: Mapped[str] = mapped_column(
        Computed("build_search_text(ARRAY[name])", persisted=True), deferred=True
    )
    search_labels: Mapped[str] = mapped_column(
        Computed("build_search_text(ARRAY[name] || tags)", persisted=True), deferred=True
    )
    # The highest-numbered clean version.
    current_version_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("versions.id", use_alter=True, deferrable=True, initially="DEFERRED"), index=True
    )
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[CreatedAt]

    # Set on every node of a trashed subtree, and on a file whose only upload was blocked.
    deleted_at: Mapped[datetime | None]
    deleted_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The node that the user trashed, with which this one is restored.
    trash_root_id: Mapped[UUID | None]

    @property
    def is_root(self) -> bool:
        return self.parent_id is None

    @property
    def is_blocked(self) -> bool:
        return self.deleted_at is not None and self.trash_root_id is None

    @property
    def root_id(self) -> UUID:
        return self.path_ids[0]

    @property
    def path_ids(self) -> list[UUID]:
        """The ids from the root down to this node, which are a child's `ancestor_ids`."""
        return [*self.ancestor_ids, self.id]


def build_availability_filter(
    user_id: UUID | ColumnElement[UUID] | None, node: type[Node] = Node
) -> ColumnElement[bool]:
    """Exclude trashed nodes and other people's unscanned uploads. This checks no rights.

    `user_id` is None for an anonymous visitor. `node` can be an alias of `Node`.
    """
    return node.deleted_at.is_(None) & build_scanned_or_own_filter(user_id, node)


def build_scanned_or_own_filter(
    user_id: UUID | ColumnElement[UUID] | None, node: type[Node] = Node
) -> ColumnElement[bool]:
    conditions = [~node.is_file, node.current_version_id.is_not(None)]
    if user_id is not None:
        conditions.append(node.uploader_id == user_id)
    return or_(*conditions)


def build_subtree_filter(node_id: UUID) -> ColumnElement[bool]:
    """Match the node and all its descendants, trashed ones included."""
    return (Node.id == node_id) | Node.ancestor_ids.contains([node_id])
