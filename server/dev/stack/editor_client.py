"""A text editor page reduced to its protocol, for fault tests and benchmarks.

It frames Socket.IO packets itself: the library's client starts a thread per message, which would
dominate a measurement, and a pycrdt document must stay on one thread.
"""

import base64
import json
from collections.abc import Callable
from typing import Any
from urllib.parse import urlsplit

import lxml.html
import requests
import websocket
from pycrdt import Doc, XmlFragment, XmlText
from socketio import packet

from dev.stack.client import TIMEOUT_SECONDS, ApiClient
from dev.stack.waiting import wait_until
from ranzen.editing.updates import NAMESPACE
from ranzen.ooxml.docx import SCHEMA_VERSION

ENGINE_PING, ENGINE_PONG, ENGINE_MESSAGE = "2", "3", "4"
CONNECTION_ERRORS = (OSError, websocket.WebSocketException, requests.RequestException)


def read_page_config(html: str) -> Any:
    return json.loads(lxml.html.fromstring(html).get_element_by_id("root").attrib["data-config"])


def decode_frame(frame: str) -> Any:
    """Return the Socket.IO packet of a WebSocket frame, or None if it has none."""
    return packet.Packet(encoded_packet=frame[1:]) if frame[0] == ENGINE_MESSAGE else None


def get_first_paragraph(document: Doc[Any]) -> Any:
    return document.get("body", type=XmlFragment).children[0]


def get_text(document: Doc[Any]) -> str:
    children = get_first_paragraph(document).children
    return "".join(chunk for child in children for chunk, _ in child.diff())


def record_update(document: Doc[Any], change_paragraph: Callable[[Any], object]) -> str:
    """Change the first paragraph and return the update in base64."""
    updates: list[bytes] = []
    subscription = document.observe(lambda event: updates.append(event.update))
    with document.transaction():
        change_paragraph(get_first_paragraph(document))
    document.unobserve(subscription)
    return base64.b64encode(updates[0]).decode()


def append_text(document: Doc[Any], text: str) -> str:
    return record_update(document, lambda paragraph: paragraph.children.append(XmlText(text)))


class SocketEditor:
    """Create, use and close it on one thread."""

    def __init__(self, api: ApiClient, node_id: str) -> None:
        self._api = api
        page_url = api.call_api("POST", f"/nodes/{node_id}/edit-session")["url"]
        page = api.send_request("GET", urlsplit(page_url).path)
        self._token: str = read_page_config(page.text)["token"]
        self.document: Doc[Any] = Doc()
        self.socket = websocket.WebSocket(skip_utf8_validation=True)
        self.load_state()
        self._connect()

    def load_state(self) -> None:
        response = self._api.send_request("GET", "/editor/state", params={"token": self._token})
        response.raise_for_status()
        self.document.apply_update(response.content)

    def type_text(self, text: str) -> None:
        """Return once the edit is acknowledged. Reconnect and send it again as often as needed."""
        update = append_text(self.document, text)
        wait_until(lambda: self._deliver_update(update))

    def send_update(self, update: str) -> None:
        self._send_packet(packet.Packet(packet.EVENT, ["update", update], NAMESPACE, id=1))

    def receive_frame(self) -> str:
        frame = str(self.socket.recv())
        if not frame:
            raise websocket.WebSocketConnectionClosedException
        if frame == ENGINE_PING:
            self.socket.send(ENGINE_PONG)
        return frame

    def close(self) -> None:
        self.socket.shutdown()  # type: ignore[no-untyped-call]

    def _deliver_update(self, update: str) -> bool:
        try:
            if not self.socket.connected:
                self._connect()
            self.send_update(update)
            return "sequence" in self._wait_for_packet(packet.ACK).data[0]
        except CONNECTION_ERRORS:
            self.close()
            return False

    def _connect(self) -> None:
        url = f"ws://{urlsplit(self._api.api_url).netloc}/socket.io/?EIO=4&transport=websocket"
        self.socket.connect(url, timeout=TIMEOUT_SECONDS)  # type: ignore[no-untyped-call]
        credentials = {"token": self._token, "schemaVersion": SCHEMA_VERSION}
        self._send_packet(packet.Packet(packet.CONNECT, credentials, NAMESPACE))
        self._wait_for_packet(packet.CONNECT)

    def _send_packet(self, outgoing_packet: Any) -> None:
        self.socket.send(ENGINE_MESSAGE + outgoing_packet.encode())

    def _wait_for_packet(self, packet_type: int) -> Any:
        while True:
            received = decode_frame(self.receive_frame())
            if received is None:
                continue
            if received.packet_type == packet_type:
                return received
            if received.packet_type != packet.EVENT:
                raise ConnectionRefusedError(f"server ended the socket with data={received.data}")
            if received.data[0] == "update":
                self.document.apply_update(base64.b64decode(received.data[1]["update"]))
