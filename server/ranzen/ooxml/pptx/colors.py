"""DrawingML colours and fills."""

import colorsys
from dataclasses import dataclass

from PIL import ImageColor

from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.package import Element
from ranzen.ooxml.pptx.markup import append_element, create_element, find_element, get_fraction
from ranzen.ooxml.theme import Theme

NO_FILL = "none"
FILL_NAMES = ("noFill", "solidFill", "gradFill", "blipFill", "pattFill", "grpFill")
COLOR_TAGS = ("{*}srgbClr", "{*}schemeClr", "{*}sysClr", "{*}prstClr", "{*}scrgbClr")
GAMMA = 2.2

Channels = tuple[float, ...]


@dataclass(frozen=True)
class Palette:
    theme: Theme
    # Maps a role such as `tx1` to a theme colour such as `dk1`.
    color_map: dict[str, str]

    def get_scheme_color(self, name: str) -> str:
        return "#" + self.theme.colors.get(self.color_map.get(name, name), "000000")

    def read_color(self, parent: Element | None) -> str | None:
        """Return the colour element inside `parent` as #RRGGBB."""
        color = None if parent is None else next(parent.iterchildren(*COLOR_TAGS), None)
        return None if color is None else self.resolve_color(color)

    def resolve_color(self, color: Element) -> str:
        channels = self._read_base_color(color)
        for transform in color.iterchildren("*"):
            amount = get_fraction(transform, "val")
            channels = _apply_transform(channels, get_local_name(transform), amount)
        return "#" + "".join(f"{round(_clamp(channel) * 255):02X}" for channel in channels)

    def read_fill(self, parent: Element | None) -> str | None:
        """Return the fill inside `parent` as #RRGGBB or NO_FILL. A gradient gives one stop."""
        alpha = get_fraction(find_element(parent, "solidFill/*/alpha"), "val")
        if alpha == 0 or find_element(parent, "noFill") is not None:
            return NO_FILL
        solid_color = self.read_color(find_element(parent, "solidFill"))
        return solid_color or self.read_color(find_element(parent, "gradFill/gsLst/gs"))

    def _read_base_color(self, color: Element) -> Channels:
        value = color.get("val", "")
        match get_local_name(color):
            case "scrgbClr":
                return tuple(_encode_gamma(get_fraction(color, name, 0)) for name in "rgb")
            case "schemeClr":
                return _parse_css_color(self.get_scheme_color(value))
            case "prstClr":
                return _parse_css_color(value)
            case _:
                return _parse_css_color("#" + color.get("lastClr", value))


def create_fill(context: Element, color: str) -> Element:
    """Create the fill element for `color`, which is #RRGGBB or NO_FILL."""
    if color == NO_FILL:
        return create_element(context, "a:noFill")
    return create_color_container(context, "a:solidFill", color)


def create_color_container(context: Element, tag: str, color: str) -> Element:
    container = create_element(context, tag)
    append_element(container, "a:srgbClr", val=color.removeprefix("#").upper())
    return container


def _parse_css_color(color: str) -> Channels:
    try:
        return tuple(channel / 255 for channel in ImageColor.getrgb(color)[:3])
    except ValueError:
        return (0, 0, 0)


def _apply_transform(channels: Channels, name: str, amount: float) -> Channels:
    # PowerPoint tints and shades in linear light.
    linear_channels = [_clamp(channel) ** GAMMA for channel in channels]
    hue, lightness, saturation = colorsys.rgb_to_hls(*map(_clamp, channels))
    match name:
        case "tint":
            return tuple(_encode_gamma(1 - (1 - channel) * amount) for channel in linear_channels)
        case "shade":
            return tuple(_encode_gamma(channel * amount) for channel in linear_channels)
        case "lumMod":
            lightness *= amount
        case "lumOff":
            lightness += amount
        case "hueMod":
            hue = hue * amount % 1
        case "satMod":
            saturation *= amount
    return colorsys.hls_to_rgb(hue, _clamp(lightness), _clamp(saturation))


def _encode_gamma(linear_channel: float) -> float:
    return float(_clamp(linear_channel) ** (1 / GAMMA))


def _clamp(value: float) -> float:
    return min(max(value, 0), 1)
