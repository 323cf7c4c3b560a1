import io
from itertools import pairwise

import docx
from sqlalchemy import select

from dev.fake_virus_scanner import EICAR
from ranzen.search.indexing import CHUNK_LENGTH, split_chunks
from ranzen.search.models import IndexRequest, SearchChunk, SearchWord
from ranzen.search.tasks import enqueue_overdue_indexing, index_version, prune_vocabulary
from tests.support.clock import advance_clock
from tests.support.files import get_json, post_upload, update_node, upload_file
from tests.support.pdfs import create_pdf
from tests.support.search import search_names, search_nodes


def create_docx(text):
    document, output = docx.Document(), io.BytesIO()
    document.add_paragraph(text)
    document.save(output)
    return output.getvalue()


def test_pdf_is_found_by_content(teacher):
    upload_file(teacher, "Blatt.pdf", create_pdf("Satz des Pythagoras"))

    assert search_names(teacher, "Pythagoras") == ["Blatt.pdf"]


def test_office_document_without_an_extension_is_indexed(teacher, run_jobs):
    upload_file(teacher, "Aufsatz.docx", create_docx("Hund"))
    node = upload_file(teacher, "Aufsatz.docx", create_docx("Katze"))
    update_node(teacher, node["id"], name="Erörterung")

    get_json(teacher.client.post(f"/nodes/{node['id']}/versions/1/restore"))
    run_jobs()

    assert search_names(teacher, "Hund") == ["Erörterung"]


def test_unreadable_file_is_found_by_name_and_not_retried(teacher, context):
    upload_file(teacher, "Defekt.docx", b"not a zip")

    assert search_names(teacher, "defekt") == ["Defekt.docx"]
    assert context.session.scalars(select(IndexRequest)).all() == []


def test_pending_upload_is_not_found(teacher):
    post_upload(teacher, "Pythagoras.txt")

    assert search_names(teacher, "Pythagoras") == []


def test_new_version_replaces_the_indexed_text(teacher, context):
    upload_file(teacher, content=b"Hund")
    upload_file(teacher, content=b"Katze")

    assert (search_names(teacher, "Hund"), search_names(teacher, "Katze")) == ([], ["a.txt"])
    assert context.session.scalars(select(SearchChunk.text)).all() == ["Katze"]


def test_blocked_replacement_leaves_the_indexed_text(teacher):
    upload_file(teacher, content=b"Hund")
    upload_file(teacher, content=b"Katze " + EICAR)

    assert (search_names(teacher, "Hund"), search_names(teacher, "Katze")) == (["a.txt"], [])


def test_replaced_text_is_not_found_while_the_index_job_waits(teacher):
    upload_file(teacher, content=b"Hund")
    node = upload_file(teacher, content=b"Katze")

    get_json(teacher.client.post(f"/nodes/{node['id']}/versions/1/restore"))

    assert search_names(teacher, "Katze") == []


def test_lost_index_job_is_enqueued_again(teacher, context, job_queue, run_jobs):
    upload_file(teacher, content=b"Hund")
    node = upload_file(teacher, content=b"Katze")
    get_json(teacher.client.post(f"/nodes/{node['id']}/versions/1/restore"))
    job_queue.messages.clear()

    with advance_clock(minutes=11):
        enqueue_overdue_indexing.run(context)
    context.commit()
    run_jobs()

    assert search_names(teacher, "Hund") == ["a.txt"]


def test_repeated_index_job_adds_no_chunks(teacher, context):
    node = upload_file(teacher, content=b"Hund")

    index_version.run(context, node["currentVersionId"])

    assert context.session.scalars(select(SearchChunk.text)).all() == ["Hund"]


def test_rename_shows_in_the_next_search(teacher):
    update_node(teacher, upload_file(teacher, "Hund.txt")["id"], name="Katze.txt")

    assert (search_names(teacher, "Hund"), search_names(teacher, "Katze")) == ([], ["Katze.txt"])


def test_rename_to_a_supported_extension_indexes_the_content(teacher, run_jobs):
    update_node(teacher, upload_file(teacher, "Notiz", b"Hund")["id"], name="Notiz.txt")
    run_jobs()

    assert search_names(teacher, "Hund") == ["Notiz.txt"]


def test_terms_in_different_chunks_match_one_file(teacher):
    upload_file(teacher, content=b"Anfang " + b"mitten " * CHUNK_LENGTH + b"Schluss")

    assert search_names(teacher, "Anfang Schluss") == ["a.txt"]


def test_snippet_comes_from_the_matching_chunk(teacher):
    upload_file(teacher, content=b"mitten " * CHUNK_LENGTH + b"Schluss")

    [result] = search_nodes(teacher, "Schluss")

    assert result["snippet"]["text"].endswith("mitten Schluss")


def test_chunks_keep_every_pair_of_adjacent_words():
    words = [f"wort{number}" for number in range(3000)]

    chunks = split_chunks(" ".join(words))

    assert {pair for chunk in chunks for pair in pairwise(chunk.split())} == set(pairwise(words))


def test_text_without_spaces_is_split_at_the_chunk_length():
    assert max(map(len, split_chunks("x" * 3 * CHUNK_LENGTH))) == CHUNK_LENGTH


def test_pruning_removes_only_words_of_replaced_content(teacher, context):
    upload_file(teacher, content=b"Hund Katze")
    upload_file(teacher, content=b"Katze")

    prune_vocabulary.run(context)

    assert context.session.scalars(select(SearchWord.word)).all() == ["katze"]
