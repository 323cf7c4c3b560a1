import unicodedata

import pytest
from sqlalchemy import update

from ranzen.search.models import SearchWord
from ranzen.search.vocabulary import FREQUENT_CHUNK_COUNT, RARE_CHUNK_COUNT
from tests.support.files import create_folder, get_error, get_json, update_node, upload_file
from tests.support.search import search_names, search_nodes

EQUIVALENT_SPELLINGS = [
    ("Übung", "Uebung"),
    ("Übung", "ubung"),
    ("Uebung", "Übung"),
    ("Übung", unicodedata.normalize("NFD", "übung")),
    ("Straße", "Strasse"),
    ("STRASSE", "Straße"),
]
PARTIAL_WORDS = [
    ("AB_Pythagoras", "Pythag"),
    ("Bruchgleichungen", "Gleichung"),
    ("Bruchgleichung", "Gleichungen"),
    ("Bioenergie", "Energie"),
    ("Satz des Pythagoras", "pythagoras satz"),
]
# The text to find, and a similar one that a wildcard or an operator would also match.
LITERAL_TEXTS = [
    ("100%", "1000"),
    ("a_b", "a b axb"),
    ("C++", "C"),
    ("x\\y", "x y"),
    ("a&b", "a b"),
]


@pytest.fixture(
    params=[1, RARE_CHUNK_COUNT, FREQUENT_CHUNK_COUNT], ids=["rare", "medium", "frequent"]
)
def upload_text(request, context, teacher):
    """Runs a test once for each of the three query plans."""

    def upload_indexed_text(name, text):
        node = upload_file(teacher, name, text.encode())
        context.session.execute(update(SearchWord).values(chunk_count=request.param))
        context.commit()
        return node

    return upload_indexed_text


@pytest.mark.parametrize(("name", "query"), EQUIVALENT_SPELLINGS + PARTIAL_WORDS)
def test_finds_by_name(teacher, name, query):
    create_folder(teacher, name)
    create_folder(teacher, "Chemie")

    assert search_names(teacher, query) == [name]


@pytest.mark.parametrize(
    ("text", "query"),
    [
        *EQUIVALENT_SPELLINGS,
        *PARTIAL_WORDS,
        ("das Haus", "Häuser"),
        ("der Weg", "Weg"),
        ("Klasse 8b", "8b"),
    ],
)
def test_finds_by_content(teacher, upload_text, text, query):
    upload_text("a.txt", text)

    assert search_names(teacher, query) == ["a.txt"]


@pytest.mark.parametrize("query", ["Katze", "Hund Katze", "und", "Hu", '"bellt Hund"'])
def test_omits_content_that_does_not_match(teacher, upload_text, query):
    upload_text("a.txt", "Der Hund bellt")

    assert search_names(teacher, query) == []


@pytest.mark.parametrize(("text", "similar_text"), [*LITERAL_TEXTS, ('"', "x"), ("'", "x")])
def test_symbols_in_a_name_are_plain_text(teacher, text, similar_text):
    create_folder(teacher, f"Kurs {text}")
    create_folder(teacher, f"Kurs {similar_text}")

    assert search_names(teacher, text) == [f"Kurs {text}"]


@pytest.mark.parametrize(("text", "similar_text"), LITERAL_TEXTS)
def test_symbols_in_content_are_plain_text(teacher, upload_text, text, similar_text):
    upload_text("1.md", f"Kurs {text}")
    upload_text("2.md", f"Kurs {similar_text}")

    assert search_names(teacher, text) == ["1.md"]


def test_finds_a_quoted_phrase(teacher, upload_text):
    upload_text("a.txt", "Die große\r\nStraße")

    assert search_names(teacher, '"grosse Strasse"') == ["a.txt"]


def test_terms_can_match_name_tag_and_content_of_one_file(teacher, upload_text):
    node = upload_text("Klausur.txt", "Pythagoras")
    update_node(teacher, node["id"], tags=["Algebra"])

    assert search_names(teacher, "klausur algebra pythagoras") == ["Klausur.txt"]


