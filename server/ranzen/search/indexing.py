"""Keeps the text of each file's current version in the index."""

from collections import Counter
from collections.abc import Iterator
from itertools import chain
from uuid import UUID

import structlog
from sqlalchemy import Select, Text, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import ARRAY, insert

from ranzen.context import ServiceContext
from ranzen.nodes.file_types import add_document_extension
from ranzen.nodes.models import DocumentType, Node
from ranzen.objects.service import download_temporary_file
from ranzen.search.extraction import extract_text, is_plain_text, supports_extraction
from ranzen.search.folding import list_index_words
from ranzen.search.models import IndexRequest, SearchChunk
from ranzen.search.vocabulary import extend_vocabulary
from ranzen.subprocess_limits import run_with_limits
from ranzen.versions.models import Version

logger = structlog.get_logger()

EXTRACTION_TIMEOUT_SECONDS = 60
EXTRACTION_MEMORY_LIMIT_BYTES = 1_000_000_000
CHUNK_LENGTH = 6000
# A chunk repeats the end of its predecessor, so that no phrase is split between two chunks.
CHUNK_OVERLAP_LENGTH = 200


def update_version_index(context: ServiceContext, version_id: UUID) -> None:
    """Index a current version. A file that cannot be read gets no chunks."""
    if row := context.session.execute(_select_current_version(version_id)).one_or_none():
        version, node_name, document_type = row
        # Hold no database connection during the download and the extraction.
        context.commit()
        file_name = add_document_extension(node_name, document_type)
        text = _read_version_text(context, version, file_name)
        _replace_chunks(context, version, text)
    context.session.execute(delete(IndexRequest).where(IndexRequest.version_id == version_id))


def split_chunks(text: str) -> Iterator[str]:
    """Split `text` at spaces into overlapping chunks of at most `CHUNK_LENGTH` characters."""
    start = 0
    while len(text) - start > CHUNK_LENGTH:
        end = _find_boundary(text, start + CHUNK_LENGTH)
        yield text[start:end].strip()
        start = _find_boundary(text, end - CHUNK_OVERLAP_LENGTH)
    if text:
        yield text[start:].strip()


def _select_current_version(version_id: UUID) -> Select[Version, str, DocumentType | None]:
    return (
        select(Version, Node.name, Node.document_type)
        .join(Node, Node.current_version_id == Version.id)
        .where(Version.id == version_id)
    )


def _find_boundary(text: str, index: int) -> int:
    """Return the index of a space shortly before `index`, or `index` if there is none."""
    space_index = text.rfind(" ", index - CHUNK_OVERLAP_LENGTH, index + 1)
    return space_index if space_index >= 0 else index


def _read_version_text(context: ServiceContext, version: Version, file_name: str) -> str:
    if version.is_encrypted or not supports_extraction(file_name):
        return ""
    with download_temporary_file(context, version.object_key) as file_path:
        # Decoding a bounded prefix involves no parser, so it needs no subprocess.
        if is_plain_text(file_name):
            return extract_text(file_path, file_name)
        try:
            return run_with_limits(
                extract_text,
                file_path,
                file_name,
                timeout_seconds=EXTRACTION_TIMEOUT_SECONDS,
                memory_limit_bytes=EXTRACTION_MEMORY_LIMIT_BYTES,
            )
        except Exception as error:
            # Each parser has its own error types, and their messages can quote the content.
            logger.warning(
                "text_extraction_failed", version_id=version.id, error_type=type(error).__name__
            )
            return ""


def _replace_chunks(context: ServiceContext, version: Version, text: str) -> None:
    chunk_texts = list(split_chunks(text))
    word_lists = [list(list_index_words(chunk_text)) for chunk_text in chunk_texts]
    # The lock serializes duplicate jobs. The version may have been replaced or deleted by now.
    statement = _select_current_version(version.id).with_for_update(of=Version, key_share=True)
    if context.session.scalar(statement) is None:
        return
    replaced_version_ids = select(Version.id).where(
        Version.node_id == version.node_id, Version.number <= version.number
    )
    context.session.execute(
        delete(SearchChunk).where(SearchChunk.version_id.in_(replaced_version_ids))
    )
    if not chunk_texts:
        return
    words = func.array_to_tsvector(bindparam("word_list", type_=ARRAY(Text)))
    rows = [
        {"number": number, "text": chunk_text, "word_list": word_lists[number]}
        for number, chunk_text in enumerate(chunk_texts)
    ]
    context.session.execute(insert(SearchChunk).values(version_id=version.id, words=words), rows)
    extend_vocabulary(context, Counter(chain.from_iterable(word_lists)))
