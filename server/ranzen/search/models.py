from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from ranzen.database import Base, CreatedAt
from ranzen.nodes.models import Node

Index(
    "ix_nodes_search_labels",
    Node.search_labels,
    postgresql_using="gin",
    postgresql_ops={"search_labels": "gin_trgm_ops"},
    # In kB. Each search reads the whole pending list, and one write must wait for its merge.
    postgresql_with={"gin_pending_list_limit": 256},
)


class SearchChunk(Base):
    """A passage of a version's text. Queries join it through `Node.current_version_id`."""

    __tablename__ = "search_chunks"
    __table_args__ = (Index(None, "words", postgresql_using="gin"),)

    version_id: Mapped[UUID] = mapped_column(
        ForeignKey("versions.id", ondelete="CASCADE"), primary_key=True
    )
    number: Mapped[int] = mapped_column(primary_key=True)
    # The folded, unstemmed words of `text`.
    words: Mapped[str] = mapped_column(TSVECTOR)
    text: Mapped[str]


class SearchWord(Base):
    """A word of any chunk. A query term expands to its inflections and compounds from here."""

    __tablename__ = "search_words"
    __table_args__ = (
        Index(None, "word", postgresql_using="gin", postgresql_ops={"word": "gin_trgm_ops"}),
    )

    word: Mapped[str] = mapped_column(primary_key=True)
    stem: Mapped[str] = mapped_column(
        Computed("coalesce((ts_lexize('german_stem', word))[1], word)", persisted=True), index=True
    )
    # How many chunks have contained the word. It only selects the faster of two query plans.
    chunk_count: Mapped[int]


class IndexRequest(Base):
    """A version that is still to be indexed. The row outlasts a job that is lost with Redis."""

    __tablename__ = "search_index_requests"

    version_id: Mapped[UUID] = mapped_column(
        ForeignKey("versions.id", ondelete="CASCADE"), primary_key=True
    )
    enqueued_at: Mapped[CreatedAt]
