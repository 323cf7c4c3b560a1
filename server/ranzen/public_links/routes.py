"""The JSON interface of public links, which the app uses. `page.py` serves browsers."""

from flask import Response, request
from pydantic import ValidationError

from ranzen.pagination import Page, PageQuery
from ranzen.public_links import access, content
from ranzen.public_links.responses import build_link_download
from ranzen.public_links.schemas import LinkNodePath, LinkPassword, LinkPath, OpenedLink, PublicNode
from ranzen.sharing.models import Share
from ranzen.web import BINARY_BODY, allow_anonymous, create_blueprint, get_context
from ranzen.web.error_handlers import raise_validation_error

# The body is optional, and flask-openapi validates only required ones.
PASSWORD_BODY = {"content": {"application/json": {"schema": LinkPassword.model_json_schema()}}}

blueprint = create_blueprint("publicLinks", __name__)


@blueprint.get("/public/<token>", responses={200: OpenedLink})
@allow_anonymous
def open_link(path: LinkPath) -> OpenedLink:
    """Open a link. A client that can send a body with GET may pass `{password}` here too."""
    return _open_link(path.token)


@blueprint.post("/public/<token>", request_body=PASSWORD_BODY, responses={200: OpenedLink})
@allow_anonymous
def unlock_link(path: LinkPath) -> OpenedLink:
    """Open a link with its password. Five wrong passwords lock the link for ten minutes."""
    return _open_link(path.token)


@blueprint.get("/public/<token>/nodes/<uuid:id>/children", responses={200: Page[PublicNode]})
@allow_anonymous
def list_link_children(path: LinkNodePath, query: PageQuery) -> Page[PublicNode]:
    context = get_context()
    folder = access.require_link_node(context, _authorize_link(path.token), path.id)
    children, next_cursor = content.list_children(context, folder, query)
    return Page(items=list(map(content.describe_public_node, children)), next_cursor=next_cursor)


@blueprint.get("/public/<token>/nodes/<uuid:id>/content", responses={200: BINARY_BODY})
@allow_anonymous
def download_link_content(path: LinkNodePath) -> Response:
    """Download a file, or a folder as a zip file."""
    context, link = get_context(), _authorize_link(path.token)
    return build_link_download(context, link, access.require_link_node(context, link, path.id))


def _authorize_link(token: str) -> Share:
    access_token = request.authorization.token if request.authorization else None
    return access.authorize_link(get_context(), token, access_token)


def _read_password() -> str | None:
    try:
        return LinkPassword.model_validate_json(request.get_data() or b"{}").password
    except ValidationError as error:
        raise_validation_error(error)


def _open_link(token: str) -> OpenedLink:
    context, password = get_context(), _read_password()
    link = access.unlock_link(context, token, password) if password else _authorize_link(token)
    return OpenedLink(
        node=content.describe_public_node(access.require_link_node(context, link, link.node_id)),
        permission=link.permission,
        expiry_date=content.get_expiry_date(link),
        access_token=access.issue_access_token(context, link),
    )
