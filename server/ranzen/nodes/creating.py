"""New folders and new office documents."""

from ranzen.accounts.actor import Actor
from ranzen.context import ServiceContext
from ranzen.errors import ValidationFailedError
from ranzen.nodes import schemas
from ranzen.nodes.access import load_node, require_locked_node, require_node
from ranzen.nodes.file_types import add_document_extension
from ranzen.nodes.models import Node
from ranzen.nodes.names import OnConflict
from ranzen.nodes.tree import insert_node, require_name
from ranzen.ooxml.formats import OFFICE_FORMATS
from ranzen.permissions import Capability
from ranzen.scanning.firewall import enforce_firewall
from ranzen.versions.models import VersionSource
from ranzen.versions.storing import store_version


def create_node(context: ServiceContext, actor: Actor, creation: schemas.NodeCreation) -> Node:
    parent_id = creation.parent_id or actor.root_node_id
    parent = require_locked_node(context, actor, parent_id, Capability.ADD_CHILDREN)
    if creation.id and (existing_node := load_node(context, creation.id)):
        return require_replayed_node(context, actor, existing_node)

    name, document_type = creation.name, creation.document_type
    if document_type:
        name = add_document_extension(name, document_type)
        enforce_firewall(context, actor.user_id, parent.drive_id, [name])
    node = insert_node(
        context, parent, name, actor.user_id, is_file=bool(document_type), node_id=creation.id
    )
    if creation.on_conflict is OnConflict.FAIL:
        require_name(node, name)
    if document_type:
        content = OFFICE_FORMATS[document_type.value].create_package(actor.language.value)
        store_version(context, node, content, actor.user_id, VersionSource.NEW_DOCUMENT)
    return node


def require_replayed_node(context: ServiceContext, actor: Actor, node: Node) -> Node:
    """A client that lost the response repeats the creation with the same id, and gets its node."""
    require_node(context, actor, node.id, Capability.VIEW)
    if node.uploader_id != actor.user_id:
        raise ValidationFailedError(f"id={node.id} belongs to another node")
    return node
