"""The schools' rules for public links. In a drive of several schools the strictest applies."""

from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, and_, bindparam, func, select
from sqlalchemy.orm import aliased

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import Role, School, SchoolMembership
from ranzen.accounts.schools import select_drive_school_ids
from ranzen.context import ServiceContext
from ranzen.nodes.models import Node
from ranzen.permissions.expressions import USER_ID_PARAMETER, IdExpression, build_any_filter
from ranzen.permissions.shares import build_active_share_filter
from ranzen.sharing.models import GranteeType, Share

_school = aliased(School)
_membership = aliased(SchoolMembership)


@dataclass(frozen=True)
class LinkRules:
    allows_links: bool
    allows_creator: bool
    """False for a student unless the schools allow students' links."""
    default_days: int
    max_days: int


def load_link_rules(context: ServiceContext, actor: Actor, drive_id: UUID) -> LinkRules:
    parameters = {"user_id": actor.user_id, "drive_id": drive_id}
    return LinkRules(*context.session.execute(_build_rules_query(), parameters).one())


@cache
def build_active_link_filter() -> ColumnElement[bool]:
    """Match the public links that can be opened now."""
    node = aliased(Node)
    drive_id = select(node.drive_id).where(node.id == Share.node_id).correlate_except(node)
    rules = _select_link_rules(Share.created_by_id, drive_id.scalar_subquery())
    is_allowed = and_(rules.selected_columns.allows_links, rules.selected_columns.allows_creator)
    return and_(
        Share.grantee_type == GranteeType.LINK,
        build_active_share_filter(),
        rules.with_only_columns(is_allowed).scalar_subquery().is_(True),
    )


@cache
def _build_rules_query() -> Select[bool, bool, int, int]:
    return _select_link_rules(USER_ID_PARAMETER, bindparam("drive_id", type_=Uuid()))


def _select_link_rules(
    creator_id: IdExpression, drive_id: IdExpression
) -> Select[bool, bool, int, int]:
    is_staff = func.count().filter(_membership.role != Role.STUDENT) > 0
    return (
        select(
            func.bool_and(_school.allow_public_links).label("allows_links"),
            (is_staff | func.bool_and(_school.allow_student_public_links)).label("allows_creator"),
            func.min(_school.default_link_days),
            func.min(_school.max_link_days),
        )
        .outerjoin_from(
            _school,
            _membership,
            and_(_membership.school_id == _school.id, _membership.user_id == creator_id),
        )
        .where(build_any_filter(_school.id, select_drive_school_ids(drive_id)))
        .correlate_except(_school, _membership)
    )
