"""The vocabulary of the access tables, and the data that they run against."""

from collections.abc import Callable
from dataclasses import dataclass

from tests.support.files import create_document, create_folder, upload_file

# Roles by their relation to the space, and to the folder that holds `file_id`.
MANAGER = frozenset({"manager"})
OWNERS = MANAGER | {"owner"}
SPACE_EDITORS = OWNERS | {"editor"}
MEMBERS = SPACE_EDITORS | {"viewer"}
WRITERS = SPACE_EDITORS | {"edit_recipient"}
COMMENTERS = WRITERS | {"comment_recipient"}
READERS = COMMENTERS | MEMBERS | {"view_recipient"}
ADMIN = frozenset({"admin"})
STAFF = MANAGER | ADMIN | {"non_member", "other_school_admin"}
SIGNED_IN = READERS | STAFF
ANYONE = SIGNED_IN | {"anonymous"}
NOBODY = frozenset()


@dataclass(frozen=True)
class RouteCase:
    route: str
    """The method and the path, such as "GET /nodes/{id}"."""
    allowed_roles: frozenset[str] | set[str]
    build_request: Callable[["Scenario"], dict] = lambda _: {}
    """Returns the path parameters and any of `json`, `data`, `query_string` and `headers`.

    It can arrange more data through the API or `scenario.people`. All of it is rolled back.
    """


class Scenario:
    """A class space with a shared folder, in which the student "owner" has created two files."""

    def __init__(self, people):
        self.people = people
        self.school = people.default_school
        self.users = {
            **{role: people.create_user("student") for role in SIGNED_IN - STAFF},
            "manager": people.create_user("teacher"),
            "non_member": people.create_user("teacher"),
            "admin": people.create_user("admin"),
            "other_school_admin": people.create_user("admin", school=people.create_school()),
        }
        self.manager, self.owner = self.users["manager"], self.users["owner"]
        self.group = people.create_group(self.users["viewer"])
        self.space = people.create_space(self.manager)
        people.add_to_space(self.owner, self.space, "editor")
        people.add_to_space(self.users["editor"], self.space, "editor")
        people.add_to_space(self.group, self.space, "viewer")

        self.folder_id = create_folder(self.manager, parent_id=self.space.root_node_id)["id"]
        self.file_id = upload_file(self.owner, parent_id=self.folder_id)["id"]
        self.document_id = create_document(self.owner, parent_id=self.folder_id)["id"]
        for permission in ("view", "comment", "edit"):
            recipient = self.users[f"{permission}_recipient"]
            people.create_share(self.manager, self.folder_id, recipient, permission)


def select_file(scenario):
    return {"id": scenario.file_id}


def select_space(scenario):
    return {"id": scenario.space.id}
