import pytest

from tests.support.assignments import create_assignment, open_submission
from tests.support.files import upload_file


@pytest.fixture
def classmate(people):
    return people.create_user("student", name="Noah Fischer")


@pytest.fixture
def space(people, teacher, student, classmate):
    space = people.create_space(teacher)
    people.add_to_space(people.create_group(student, classmate), space, "editor")
    return space


@pytest.fixture
def assignment(teacher, space):
    return create_assignment(teacher, space)


@pytest.fixture
def submission(student, assignment):
    return open_submission(student, assignment)


@pytest.fixture
def answer(student, submission):
    """A file in the student's submission."""
    return upload_file(student, "Antwort.txt", b"Pythagoras", submission["rootNodeId"])
