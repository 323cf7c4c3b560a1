"""Renders the HTML page of an editor."""

from flask import Response, render_template

from ranzen.accounts.models import Language
from ranzen.context import ServiceContext
from ranzen.editing.models import EditorMode
from ranzen.editing.schemas import Appearance, PageConfig
from ranzen.editing.sessions import describe_public_page
from ranzen.nodes.models import Node
from ranzen.web_assets import get_page_assets

CONTENT_SECURITY_POLICY = {
    "default-src": "'none'",
    "script-src": "'self' 'wasm-unsafe-eval'",
    "worker-src": "'self'",
    # A document's formatting is rendered as style attributes.
    "style-src": "'self' 'unsafe-inline'",
    "img-src": "'self' data: blob:",
    "media-src": "'self' blob:",
    "font-src": "'self' data:",
    "base-uri": "'none'",
    "form-action": "'none'",
}


def render_editor_page(
    context: ServiceContext, config: PageConfig, appearance: Appearance
) -> Response:
    html = render_template(
        "editor.html",
        config=config,
        assets=get_page_assets(config.document_type),
        language=appearance.language or Language.GERMAN,
        theme=appearance.theme,
    )
    response = Response(html, mimetype="text/html")
    # Older versions of WebKit do not count WebSockets as 'self'.
    socket_origin = "ws" + context.settings.public_url.removeprefix("http")
    policy = response.content_security_policy
    policy.update(CONTENT_SECURITY_POLICY)
    policy.connect_src = f"'self' {socket_origin}"
    policy.frame_ancestors = "'self'" if config.mode is EditorMode.PUBLIC else "'none'"
    return response


def render_public_page(
    context: ServiceContext, node: Node, link_access_token: str, appearance: Appearance
) -> Response:
    config = describe_public_page(context, node, link_access_token)
    return render_editor_page(context, config, appearance)
