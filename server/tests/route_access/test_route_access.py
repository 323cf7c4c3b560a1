"""Tries every route as every role. Each module in `tables/` lists one feature's `CASES`."""

import re
from dataclasses import replace
from importlib import import_module
from pathlib import Path

import pytest

from ranzen.web import get_runtime
from tests.conftest import reset_runtime
from tests.route_access.cases import ANYONE, Scenario
from tests.support.people import PeopleFactory

CLIENT_ARGUMENTS = ("json", "data", "query_string", "headers")
REFUSAL_STATUSES = (401, 403, 404)
CASES = [
    case
    for path in sorted(Path(__file__).with_name("tables").glob("*.py"))
    for case in import_module(f"tests.route_access.tables.{path.stem}").CASES
]


@pytest.fixture(scope="module")
def scenario(session_app):
    runtime = get_runtime(session_app)
    with runtime.open_context() as context:
        scenario = Scenario(PeopleFactory(session_app, context))
    yield scenario
    reset_runtime(runtime)


@pytest.fixture
def connection(session_app, scenario, monkeypatch):
    """Runs all requests in one transaction, so that each role finds the scenario unchanged."""
    runtime = get_runtime(session_app)
    with runtime.engine.connect() as connection:
        # Inside a savepoint, a session commits only to a savepoint of its own.
        connection.begin_nested()
        monkeypatch.setitem(session_app.extensions, "runtime", replace(runtime, engine=connection))
        yield connection


def get_outcome(status):
    if status < 400:
        return "allowed"
    return "refused" if status in REFUSAL_STATUSES else status


@pytest.mark.usefixtures("fake_directory", "page_manifest")
@pytest.mark.parametrize("case", CASES, ids=lambda case: case.route)
def test_route_admits_exactly_its_roles(session_app, scenario, connection, case):
    with get_runtime(session_app).open_context() as context:
        scenario.people = PeopleFactory(session_app, context)
        scenario.people.default_school = scenario.school
        request = case.build_request(scenario)
    method, path = case.route.format(**request).split()
    arguments = {name: request[name] for name in CLIENT_ARGUMENTS if name in request}

    outcomes = {}
    # Refused roles go first, since a rollback does not undo writes to the object store.
    for role in sorted(ANYONE, key=lambda role: (role in case.allowed_roles, role)):
        client = session_app.test_client() if role == "anonymous" else scenario.users[role].client
        savepoint = connection.begin_nested()
        with client.open(path, method=method, **arguments) as response:
            outcomes[role] = get_outcome(response.status_code)
        savepoint.rollback()

    assert outcomes == {
        role: "allowed" if role in case.allowed_roles else "refused" for role in ANYONE
    }


def test_every_route_has_a_case(session_app):
    routes = {
        f"{method} " + re.sub(r"<(?:[^:>]+:)?(\w+)>", r"{\1}", rule.rule)
        for rule in session_app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes - {case.route for case in CASES} == set()
