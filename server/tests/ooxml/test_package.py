import pytest

from ranzen.ooxml import package as package_module
from ranzen.ooxml.errors import UnsupportedPackageError
from ranzen.ooxml.package import (
    COMPOUND_FILE_SIGNATURE,
    PACKAGE_ROOT,
    Package,
    build_archive,
    create_empty_package,
)
from ranzen.ooxml.relationships import copy_part, delete_orphaned_parts
from ranzen.ooxml.theme import add_default_theme, read_theme


def create_related_parts(*relationships):
    """Each relationship is a source part, a kind and a target part."""
    package = create_empty_package()
    for source_part, kind, target_part in relationships:
        package.write_part(target_part, b"<root/>", f"application/{kind}")
        package.add_relationship(source_part, package.get_relationship_type(kind), target_part)
    return package


@pytest.mark.parametrize(
    ("content", "reason"), [(b"", "damaged"), (COMPOUND_FILE_SIGNATURE, "encrypted")]
)
def test_unreadable_file_is_refused_with_its_reason(content, reason):
    with pytest.raises(UnsupportedPackageError) as error:
        Package(content)

    assert error.value.reason == reason


@pytest.mark.parametrize("limit_name", ["MAX_PACKAGE_BYTES", "MAX_UNPACKED_BYTES"])
def test_file_over_a_limit_is_refused(monkeypatch, limit_name):
    monkeypatch.setattr(package_module, limit_name, 99)

    with pytest.raises(UnsupportedPackageError, match="too_large"):
        Package(build_archive({"a.bin": bytes(100)}))


def test_backslash_in_a_part_name_separates_directories():
    assert Package(build_archive({"xl\\workbook.xml": b""})).part_names == ["xl/workbook.xml"]


def test_external_entity_is_not_resolved(tmp_path):
    secret_path = tmp_path / "secret.txt"
    secret_path.write_text("secret")
    xml = f'<!DOCTYPE a [<!ENTITY e SYSTEM "{secret_path.as_uri()}">]><a>&e;</a>'

    root = Package(build_archive({"a.xml": xml.encode()})).read_xml("a.xml")

    assert "secret" not in "".join(root.itertext())


def test_part_that_was_only_read_is_written_back_unchanged():
    package = Package(build_archive({"a.xml": b"<a  b='1' ></a>"}))

    package.read_xml("a.xml")

    assert Package(package.serialize()).read_part("a.xml") == b"<a  b='1' ></a>"


def test_relationship_resolves_across_directories():
    package = create_related_parts(("ppt/slides/slide1.xml", "image", "ppt/media/Bild 1.png"))

    assert package.find_related_part("ppt/slides/slide1.xml", "image") == "ppt/media/Bild 1.png"


def test_copied_part_shares_only_the_given_kinds():
    package = create_related_parts(
        (PACKAGE_ROOT, "chart", "chart1.xml"),
        ("chart1.xml", "image", "image1.png"),
        ("chart1.xml", "package", "book1.xlsx"),
    )

    copy_name = copy_part(package, "chart1.xml", shared_kinds=["image"])

    targets = [entry.target for entry in package.get_relationships(copy_name).values()]
    assert targets == ["image1.png", "book2.xlsx"]


def test_parts_that_relate_to_each_other_are_copied_once():
    package = create_related_parts(("a1.xml", "child", "b1.xml"), ("b1.xml", "parent", "a1.xml"))

    copy_part(package, "a1.xml", shared_kinds=[])

    assert package.find_related_part("b2.xml", "parent") == "a2.xml"


def test_only_parts_that_became_unreachable_are_deleted():
    package = create_related_parts((PACKAGE_ROOT, "chart", "a.xml"), ("a.xml", "image", "b.png"))
    package.write_part("unrelated.xml", b"<root/>")

    with delete_orphaned_parts(package):
        package.remove_relationship(PACKAGE_ROOT, "rId1")

    assert list(map(package.has_part, ["a.xml", "b.png", "unrelated.xml"])) == [False, False, True]


def test_default_theme_has_twelve_colors():
    package = create_empty_package()
    add_default_theme(package, "main.xml", "theme1.xml")

    assert len(read_theme(package, "main.xml").colors) == 12


def test_new_relationships_get_a_content_type_in_a_package_without_defaults():
    package = Package(build_archive({"[Content_Types].xml": b"<Types/>"}))

    package.add_relationship("sheet.xml", "drawing", "drawing.xml")

    assert package.get_content_type("_rels/sheet.xml.rels").endswith("relationships+xml")
