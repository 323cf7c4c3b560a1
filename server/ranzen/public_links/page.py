"""The web page of a public link. It needs no app, no account and no other host."""

from http import HTTPStatus
from typing import Any
from uuid import UUID

from flask import Blueprint, Response, request

from ranzen.editing.pages import render_public_page
from ranzen.errors import ApiError
from ranzen.nodes.models import Node
from ranzen.pagination import PageQuery
from ranzen.previews.tasks import request_sanitized_copy
from ranzen.previews.text import read_text_preview
from ranzen.public_links import access, content
from ranzen.public_links.errors import InvalidPasswordError
from ranzen.public_links.rendering import build_page_url, get_visitor_appearance, render_page
from ranzen.public_links.responses import build_link_download, build_media_response
from ranzen.public_links.schemas import PublicPreviewType
from ranzen.sharing.links import LINK_PAGE_PREFIX
from ranzen.sharing.models import Share, SharePermission
from ranzen.versions.history import require_current_version
from ranzen.web import allow_anonymous, get_context

ACCESS_COOKIE = "link_access"
STATES_BY_ERROR_CODE = {
    "password_required": "password",
    "invalid_password": "password",
    "link_locked": "locked",
    "link_unavailable": "unavailable",
    "not_found": "missing",
    "permission_denied": "missing",
}

blueprint = Blueprint(
    "link_page", __name__, url_prefix=f"{LINK_PAGE_PREFIX}/<token>", template_folder="templates"
)


@blueprint.get("")
@blueprint.get("/<uuid:node_id>")
@allow_anonymous
def show_node(token: str, node_id: UUID | None = None) -> Response:
    context = get_context()
    link, node = _authorize_node(token, node_id)
    return render_page(
        "node",
        ancestors=content.list_ancestors(context, link, node),
        expiry_date=content.get_expiry_date(link),
        **_describe_node(link, node),
    )


@blueprint.post("")
@blueprint.post("/<uuid:node_id>")
@allow_anonymous
def submit_password(token: str, node_id: UUID | None = None) -> Response:
    response = Response(status=HTTPStatus.SEE_OTHER)
    response.location = build_page_url("show_node", node_id)
    try:
        link = access.unlock_link(get_context(), token, request.form.get("password", ""))
    except InvalidPasswordError as error:
        if error.details["remaining_attempts"]:
            raise
        # The page now shows the lock.
        return response
    response.set_cookie(
        ACCESS_COOKIE,
        access.issue_access_token(get_context(), link),
        path=build_page_url("show_node"),
        secure=request.is_secure,
        httponly=True,
        samesite="Lax",
    )
    return response


@blueprint.get("/<uuid:node_id>/preview")
@allow_anonymous
def show_preview(token: str, node_id: UUID) -> Response:
    """The preview alone, for the page's frame and for the app's WebView."""
    link, node = _authorize_node(token, node_id)
    access_token = access.issue_access_token(get_context(), link)
    if node.document_type is not None:
        return render_public_page(get_context(), node, access_token, get_visitor_appearance())
    # A WebView sends its header only for the page, so the media address carries the token.
    return render_page("embedded", access_token=access_token, **_describe_node(link, node))


@blueprint.get("/<uuid:node_id>/media")
@allow_anonymous
def send_media(token: str, node_id: UUID) -> Response:
    return build_media_response(get_context(), *_authorize_node(token, node_id))


@blueprint.get("/<uuid:node_id>/download")
@allow_anonymous
def download_node(token: str, node_id: UUID) -> Response:
    return build_link_download(get_context(), *_authorize_node(token, node_id))


@blueprint.errorhandler(ApiError)
def show_refusal(error: ApiError) -> Response:
    state = STATES_BY_ERROR_CODE.get(error.code, "error")
    return render_page(
        "message",
        # The prompt is the link's normal first page.
        HTTPStatus.OK if error.code == "password_required" else error.status,
        state=state,
        **error.details,
    )


def _authorize_node(token: str, node_id: UUID | None) -> tuple[Share, Node]:
    context = get_context()
    link = access.authorize_link(context, token, _get_access_token())
    return link, access.require_link_node(context, link, node_id or link.node_id)


def _get_access_token() -> str | None:
    bearer_token = request.authorization.token if request.authorization else None
    return bearer_token or request.args.get("accessToken") or request.cookies.get(ACCESS_COOKIE)


def _describe_node(link: Share, node: Node) -> dict[str, Any]:
    context, preview_type = get_context(), content.get_preview_type(node)
    variables: dict[str, Any] = {
        "node": node,
        "preview_type": preview_type,
        "can_download": link.permission is SharePermission.DOWNLOAD,
    }
    if preview_type is PublicPreviewType.TEXT:
        version = require_current_version(context, node)
        variables["text_preview"] = read_text_preview(context, version)
    elif content.needs_sanitized_copy(link, node):
        size_bytes = request_sanitized_copy(context, require_current_version(context, node))
        if not size_bytes:
            variables["copy_state"] = "pending" if size_bytes is None else "withheld"
    elif not node.is_file:
        query = PageQuery.model_construct(cursor=request.args.get("cursor"))
        variables["children"], variables["next_cursor"] = content.list_children(
            context, node, query
        )
    return variables
