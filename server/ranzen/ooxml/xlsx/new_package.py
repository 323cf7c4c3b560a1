"""The parts of a new workbook."""

from ranzen.ooxml.office_format import Language
from ranzen.ooxml.package import (
    PACKAGE_ROOT,
    TRANSITIONAL_RELATIONSHIPS,
    Element,
    Package,
    create_empty_package,
)
from ranzen.ooxml.theme import add_default_theme
from ranzen.ooxml.xlsx.markup import add_child, get_integer

MAIN_NAMESPACE = "http://schemas.openxmlformats.org/spreadsheetml/2006/main"
CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.{}+xml"
CORE_PROPERTIES_RELATIONSHIP = (
    "http://schemas.openxmlformats.org/package/2006/relationships/metadata/core-properties"
)
WORKBOOK_PART_NAMES = {"styles": "xl/styles.xml", "sheetMetadata": "xl/metadata.xml"}
FIRST_SHEET_NAMES: dict[Language, str] = {"de": "Tabelle1", "en": "Sheet1"}
WORKBOOK_XML = (
    f'<workbook xmlns="{MAIN_NAMESPACE}" xmlns:r="{TRANSITIONAL_RELATIONSHIPS}">'
    "<bookViews><workbookView/></bookViews><sheets/></workbook>"
)
WORKSHEET_XML = (
    '<worksheet xmlns="{namespace}"><sheetViews><sheetView workbookViewId="0"/></sheetViews>'
    '<sheetFormatPr baseColWidth="10" defaultRowHeight="15"/><sheetData/>'
    '<pageSetup paperSize="9"/></worksheet>'
)
STYLES_XML = (
    '<styleSheet xmlns="{namespace}">'
    '<fonts count="1"><font><sz val="11"/><name val="Calibri"/><family val="2"/></font></fonts>'
    '<fills count="2"><fill><patternFill patternType="none"/></fill>'
    '<fill><patternFill patternType="gray125"/></fill></fills>'
    '<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>'
    '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>'
    '<cellXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/></cellXfs>'
    '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>'
    "</styleSheet>"
)
CORE_PROPERTIES_XML = (
    "<cp:coreProperties"
    ' xmlns:cp="http://schemas.openxmlformats.org/package/2006/metadata/core-properties"'
    ' xmlns:dc="http://purl.org/dc/elements/1.1/">'
    "<dc:language>{language}</dc:language></cp:coreProperties>"
)


def create_package(language: Language) -> bytes:
    package = create_empty_package()
    workbook_part = "xl/workbook.xml"
    package.write_part(workbook_part, WORKBOOK_XML.encode(), CONTENT_TYPE.format("sheet.main"))
    relate_part(package, PACKAGE_ROOT, "officeDocument", workbook_part)
    add_worksheet(package, workbook_part)[1].set("name", FIRST_SHEET_NAMES[language])
    add_workbook_part(package, workbook_part, "styles", STYLES_XML)
    add_default_theme(package, workbook_part, "xl/theme/theme1.xml")
    package.write_part(
        "docProps/core.xml",
        CORE_PROPERTIES_XML.format(language=language).encode(),
        "application/vnd.openxmlformats-package.core-properties+xml",
    )
    package.add_relationship(PACKAGE_ROOT, CORE_PROPERTIES_RELATIONSHIP, "docProps/core.xml")
    return package.serialize()


def relate_part(package: Package, source_part: str, kind: str, target_part: str) -> dict[str, str]:
    """Add a relationship and return the `r:id` attribute that refers to it."""
    relationship_type = package.get_relationship_type(kind)
    relationship_id = package.add_relationship(source_part, relationship_type, target_part)
    return {f"{{{relationship_type.rpartition('/')[0]}}}id": relationship_id}


def add_worksheet(package: Package, workbook_part: str) -> tuple[str, Element]:
    """Add an empty worksheet. Return its part name and its unnamed entry in the workbook."""
    part = package.allocate_part_name("xl/worksheets/sheet{}.xml")
    content = _fill_namespace(WORKSHEET_XML, package, workbook_part)
    package.write_part(part, content, CONTENT_TYPE.format("worksheet"))
    entries = next(package.edit_xml(workbook_part).iterchildren("{*}sheets"))
    sheet_id = max((get_integer(entry, "sheetId") for entry in entries), default=0) + 1
    attributes = {"sheetId": str(sheet_id)} | relate_part(package, workbook_part, "worksheet", part)
    return part, add_child(entries, "sheet", attributes)


def add_workbook_part(package: Package, workbook_part: str, kind: str, template: str) -> str:
    """Add the one part of a relationship `kind` in WORKBOOK_PART_NAMES, and return its name."""
    part = WORKBOOK_PART_NAMES[kind]
    content = _fill_namespace(template, package, workbook_part)
    package.write_part(part, content, CONTENT_TYPE.format(kind))
    relate_part(package, workbook_part, kind, part)
    return part


def _fill_namespace(template: str, package: Package, workbook_part: str) -> bytes:
    root = package.read_xml(workbook_part)
    return template.format(namespace=root.nsmap[root.prefix]).encode()
