"""Streams a folder of a link as a zip file."""

from collections.abc import Iterator

from flask import Response
from sqlalchemy import select
from zipstream import ZipStream

from ranzen.adapters.object_store import ObjectStore
from ranzen.context import ServiceContext
from ranzen.nodes.models import Node, build_availability_filter, build_subtree_filter
from ranzen.versions.models import Version
from ranzen.web.downloads import CHUNK_SIZE_BYTES, build_content_disposition


def build_folder_response(context: ServiceContext, folder: Node) -> Response:
    rows = context.session.execute(
        select(Node.id, Node.name, Node.ancestor_ids, Version.object_key, Version.size_bytes)
        .outerjoin(Version, Version.id == Node.current_version_id)
        .where(build_subtree_filter(folder.id), build_availability_filter(None))
    ).all()
    # Windows would read a backslash in a name as a path separator.
    names = {row.id: row.name.replace("\\", "_") for row in rows}
    archive = ZipStream(sized=True)
    for row in rows:
        path_ids = [*row.ancestor_ids, row.id][len(folder.ancestor_ids) :]
        path = "/".join(names[node_id] for node_id in path_ids)
        if row.object_key is None:
            archive.mkdir(path)
        else:
            chunks = _read_chunks(context.adapters.object_store, row.object_key)
            archive.add(chunks, path, size=row.size_bytes)

    response = Response(archive, mimetype="application/zip", direct_passthrough=True)
    response.content_length = len(archive)
    response.headers["Content-Disposition"] = build_content_disposition(f"{folder.name}.zip")
    return response


def _read_chunks(object_store: ObjectStore, object_key: str) -> Iterator[bytes]:
    with object_store.open_object(object_key) as stream:
        while chunk := stream.read(CHUNK_SIZE_BYTES):
            yield chunk
