import pytest

from tests.support.assignments import (
    download_archive,
    open_submission,
    submit_assignment,
)
from tests.support.files import (
    create_folder,
    post_upload,
    upload_file,
)


def submit_files(user, assignment, *names):
    submission = open_submission(user, assignment)
    for name in names:
        upload_file(user, name, name.encode(), submission["rootNodeId"])
    submit_assignment(user, submission)


def test_archive_has_one_folder_per_student(teacher, student, classmate, assignment):
    submit_files(student, assignment, "Übung.txt")
    submit_files(classmate, assignment, "b.txt")

    assert download_archive(teacher, assignment) == {
        "Emma Schneider/Übung.txt": "Übung.txt".encode(),
        "Noah Fischer/b.txt": b"b.txt",
    }


def test_archive_omits_drafts(teacher, assignment, answer):
    assert download_archive(teacher, assignment) == {}


def test_archive_keeps_subfolders(teacher, student, assignment, submission):
    upload_file(student, parent_id=create_folder(student, "Fotos", submission["rootNodeId"])["id"])
    submit_assignment(student, submission)

    assert list(download_archive(teacher, assignment)) == ["Emma Schneider/Fotos/a.txt"]


def test_students_with_the_same_name_get_separate_folders(
    people, teacher, student, space, assignment
):
    second_student = people.create_user("student", name="Emma Schneider")
    people.add_to_space(second_student, space, "viewer")
    submit_files(student, assignment, "a.txt")
    submit_files(second_student, assignment, "a.txt")

    paths = list(download_archive(teacher, assignment))

    assert paths == ["Emma Schneider/a.txt", "Emma Schneider (2)/a.txt"]


@pytest.mark.parametrize(
    ("names", "expected_names"),
    [
        (["..\\..\\a.txt"], {".._.._a.txt"}),
        (["con.txt"], {"_con.txt"}),
        (["a?.txt", "a*.txt"], {"a_.txt", "a_ (2).txt"}),
    ],
)
def test_names_are_safe_to_extract_on_windows(teacher, student, assignment, names, expected_names):
    submit_files(student, assignment, *names)

    paths = set(download_archive(teacher, assignment))

    assert paths == {f"Emma Schneider/{name}" for name in expected_names}


def test_unscanned_file_is_replaced_by_a_note(teacher, student, assignment, submission):
    post_upload(student, "Foto.jpg", b"unscanned", submission["rootNodeId"])
    submit_assignment(student, submission)

    [(path, content)] = download_archive(teacher, assignment).items()

    assert path == "Emma Schneider/Foto.jpg.txt"
    assert "Virenprüfung" in content.decode()
