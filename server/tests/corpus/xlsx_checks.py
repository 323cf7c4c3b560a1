"""The edit inserts a first row into one sheet and types a marker into its first cell."""

import io
import math
import re
import tempfile
import warnings
import zipfile
from copy import copy
from pathlib import Path

import openpyxl
from lxml import etree
from openpyxl.utils.datetime import to_excel
from openpyxl.worksheet.cell_range import CellRange

from tests.corpus import package_checks

# The parts that hold cell references. All others must keep their bytes.
REFERRING_PARTS = re.compile(
    r"(xl/)?(workbook|sharedStrings|comments|threadedComments/|worksheets/|tables/|ctrlProps/"
    r"|drawings/|charts/chart|pivotTables/|pivotCache/pivotCacheDefinition)"
)
STRICT_NAMESPACE = re.compile(rb"purl\.oclc\.org/ooxml/(\w+)/")


def verify(original, saved, edit):
    warnings.simplefilter("ignore", UserWarning)
    assert_structure_remains(original, saved)
    original_workbook = load_workbook(original.path)
    saved_workbook = load_workbook(saved.path)
    assert saved_workbook[edit["sheetName"]]["A1"].value == edit["marker"]
    for sheet in original_workbook:
        row_offset = int(sheet.title == edit["sheetName"])
        assert_sheet_remains(sheet, saved_workbook[sheet.title], row_offset)
    assert_recalculation_agrees(original, saved, edit["sheetName"])


def load_workbook(path, **options):
    """Replace the namespaces of Strict OOXML first, which openpyxl does not know."""
    content = io.BytesIO()
    with zipfile.ZipFile(path) as source, zipfile.ZipFile(content, "w") as target:
        for name in source.namelist():
            part = STRICT_NAMESPACE.sub(rb"schemas.openxmlformats.org/\1/2006/", source.read(name))
            target.writestr(name, part)
    return openpyxl.load_workbook(content, **options)


def assert_structure_remains(original, saved):
    edited_parts = [name for name in original.parts if REFERRING_PARTS.match(name)]
    # Excel rebuilds the calculation chain, and the list of sheet titles in app.xml.
    chain_parts = original.find_related_parts(original.get_main_part(), "calcChain")
    package_checks.assert_parts_remain(
        original, saved, [*edited_parts, "docProps/app.xml"], chain_parts
    )
    for name in edited_parts:
        if name.endswith(".xml") and "sharedStrings" not in name:
            roots = original.parse_part(name), saved.parse_part(name)
            package_checks.assert_elements_remain(*roots, ignored_names=("v", "pt"))


def assert_sheet_remains(original_sheet, saved_sheet, row_offset):
    assert saved_sheet.sheet_state == original_sheet.sheet_state
    for (row, column), cell in original_sheet._cells.items():
        saved_cell = saved_sheet.cell(row + row_offset, column)
        assert describe_cell(saved_cell) == describe_cell(cell), (
            f"{cell} became {saved_cell.value!r}"
        )
    assert list_area_starts(saved_sheet, 0) == list_area_starts(original_sheet, row_offset)


def describe_cell(cell):
    value = cell.value
    if cell.data_type == "f":
        # The recalculation below checks the row numbers.
        value = re.sub(
            r"[\d']", "", str(getattr(value, "text", value if isinstance(value, str) else ""))
        )
    return (
        value,
        cell.number_format,
        [
            copy(part)
            for part in (cell.font, cell.fill, cell.border, cell.alignment, cell.protection)
        ],
        cell.comment and cell.comment.text,
        cell.hyperlink and cell.hyperlink.target,
    )


def list_area_starts(sheet, row_offset):
    areas = [
        *sheet.merged_cells.ranges,
        *(area for entry in sheet.conditional_formatting for area in entry.sqref),
        *(area for entry in sheet.data_validations.dataValidation for area in entry.sqref),
        *(CellRange(table.ref) for table in sheet.tables.values()),
    ]
    return sorted((area.min_row + row_offset, area.min_col) for area in areas)


def assert_recalculation_agrees(original, saved, edited_sheet_name):
    """Skip the cells on which LibreOffice and the original file's program already disagree."""
    saved_values, recalculated_values = read_values(saved.path), recalculate_values(saved)
    original_values, original_recalculated = (
        read_values(original.path),
        recalculate_values(original),
    )
    differences = {}
    for (sheet_name, row, column), value in recalculated_values.items():
        original_key = sheet_name, row - (sheet_name == edited_sheet_name), column
        saved_value = saved_values.get((sheet_name, row, column))
        is_first_result = saved_value is not None and original_key not in original_values
        is_disputed = not is_first_result and not are_values_equal(
            original_values.get(original_key), original_recalculated.get(original_key)
        )
        # LibreOffice lacks the function or notation only if the original fails in the same way.
        is_unknown = value == original_recalculated.get(original_key) == "#NAME?"
        if not is_disputed and not is_unknown and not are_values_equal(saved_value, value):
            differences[sheet_name, row, column] = saved_value, value
    assert not differences, f"saved and recalculated values differ: {differences}"


def recalculate_values(office_file):
    """LibreOffice calculates every formula whose stored result is removed first."""
    with tempfile.TemporaryDirectory() as directory:
        input_path = Path(directory, "input.xlsx")
        with zipfile.ZipFile(input_path, "w") as archive:
            for name, content in office_file.parts.items():
                is_sheet = re.fullmatch(r"xl/worksheets/[^/]+\.xml", name)
                archive.writestr(name, remove_results(content) if is_sheet else content)
        output_directory = Path(directory, "output")
        return read_values(
            package_checks.convert_with_libreoffice(input_path, "xlsx", output_directory)
        )


def remove_results(worksheet):
    root = etree.fromstring(worksheet)
    for value in root.findall(".//{*}c[{*}f]/{*}v"):
        value.getparent().remove(value)
    return etree.tostring(root)


def read_values(path):
    return {
        (sheet.title, *position): to_excel(cell.value) if cell.data_type == "d" else cell.value
        for sheet in load_workbook(path, data_only=True)
        for position, cell in sheet._cells.items()
        if cell.value is not None
    }


def are_values_equal(first, second):
    if isinstance(first, int | float) and isinstance(second, int | float):
        return math.isclose(first, second, rel_tol=1e-9, abs_tol=1e-9)
    return first == second