def test_ranks_name_before_tag_before_content(teacher, upload_text):
    create_folder(teacher, "Algebra 8")
    create_folder(teacher, "Lineare Algebra")
    update_node(teacher, create_folder(teacher, "Getaggt")["id"], tags=["algebra"])
    upload_text("Inhalt.txt", "Algebra")

    expected_names = ["Algebra 8", "Lineare Algebra", "Getaggt", "Inhalt.txt"]
    assert search_names(teacher, "algebra") == expected_names


def test_next_page_continues_across_ranks(teacher, upload_text):
    create_folder(teacher, "Algebra")
    upload_text("alt.txt", "Algebra")
    upload_text("neu.txt", "Algebra")

    first_page = get_json(teacher.client.get("/search?q=algebra&limit=1"))

    assert search_names(teacher, "algebra", cursor=first_page["nextCursor"]) == [
        "neu.txt",
        "alt.txt",
    ]


def test_pages_list_each_match_once_when_names_fill_several_pages(teacher, upload_text):
    create_folder(teacher, "Algebra 7")
    create_folder(teacher, "Algebra 8")
    create_folder(teacher, "Lineare Algebra")
    upload_text("Inhalt.txt", "Algebra")

    pages = [get_json(teacher.client.get("/search?q=algebra&limit=1"))]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(get_json(teacher.client.get(f"/search?q=algebra&limit=1&cursor={cursor}")))

    names = [item["node"]["name"] for page in pages for item in page["items"]]
    assert names == ["Algebra 8", "Algebra 7", "Lineare Algebra", "Inhalt.txt"]


def test_page_that_names_fill_omits_unreadable_nodes(teacher, student, upload_text):
    upload_text("Algebra 7.txt", "Algebra")
    upload_text("Algebra 8.txt", "Algebra")
    create_folder(student, "Algebra 9")

    assert search_names(teacher, "algebra", limit=1) == ["Algebra 8.txt"]


def test_page_that_names_fill_applies_filters(teacher, upload_text):
    create_folder(teacher, "Algebra 7")
    create_folder(teacher, "Algebra 8")
    upload_text("Algebra 9.txt", "Algebra")

    assert search_names(teacher, "algebra", limit=1, type="folder") == ["Algebra 8"]


def test_snippet_is_plain_text_with_offsets(teacher):
    upload_file(teacher, content="<b>Eine</b> Übung".encode())

    [result] = search_nodes(teacher, "uebung")

    assert result["snippet"] == {
        "text": "<b>Eine</b> Übung",
        "highlights": [{"start": 12, "end": 17}],
    }


def test_snippet_marks_a_short_term_only_at_the_start_of_a_word(teacher):
    upload_file(teacher, content=b"Hund und")

    [result] = search_nodes(teacher, "und")

    assert result["snippet"]["highlights"] == [{"start": 5, "end": 8}]


def test_result_marks_the_match_in_name_and_tags(teacher):
    update_node(teacher, create_folder(teacher, "AB Übung")["id"], tags=["Übungen", "Mathe"])

    [result] = search_nodes(teacher, "ubung")

    assert (result["nameHighlights"], result["matchedTags"]) == (
        [{"start": 3, "end": 8}],
        ["Übungen"],
    )


def test_empty_query_without_filters_finds_nothing(teacher):
    create_folder(teacher)

    assert search_names(teacher, "  ") == []


@pytest.mark.parametrize("query", ["x" * 256, " ".join(map(str, range(33))), "a\x00"])
def test_query_past_a_limit_returns_422(teacher, query):
    response = teacher.client.get("/search", query_string={"q": query})

    assert get_error(response) == (422, "validation_failed")


def test_page_that_names_fill_exactly_is_the_last_without_content_matches(teacher, upload_text):
    upload_text("Algebra.txt", "Algebra")

    page = get_json(teacher.client.get("/search?q=algebra&limit=1"))

    assert (len(page["items"]), page["nextCursor"]) == (1, None)


def test_content_fills_up_a_page_of_names(teacher, upload_text):
    for name in ("alt.txt", "neu.txt", "Algebra.txt"):
        upload_text(name, "Algebra")

    assert search_names(teacher, "algebra", limit=2) == ["Algebra.txt", "neu.txt"]
