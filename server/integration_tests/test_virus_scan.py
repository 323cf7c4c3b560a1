"""Real clamd with the shipped configuration."""

import gzip

import pytest

from dev.fake_virus_scanner import EICAR
from tests.support.archives import (
    create_container,
    create_encrypted_zip,
    create_random_bytes,
    create_zip,
)
from tests.support.pdfs import create_pdf

# Padding makes the member compressible, so the signature is not visible in the archive's bytes.
INFECTED_MEMBERS = {"eicar.txt": EICAR + b" " * 40}


def create_large_infected_zip():
    return create_zip({"video.bin": create_random_bytes(12_000_000), **INFECTED_MEMBERS})


def create_infected_zip64():
    return create_zip(INFECTED_MEMBERS, is_zip64=True)


def wrap_infected_zip64(*container_type):
    # The padding moves the inner archive away from the file's end, where zipfile would find it.
    members = {"inner.zip": create_infected_zip64(), "padding.bin": create_random_bytes(100_000)}
    return create_container(members, *container_type)


def create_deeply_nested_gzip():
    content = b"too deep to be scanned" * 10
    for _ in range(25):
        content = gzip.compress(content)
    return content


@pytest.mark.parametrize(
    ("create_content", "expected_reason"),
    [
        pytest.param(lambda: EICAR, "virus", id="plain"),
        pytest.param(create_large_infected_zip, "virus", id="12 MB zip"),
        pytest.param(create_infected_zip64, "virus", id="ZIP64"),
        pytest.param(
            lambda: create_zip({"a": create_infected_zip64()}), "virus", id="nested ZIP64"
        ),
        pytest.param(lambda: wrap_infected_zip64("ustar"), "virus", id="ZIP64 in tar"),
        pytest.param(lambda: wrap_infected_zip64("ustar", "gzip"), "virus", id="ZIP64 in tar.gz"),
        pytest.param(lambda: wrap_infected_zip64("7zip"), "virus", id="ZIP64 in 7z"),
        pytest.param(create_encrypted_zip, "encrypted_archive", id="encrypted zip"),
        pytest.param(create_deeply_nested_gzip, "scan_incomplete", id="beyond a clamd limit"),
    ],
)
def test_file_is_blocked(teacher, create_content, expected_reason):
    node = teacher.upload_file("upload.bin", create_content())

    assert (node["scanState"], node["scanReason"]) == ("blocked", expected_reason)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(create_zip({"a.txt": b"harmless"}, is_zip64=True), id="ZIP64"),
        pytest.param(create_container({"a.txt": b"harmless"}, "7zip"), id="7z"),
        pytest.param(create_pdf(owner_password="a", user_password="b"), id="encrypted PDF"),
    ],
)
def test_file_is_clean(teacher, content):
    node = teacher.upload_file("upload.bin", content)

    assert node["scanState"] == "clean"
    assert teacher.download_file(node["id"]) == content
