import pytest


def search_grantees(user, q="", **query):
    return user.client.get("/grantees", query_string={"q": q, **query}).json


def search_names(user, q="", **query):
    return [grantee["name"] for grantee in search_grantees(user, q, **query)["items"]]


@pytest.fixture
def other_school(people):
    school = people.create_school("Gesamtschule Nord")
    people.create_user("teacher", name="Jonas Albrecht", school=school)
    student = people.create_user("student", name="Pia Albrecht", school=school)
    people.create_group(student, name="Albrecht-Kurs", school=school)
    return school


def test_own_classes_come_before_spaces_other_classes_and_people(people, teacher, student):
    people.create_group(teacher, name="10a")
    people.create_group(teacher, name="9c")
    people.create_group(student, name="5a")
    people.create_space(teacher, name="Physik")

    names = search_names(teacher, includeSpaces=True)

    assert names == ["9c", "10a", "Physik", "5a", "Emma Schneider"]


def test_class_is_shown_beside_a_students_name(people, teacher, student):
    people.create_group(student, name="8b")
    people.create_group(student, name="1. Chor", kind="course")

    assert search_grantees(teacher, "emma")["items"][0]["className"] == "8b"


def test_inactive_people_and_their_empty_classes_are_hidden(people, teacher, student):
    people.create_group(student)

    people.deactivate_user(student)

    assert search_names(teacher) == []


@pytest.mark.usefixtures("other_school")
def test_teacher_finds_only_the_staff_of_another_school(teacher):
    [grantee] = search_grantees(teacher, "Albrecht")["items"]

    assert (grantee["name"], grantee["schoolName"]) == ("Jonas Albrecht", "Gesamtschule Nord")


@pytest.mark.usefixtures("other_school")
def test_student_finds_nobody_of_another_school(student):
    assert search_names(student, "Albrecht") == []


@pytest.mark.usefixtures("other_school")
def test_staff_of_other_schools_cannot_be_browsed(teacher):
    assert search_names(teacher, "a") == []


@pytest.mark.parametrize(
    ("name", "q"),
    [
        ("Lukas Müller", "mueller"),
        ("Lukas Müller", "Mu\u0308ller, Lukas "),
        ("Merle Weiß", "WEISS"),
        ("Zeynep Yılmaz", "yilmaz"),
        ("Aylin Çelik", "celik"),
    ],
)
def test_name_is_found_as_people_type_it(people, teacher, name, q):
    people.create_user("student", name=name)

    assert search_names(teacher, q) == [name]


@pytest.mark.parametrize("q", ["8B", "Klasse 8b", "8 b"])
def test_class_is_found_as_people_type_it(people, teacher, q):
    people.create_group(teacher, name="8b")

    assert search_names(teacher, q) == ["8b"]


@pytest.mark.parametrize("q", ["%", "_", "\\", "'"])
def test_special_characters_are_plain_text(teacher, student, q):
    assert search_names(teacher, q) == []


def test_results_page_from_classes_to_people(people, teacher, student, admin):
    people.create_group(student)

    cursor = search_grantees(teacher, limit=2)["nextCursor"]

    assert search_names(teacher, cursor=cursor) == ["Maria Weber"]
