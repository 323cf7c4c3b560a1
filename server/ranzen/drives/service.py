from uuid import UUID, uuid4

from sqlalchemy import bindparam, select

from ranzen.context import ServiceContext
from ranzen.drives.models import Drive
from ranzen.live.events import Topic, publish_change
from ranzen.nodes.models import Node, NodeKind

DEFAULT_ROOT_NAME = "root"

# FOR NO KEY UPDATE, in the order of ids so that two moves between the same drives cannot deadlock.
LOCK_DRIVES = (
    select(Drive)
    .order_by(Drive.id)
    .with_for_update(of=Drive, key_share=True)
    .execution_options(populate_existing=True)
)
_LOCK_DRIVE = LOCK_DRIVES.where(Drive.id == bindparam("drive_id"))


def create_drive(
    context: ServiceContext,
    *,
    owner_id: UUID | None = None,
    space_id: UUID | None = None,
    creator_id: UUID,
    quota_bytes: int,
) -> Drive:
    """Add a drive and its root folder for a user or space that is already flushed.

    Nothing is flushed here, so a loop over thousands of users is inserted in batches.
    """
    drive = Drive(
        id=uuid4(),
        owner_id=owner_id,
        space_id=space_id,
        quota_bytes=quota_bytes,
        used_bytes=0,
    )
    drive.root_node_id = create_root_node(context, drive.id, creator_id).id
    context.session.add(drive)
    return drive


def create_root_node(
    context: ServiceContext, drive_id: UUID, owner_id: UUID, name: str = DEFAULT_ROOT_NAME
) -> Node:
    """Add a folder that is charged to the drive and inherits no rights from any other node."""
    root = Node(
        id=uuid4(),
        drive_id=drive_id,
        ancestor_ids=[],
        owner_id=owner_id,
        uploader_id=owner_id,
        kind=NodeKind.FOLDER,
        name=name,
    )
    context.session.add(root)
    return root


def get_personal_drive(context: ServiceContext, user_id: UUID) -> Drive:
    return context.session.scalars(select(Drive).where(Drive.owner_id == user_id)).one()


def get_space_drive(context: ServiceContext, space_id: UUID) -> Drive:
    return context.session.scalars(select(Drive).where(Drive.space_id == space_id)).one()


def lock_drive(context: ServiceContext, drive_id: UUID) -> Drive:
    """Serialize writes to the drive's tree and quota until the transaction ends."""
    drive = context.session.scalars(_LOCK_DRIVE, {"drive_id": drive_id}).one()
    context.retain_rows(drive)
    return drive


def publish_drive_change(context: ServiceContext, drive: Drive) -> None:
    """Tell clients that the drive's quota, usage or trash changed."""
    if drive.owner_id is not None:
        publish_change(context, Topic.USER, drive.owner_id)
    if drive.space_id is not None:
        publish_change(context, Topic.SPACE, drive.space_id)
