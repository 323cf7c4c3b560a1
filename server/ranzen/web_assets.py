"""Serves the build output of the `editor` workspace, and finds the files of each page in it."""

import re
from dataclasses import dataclass

from flask import Flask
from pydantic import BaseModel, TypeAdapter
from whitenoise import WhiteNoise

from ranzen.web import get_runtime

STATIC_URL_PREFIX = "/static/"
# The faces of nearly every page and document. One that arrives late causes a second layout.
PRELOADED_FONT_PATH = re.compile(
    r"assets/(outfit-latin-[46]00-normal|carlito-latin-(400|700-normal)).*\.woff2"
)


class ManifestChunk(BaseModel):
    file: str
    css: list[str] = []
    imports: list[str] = []
    assets: list[str] = []


MANIFEST_ADAPTER = TypeAdapter(dict[str, ManifestChunk])


@dataclass(frozen=True)
class PageAssets:
    script_url: str
    # The script's static imports, for `<link rel="modulepreload">`.
    module_urls: list[str]
    stylesheet_urls: list[str]
    font_urls: list[str]


def init_app(app: Flask, *, autorefresh: bool = False) -> None:
    app.wsgi_app = WhiteNoise(  # type: ignore[method-assign]
        app.wsgi_app,
        root=get_runtime(app).settings.web_asset_directory / "assets",
        prefix=f"{STATIC_URL_PREFIX}assets",
        autorefresh=autorefresh,
        # Every file name contains a hash of its content.
        immutable_file_test=lambda _path, _url: True,
    )


def get_page_assets(page_name: str) -> PageAssets:
    """Return the files of the entry `editor/src/<page_name>/main.ts` or `main.tsx`."""
    manifest_path = get_runtime().settings.web_asset_directory / ".vite" / "manifest.json"
    manifest = MANIFEST_ADAPTER.validate_json(manifest_path.read_bytes())
    entry_key = next(key for key in manifest if key.startswith(f"src/{page_name}/main."))
    chunks = _list_chunks(manifest, entry_key, visited_keys=set())
    *module_urls, script_url = (STATIC_URL_PREFIX + chunk.file for chunk in chunks)
    stylesheet_urls = [STATIC_URL_PREFIX + path for chunk in chunks for path in chunk.css]
    asset_paths = (path for chunk in chunks for path in chunk.assets)
    font_urls = [
        STATIC_URL_PREFIX + path for path in asset_paths if PRELOADED_FONT_PATH.fullmatch(path)
    ]
    return PageAssets(script_url, module_urls, stylesheet_urls, font_urls)


def _list_chunks(
    manifest: dict[str, ManifestChunk], key: str, visited_keys: set[str]
) -> list[ManifestChunk]:
    """Return the chunk at `key` after everything that it imports."""
    if key in visited_keys:
        return []
    visited_keys.add(key)
    imported_chunks = [
        chunk
        for imported_key in manifest[key].imports
        for chunk in _list_chunks(manifest, imported_key, visited_keys)
    ]
    return [*imported_chunks, manifest[key]]
