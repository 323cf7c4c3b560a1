from pptx.dml.color import RGBColor

from ranzen.ooxml.package import Package, build_archive
from ranzen.ooxml.pptx import create_package
from ranzen.ooxml.pptx.markup import STRICT_NAMESPACES, TRANSITIONAL_NAMESPACES
from ranzen.ooxml.pptx.shared_types import SharedMap
from tests.ooxml.pptx.support import (
    BOUNDS,
    EditedFile,
    add_animations,
    add_chart,
    append_xml,
    create_presentation,
    create_text,
    find_broken_references,
)

SECTION_NAMESPACE = "http://schemas.microsoft.com/office/powerpoint/2010/main"


def read_parts(content):
    package = Package(content)
    return {name: package.read_part(name) for name in package.part_names}


def export_titles(edited):
    return [slide.shapes.title.text for slide in edited.export_presentation().slides]


def import_with_sections():
    """The slides have the ids 256 to 259, in two sections of two."""
    presentation = create_presentation("A", "B", "C", "D")
    section = '<section><sldIdLst><sldId id="{}"/><sldId id="{}"/></sldIdLst></section>'
    append_xml(
        presentation.element,
        f'<p:extLst><p:ext><sectionLst xmlns="{SECTION_NAMESPACE}">'
        f"{section.format(256, 257)}{section.format(258, 259)}</sectionLst></p:ext></p:extLst>",
    )
    return EditedFile(presentation)


def export_sections(edited):
    sections = edited.export_presentation().element.iter("{*}section")
    return [[int(entry.get("id")) for entry in section.iter("{*}sldId")] for section in sections]


def test_unedited_file_keeps_every_part_byte_for_byte():
    presentation = create_presentation()
    add_chart(presentation.slides[0])
    presentation.slides[0].shapes.add_table(2, 2, *BOUNDS)
    presentation.slides[0].notes_slide.notes_text_frame.text = "Notiz"
    edited = EditedFile(presentation)

    assert read_parts(edited.export_content()) == read_parts(edited.content)


def test_new_slide_uses_its_layout_and_placeholders():
    edited = EditedFile(create_package("en"))
    layout = edited.design["layouts"][2]
    title = SharedMap(layout["placeholders"][0], text=create_text("Neu"))

    edited.add_slide(layoutId=layout["id"], shapes=SharedMap(title=title))

    slide = edited.export_presentation().slides[1]
    assert (slide.slide_layout.name, slide.shapes.title.text) == ("Two columns", "Neu")


def test_slide_order_is_saved():
    edited = EditedFile(create_presentation("A", "B", "C"))

    edited.get_slide(2)["position"] = 0.5

    assert export_titles(edited) == ["A", "C", "B"]


def test_background_is_saved():
    edited = EditedFile(create_presentation())

    edited.get_slide()["background"] = "#FFE600"

    fill = edited.export_presentation().slides[0].background.fill
    assert fill.fore_color.rgb == RGBColor(255, 230, 0)


def test_skipped_slide_is_hidden():
    edited = EditedFile(create_presentation())

    edited.get_slide()["isHidden"] = True

    assert edited.export_presentation().slides[0].element.get("show") == "0"


def test_duplicate_is_edited_independently():
    edited = EditedFile(create_presentation("A"))
    edited.duplicate_slide()

    edited.get_paragraph().children[0].insert(1, "1")

    assert export_titles(edited) == ["A1", "A"]


def test_duplicate_keeps_the_animations():
    presentation = create_presentation()
    add_animations(presentation.slides[0], '<p:spTgt spid="2"/>')
    edited = EditedFile(presentation)

    edited.duplicate_slide()

    copy = edited.export_presentation().slides[1]
    assert copy.element.xpath(".//@spid") == [str(copy.shapes.title.shape_id)]


def test_duplicate_has_its_own_chart_workbook():
    presentation = create_presentation()
    add_chart(presentation.slides[0])
    edited = EditedFile(presentation)

    edited.duplicate_slide()

    charts = [slide.shapes[2].chart for slide in edited.export_presentation().slides]
    assert len({chart.part.chart_workbook.xlsx_part.partname for chart in charts}) == 2


def test_duplicate_keeps_the_speaker_notes():
    presentation = create_presentation()
    presentation.slides[0].notes_slide.notes_text_frame.text = "Notiz"
    edited = EditedFile(presentation)

    edited.duplicate_slide()

    assert edited.export_presentation().slides[1].notes_slide.notes_text_frame.text == "Notiz"


def test_deleted_slide_leaves_no_text_in_the_file():
    presentation = create_presentation("A", "Geheim")
    presentation.slides[1].notes_slide.notes_text_frame.text = "Geheim"
    edited = EditedFile(presentation)

    edited.delete_slide(1)

    assert not any(b"Geheim" in part for part in read_parts(edited.export_content()).values())


def test_link_to_a_deleted_slide_is_removed():
    presentation = create_presentation("A", "B")
    presentation.slides[0].shapes.title.click_action.target_slide = presentation.slides[1]
    edited = EditedFile(presentation)

    edited.delete_slide(1)

    assert edited.export_shapes()[0].click_action.target_slide is None
    assert find_broken_references(edited.export_content()) == []


def test_deleted_slide_leaves_its_section():
    edited = import_with_sections()

    edited.delete_slide(2)

    assert export_sections(edited) == [[256, 257], [259]]


def test_moved_slide_joins_the_section_of_its_predecessor():
    edited = import_with_sections()

    edited.get_slide(3)["position"] = 0.5

    assert export_sections(edited) == [[256, 259, 257], [258]]


def test_new_slide_joins_the_section_of_its_predecessor():
    edited = import_with_sections()

    edited.add_slide()

    assert export_sections(edited) == [[256, 257], [258, 259, 260]]


def test_strict_file_stays_strict():
    parts = read_parts(create_package("de"))
    for prefix, namespace in TRANSITIONAL_NAMESPACES.items():
        strict_namespace = STRICT_NAMESPACES[prefix].encode()
        parts = {
            name: xml.replace(namespace.encode(), strict_namespace) for name, xml in parts.items()
        }
    edited = EditedFile(build_archive(parts))

    edited.add_shape("textBox", text=create_text("Neu"))
    edited.add_slide(notes=create_text("Notiz"))

    content = b"".join(read_parts(edited.export_content()).values()).decode()
    assert "Notiz" in content
    assert [name for name in TRANSITIONAL_NAMESPACES.values() if name in content] == []
