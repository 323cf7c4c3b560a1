from ranzen.drives.service import get_personal_drive
from ranzen.drives.usage import StorageUsage, compute_storage_usage
from ranzen.web import create_blueprint, get_actor, get_context

blueprint = create_blueprint("drives", __name__)


@blueprint.get("/me/storage", responses={200: StorageUsage})
def get_storage_usage() -> StorageUsage:
    """Break the personal drive's usage down into files, earlier versions and trash."""
    context = get_context()
    return compute_storage_usage(context, get_personal_drive(context, get_actor().user_id))
