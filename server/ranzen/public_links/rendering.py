"""Renders the link page's templates in the visitor's language."""

from functools import partial
from typing import Any
from uuid import UUID

from flask import Response, render_template, request, url_for

from ranzen.accounts.models import Language
from ranzen.editing.schemas import Appearance
from ranzen.nodes.models import Node
from ranzen.public_links.content import get_preview_type
from ranzen.public_links.texts import TEXTS, format_byte_count, format_date
from ranzen.web import get_runtime
from ranzen.web_assets import get_page_assets

CONTENT_SECURITY_POLICY = (
    # The PDF renderer decodes scanned pages with WebAssembly.
    "default-src 'none'; script-src 'self' 'wasm-unsafe-eval'; style-src 'self';"
    " font-src 'self' data:; img-src 'self' data: blob:; media-src 'self';"
    " connect-src 'self' data:; frame-src 'self'; form-action 'self'; base-uri 'none';"
    " frame-ancestors 'self'"
)


def get_visitor_language() -> Language:
    """The app passes `language`. A browser sends Accept-Language."""
    accepted = request.accept_languages.best_match(list(Language), Language.GERMAN)
    return request.args.get("language", Language(accepted), type=Language)


def get_visitor_appearance() -> Appearance:
    """The app passes `theme`. A browser follows the device."""
    theme = request.args.get("theme")
    return Appearance.model_validate(
        {"language": get_visitor_language(), "theme": theme if theme in ("light", "dark") else None}
    )


def build_page_url(view_name: str, node_id: UUID | None = None, **query: Any) -> str:
    """Build the address of one of the page's views, for the link of the current request."""
    token = (request.view_args or {})["token"]
    return url_for(f".{view_name}", token=token, node_id=node_id, **query)


def render_page(template_name: str, status: int = 200, **variables: Any) -> Response:
    language = get_visitor_language()
    html = render_template(
        f"public_links/{template_name}.html",
        language=language,
        texts=TEXTS[language],
        assets=get_page_assets("publicLink"),
        settings=get_runtime().settings,
        build_url=build_page_url,
        get_icon_name=_get_icon_name,
        format_byte_count=partial(format_byte_count, language=language),
        format_date=partial(format_date, language=language),
        **variables,
    )
    return Response(html, status, {"Content-Security-Policy": CONTENT_SECURITY_POLICY})


def _get_icon_name(node: Node) -> str:
    if not node.is_file:
        return "folder"
    return node.document_type or get_preview_type(node) or "other"
