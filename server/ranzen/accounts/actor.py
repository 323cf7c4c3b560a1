from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from ranzen.accounts.models import Language, Role, SchoolMembership, User
from ranzen.context import ServiceContext
from ranzen.drives.models import Drive
from ranzen.pagination import AnyRow


@dataclass(frozen=True)
class Actor:
    """The active user on whose behalf a service runs."""

    user_id: UUID
    display_name: str
    language: Language
    drive_id: UUID
    root_node_id: UUID
    roles: Mapping[UUID, Role]
    """The user's role by school id."""
    session_id: UUID | None = None
    """None in jobs and commands."""

    # Read by Flask-Login.
    is_authenticated = True

    @property
    def school_ids(self) -> list[UUID]:
        return list(self.roles)

    @property
    def staff_school_ids(self) -> list[UUID]:
        return [school_id for school_id, role in self.roles.items() if role is not Role.STUDENT]

    @property
    def is_staff(self) -> bool:
        return bool(self.staff_school_ids)


# One row per school of an active user.
ACTOR_QUERY = (
    select(
        User.id,
        User.display_name,
        User.language,
        Drive.id.label("drive_id"),
        Drive.root_node_id,
        SchoolMembership.school_id,
        SchoolMembership.role,
    )
    .join(Drive, Drive.owner_id == User.id)
    .join(SchoolMembership, SchoolMembership.user_id == User.id)
    .where(User.active)
    .order_by(SchoolMembership.school_id)
)


def build_actor(rows: Sequence[AnyRow], session_id: UUID | None = None) -> Actor:
    """Combine one user's rows of ACTOR_QUERY."""
    user = rows[0]
    return Actor(
        user_id=user.id,
        display_name=user.display_name,
        language=user.language,
        drive_id=user.drive_id,
        root_node_id=user.root_node_id,
        roles={row.school_id: row.role for row in rows},
        session_id=session_id,
    )


def load_actor(context: ServiceContext, user_id: UUID) -> Actor | None:
    """Return None if the user is missing or inactive."""
    rows = context.session.execute(ACTOR_QUERY.where(User.id == user_id)).all()
    return build_actor(rows) if rows else None
