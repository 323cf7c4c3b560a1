"""Serves the fake directory on PORT + 1."""

import os

from werkzeug.serving import make_server

from dev.fake_directory.app import create_directory_app
from dev.fake_directory.directory import FakeDirectory
from dev.fake_directory.sample_people import create_sample_people

host = os.environ.get("DEV_HOST") or "0.0.0.0"
port = int(os.environ.get("PORT") or 8000) + 1
app = create_directory_app(FakeDirectory(create_sample_people()))
make_server(host, port, app, threaded=True).serve_forever()
