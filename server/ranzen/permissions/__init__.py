"""The only code that decides who may do what."""

from ranzen.permissions.capabilities import Capabilities, Capability
from ranzen.permissions.nodes import compute_capabilities, list_visible_ancestor_ids
from ranzen.permissions.roles import require_school_admin, require_space_role, require_staff
from ranzen.permissions.shares import build_is_shared_expression
from ranzen.permissions.visibility import build_visibility_filter

__all__ = [
    "Capabilities",
    "Capability",
    "build_is_shared_expression",
    "build_visibility_filter",
    "compute_capabilities",
    "list_visible_ancestor_ids",
    "require_school_admin",
    "require_space_role",
    "require_staff",
]
