"""Lets the server render its HTML pages without a build of the editor workspace."""

import json

import pytest

from ranzen.nodes.models import DocumentType


@pytest.fixture
def page_manifest(settings, tmp_path, monkeypatch):
    pages = [*DocumentType, "publicLink"]
    font_names = ["outfit-latin-400-normal-a.woff2", "outfit-latin-ext-400-normal-a.woff2"]
    assets = [f"assets/{name}" for name in font_names]
    manifest = {
        f"src/{page}/main.ts": {"file": f"assets/{page}.js", "assets": assets} for page in pages
    }
    (tmp_path / ".vite").mkdir()
    (tmp_path / ".vite" / "manifest.json").write_text(json.dumps(manifest))
    monkeypatch.setattr(settings, "web_asset_directory", tmp_path)
