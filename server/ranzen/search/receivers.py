from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from ranzen.context import ServiceContext
from ranzen.nodes.file_types import add_document_extension
from ranzen.nodes.models import Node
from ranzen.search.extraction import supports_extraction
from ranzen.search.models import IndexRequest, SearchChunk
from ranzen.search.tasks import index_version
from ranzen.signals import node_changed


@node_changed.connect
def request_indexing(context: ServiceContext, node: Node) -> None:
    """Index a new current version, or a file that was renamed to a supported extension."""
    version_id = node.current_version_id
    file_name = add_document_extension(node.name, node.document_type)
    if version_id is None or not supports_extraction(file_name):
        return
    if context.session.scalar(select(exists().where(SearchChunk.version_id == version_id))):
        return
    context.session.execute(
        insert(IndexRequest).values(version_id=version_id).on_conflict_do_nothing()
    )
    index_version.enqueue(context, version_id)
