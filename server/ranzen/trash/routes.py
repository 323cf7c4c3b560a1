from ranzen.pagination import Page
from ranzen.schemas import IdPath
from ranzen.trash import entries, schemas
from ranzen.web import create_blueprint, get_actor, get_context

blueprint = create_blueprint("trash", __name__)


@blueprint.get("/trash", responses={200: Page[schemas.TrashEntry]})
def list_trash(query: schemas.TrashQuery) -> Page[schemas.TrashEntry]:
    """List the entries that the user can restore, newest first."""
    return entries.list_trash(get_context(), get_actor(), query)


@blueprint.delete("/trash", responses={204: None})
def empty_trash(query: schemas.TrashScope) -> None:
    """Delete all entries permanently."""
    entries.empty_trash(get_context(), get_actor(), query.space_id)


@blueprint.delete("/trash/<uuid:id>", responses={204: None})
def delete_trash_entry(path: IdPath) -> None:
    """Delete a trashed node permanently."""
    entries.delete_trash_entry(get_context(), get_actor(), path.id)
