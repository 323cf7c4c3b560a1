import gzip
import zipfile
from tempfile import NamedTemporaryFile

import pytest

from dev.fake_virus_scanner import EICAR
from ranzen.scanning import inspection
from tests.support.archives import (
    create_container,
    create_encrypted_zip,
    create_random_bytes,
    create_zip,
)
from tests.support.rar import create_rar

INFECTED_MEMBERS = {"eicar.txt": EICAR + b" " * 40}
CLEAN_MEMBERS = {"a.txt": b"a" * 100, "b.txt": b"b" * 100, "empty.txt": b""}
CONTAINER_TYPES = [
    *[(name, None) for name in ("ustar", "pax", "v7tar", "7zip", "cpio", "iso9660", "xar")],
    *[("ustar", name) for name in ("gzip", "bzip2", "xz", "zstd")],
]
LOCAL_VERSION_OFFSET = 4


class ShallowScanner:
    """Like clamd with ZIP64, it does not look into archives."""

    def scan_stream(self, stream):
        return "Eicar" if stream.read().startswith(EICAR) else None


def find_reason(content):
    with NamedTemporaryFile() as file:
        file.write(content)
        threat = inspection.find_threat(ShallowScanner(), file)
    return threat and threat.reason


def nest_in_zips(content, depth):
    for _ in range(depth):
        content = create_zip({"inner.zip": content})
    return content


def damage_first_member(content):
    return content[:60] + b"\xff" * 4 + content[64:]


def test_clean_archive_has_no_threat():
    assert find_reason(create_zip(CLEAN_MEMBERS, is_zip64=True)) is None


def test_virus_in_a_nested_zip64_archive_is_found():
    assert find_reason(nest_in_zips(create_zip(INFECTED_MEMBERS, is_zip64=True), 3)) == "virus"


def test_nested_encrypted_archive_is_found():
    assert find_reason(nest_in_zips(create_encrypted_zip(), 1)) == "encrypted_archive"


def test_truncated_ordinary_archive_keeps_the_scanners_verdict():
    assert find_reason(create_zip(CLEAN_MEMBERS)[:-30]) is None


@pytest.mark.parametrize(
    "content",
    [
        create_zip(INFECTED_MEMBERS, is_zip64=True)[:-30],
        damage_first_member(create_zip(INFECTED_MEMBERS, is_zip64=True)),
        create_zip(INFECTED_MEMBERS, is_zip64=True, compression=zipfile.ZIP_BZIP2),
        create_zip(INFECTED_MEMBERS, compression=zipfile.ZIP_LZMA),
        nest_in_zips(b"text", 9),
    ],
    ids=["truncated ZIP64", "damaged ZIP64", "ZIP64 with bzip2", "LZMA", "too deep"],
)
def test_archive_that_cannot_be_read_completely_is_not_clean(content):
    assert find_reason(content) == "scan_incomplete"


def test_truncated_zip64_archive_with_an_older_version_is_not_clean():
    content = bytearray(create_zip(INFECTED_MEMBERS, is_zip64=True)[:-30])
    content[LOCAL_VERSION_OFFSET] = zipfile.DEFAULT_VERSION

    assert find_reason(content) == "scan_incomplete"


@pytest.mark.parametrize(("limit", "value"), [("MAX_UNPACKED_BYTES", 199), ("MAX_MEMBER_COUNT", 2)])
def test_archive_past_a_limit_is_not_clean(monkeypatch, limit, value):
    monkeypatch.setattr(inspection, limit, value)

    assert find_reason(create_zip(CLEAN_MEMBERS)) == "scan_incomplete"


@pytest.mark.parametrize("container_type", CONTAINER_TYPES, ids=str)
def test_virus_in_a_zip64_archive_inside_another_container_is_found(container_type):
    members = {
        "inner.zip": create_zip(INFECTED_MEMBERS, is_zip64=True),
        # Moves the inner archive away from the file's end, where zipfile would find it.
        "padding.bin": create_random_bytes(100_000),
    }

    assert find_reason(create_container(members, *container_type)) == "virus"


@pytest.mark.parametrize("container_type", CONTAINER_TYPES, ids=str)
def test_clean_container_has_no_threat(container_type):
    members = {**CLEAN_MEMBERS, "Übung.zip": create_zip(CLEAN_MEMBERS, is_zip64=True)}

    assert find_reason(create_container(members, *container_type)) is None


def test_rar_archive_with_a_directory_has_no_threat():
    assert find_reason(create_rar({"Referat/": b"", **CLEAN_MEMBERS})) is None


def test_virus_after_a_directory_in_a_rar_archive_is_found():
    assert find_reason(create_rar({"Referat/": b"", **INFECTED_MEMBERS})) == "virus"


def test_container_inside_a_zip_archive_is_unpacked():
    assert find_reason(nest_in_zips(gzip.compress(EICAR + b" " * 40), 1)) == "virus"


def test_compressed_empty_file_has_no_threat():
    assert find_reason(gzip.compress(b"")) is None


def test_text_that_starts_like_a_container_has_no_threat():
    assert find_reason(b"070701 ist keine Postleitzahl") is None


@pytest.mark.parametrize(
    "container_type", [("7zip", None), ("ustar", "gzip"), ("ustar", "xz")], ids=str
)
def test_truncated_container_is_not_clean(container_type):
    assert find_reason(create_container(CLEAN_MEMBERS, *container_type)[:20]) == "scan_incomplete"


def test_container_that_is_nested_too_deep_is_not_clean():
    content = b"text"
    for _ in range(inspection.MAX_ARCHIVE_DEPTH + 1):
        content = create_container({"inner.7z": content}, "7zip")

    assert find_reason(content) == "scan_incomplete"


@pytest.mark.parametrize(("limit", "value"), [("MAX_UNPACKED_BYTES", 199), ("MAX_MEMBER_COUNT", 2)])
def test_container_past_a_limit_is_not_clean(monkeypatch, limit, value):
    monkeypatch.setattr(inspection, limit, value)

    assert find_reason(create_container(CLEAN_MEMBERS, "7zip")) == "scan_incomplete"
