"""Excel evaluates a formula over whole ranges only if the file marks it as an array formula."""

from ranzen.ooxml.xlsx.calculation.rules import RULES, SCALAR_PARAMETERS, normalize_function_name
from ranzen.ooxml.xlsx.calculation.translation import count_referenced_cells
from ranzen.ooxml.xlsx.formulas import tokenize_formula
from ranzen.ooxml.xlsx.markup import get_attribute
from ranzen.ooxml.xlsx.new_package import add_workbook_part
from ranzen.ooxml.xlsx.source import SourceWorkbook

METADATA_XML = (
    '<metadata xmlns="{namespace}"'
    ' xmlns:xda="http://schemas.microsoft.com/office/spreadsheetml/2017/dynamicarray">'
    '<metadataTypes count="1"><metadataType name="XLDAPR" minSupportedVersion="120000" copy="1"'
    ' pasteAll="1" pasteValues="1" merge="1" splitFirst="1" rowColShift="1" clearFormats="1"'
    ' clearComments="1" assign="1" coerce="1" cellMeta="1"/></metadataTypes>'
    '<futureMetadata name="XLDAPR" count="1"><bk><extLst>'
    '<ext uri="{{bdbb8cdc-fa1e-496e-a857-3c3f30c029c3}}">'
    '<xda:dynamicArrayProperties fDynamic="1" fCollapsed="0"/></ext></extLst></bk>'
    '</futureMetadata><cellMetadata count="1"><bk><rc t="1" v="0"/></bk></cellMetadata></metadata>'
)


def has_range_operation(formula: str) -> bool:
    """Return whether a range is the operand of an operator or of a scalar function."""
    tokens = [token for token in tokenize_formula(formula) if token.type != "Whitespace"]
    open_calls: list[str] = []
    argument_indexes: list[int] = []
    for index, token in enumerate(tokens):
        if token.subtype == "Open":
            open_calls.append(normalize_function_name(token.text[:-1]))
            argument_indexes.append(0)
        elif token.subtype == "Close":
            open_calls.pop()
            argument_indexes.pop()
        elif token.text == "," and argument_indexes:
            argument_indexes[-1] += 1
        elif count_referenced_cells(token) > 1:
            neighbors = tokens[max(index - 1, 0) : index + 2]
            is_operand = any(neighbor.type in ("OpInfix", "OpPrefix") for neighbor in neighbors)
            if is_operand or not open_calls or _is_scalar(open_calls[-1], argument_indexes[-1]):
                return True
    return False


def _is_scalar(function_name: str, argument_index: int) -> bool:
    return (
        function_name in RULES["scalarFunctions"]
        or function_name in RULES["elementwiseFunctions"]
        or argument_index in SCALAR_PARAMETERS.get(function_name, [])
    )


def ensure_array_metadata(source: SourceWorkbook) -> str | None:
    """Return the `cm` value of a dynamic array, or None if the file's metadata has none."""
    package = source.package
    part = package.find_related_part(source.part, "sheetMetadata")
    root = package.read_xml(
        part or add_workbook_part(package, source.part, "sheetMetadata", METADATA_XML)
    )
    types = enumerate(root.iterfind("{*}metadataTypes/*"), 1)
    type_index = next((str(index) for index, entry in types if entry.get("name") == "XLDAPR"), "")
    for index, block in enumerate(root.iterfind("{*}cellMetadata/{*}bk"), 1):
        if get_attribute(block.find("{*}rc"), "t") == type_index:
            return str(index)
    return None
