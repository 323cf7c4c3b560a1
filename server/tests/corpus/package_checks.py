"""Checks that apply to docx, xlsx and pptx files alike."""

import subprocess
import tempfile
from collections import Counter
from pathlib import Path

from lxml import etree

CONTENT_TYPES_PART = "[Content_Types].xml"
LIBREOFFICE_TIMEOUT_SECONDS = 150


def assert_package_is_consistent(original, saved):
    new_defects = set(find_defects(saved)) - set(find_defects(original))
    assert not new_defects, f"the saved package has defects: {sorted(new_defects)}"


def assert_parts_remain(original, saved, edited_parts=(), removed_parts=()):
    """Require equal bytes for all other parts, and that relationships are only added."""
    for name, content in original.parts.items():
        if name in removed_parts:
            continue
        assert name in saved.parts, f"part {name} is missing"
        if name not in (*edited_parts, CONTENT_TYPES_PART) and not name.endswith(".rels"):
            assert saved.parts[name] == content, f"part {name} changed"
    for name in ("", *saved.parts):
        lost = original.read_relationships(name).items() - saved.read_relationships(name).items()
        lost_ids = [key for key, (_, target) in lost if target not in removed_parts]
        assert not lost_ids, f"part {name!r} lost the relationships {lost_ids}"


def assert_elements_remain(original_root, saved_root, ignored_names=()):
    """Require at least as many elements of each name. `ignored_names` are local names."""
    lost = count_elements(original_root, ignored_names) - count_elements(saved_root, ignored_names)
    assert not lost, f"elements were lost: {dict(lost)}"


def assert_libreoffice_opens(office_file):
    with tempfile.TemporaryDirectory() as output_directory:
        convert_with_libreoffice(office_file.path, "pdf", output_directory)


def convert_with_libreoffice(path, extension, output_directory):
    # A profile of its own lets several conversions run at once.
    profile_option = f"-env:UserInstallation={Path(output_directory, 'profile').as_uri()}"
    options = ["--headless", "--convert-to", extension, "--outdir", output_directory]
    result = subprocess.run(
        ["soffice", profile_option, *options, path],
        capture_output=True,
        check=True,
        timeout=LIBREOFFICE_TIMEOUT_SECONDS,
    )
    output_path = Path(output_directory, f"{path.stem}.{extension}")
    assert output_path.exists(), f"LibreOffice cannot open {path}: {result.stderr}"
    return output_path


def count_elements(root, ignored_names):
    names = (etree.QName(element) for element in root.iter(etree.Element))
    return Counter(name.text for name in names if name.localname not in ignored_names)


def find_defects(office_file):
    content_types = office_file.parse_part(CONTENT_TYPES_PART)
    extensions = {value.lower() for value in content_types.xpath("*/@Extension")}
    overrides = [value.removeprefix("/") for value in content_types.xpath("*/@PartName")]
    for names in (office_file.member_names, overrides):
        yield from (
            f"{name} is listed twice" for name, count in Counter(names).items() if count > 1
        )
    for name in set(overrides) - office_file.parts.keys():
        yield f"the missing part {name} has a content type"
    for name in office_file.parts:
        if name not in overrides and name.rpartition(".")[2].lower() not in extensions:
            yield f"{name} has no content type"
        if name.endswith(".xml"):
            yield from find_part_defects(office_file, name)


def find_part_defects(office_file, part_name):
    relationships = office_file.read_relationships(part_name)
    for _, target in relationships.values():
        if target is not None and target not in office_file.parts:
            yield f"{part_name} relates to the missing part {target}"
    try:
        root = office_file.parse_part(part_name)
    except etree.XMLSyntaxError:
        yield f"{part_name} is not well-formed"
        return
    for relationship_id in root.xpath("//@*[contains(namespace-uri(), '/relationships')]"):
        if relationship_id and relationship_id not in relationships:
            yield f"{part_name} uses the undefined relationship {relationship_id}"
