"""What the holder of an editor token may do right now."""

from dataclasses import dataclass
from uuid import UUID

from ranzen.accounts.actor import Actor
from ranzen.auth.sessions import authenticate_session
from ranzen.context import ServiceContext
from ranzen.editing.generations import is_replacement_pending, require_generation
from ranzen.editing.models import EditorMode, EditSession, Generation, ImportState
from ranzen.editing.schemas import Access, Participant
from ranzen.editing.tokens import EditorClaims, decode_token
from ranzen.errors import NotFoundError, PermissionDeniedError, UnauthenticatedError
from ranzen.nodes.access import load_node, require_node
from ranzen.nodes.models import Node
from ranzen.permissions import Capabilities, Capability, compute_capabilities
from ranzen.public_links.access import authorize_node


@dataclass(frozen=True)
class SessionRights:
    edit_session: EditSession
    generation: Generation
    node: Node
    actor: Actor
    capabilities: Capabilities

    @property
    def accepts_updates(self) -> bool:
        """Also true during and after a replacement, because edits can already be on their way."""
        is_live = self.edit_session.mode is EditorMode.LIVE
        return is_live and self.capabilities.can_edit and not self.edit_session.is_drive_full

    @property
    def participant(self) -> Participant:
        return Participant(id=self.actor.user_id, name=self.actor.display_name)


def require_session_rights(context: ServiceContext, edit_session_id: UUID) -> SessionRights:
    """Refuse if the user's session has ended, or if they can no longer view the document."""
    edit_session = context.session.get(EditSession, edit_session_id)
    if edit_session is None:
        raise UnauthenticatedError(f"edit_session_id={edit_session_id} has ended")
    actor = authenticate_session(context, edit_session.auth_session_id)
    generation = require_generation(context, edit_session.generation_id)
    node = load_node(context, generation.node_id)
    if node is not None and node.deleted_at is None:
        capabilities = compute_capabilities(context, actor, [node])[node.id]
        if capabilities.can_view:
            return SessionRights(edit_session, generation, node, actor, capabilities)
    raise NotFoundError(f"node_id={generation.node_id} is unavailable to user_id={actor.user_id}")


def authenticate_editor(context: ServiceContext, token: str) -> SessionRights:
    claims = decode_token(context, token)
    if not isinstance(claims, EditorClaims):
        raise UnauthenticatedError("token belongs to a public link")
    return require_session_rights(context, claims.edit_session_id)


def authenticate_writer(context: ServiceContext, token: str) -> SessionRights:
    rights = authenticate_editor(context, token)
    if not rights.accepts_updates:
        raise PermissionDeniedError(f"edit_session_id={rights.edit_session.id} is read-only")
    return rights


def require_readable_generation(context: ServiceContext, token: str) -> Generation:
    """Accept the token of an edit session or of a public link's rendering."""
    claims = decode_token(context, token)
    if isinstance(claims, EditorClaims):
        return require_session_rights(context, claims.edit_session_id).generation
    generation = require_generation(context, claims.generation_id)
    authorize_node(context, claims.link_access_token, generation.node_id)
    return generation


def require_editable_generation(
    context: ServiceContext, actor: Actor, node_id: UUID, generation_id: UUID
) -> tuple[Node, Generation]:
    """Authorize a write that the app sends on behalf of an editor page."""
    node = require_node(context, actor, node_id, Capability.EDIT)
    generation = require_generation(context, generation_id)
    is_imported = generation.import_state is ImportState.READY
    if generation.node_id != node.id or generation.is_public or not is_imported:
        raise NotFoundError(f"generation_id={generation_id} does not exist")
    return node, generation


def compute_access(context: ServiceContext, rights: SessionRights) -> Access:
    if rights.edit_session.mode is not EditorMode.LIVE:
        return Access.VIEW
    if rights.generation.is_closed:
        return Access.REPLACED
    if not rights.capabilities.can_edit:
        return Access.VIEW
    if rights.edit_session.is_drive_full:
        return Access.STORAGE_FULL
    if is_replacement_pending(context, rights.generation):
        return Access.REPLACEMENT_PENDING
    return Access.EDIT
