"""The styles of a document, completed by the built-in ones that the editor offers."""

from ranzen.ooxml.docx.formatting import Format, read_paragraph_format, read_text_format
from ranzen.ooxml.docx.markup import find_child, get_flag, get_toggle, get_value, set_value
from ranzen.ooxml.docx.templates import load_template
from ranzen.ooxml.package import Element
from ranzen.ooxml.theme import Theme

MAX_INHERITANCE_DEPTH = 20
# What Word assumes if a file has no document defaults.
APPLICATION_DEFAULTS = {"fontSize": 10, "fontFamily": "Times New Roman"}


def get_style_name(style: Element) -> str:
    """Built-in styles have the same name in every language, whereas their ids differ."""
    return get_value(find_child(style, "name")) or ""


class StyleSheet:
    def __init__(self, root: Element | None, theme: Theme, *, is_strict: bool) -> None:
        self._root = root
        self._theme = theme
        self._formats: dict[str | None, Format] = {}
        elements = [] if root is None else root.findall("{*}style")
        self._styles = {get_value(style, "styleId") or "": style for style in elements}
        self.default_paragraph_id = self.find_default_id("paragraph") or "Normal"
        # The built-in styles that the file lacks. An export adds those that are used.
        self.missing_styles: dict[str, Element] = {}
        for style in load_template("styles", is_strict=is_strict).iterchildren("{*}style"):
            self._add_if_missing(style)

    def find_default_id(self, style_type: str) -> str | None:
        for style_id, style in self._styles.items():
            if get_value(style, "type") == style_type and get_flag(style, "default"):
                return style_id
        return None

    def find_id(self, name: str) -> str | None:
        for style_id, style in self._styles.items():
            if get_style_name(style).lower() == name.lower():
                return style_id
        return None

    def is_paragraph_style(self, style_id: str) -> bool:
        return get_value(self._styles.get(style_id), "type") == "paragraph"

    def get_inheritance_chain(self, style_id: str | None) -> list[Element]:
        """Return the style and those that it is based on, the most general first."""
        chain: list[Element] = []
        while style_id in self._styles and len(chain) < MAX_INHERITANCE_DEPTH:
            chain.insert(0, self._styles[style_id])
            style_id = get_value(find_child(chain[0], "basedOn"))
        return chain

    def get_format(self, style_id: str | None) -> Format:
        """Return the style's format with inherited values, but without the document defaults."""
        if style_id not in self._formats:
            self._formats[style_id] = {}
            for style in self.get_inheritance_chain(style_id):
                self._formats[style_id] |= self.read_format(style)
        return self._formats[style_id]

    def read_format(self, parent: Element | None) -> Format:
        """Read the `w:pPr` and `w:rPr` children of `parent`."""
        text_format = read_text_format(find_child(parent, "rPr"), self._theme)
        return read_paragraph_format(find_child(parent, "pPr")) | text_format

    def read_default_format(self) -> Format:
        return (
            APPLICATION_DEFAULTS
            | self.read_format(find_child(self._root, "docDefaults", "rPrDefault"))
            | self.read_format(find_child(self._root, "docDefaults", "pPrDefault"))
        )

    def describe_paragraph_styles(self) -> list[Format]:
        return [
            {
                "id": style_id,
                "name": get_style_name(style) or style_id,
                "nextId": get_value(find_child(style, "next")) or style_id,
                "isCustom": bool(get_flag(style, "customStyle"))
                and not get_toggle(find_child(style, "semiHidden")),
                "format": self.get_format(style_id),
            }
            for style_id, style in self._styles.items()
            if self.is_paragraph_style(style_id)
        ]

    def _add_if_missing(self, style: Element) -> None:
        style_id = get_value(style, "styleId") or ""
        is_second_default = get_flag(style, "default") and style_id != self.default_paragraph_id
        if is_second_default or style_id in self._styles or self.find_id(get_style_name(style)):
            return
        for reference in style.iterchildren("{*}basedOn", "{*}next"):
            set_value(reference, self.default_paragraph_id)
        self._styles[style_id] = self.missing_styles[style_id] = style
