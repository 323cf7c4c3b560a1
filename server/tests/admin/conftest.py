import pytest

from tests.support.files import get_json


@pytest.fixture
def list_items(admin, school):
    """Returns a function that reads one of the portal's lists as the school's admin."""

    def list_portal_items(resource, **query):
        response = admin.client.get(f"/admin/schools/{school.id}/{resource}", query_string=query)
        return get_json(response)["items"]

    return list_portal_items


@pytest.fixture
def get_overview(admin, school):
    return lambda: get_json(admin.client.get(f"/admin/schools/{school.id}/overview"))


@pytest.fixture
def external_teacher(people):
    return people.create_user("teacher", school=people.create_school("Schule am Park"))
