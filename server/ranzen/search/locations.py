"""Where a search result is, in the names that the user may see."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import select

from ranzen.accounts.actor import Actor
from ranzen.context import ServiceContext
from ranzen.database import build_id_filter
from ranzen.drives.models import Drive
from ranzen.nodes.models import Node
from ranzen.pagination import AnyRow
from ranzen.permissions import build_visibility_filter
from ranzen.search.schemas import LocationScope, SearchLocation
from ranzen.spaces.models import Space


def load_locations(
    context: ServiceContext, actor: Actor, ancestor_ids_by_node_id: Mapping[UUID, Sequence[UUID]]
) -> dict[UUID, SearchLocation]:
    ancestor_ids = {id_ for ids in ancestor_ids_by_node_id.values() for id_ in ids}
    rows = context.session.execute(
        select(
            Node.id, Node.name, Node.parent_id, Drive.root_node_id, Space.name.label("space_name")
        )
        .join(Drive, Drive.id == Node.drive_id)
        .outerjoin(Space, Space.id == Drive.space_id)
        .where(build_id_filter(Node.id, ancestor_ids), build_visibility_filter(actor))
    )
    visible_folders = {row.id: row for row in rows}
    return {
        node_id: _build_location([visible_folders[id_] for id_ in ids if id_ in visible_folders])
        for node_id, ids in ancestor_ids_by_node_id.items()
    }


def _build_location(folders: Sequence[AnyRow]) -> SearchLocation:
    names = [folder.name for folder in folders if folder.id != folder.root_node_id]
    if not folders or folders[0].parent_id is not None:
        return SearchLocation(scope=LocationScope.SHARED, names=names)
    if folders[0].space_name is None:
        return SearchLocation(scope=LocationScope.PERSONAL, names=names)
    return SearchLocation(scope=LocationScope.SPACE, names=[folders[0].space_name, *names])
