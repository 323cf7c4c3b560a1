"""Unicode equivalents of the characters of symbol fonts, which phones do not have."""

PRIVATE_USE_START = 0xF000
FALLBACK_SYMBOL = "•"


def _map_ranges(characters_by_first_code: dict[int, str]) -> dict[int, str]:
    return {
        code: character
        for first_code, characters in characters_by_first_code.items()
        for code, character in enumerate(characters, first_code)
    }


SYMBOLS_BY_FONT = {
    "Symbol": _map_ranges(
        {
            0x20: " !∀#∃%&∋()∗+,−./0123456789:;<=>?",
            0x40: "≅ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_",
            0x61: "αβχδεφγηιϕκλμνοπθρστυϖωξψζ{|}∼",
            0xA2: "′≤⁄∞ƒ♣♦♥♠↔←↑→↓°±″≥×∝∂•÷≠≡≈…",
            0xC4: "⊗⊕∅∩∪⊃⊇⊄⊂⊆∈∉∠∇®©™∏√⋅¬∧∨⇔⇐⇑⇒⇓◊",
            0xE5: "∑",
            0xF2: "∫",
        }
    ),
    "Wingdings": _map_ranges(
        {
            0x20: " ✏✂✁👓🔔📖🕯☎✆✉✉",
            0x36: "⌛⌨🖱",
            0x3F: "✍✍✌👌👍👎☜☞☝☟✋☺😐☹💣☠⚐⚑✈☼💧❄",
            0x6C: "●❍■□□❑❒⬧⧫◆❖⬥⌧",
            0x80: "⓪①②③④⑤⑥⑦⑧⑨⑩⓿❶❷❸❹❺❻❼❽❾❿",
            0x9E: "·•▪○○○◉◎○▪☐",
            0xAA: "✦★✶✴✹✵",
            0xD8: "➢",
            0xDF: "←→↑↓↖↗↙↘←➔↑↓",
            0xEF: "⇦⇨⇧⇩⬄⇳",
            0xFB: "✗✓☒☑",
        }
    ),
    "Wingdings 2": _map_ranges({0x20: " ", 0x4F: "✗✓☒☑☒☒", 0xA3: "☐"}),
    "Wingdings 3": _map_ranges({0x20: " ←→↑↓", 0x70: "▲▼△▽◀▶◁▷"}),
    "Webdings": _map_ranges({0x20: " ", 0x61: "✓", 0x63: "☐", 0x72: "✗"}),
}


def convert_symbols(text: str, font: str | None) -> str:
    """Return `text`, which is set in `font`, as the Unicode characters that look the same."""
    return "".join(_convert_symbol(character, font) for character in text)


def _convert_symbol(character: str, font: str | None) -> str:
    code = ord(character) % PRIVATE_USE_START
    if font in SYMBOLS_BY_FONT and code <= 0xFF:
        return SYMBOLS_BY_FONT[font].get(code, FALLBACK_SYMBOL)
    return FALLBACK_SYMBOL if "\ue000" <= character <= "\uf8ff" else character
