from uuid import UUID

from sqlalchemy import select

from ranzen.context import ServiceContext
from ranzen.nodes.file_types import add_document_extension
from ranzen.nodes.models import Node, build_availability_filter, build_subtree_filter
from ranzen.versions.models import Version
from ranzen.versions.service import save_live_edits
from ranzen.zip_archive import ZipArchive


def build_folder_archive(context: ServiceContext, folder: Node) -> ZipArchive:
    is_included = build_subtree_filter(folder.id) & build_availability_filter(None)
    documents = select(Node).where(is_included, Node.document_type.is_not(None))
    save_live_edits(context, *context.session.scalars(documents))

    rows = context.session.execute(
        select(Node.id, Node.parent_id, Node.name, Node.document_type)
        .add_columns(Version.object_key, Version.size_bytes)
        .outerjoin(Version, Version.id == Node.current_version_id)
        .where(is_included)
        # A folder sorts before its children.
        .order_by(Node.ancestor_ids, Node.name)
    )
    archive = ZipArchive(context.adapters.object_store)
    paths_by_folder_id: dict[UUID | None, list[str]] = {folder.parent_id: []}
    for row in rows:
        name = add_document_extension(row.name, row.document_type)
        names = [*paths_by_folder_id[row.parent_id], name]
        if row.object_key is None:
            paths_by_folder_id[row.id] = archive.add_folder(names)
        else:
            archive.add_object(names, row.object_key, row.size_bytes)
    return archive
