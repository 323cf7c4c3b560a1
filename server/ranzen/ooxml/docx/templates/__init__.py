"""XML for new documents, and for content that an export adds to existing ones."""

import re
from pathlib import Path
from string import Template

from ranzen.ooxml.package import Element, parse_xml

TRANSITIONAL_NAMESPACE = re.compile(r"http://schemas\.openxmlformats\.org/(\w+)/2006/")
STRICT_NAMESPACE_PREFIX = "http://purl.oclc.org/ooxml/"
INDENTATION = re.compile(r"\n *")


def load_template(name: str, *, is_strict: bool = False, **values: str | int) -> Element:
    """Parse `name`.xml. `values` replace its $variables unescaped, so pass no user text."""
    text = Path(__file__).with_name(f"{name}.xml").read_text(encoding="utf-8")
    if is_strict:
        text = TRANSITIONAL_NAMESPACE.sub(rf"{STRICT_NAMESPACE_PREFIX}\1/", text)
        text = text.replace("w:left", "w:start").replace("w:right", "w:end")
    return parse_xml(Template(INDENTATION.sub("", text)).substitute(values).encode())
