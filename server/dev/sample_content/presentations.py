from collections.abc import Sequence
from io import BytesIO
from typing import Any

import pptx
from pptx.dml.color import RGBColor
from pptx.enum.shapes import MSO_SHAPE
from pptx.enum.text import PP_ALIGN
from pptx.slide import Slide
from pptx.util import Cm, Pt

NAVY, ORANGE, GREY = "1C2A4E", "F28500", "7A8399"
SLIDE_WIDTH_CM, SLIDE_HEIGHT_CM = 32, 18
PANEL_LEFT_CM = 20
PANEL_WIDTH_CM = SLIDE_WIDTH_CM - PANEL_LEFT_CM

# Title, bullets, and the height of the drawn volcano in centimetres.
VOLCANO_SLIDES = (
    ("Schichtvulkane", ("steile Hänge", "zähe Lava", "Beispiel: Vesuv"), 10),
    ("Schildvulkane", ("flache Hänge", "dünnflüssige Lava", "Beispiel: Mauna Loa"), 4),
    ("Schlackenkegel", ("klein und regelmäßig", "lockeres Gestein", "häufig in der Eifel"), 7),
)


def create_volcano_presentation() -> bytes:
    presentation = pptx.Presentation()
    presentation.slide_width, presentation.slide_height = Cm(SLIDE_WIDTH_CM), Cm(SLIDE_HEIGHT_CM)
    for title, bullets, height_cm in VOLCANO_SLIDES:
        slide = presentation.slides.add_slide(presentation.slide_layouts[1])
        _fill_placeholders(slide, title, bullets)
        _draw_volcano(slide, height_cm)
    output = BytesIO()
    presentation.save(output)
    return output.getvalue()


def _fill_placeholders(slide: Any, title: str, bullets: Sequence[str]) -> None:
    heading, body = slide.placeholders
    heading.left, heading.top, heading.width, heading.height = Cm(1.5), Cm(2), Cm(17), Cm(3.5)
    body.left, body.top, body.width, body.height = Cm(1.5), Cm(7), Cm(17), Cm(9)
    heading.text, body.text = title, "\n".join(bullets)
    paragraph = heading.text_frame.paragraphs[0]
    paragraph.alignment = PP_ALIGN.LEFT
    font = paragraph.runs[0].font
    font.bold, font.size, font.color.rgb = True, Pt(50), RGBColor.from_string(NAVY)


def _draw_volcano(slide: Slide, height_cm: float) -> None:
    top_cm = SLIDE_HEIGHT_CM - height_cm
    for shape_type, color, box_cm in (
        (MSO_SHAPE.RECTANGLE, NAVY, (PANEL_LEFT_CM, 0, PANEL_WIDTH_CM, SLIDE_HEIGHT_CM)),
        (MSO_SHAPE.OVAL, GREY, (PANEL_LEFT_CM + PANEL_WIDTH_CM / 2 - 1.4, top_cm - 4, 2.8, 2.8)),
        (MSO_SHAPE.TRAPEZOID, ORANGE, (PANEL_LEFT_CM, top_cm, PANEL_WIDTH_CM, height_cm)),
    ):
        shape = slide.shapes.add_shape(shape_type, *map(Cm, box_cm))
        shape.fill.solid()
        shape.fill.fore_color.rgb = RGBColor.from_string(color)
        shape.line.fill.background()
        shape.shadow.inherit = False
    # The inset of each slope, relative to the height.
    shape.adjustments[0] = 4.6 / height_cm
