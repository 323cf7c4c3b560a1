"""Starts edit sessions, and describes the page that each one loads."""

from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID, uuid4

from sqlalchemy import update

from ranzen.accounts.actor import Actor
from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.editing import schemas
from ranzen.editing.access import compute_access, require_session_rights
from ranzen.editing.generations import EDITED_RETENTION, VIEWED_RETENTION, open_generation
from ranzen.editing.importing import request_import
from ranzen.editing.models import EditorMode, EditSession
from ranzen.editing.tokens import EditorClaims, VisitorClaims, encode_token
from ranzen.errors import NotFoundError
from ranzen.nodes.access import get_node_drive, require_node
from ranzen.nodes.models import Node
from ranzen.permissions import Capability

URL_LIFETIME = timedelta(seconds=60)


def create_edit_session(
    context: ServiceContext, actor: Actor, node_id: UUID, options: schemas.EditSessionOptions
) -> schemas.EditSession:
    node = require_node(context, actor, node_id, Capability.VIEW)
    retention = EDITED_RETENTION if options.mode is EditorMode.LIVE else VIEWED_RETENTION
    generation = open_generation(context, node, retention)
    # The import runs while the app loads the page.
    request_import(context, generation)

    drive = get_node_drive(context, node)
    edit_session = EditSession(
        id=uuid4(),
        generation_id=generation.id,
        auth_session_id=actor.session_id,
        mode=options.mode,
        is_drive_full=drive.used_bytes >= drive.quota_bytes,
        created_at=get_current_time(),
    )
    context.session.add(edit_session)
    appearance = schemas.Appearance(
        language=options.language or actor.language, theme=options.theme
    )
    query = urlencode(appearance.model_dump(mode="json", exclude_none=True))
    return schemas.EditSession(
        url=f"{context.settings.public_url}/editor/pages/{edit_session.id}?{query}",
        expires_at=edit_session.created_at + URL_LIFETIME,
    )


def redeem_page_url(
    context: ServiceContext, actor: Actor, edit_session_id: UUID
) -> schemas.PageConfig:
    redemption = (
        update(EditSession)
        .filter_by(id=edit_session_id, auth_session_id=actor.session_id, is_page_loaded=False)
        .where(EditSession.created_at > get_current_time() - URL_LIFETIME)
        .values(is_page_loaded=True)
    )
    if context.session.scalar(redemption.returning(EditSession.id)) is None:
        raise NotFoundError(f"URL of edit_session_id={edit_session_id} is used or has expired")

    rights = require_session_rights(context, edit_session_id)
    return schemas.PageConfig(
        mode=rights.edit_session.mode,
        document_type=rights.generation.document_type,
        file_name=rights.node.name,
        generation_id=rights.generation.id,
        token=encode_token(context, EditorClaims(edit_session_id=edit_session_id)),
        access=compute_access(context, rights),
        can_comment=rights.capabilities.can_comment,
        user=rights.participant,
    )


def describe_public_page(
    context: ServiceContext, node: Node, link_access_token: str
) -> schemas.PageConfig:
    """Show the current version to a visitor whose link the caller has checked."""
    generation = open_generation(context, node, VIEWED_RETENTION, is_public=True)
    request_import(context, generation)
    claims = VisitorClaims(generation_id=generation.id, link_access_token=link_access_token)
    return schemas.PageConfig(
        mode=EditorMode.PUBLIC,
        document_type=generation.document_type,
        file_name=node.name,
        generation_id=generation.id,
        token=encode_token(context, claims),
    )
