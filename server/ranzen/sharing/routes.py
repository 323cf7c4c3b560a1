from http import HTTPStatus

from ranzen.nodes.access import require_node
from ranzen.pagination import Page, PageQuery
from ranzen.permissions import Capability
from ranzen.schemas import IdPath
from ranzen.sharing import grantee_search, links, listing, service, shared_nodes
from ranzen.sharing.schemas import (
    Grantee,
    GranteeQuery,
    LinkPolicy,
    Share,
    ShareCreation,
    SharedNode,
    SharedNodeQuery,
    ShareUpdate,
)
from ranzen.web import create_blueprint, get_actor, get_context

blueprint = create_blueprint("sharing", __name__)


@blueprint.get("/grantees", responses={200: Page[Grantee]})
def search_grantees(query: GranteeQuery) -> Page[Grantee]:
    """Find the people, groups and spaces that the user can share with."""
    return grantee_search.search_grantees(get_context(), get_actor(), query)


@blueprint.get("/shared-nodes", responses={200: Page[SharedNode]})
def list_shared_nodes(query: SharedNodeQuery) -> Page[SharedNode]:
    """List what the user has received or has shared, newest first."""
    return shared_nodes.list_shared_nodes(get_context(), get_actor(), query)


@blueprint.get("/nodes/<uuid:id>/link-policy", responses={200: LinkPolicy})
def get_link_policy(path: IdPath) -> LinkPolicy:
    context, actor = get_context(), get_actor()
    node = require_node(context, actor, path.id, Capability.SHARE)
    return links.get_link_policy(context, actor, node)


@blueprint.get("/nodes/<uuid:id>/shares", responses={200: Page[Share]})
def list_shares(path: IdPath, query: PageQuery) -> Page[Share]:
    """List the node's own shares that are neither revoked nor expired."""
    return listing.list_shares(get_context(), get_actor(), path.id, query)


@blueprint.post("/nodes/<uuid:id>/shares", responses={201: Share})
def create_share(path: IdPath, body: ShareCreation) -> tuple[Share, int]:
    """Add a link, or a share that replaces the grantee's earlier one."""
    context, actor = get_context(), get_actor()
    share = service.create_share(context, actor, path.id, body)
    return listing.describe_new_share(context, actor, share), HTTPStatus.CREATED


@blueprint.patch("/shares/<uuid:id>", responses={200: Share})
def update_share(path: IdPath, body: ShareUpdate) -> Share:
    """Change the given fields."""
    context, actor = get_context(), get_actor()
    share = service.update_share(context, actor, path.id, body)
    return listing.describe_share(context, actor, share)


@blueprint.post("/shares/<uuid:id>/renew", responses={200: Share})
def renew_share(path: IdPath) -> Share:
    """Extend a share with a class to its current members."""
    context, actor = get_context(), get_actor()
    return listing.describe_share(context, actor, service.renew_share(context, actor, path.id))


@blueprint.delete("/shares/<uuid:id>", responses={204: None})
def revoke_share(path: IdPath) -> None:
    service.revoke_share(get_context(), get_actor(), path.id)
