"""An editor page reduced to its protocol, for text documents."""

import io

import docx
from PIL import ExifTags, Image

from dev.stack.editor_client import append_text, read_page_config
from ranzen.editing.snapshots import load_snapshot
from ranzen.ooxml.docx import SCHEMA_VERSION
from ranzen.web import get_runtime
from tests.support.files import download_file, get_json

NAMESPACE = "/editor"


def build_docx(text):
    document, output = docx.Document(), io.BytesIO()
    document.add_paragraph(text)
    document.save(output)
    return output.getvalue()


def build_photo(size=(40, 20), **exif_values):
    exif, output = Image.Exif(), io.BytesIO()
    exif.update({ExifTags.Base[name]: value for name, value in exif_values.items()})
    Image.new("RGB", size, "orange").save(output, "JPEG", exif=exif)
    return output.getvalue()


def read_docx_text(content):
    return "\n".join(paragraph.text for paragraph in docx.Document(io.BytesIO(content)).paragraphs)


def download_text(user, node_id):
    return read_docx_text(download_file(user, node_id))


def create_edit_session(user, node_id, **query):
    return get_json(user.client.post(f"/nodes/{node_id}/edit-session", query_string=query))


class EditorClient:
    def __init__(self, user, node_id, mode="live"):
        self._app = user.client.application
        self.page = user.client.get(create_edit_session(user, node_id, mode=mode)["url"])
        self.config = read_page_config(self.page.text)
        self.socket = None

    def send_request(self, method, path):
        query = {"token": self.config["token"]}
        return self._app.test_client().open(f"/editor/{path}", method=method, query_string=query)

    def load(self):
        response = self.send_request("GET", "state")
        assert response.status_code == 200, response.json
        self.document = load_snapshot(response.data)
        return self

    def connect(self, schema_version=SCHEMA_VERSION):
        auth = {"token": self.config["token"], "schemaVersion": schema_version}
        self.socket = get_runtime(self._app).socketio.test_client(self._app, NAMESPACE, auth=auth)
        return self

    @property
    def is_connected(self):
        return self.socket is not None and self.socket.is_connected(NAMESPACE)

    def disconnect(self):
        if self.is_connected:
            self.socket.disconnect(NAMESPACE)

    def emit(self, event, *arguments):
        return self.socket.emit(event, *arguments, namespace=NAMESPACE, callback=True)

    def type_text(self, text):
        return self.emit("update", append_text(self.document, text))

    def receive_events(self, event):
        messages = self.socket.get_received(NAMESPACE)
        return [message["args"][0] for message in messages if message["name"] == event]

    def receive_access(self):
        return self.receive_events("status")[-1]["access"]

    def paste_image(self, content, name="image.jpeg"):
        query = {"token": self.config["token"], "name": name}
        return self._app.test_client().post("/editor/images", query_string=query, data=content)

    def save(self):
        return self.send_request("POST", "save")
