"""Factories for schools, users, groups, spaces and shares. Each one commits."""

from dataclasses import dataclass
from functools import cached_property
from uuid import uuid4

import pytest
from flask.testing import FlaskClient

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import (
    Group,
    GroupKind,
    GroupMembership,
    Role,
    School,
    SchoolMembership,
    User,
)
from ranzen.auth.sessions import authenticate_token, create_session
from ranzen.clock import get_current_time
from ranzen.drives.models import Drive
from ranzen.drives.service import create_drive
from ranzen.permissions.coverage import compute_join_deadline
from ranzen.sharing.models import GranteeType, Share, SharePermission
from ranzen.spaces.models import Space, SpaceMember, SpaceRole, SpaceSchool, SpaceType

DEFAULT_QUOTA_BYTES = 2_000_000_000


@dataclass(frozen=True)
class SignedInUser:
    actor: Actor
    token: str
    client: FlaskClient

    @property
    def id(self):
        return self.actor.user_id

    @property
    def root_node_id(self):
        return self.actor.root_node_id


@dataclass(frozen=True)
class CreatedSpace:
    drive: Drive

    @property
    def id(self):
        return self.drive.space_id

    @property
    def root_node_id(self):
        return self.drive.root_node_id


class PeopleFactory:
    def __init__(self, app, context):
        self._app = app
        self._context = context

    @cached_property
    def default_school(self):
        return self.create_school()

    def create_school(self, name="Gymnasium am See", **settings):
        return self._save(School(directory_id=uuid4().hex, name=name, state_code="NI", **settings))

    def create_user(self, role="teacher", *, name=None, school=None, **attributes):
        """`attributes` are `quota_bytes` and columns of User, such as `email`."""
        context = self._context
        quota_bytes = attributes.pop("quota_bytes", DEFAULT_QUOTA_BYTES)
        user = User(directory_id=uuid4().hex, display_name=name or role.title(), **attributes)
        context.session.add(user)
        context.session.flush()
        create_drive(context, owner_id=user.id, creator_id=user.id, quota_bytes=quota_bytes)
        token = create_session(context, user.id, is_trusted_device=True)
        self.add_to_school(user, school or self.default_school, role)

        client = self._app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        return SignedInUser(authenticate_token(context, token), token, client)

    def add_to_school(self, user, school, role):
        self._save(SchoolMembership(user_id=user.id, school_id=school.id, role=Role(role)))

    def deactivate_user(self, user):
        self._context.session.get_one(User, user.id).active = False
        self._context.commit()

    def create_group(self, *members, name="7b", school=None, kind=GroupKind.CLASS):
        school_id = (school or self.default_school).id
        group = Group(school_id=school_id, directory_id=uuid4().hex, name=name, kind=kind)
        self._save(group)
        for member in members:
            self.add_to_group(member, group)
        return group

    def add_to_group(self, user, group, joined_at=None):
        joined_at = joined_at or get_current_time()
        self._save(GroupMembership(user_id=user.id, group_id=group.id, joined_at=joined_at))

    def create_space(
        self, manager, *, name="Mathematik 7b", type="class", quota_bytes=DEFAULT_QUOTA_BYTES
    ):
        row = self._save(Space(name=name, type=SpaceType(type), created_by_id=manager.id))
        self._context.session.add_all(
            SpaceSchool(space_id=row.id, school_id=school_id) for school_id in manager.actor.roles
        )
        drive = create_drive(
            self._context, space_id=row.id, creator_id=manager.id, quota_bytes=quota_bytes
        )
        space = CreatedSpace(drive)
        self.add_to_space(manager, space, "manager")
        return space

    def add_to_space(self, user_or_group, space, role):
        member = SpaceMember(space_id=space.id, role=SpaceRole(role))
        if isinstance(user_or_group, Group):
            member.group_id = user_or_group.id
            member.join_deadline = compute_join_deadline(get_current_time())
        else:
            member.user_id = user_or_group.id
        return self._save(member)

    def create_share(self, creator, node_id, grantee, permission="view", **attributes):
        """`grantee` is a user, a group or a space."""
        share = Share(
            node_id=node_id,
            permission=SharePermission(permission),
            created_by_id=creator.id,
            **attributes,
        )
        match grantee:
            case SignedInUser():
                share.grantee_type, share.grantee_user_id = GranteeType.USER, grantee.id
            case CreatedSpace():
                share.grantee_type, share.grantee_space_id = GranteeType.SPACE, grantee.id
            case Group():
                share.grantee_type, share.grantee_group_id = GranteeType.CLASS, grantee.id
                share.join_deadline = compute_join_deadline(get_current_time())
        return self._save(share)

    def _save(self, row):
        self._context.session.add(row)
        self._context.commit()
        return row


@pytest.fixture
def people(app, context):
    return PeopleFactory(app, context)


@pytest.fixture
def school(people):
    return people.default_school


@pytest.fixture
def teacher(people):
    return people.create_user("teacher", name="Lena Kaya")


@pytest.fixture
def student(people):
    return people.create_user("student", name="Emma Schneider")


@pytest.fixture
def admin(people):
    return people.create_user("admin", name="Maria Weber")
