"""The package of a new, empty text document."""

from ranzen.ooxml.docx.markup import CONTENT_TYPE_TEMPLATE, set_value
from ranzen.ooxml.docx.templates import load_template
from ranzen.ooxml.office_format import Language
from ranzen.ooxml.package import PACKAGE_ROOT, Element, Package, create_empty_package, serialize_xml
from ranzen.ooxml.theme import add_default_theme

MAIN_PART = "word/document.xml"
LANGUAGE_TAGS = {"de": "de-DE", "en": "en-GB"}


def create_package(language: Language) -> bytes:
    package = create_empty_package()
    content_type = CONTENT_TYPE_TEMPLATE.format("document.main")
    package.write_part(MAIN_PART, serialize_xml(load_template("document")), content_type)
    package.relate_part(PACKAGE_ROOT, "officeDocument", MAIN_PART)
    styles = load_template("styles")
    for element in styles.iter("{*}lang"):
        set_value(element, LANGUAGE_TAGS[language])
    add_related_part(package, MAIN_PART, "styles", styles)
    add_related_part(package, MAIN_PART, "settings", load_template("settings"))
    add_default_theme(package, MAIN_PART, "word/theme/theme1.xml")
    return package.serialize()


def add_related_part(package: Package, main_part: str, kind: str, root: Element) -> str:
    """Store `root` as the `kind` part, such as "styles", and return the part name."""
    part_name = f"word/{kind}.xml"
    if package.has_part(part_name):
        part_name = package.allocate_part_name(f"word/{kind}{{}}.xml")
    package.write_part(part_name, serialize_xml(root), CONTENT_TYPE_TEMPLATE.format(kind))
    package.relate_part(main_part, kind, part_name)
    return part_name
