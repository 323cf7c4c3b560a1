"""Documents for fuzzing and for the browser tests: python -m tests.ooxml.docx.samples NAME."""

import io
import random
import sys

from PIL import Image, ImageDraw

from tests.ooxml.docx import builders as xml

BORDERS = "".join(
    f'<w:{side} w:val="single" w:sz="4" w:color="8EAADB"/>'
    for side in ("top", "left", "bottom", "right", "insideH", "insideV")
)
STYLES = "".join(
    [
        '<w:docDefaults><w:rPrDefault><w:rPr><w:rFonts w:ascii="Calibri" w:hAnsi="Calibri"/>'
        '<w:sz w:val="24"/></w:rPr></w:rPrDefault><w:pPrDefault><w:pPr>'
        '<w:spacing w:after="120" w:line="259"/></w:pPr></w:pPrDefault></w:docDefaults>',
        xml.build_style(
            "berschrift1",
            '<w:next w:val="Normal"/><w:pPr><w:spacing w:before="240"/></w:pPr>'
            '<w:rPr><w:b/><w:color w:val="2F5496"/><w:sz w:val="32"/></w:rPr>',
            name="heading 1",
        ),
        xml.build_style(
            "Raster",
            f'<w:pPr><w:spacing w:after="0"/></w:pPr><w:tblPr><w:tblBorders>{BORDERS}'
            '</w:tblBorders></w:tblPr><w:tblStylePr w:type="firstRow">'
            '<w:rPr><w:b/><w:color w:val="FFFFFF"/></w:rPr>'
            '<w:tcPr><w:shd w:val="clear" w:fill="4472C4"/></w:tcPr></w:tblStylePr>',
            "table",
        ),
    ]
)
NUMBERING = xml.build_numbering(("decimal", "%1."), ("lowerLetter", "%2)"))
TABLE_PROPERTIES = '<w:tblStyle w:val="Raster"/><w:tblLook w:firstRow="1"/>'
PAGE = (
    '<w:pgSz w:w="11906" w:h="16838"/>'
    '<w:pgMar w:top="1417" w:right="1417" w:bottom="1134" w:left="1417"/>'
)
TAB = "<w:r><w:tab/></w:r>"
SENTENCE = "Die Dauer einer Schwingung hängt nur von der Länge des Fadens und vom Ort ab"


def build_heading(text):
    return xml.build_paragraph(text, properties='<w:pStyle w:val="berschrift1"/>')


def build_measurement_table():
    return xml.build_table(
        xml.build_row("Versuch", "Länge in m", "Dauer in s"),
        xml.build_row("1", "0,20", "0,90"),
        xml.build_row("2", "0,40", "1,27"),
        xml.build_row(xml.build_cell("Mittelwert", '<w:gridSpan w:val="2"/>'), ""),
        widths=(2400, 3336, 3336),
        properties=TABLE_PROPERTIES,
    )


def draw_pendulum():
    image = Image.new("RGB", (640, 320), "#E7F1FB")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((200, 24, 440, 40), "#1C2A4E")
    for x, y, color in ((190, 220, "#A5C8EC"), (320, 260, "#A5C8EC"), (450, 220, "#F08200")):
        canvas.line((320, 40, x, y), "#1C2A4E", 4)
        canvas.circle((x, y), 32, color)
    output = io.BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def build_worksheet():
    """One page with most of what teachers put into a Word file."""
    tab_stops = '<w:tabs><w:tab w:val="right" w:leader="underscore" w:pos="9072"/></w:tabs>'
    link = f'<w:hyperlink r:id="hyperlink">{xml.build_run("Simulation")}</w:hyperlink>'
    body = [
        xml.build_paragraph("Name: ", TAB, properties=tab_stops),
        build_heading("Das Fadenpendel"),
        xml.build_paragraph(
            xml.build_picture("right"),
            "Ein Pendel schwingt umso langsamer, je ",
            xml.build_run("länger", '<w:b/><w:highlight w:val="yellow"/>'),
            " sein Faden ist.",
            xml.FOOTNOTE_REFERENCE,
            " Die Masse spielt ",
            xml.build_tracked_deletion("kaum eine"),
            xml.build_tracked_insertion("keine"),
            " Rolle.",
        ),
        xml.build_list_item("Miss die Dauer von zehn Schwingungen."),
        xml.build_list_item(
            "Berechne ", xml.build_fraction("t", "10"), " für jede Länge.", level=1
        ),
        xml.build_list_item("Vergleiche mit der ", link, ".", level=1),
        xml.build_list_item("Trage deine Werte ein."),
        build_measurement_table(),
        build_heading("Auswertung"),
        xml.build_paragraph(xml.build_checkbox(), " Ich habe alle Werte geprüft."),
        xml.build_paragraph(xml.build_text_box("Tipp: Lenke das Pendel nur wenig aus.")),
        xml.build_paragraph("Ergebnis: ", xml.build_run("9,81", "<w:vanish/>")),
        '<w:sectPr><w:headerReference w:type="default" r:id="header"/>'
        f'<w:footerReference w:type="default" r:id="footer"/>{PAGE}</w:sectPr>',
    ]
    return xml.build_docx(
        "".join(body),
        image=draw_pendulum(),
        styles=STYLES,
        numbering=NUMBERING,
        footnotes=xml.build_footnote("Entdeckt von Galileo Galilei."),
        header=xml.build_paragraph("Physik · Klasse 8b"),
        footer=xml.build_paragraph("Seite ", xml.build_field_start("PAGE"), "1", xml.FIELD_END),
    )


def build_quiz():
    """A picture whose bottom right corner is covered, and a control for the answer."""
    figure = xml.build_paragraph(xml.build_anchored_shape(120, 60), xml.build_picture())
    answer = xml.build_paragraph("Antwort: ", xml.build_prompt("Hier tippen"))
    return xml.build_docx(figure + answer)


def build_long_document():
    """Twenty pages of about 400 words, with paragraphs split into runs as Word leaves them."""
    generator = random.Random(1)

    def build_runs(count):
        texts = (" ".join(generator.choices(SENTENCE.split(), k=8)) for _ in range(count))
        return [
            xml.build_run(f"{text}. ", generator.choice(("", "", "<w:b/>", "<w:i/>")))
            for text in texts
        ]

    pages = [
        build_heading(f"Kapitel {number}")
        + "".join(xml.build_paragraph(*build_runs(7)) for _ in range(6))
        + "".join(xml.build_list_item(*build_runs(1)) for _ in range(4))
        + build_measurement_table()
        for number in range(1, 21)
    ]
    page_break = xml.build_paragraph('<w:r><w:br w:type="page"/></w:r>')
    body = f"{page_break.join(pages)}{xml.build_paragraph()}<w:sectPr>{PAGE}</w:sectPr>"
    return xml.build_docx(body, styles=STYLES, numbering=NUMBERING)


if __name__ == "__main__":
    builders = {"worksheet": build_worksheet, "quiz": build_quiz, "long": build_long_document}
    sys.stdout.buffer.write(builders[sys.argv[1]]())
