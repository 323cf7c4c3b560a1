from tests.support.files import create_folder, get_json, update_node, upload_file
from tests.support.search import search_names


def create_tagged_folder(user, name, *tags):
    return update_node(user, create_folder(user, name)["id"], tags=tags)


def test_filters_by_type(teacher):
    expected_names = {
        "text": "a.md",
        "spreadsheet": "a.csv",
        "presentation": "a.ppt",
        "media": "a.mp3",
    }
    for name in expected_names.values():
        upload_file(teacher, name)
    expected_names["folder"] = create_folder(teacher, "a")["name"]

    names = {type_: search_names(teacher, "a", type=type_) for type_ in expected_names}

    assert names == {type_: [name] for type_, name in expected_names.items()}


def test_empty_filter_values_are_ignored(teacher):
    upload_file(teacher, "a.md")

    assert search_names(teacher, "a", type="", spaceId="", tag="", ownerId="") == ["a.md"]


def test_filters_by_space(people, teacher):
    space = people.create_space(teacher)
    create_folder(teacher, "Blatt im Raum", space.root_node_id)
    create_folder(teacher, "Blatt privat")

    assert search_names(teacher, "Blatt", spaceId=space.id) == ["Blatt im Raum"]


def test_filters_by_whole_tag_in_any_spelling(teacher):
    create_tagged_folder(teacher, "Erster", "Übung")
    create_tagged_folder(teacher, "Zweiter", "Übungen")

    assert search_names(teacher, tag="uebung") == ["Erster"]


def test_filters_by_owner(people, teacher, student):
    people.create_share(teacher, create_folder(teacher, "Blatt geteilt")["id"], student)
    create_folder(student, "Blatt privat")

    assert search_names(student, "Blatt", ownerId=teacher.id) == ["Blatt geteilt"]


def test_lists_filter_options(people, teacher):
    space = people.create_space(teacher, name="Physik")
    create_tagged_folder(teacher, "Ordner", "Algebra")

    assert get_json(teacher.client.get("/search/filters")) == {
        "spaces": [{"id": str(space.id), "name": "Physik"}],
        "owners": [{"id": str(teacher.id), "name": "Lena Kaya"}],
        "tags": ["Algebra"],
    }


def test_suggests_matching_tags_by_frequency(teacher):
    create_tagged_folder(teacher, "Erster", "Prüfung", "Übung", "Mathe")
    create_tagged_folder(teacher, "Zweiter", "Übung")

    assert get_json(teacher.client.get("/search/tags?q=ung"))["items"] == ["Übung", "Prüfung"]


def test_lists_recent_files_newest_first(teacher):
    upload_file(teacher, "alt.txt")
    upload_file(teacher, "neu.txt")
    create_folder(teacher)

    results = get_json(teacher.client.get("/search/recent"))["items"]

    assert [result["node"]["name"] for result in results] == ["neu.txt", "alt.txt"]
