from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from ranzen.context import ServiceContext
from ranzen.database import build_id_filter
from ranzen.nodes.file_types import add_document_extension
from ranzen.nodes.models import Node
from ranzen.search.extraction import supports_extraction
from ranzen.search.models import IndexRequest, SearchChunk
from ranzen.search.tasks import index_version
from ranzen.signals import nodes_changed


@nodes_changed.connect
def request_indexing(context: ServiceContext, nodes: Sequence[Node]) -> None:
    """Index new current versions, and files that were renamed to a supported extension."""
    version_ids = {
        node.current_version_id
        for node in nodes
        if node.current_version_id is not None
        and supports_extraction(add_document_extension(node.name, node.document_type))
    }
    if not version_ids:
        return
    is_indexed = build_id_filter(SearchChunk.version_id, version_ids)
    version_ids -= set(context.session.scalars(select(SearchChunk.version_id).where(is_indexed)))
    if not version_ids:
        return
    requests = [{"version_id": version_id} for version_id in version_ids]
    context.session.execute(insert(IndexRequest).on_conflict_do_nothing(), requests)
    for version_id in version_ids:
        index_version.enqueue(context, version_id)
