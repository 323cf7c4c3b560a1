from ranzen.search.snippets import (
    TextRange,
    compile_highlight_pattern,
    cut_snippet,
    find_highlights,
)


def list_highlighted_texts(text, *folded_texts):
    highlights = find_highlights(text, compile_highlight_pattern(folded_texts))
    return [text[highlight.start : highlight.end] for highlight in highlights]


def test_highlights_cover_every_spelling():
    assert list_highlighted_texts("Übung, Uebung, UBUNG", "ubung") == ["Übung", "Uebung", "UBUNG"]


def test_highlight_extends_to_the_end_of_the_word():
    assert list_highlighted_texts("AB_Pythagoras.pdf", "pythag") == ["Pythagoras"]


def test_highlight_ends_after_a_symbol():
    assert list_highlighted_texts("C++Kurs", "c++") == ["C++"]


def test_offsets_count_utf16_code_units():
    assert find_highlights("😀 Hund", compile_highlight_pattern(["hund"])) == [TextRange(3, 7)]


def test_short_text_is_not_cut():
    text = "<b>Satz</b> des Pythagoras"

    assert cut_snippet(text, compile_highlight_pattern(["pythagoras"])) == text


def test_long_text_is_cut_between_words_around_the_match():
    text = "davor " * 100 + "Pythagoras" + " danach" * 100

    snippet = cut_snippet(text, compile_highlight_pattern(["pythagoras"]))

    assert snippet == "… " + "davor " * 4 + "Pythagoras" + " danach" * 15 + " …"


def test_snippet_of_text_without_spaces_is_bounded():
    text = "x" * 1000 + "Pythagoras" + "1" * 1000

    snippet = cut_snippet(text, compile_highlight_pattern(["pythagoras"]))

    assert snippet == "… " + "x" * 30 + "Pythagoras" + "1" * 110 + " …"
