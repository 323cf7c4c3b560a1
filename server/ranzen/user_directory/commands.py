import click
from flask.cli import with_appcontext
from sqlalchemy import func, or_, select

from ranzen.accounts.models import Role, School, SchoolMembership, User
from ranzen.audit.service import record_audit_event
from ranzen.context import ServiceContext
from ranzen.user_directory.models import SyncResult
from ranzen.user_directory.sync import sync_directory
from ranzen.web import open_context


@click.command("sync-directory")
@with_appcontext
def run_sync() -> None:
    """Create, update and deactivate accounts from the user directory."""
    with open_context() as context:
        sync = sync_directory(context)
    summary = (
        f"result={sync.result} listed={sync.listed_count} deactivated={sync.deactivated_count}"
    )
    if sync.result is not SyncResult.SUCCEEDED:
        raise click.ClickException(summary)
    click.echo(summary)


@click.command("appoint-admin")
@click.argument("school")
@click.argument("person")
@with_appcontext
def appoint_admin(school: str, person: str) -> None:
    """Make a teacher an admin of a school.

    SCHOOL is the school's code or directory id. PERSON is a name, mail address or directory id.
    """
    with open_context() as context:
        membership = _find_staff_membership(context, school.strip(), person.strip())
        membership.role = Role.ADMIN
        membership.is_appointed_admin = True
        name = context.session.get_one(User, membership.user_id).display_name
        record_audit_event(
            context,
            school_id=membership.school_id,
            actor_id=None,
            action="admin_appointed",
            details={"name": name},
        )
    click.echo(f"{name} is now an admin of {school}")


def _find_staff_membership(context: ServiceContext, school: str, person: str) -> SchoolMembership:
    memberships = context.session.scalars(
        select(SchoolMembership)
        .join(User)
        .join(School)
        .where(
            User.active,
            SchoolMembership.role != Role.STUDENT,
            or_(School.state_code == school, School.directory_id == school),
            or_(
                User.directory_id == person,
                func.lower(User.display_name) == person.lower(),
                func.lower(User.email) == person.lower(),
            ),
        )
    ).all()
    if len(memberships) != 1:
        raise click.ClickException(
            f"PERSON={person!r} matches {len(memberships)} active teachers of SCHOOL={school!r}"
        )
    return memberships[0]


commands = [run_sync, appoint_admin]
