from ranzen.context import ServiceContext
from ranzen.drives.models import Drive
from ranzen.drives.service import publish_drive_change
from ranzen.live.events import Topic, publish_change
from ranzen.nodes.access import is_in_submission
from ranzen.nodes.models import Node
from ranzen.signals import nodes_changed


def publish_node_change(context: ServiceContext, node: Node) -> None:
    """Tell the clients that show the node or its folder."""
    for node_id in node.path_ids[-2:]:
        publish_change(context, Topic.NODE, node_id)


def announce_node_change(context: ServiceContext, node: Node) -> None:
    """Tell other features and clients."""
    nodes_changed.send(context, nodes=[node])
    publish_node_change(context, node)


def publish_usage_change(context: ServiceContext, drive: Drive, node: Node) -> None:
    # An event in the space's room would tell classmates when someone works on a submission.
    if not is_in_submission(node, drive):
        publish_drive_change(context, drive)
