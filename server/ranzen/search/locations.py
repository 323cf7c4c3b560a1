"""Where a search result is, in the names that the user may see."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import any_, bindparam, select

from ranzen.context import ServiceContext
from ranzen.database import ID_ARRAY
from ranzen.drives.models import Drive
from ranzen.nodes.models import Node
from ranzen.pagination import AnyRow
from ranzen.permissions.visibility import VisibleScope
from ranzen.search.schemas import LocationScope, SearchLocation
from ranzen.spaces.models import Space

_FOLDER_QUERY = (
    select(Node.id, Node.name, Node.drive_id, Node.ancestor_ids, Drive.root_node_id)
    .add_columns(Space.name.label("space_name"))
    .join(Drive, Drive.id == Node.drive_id)
    .outerjoin(Space, Space.id == Drive.space_id)
    .where(Node.id == any_(bindparam("ids", type_=ID_ARRAY)))
)


def load_locations(
    context: ServiceContext,
    scope: VisibleScope,
    ancestor_ids_by_node_id: Mapping[UUID, Sequence[UUID]],
) -> dict[UUID, SearchLocation]:
    paths = set(map(tuple, ancestor_ids_by_node_id.values()))
    parameters = {"ids": list({id_ for path in paths for id_ in path})}
    visible_folders = {
        folder.id: folder
        for folder in context.session.connection().execute(_FOLDER_QUERY, parameters)
        if scope.contains_node(folder.drive_id, [*folder.ancestor_ids, folder.id])
    }
    locations = {
        path: _build_location([visible_folders[id_] for id_ in path if id_ in visible_folders])
        for path in paths
    }
    return {node_id: locations[tuple(ids)] for node_id, ids in ancestor_ids_by_node_id.items()}


def _build_location(folders: Sequence[AnyRow]) -> SearchLocation:
    names = [folder.name for folder in folders if folder.id != folder.root_node_id]
    if not folders or folders[0].ancestor_ids:
        return SearchLocation(scope=LocationScope.SHARED, names=names)
    if folders[0].space_name is None:
        return SearchLocation(scope=LocationScope.PERSONAL, names=names)
    return SearchLocation(scope=LocationScope.SPACE, names=[folders[0].space_name, *names])
