import pytest

from tests.support.files import create_folder, get_json, update_node, upload_file
from tests.support.search import search_names, search_nodes


@pytest.fixture
def folder(teacher):
    """The teacher's `Geheim/Geometrie`, which holds a tagged file."""
    folder = create_folder(teacher, "Geometrie", create_folder(teacher, "Geheim")["id"])
    node = upload_file(teacher, "Blatt.txt", b"Pythagoras", folder["id"])
    update_node(teacher, node["id"], tags=["Algebra"])
    return folder


@pytest.mark.parametrize("query", ["Blatt", "Algebra", "Pythagoras"])
def test_user_without_access_finds_nothing(folder, teacher, admin, query):
    assert (search_names(teacher, query), search_names(admin, query)) == (["Blatt.txt"], [])


def test_first_page_holds_the_one_readable_match(people, teacher, student):
    readable = create_folder(teacher, "Satz des Pythagoras")
    for number in range(30):
        create_folder(teacher, f"Pythagoras {number}")
    people.create_share(teacher, readable["id"], student)

    page = get_json(student.client.get("/search?q=Pythagoras&limit=10"))

    assert [result["node"]["id"] for result in page["items"]] == [readable["id"]]
    assert page["nextCursor"] is None


def test_revocation_shows_in_the_next_search(people, folder, teacher, student):
    share = people.create_share(teacher, folder["id"], student)
    assert search_names(student, "Pythagoras") == ["Blatt.txt"]

    teacher.client.delete(f"/shares/{share.id}")

    assert search_names(student, "Pythagoras") == []


def test_trashing_a_folder_hides_the_matches_below_it(folder, teacher):
    update_node(teacher, folder["id"], deleted=True)

    assert search_names(teacher, "Pythagoras") == []


def test_location_names_the_own_folders(folder, teacher):
    [result] = search_nodes(teacher, "Blatt")

    assert result["location"] == {"scope": "personal", "names": ["Geheim", "Geometrie"]}


def test_location_omits_the_folders_above_a_share(people, folder, teacher, student):
    people.create_share(teacher, folder["id"], student)

    [result] = search_nodes(student, "Blatt")

    assert result["location"] == {"scope": "shared", "names": ["Geometrie"]}


def test_location_names_a_space_only_for_its_members(people, teacher, student):
    space = people.create_space(teacher, name="Kollegium")
    folder = create_folder(teacher, "Blatt", space.root_node_id)
    people.create_share(teacher, folder["id"], student)

    locations = [search_nodes(user, "Blatt")[0]["location"] for user in (teacher, student)]

    assert locations == [
        {"scope": "space", "names": ["Kollegium"]},
        {"scope": "shared", "names": []},
    ]


def test_filter_options_hold_nothing_of_unreadable_nodes(people, folder, teacher, student):
    people.create_space(teacher)

    options = get_json(student.client.get("/search/filters"))

    assert options == {"spaces": [], "owners": [], "tags": []}


@pytest.mark.parametrize("path", ["/search/tags", "/search/recent"])
def test_suggestions_hold_nothing_of_unreadable_nodes(folder, student, path):
    assert get_json(student.client.get(path))["items"] == []
