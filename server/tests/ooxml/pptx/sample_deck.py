"""Writes a deck for the browser tests to standard output. The argument is its slide count."""

import io
import itertools
import sys

import pptx
from PIL import Image, ImageDraw
from pptx.util import Cm

from ranzen.ooxml.pptx import create_package
from tests.ooxml.pptx.support import add_animations, add_chart, append_xml, save_presentation

CONTENT_BOUNDS = (Cm(2.2), Cm(4.6), Cm(29), Cm(12))
EMBEDDED_OBJECT = (
    '<p:graphicFrame><p:nvGraphicFramePr><p:cNvPr id="9" name="Modell"/><p:cNvGraphicFramePr/>'
    '<p:nvPr/></p:nvGraphicFramePr><p:xfrm><a:off x="792000" y="1656000"/>'
    '<a:ext cx="10440000" cy="4320000"/></p:xfrm>'
    '<a:graphic><a:graphicData uri="urn:example:model"/></a:graphic></p:graphicFrame>'
)


def draw_volcano():
    image = Image.new("RGB", (800, 720), "#1C2A4E")
    canvas = ImageDraw.Draw(image)
    canvas.polygon([(60, 720), (330, 280), (470, 280), (740, 720)], "#F08200")
    canvas.ellipse((330, 90, 470, 230), "#8A8F98")
    output = io.BytesIO()
    image.save(output, "PNG")
    return output


def add_titled_slide(presentation, title):
    slide = presentation.slides.add_slide(presentation.slide_layouts[1])
    slide.shapes.title.text = title
    slide.shapes.element.remove(slide.placeholders[1].element)
    return slide


def add_picture_slide(presentation):
    slide = presentation.slides.add_slide(presentation.slide_layouts[2])
    slide.shapes.title.text = "Schichtvulkane"
    slide.placeholders[1].text = "steile Hänge\nzähe Lava\nBeispiel: Vesuv"
    slide.shapes.element.remove(slide.placeholders[2].element)
    slide.shapes.add_picture(draw_volcano(), Cm(18), Cm(4.6), Cm(13.5))
    slide.notes_slide.notes_text_frame.text = "Zuerst fragen: Wer war schon auf einem Vulkan?"


def add_table_slide(presentation):
    slide = add_titled_slide(presentation, "Vulkane in Europa")
    table = slide.shapes.add_table(3, 3, *CONTENT_BOUNDS[:3], Cm(7)).table
    texts = ("Name", "Land", "Höhe", "Vesuv", "Italien", "1281 m", "Hekla", "Island", "1491 m")
    for cell, text in zip(table.iter_cells(), texts, strict=True):
        cell.text = text


def add_chart_slide(presentation):
    slide = add_titled_slide(presentation, "Höhen im Vergleich")
    chart = add_chart(slide)
    add_animations(slide, f'<p:spTgt spid="{chart.shape_id}"/>')
    chart.left, chart.top, chart.width, chart.height = CONTENT_BOUNDS


def add_object_slide(presentation):
    append_xml(add_titled_slide(presentation, "Unser Modell").shapes.element, EMBEDDED_OBJECT)


def build_deck(slide_count):
    presentation = pptx.Presentation(io.BytesIO(create_package("de")))
    title, subtitle = presentation.slides[0].placeholders
    title.text, subtitle.text = "Vulkane", "Ein Referat der Klasse 8b"
    builders = (add_picture_slide, add_table_slide, add_chart_slide, add_object_slide)
    for add_slide in itertools.islice(itertools.cycle(builders), slide_count - 1):
        add_slide(presentation)
    return save_presentation(presentation)


if __name__ == "__main__":
    sys.stdout.buffer.write(build_deck(int(sys.argv[1])))
