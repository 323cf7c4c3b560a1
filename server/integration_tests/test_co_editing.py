from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from threading import Barrier

from dev.stack.editor_client import SocketEditor, get_text
from tests.support.editors import read_docx_text

CLIENT_COUNT = 30
EDIT_COUNT = 10
BARRIER_TIMEOUT_SECONDS = 240


def list_words(client_index):
    return [f"{client_index}.{edit_index}" for edit_index in range(EDIT_COUNT)]


def test_killing_the_workers_while_30_clients_type_loses_no_acknowledged_edit(
    faulty_stack, teacher
):
    creation = {"kind": "officeDoc", "documentType": "text", "name": "Protokoll"}
    node_id = teacher.call_api("POST", "/nodes", json=creation)["id"]
    barrier = Barrier(CLIENT_COUNT, timeout=BARRIER_TIMEOUT_SECONDS)

    def type_words(client_index):
        with closing(SocketEditor(teacher, node_id)) as editor:
            barrier.wait()
            for word in list_words(client_index):
                editor.type_text(f"{word} ")
                if word == "0.3":
                    for worker in faulty_stack.api.list_child_processes():
                        worker.kill()
            barrier.wait()
            editor.load_state()
            return get_text(editor.document)

    with ThreadPoolExecutor(CLIENT_COUNT) as executor:
        client_texts = set(executor.map(type_words, range(CLIENT_COUNT)))

    saved_text = read_docx_text(teacher.download_file(node_id))
    expected_words = [word for index in range(CLIENT_COUNT) for word in list_words(index)]
    assert sorted(saved_text.split()) == sorted(expected_words)
    assert client_texts == {saved_text}
