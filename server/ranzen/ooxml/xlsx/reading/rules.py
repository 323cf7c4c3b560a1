"""Conditional formats and data validations. The editor applies them but does not change them."""

from ranzen.ooxml.package import Element
from ranzen.ooxml.xlsx.areas import encode_area, parse_areas
from ranzen.ooxml.xlsx.formulas import FormulaEncoder
from ranzen.ooxml.xlsx.markup import JsonObject, get_attribute, get_flag, get_integer, omit_empty
from ranzen.ooxml.xlsx.reading.styles import StyleReader


def get_area_list(rule_owner: Element) -> str:
    """Read `sqref`, which is a child element in the Excel 2010 extension."""
    return rule_owner.get("sqref") or rule_owner.findtext("{*}sqref") or ""


def read_conditional_formats(
    worksheet: Element, styles: StyleReader, encoder: FormulaEncoder
) -> list[JsonObject]:
    """Return the rules with the highest priority first."""
    rules = [
        {"areas": _read_areas(owner)} | _read_conditional_rule(rule, styles, encoder)
        for owner in worksheet.iter("{*}conditionalFormatting")
        for rule in owner.iterchildren("{*}cfRule")
        # A rule without a priority only extends another one.
        if "priority" in rule.attrib
    ]
    return sorted(rules, key=lambda rule: rule["priority"])


def read_validations(worksheet: Element, encoder: FormulaEncoder) -> list[JsonObject]:
    return [
        omit_empty(
            {
                "areas": _read_areas(rule),
                "type": rule.get("type", "none"),
                "operator": rule.get("operator", "between"),
                "formulas": _read_formulas(rule, encoder),
                "isEnforced": get_flag(rule, "showErrorMessage")
                and rule.get("errorStyle", "stop") == "stop",
                "prompt": rule.get("prompt"),
                "errorMessage": rule.get("error"),
            }
        )
        for rule in worksheet.iter("{*}dataValidation")
    ]


def _read_areas(rule_owner: Element) -> list[str]:
    return [encode_area(area) for area in parse_areas(get_area_list(rule_owner))]


def _read_formulas(rule: Element, encoder: FormulaEncoder) -> list[str]:
    elements = rule.iterchildren("{*}formula", "{*}f", "{*}formula1", "{*}formula2")
    return [encoder.encode("".join(element.itertext()).strip()) for element in elements]


def _read_conditional_rule(
    rule: Element, styles: StyleReader, encoder: FormulaEncoder
) -> JsonObject:
    scale = next(rule.iterchildren("{*}colorScale", "{*}dataBar", "{*}iconSet"), None)
    colors = [] if scale is None else scale.iterchildren("{*}color", "{*}fillColor")
    thresholds = [
        {
            "type": threshold.get("type", "min"),
            "formula": encoder.encode(threshold.get("val") or threshold.findtext("{*}f") or "0"),
            "isInclusive": get_flag(threshold, "gte", default=True),
        }
        for threshold in rule.iterfind("*/{*}cfvo")
    ]
    return omit_empty(
        {
            "type": rule.get("type", ""),
            "priority": get_integer(rule, "priority"),
            "operator": rule.get("operator"),
            "formulas": _read_formulas(rule, encoder),
            "style": styles.read_differential_style(rule),
            "stopsIfTrue": get_flag(rule, "stopIfTrue"),
            "rank": get_integer(rule, "rank"),
            "isPercent": get_flag(rule, "percent"),
            "isReversed": get_flag(rule, "bottom")
            or get_flag(scale, "reverse")
            or not get_flag(rule, "aboveAverage", default=True),
            "thresholds": thresholds,
            "colors": [styles.palette.read_color(color) or "#FFFFFF" for color in colors],
            "iconSet": get_attribute(scale, "iconSet"),
            "isValueHidden": not get_flag(scale, "showValue", default=True),
        }
    )
