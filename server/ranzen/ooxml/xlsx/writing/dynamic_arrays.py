"""Excel evaluates a formula over whole ranges only if the file marks it as an array formula."""

from ranzen.ooxml.xlsx.calculation.rules import RULES, SCALAR_PARAMETERS
from ranzen.ooxml.xlsx.calculation.syntax import (
    Call,
    Node,
    UnsupportedFormulaError,
    count_referenced_cells,
    has_unknown_shape,
    parse_calls,
)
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
    """Return whether a range can be the operand of an operator or of a scalar function."""
    try:
        nodes = parse_calls(tokenize_formula(formula))
    except UnsupportedFormulaError:
        return False
    return _has_range_operand(nodes, is_scalar=True, is_result=True)


def _has_range_operand(nodes: list[Node], is_scalar: bool, is_result: bool) -> bool:
    """With `is_result`, an array would have spilled, so a call such as INDEX does not count."""
    if (is_scalar or len(nodes) > 1) and (
        any(count_referenced_cells(node) > 1 for node in nodes)
        or (has_unknown_shape(nodes) and not is_result)
    ):
        return True
    return any(
        _has_range_operand(argument, _is_scalar(node, index), is_result and _is_scalar(node, index))
        for node in nodes
        if isinstance(node, Call)
        for index, argument in enumerate(node.arguments)
    )


def _is_scalar(call: Call, argument_index: int) -> bool:
    return (
        call.is_elementwise
        or call.name in RULES["scalarFunctions"]
        or argument_index in SCALAR_PARAMETERS.get(call.name, [])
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
