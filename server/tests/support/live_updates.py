import pytest

from ranzen.web import get_runtime


class LiveSocket:
    def __init__(self, app, token):
        self.client = get_runtime(app).socketio.test_client(app, auth={"token": token})

    def subscribe(self, topic, subject_id):
        """Return the error code, or None."""
        payload = {"topic": topic, "id": str(subject_id)}
        return self.client.emit("subscribe", payload, callback=True)["error"]

    def pop_changes(self):
        """Return the `(topic, id)` pairs received since the last call."""
        payloads = (event["args"][0] for event in self.client.get_received())
        return {(payload["topic"], payload["id"]) for payload in payloads}


@pytest.fixture
def connect_socket(app):
    sockets = []

    def connect(token):
        sockets.append(LiveSocket(app, token))
        return sockets[-1]

    yield connect
    for socket in sockets:
        if socket.client.is_connected():
            socket.client.disconnect()
