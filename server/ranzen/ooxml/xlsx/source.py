"""The imported workbook file, as both import and export see it."""

from dataclasses import dataclass
from functools import cached_property

from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.errors import UnsupportedPackageError
from ranzen.ooxml.office_format import Language
from ranzen.ooxml.package import PACKAGE_ROOT, Element, Package
from ranzen.ooxml.xlsx.formulas import FormulaEncoder
from ranzen.ooxml.xlsx.markup import get_flag, get_relationship_id, unescape_text

SHIFTED_PART_KINDS = ("pivotCacheDefinition", "chart", "chartEx", "threadedComment", "ctrlProp")


@dataclass(frozen=True)
class SourceSheet:
    id: str
    name: str
    # None for an entry without a part, such as a macro module.
    part: str | None
    # The `sheet` element of the workbook part.
    entry: Element

    @property
    def is_hidden(self) -> bool:
        return self.entry.get("state", "visible") != "visible"


class SourceWorkbook:
    def __init__(self, content: bytes) -> None:
        self.package = Package(content)
        self.part = self.package.get_main_part()
        self.root = self.package.read_xml(self.part)
        self.sheets = self._read_sheets()
        if get_local_name(self.root) != "workbook" or not self.sheets:
            raise UnsupportedPackageError("damaged", f"part={self.part!r} lists no sheets")
        self.encoder = FormulaEncoder({sheet.name.lower(): sheet.id for sheet in self.sheets})
        self.is_date_1904 = get_flag(self.root.find("{*}workbookPr"), "date1904")

    def validate_structure(self) -> None:
        """Parse the parts that only export needs, so that a file that opens can also be saved."""
        self.package.validate_structure()
        for source_part in self.package.part_names:
            for part in self.list_related_parts(source_part, *SHIFTED_PART_KINDS):
                self.package.read_xml(part)

    def read_related_xml(self, source_part: str, kind: str) -> Element | None:
        part = self.package.find_related_part(source_part, kind)
        return None if part is None else self.package.read_xml(part)

    def list_related_parts(self, source_part: str, *kinds: str) -> list[str]:
        return list(
            dict.fromkeys(
                relationship.target
                for relationship in self.package.get_relationships(source_part).values()
                if relationship.kind in kinds and self.package.has_part(relationship.target)
            )
        )

    @cached_property
    def language(self) -> Language:
        """The language in which the file's formulas convert between numbers and text.

        LibreOffice and Ranzen record it; Excel reveals it by its word for worksheets.
        """
        core = self.read_related_xml(PACKAGE_ROOT, "core-properties")
        if core is not None and (tag := core.findtext("{*}language")):
            return "de" if tag.startswith("de") else "en"
        extended = self.read_related_xml(PACKAGE_ROOT, "extended-properties")
        headings = [] if extended is None else extended.findall("{*}HeadingPairs//{*}lpstr")
        return "en" if any(heading.text == "Worksheets" for heading in headings) else "de"

    def _read_sheets(self) -> list[SourceSheet]:
        relationships = self.package.get_relationships(self.part)
        sheets = []
        for index, entry in enumerate(self.root.iterfind("{*}sheets/{*}sheet")):
            relationship = relationships.get(get_relationship_id(entry))
            part = None if relationship is None else relationship.target
            sheets.append(
                SourceSheet(f"s{index}", unescape_text(entry.get("name", "")), part, entry)
            )
        return sheets
