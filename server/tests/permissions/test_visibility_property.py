"""Compares compute_capabilities, build_visibility_filter and a plain model of the rules."""

from datetime import timedelta
from itertools import product
from uuid import uuid4

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete, select

from ranzen.accounts.models import GroupMembership, User
from ranzen.assignments.models import Assignment, Submission
from ranzen.clock import get_current_time
from ranzen.drives.models import Drive
from ranzen.drives.service import create_root_node
from ranzen.nodes.access import is_available
from ranzen.nodes.models import Node, NodeKind
from ranzen.permissions import build_visibility_filter, compute_capabilities
from ranzen.permissions.visibility import build_scope_filter, load_visible_scope
from ranzen.sharing.models import Share
from ranzen.spaces.models import Space, SpaceMember, SpaceRole
from ranzen.versions.models import Version

NODE_COUNT = 16
SHARE_COUNT = 14


class RandomState:
    """Adds random rows for fixed users, groups and spaces, and answers who may view what."""

    def __init__(self, context, random, group_ids):
        self.context, self.random, self.group_ids = context, random, group_ids
        self.past = get_current_time() - timedelta(days=1)
        self.future = get_current_time() + timedelta(days=1)
        self.users = self.load_rows(User)
        self.spaces = self.load_rows(Space)
        self.nodes = self.load_rows(Node)
        self.drives = {drive.id: drive for drive in context.session.scalars(select(Drive))}
        self.join_times, self.members, self.shares, self.students_by_root_id = {}, [], {}, {}

        self.choose(self.users.values()).active = False
        self.choose(self.spaces.values()).deleted_at = self.choose([None, None, self.past])
        self.add_memberships()
        self.add_submission()
        for _ in range(NODE_COUNT):
            self.add_node()
        for _ in range(SHARE_COUNT):
            self.add_share()
        self.save(*self.shares.values())

    def load_rows(self, model):
        rows = self.context.session.scalars(select(model).order_by(model.created_at))
        return {row.id: row for row in rows}

    def choose(self, options):
        return self.random.choice(list(options))

    def save(self, *rows):
        self.context.session.add_all(rows)
        self.context.session.flush()

    def add_memberships(self):
        for user_id, group_id in product(self.users, self.group_ids):
            if joined_at := self.choose([None, self.past, self.future]):
                self.join_times[user_id, group_id] = joined_at
                self.save(GroupMembership(user_id=user_id, group_id=group_id, joined_at=joined_at))
        for space_id, user_id in product(self.spaces, self.users):
            if role := self.choose([None, None, *SpaceRole]):
                self.members.append(SpaceMember(space_id=space_id, user_id=user_id, role=role))
        for space_id, group_id in product(self.spaces, self.group_ids):
            if role := self.choose([None, None, None, SpaceRole.VIEWER, SpaceRole.EDITOR]):
                grant = {"group_id": group_id, "join_deadline": self.past}
                self.members.append(SpaceMember(space_id=space_id, role=role, **grant))
        self.save(*self.members)

    def add_submission(self):
        space_id, student_id = self.choose(self.spaces), self.choose(self.users)
        drive = next(drive for drive in self.drives.values() if drive.space_id == space_id)
        root = create_root_node(self.context, drive.id, student_id)
        assignment = Assignment(
            space_id=space_id, title="A", due_at=self.past, created_by_id=student_id
        )
        self.save(assignment)
        self.save(
            Submission(assignment_id=assignment.id, student_id=student_id, root_node_id=root.id)
        )
        self.nodes[root.id] = root
        self.students_by_root_id[root.id] = student_id

    def add_node(self):
        parent = self.choose(node for node in self.nodes.values() if not node.is_file)
        creator_id = self.choose(self.users)
        node = Node(
            drive_id=parent.drive_id,
            parent_id=parent.id,
            ancestor_ids=parent.path_ids,
            owner_id=self.drives[parent.drive_id].owner_id or creator_id,
            uploader_id=creator_id,
            kind=self.choose([NodeKind.FOLDER, NodeKind.FILE]),
            name=uuid4().hex,
            deleted_at=parent.deleted_at or self.choose([None] * 9 + [self.past]),
        )
        self.save(node)
        self.nodes[node.id] = node
        if node.is_file and self.choose([True, True, False]):
            version = Version(
                node_id=node.id, number=1, object_key="a", size_bytes=0, author_id=creator_id
            )
            self.save(version)
            node.current_version_id = version.id

    def add_share(self):
        node = self.choose(self.nodes.values())
        if node.is_root or node.root_id in self.students_by_root_id:
            return
        grantees = [
            {"grantee_type": "user", "grantee_user_id": self.choose(self.users)},
            {"grantee_type": "space", "grantee_space_id": self.choose(self.spaces)},
            {
                "grantee_type": "class",
                "grantee_group_id": self.choose(self.group_ids),
                "join_deadline": self.past,
            },
        ]
        share = Share(
            node_id=node.id,
            permission=self.choose(["view", "comment", "edit"]),
            created_by_id=self.choose([node.owner_id, self.choose(self.users)]),
            expires_at=self.choose([None, None, self.future, self.future, self.past]),
            revoked_at=self.choose([None] * 5 + [self.past]),
            **self.choose(grantees),
        )
        self.shares[node.id, share.grantee_id] = share

    def is_covered(self, user_id, group_id):
        return self.join_times.get((user_id, group_id)) == self.past

    def list_roles(self, user_id, space_id):
        return [
            member.role
            for member in self.members
            if member.space_id == space_id and self.spaces[space_id].deleted_at is None
            if member.user_id == user_id or self.is_covered(user_id, member.group_id)
        ]

    def is_active(self, share):
        node, creator_id = self.nodes[share.node_id], share.created_by_id
        drive = self.drives[node.drive_id]
        roles = self.list_roles(creator_id, drive.space_id)
        owns_file = "editor" in roles and node.is_file and node.owner_id == creator_id
        may_share = drive.owner_id == creator_id or "manager" in roles or owns_file
        has_ended = share.revoked_at or share.expires_at == self.past
        return may_share and self.users[creator_id].active and not has_ended

    def is_recipient(self, user_id, share):
        return (
            share.grantee_user_id == user_id
            or self.is_covered(user_id, share.grantee_group_id)
            or self.list_roles(user_id, share.grantee_space_id)
        )

    def may_view(self, user_id, node):
        drive = self.drives[node.drive_id]
        roles = self.list_roles(user_id, drive.space_id)
        if student_id := self.students_by_root_id.get(node.root_id):
            return "manager" in roles or (roles and user_id == student_id)
        shares = (share for share in self.shares.values() if share.node_id in node.path_ids)
        is_shared = any(
            self.is_active(share) and self.is_recipient(user_id, share) for share in shares
        )
        return drive.owner_id == user_id or roles or is_shared


def test_capabilities_and_visibility_filter_agree(context, people):
    users = [people.create_user() for _ in range(4)]
    group_ids = [people.create_group().id for _ in range(2)]
    for _ in range(2):
        people.create_space(users[0])
    context.session.execute(delete(SpaceMember))
    context.commit()

    @settings(
        max_examples=40, deadline=None, derandomize=True, suppress_health_check=list(HealthCheck)
    )
    @given(st.randoms(use_true_random=True))
    def check_agreement(random):
        context.rollback()
        state = RandomState(context, random, group_ids)
        for user in users:
            nodes = [node for node in state.nodes.values() if is_available(node, user.id)]
            capabilities = compute_capabilities(context, user.actor, nodes)
            scope = load_visible_scope(context, user.actor)

            expected = {node.id for node in nodes if state.may_view(user.id, node)}
            assert {node.id for node in nodes if capabilities[node.id].can_view} == expected
            for is_visible in (build_visibility_filter(user.actor), build_scope_filter()):
                statement = select(Node.id).where(is_visible)
                assert set(context.session.scalars(statement, scope.parameters)) == expected
            for node in nodes:
                assert scope.contains_node(node.drive_id, node.path_ids) == (node.id in expected)

    check_agreement()
