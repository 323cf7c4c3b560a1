"""Signals through which the core reaches features that it must not import.

A signal is sent inside the transaction, with the `ServiceContext` as the sender:

    @version_scanned.connect
    def enqueue_indexing(context: ServiceContext, node: Node, version: Version) -> None: ...
"""

from blinker import Signal

# node_ids, is_replacement. Office documents are about to be downloaded, copied or handed in, or
# with `is_replacement` replaced or restored. Sent before any lock or write, because a receiver
# saves live edits and may commit.
content_requested = Signal()

# node, version. The version was added and is pending.
version_added = Signal()

# node, version. `version.scan_state` became clean, blocked or error.
version_scanned = Signal()

# event. A ScanEvent was added to the audit.
scan_event_recorded = Signal()

# nodes. They were created, renamed, tagged, moved, trashed or restored, or their content changed.
nodes_changed = Signal()

# node. It is about to be trashed with its descendants. A receiver refuses by raising.
node_trashing = Signal()

# node_ids. A whole subtree now belongs to another drive.
nodes_moved_to_drive = Signal()

# node_ids. A whole subtree is about to be deleted permanently.
nodes_deleting = Signal()

# drive_id, or None for any drive. Someone may have lost rights, so open sockets are rechecked.
access_changed = Signal()

# session_ids. The sessions have ended, so their sockets are disconnected.
sessions_revoked = Signal()

# scope: live.recheck.RecheckScope. Sent in every API worker that holds sockets, after
# `access_changed` or `sessions_revoked` committed anywhere, and periodically for all sockets.
socket_recheck_requested = Signal()
