"""What must hold after e2e/corpus/pptx.spec.ts has edited a presentation."""

from tests.corpus.package_checks import assert_elements_remain, assert_parts_remain


def verify(original, saved, edit):
    main_part = original.get_main_part()
    edited_part, *other_parts = list_slide_parts(original)
    assert_parts_remain(original, saved, edited_parts=(main_part, edited_part))
    for part_name in (main_part, edited_part):
        assert_elements_remain(original.parse_part(part_name), saved.parse_part(part_name))

    first_part, added_part, *remaining_parts = list_slide_parts(saved)
    assert [first_part, *remaining_parts] == [edited_part, *other_parts], "the order changed"
    assert saved.find_related_parts(added_part, "slideLayout"), "the new slide has no layout"
    assert_sections_list_all_slides(saved.parse_part(main_part))

    original_root, saved_root = original.parse_part(edited_part), saved.parse_part(edited_part)
    assert read_text(saved_root).count(edit["text"]) == 1, "the text was not saved exactly once"
    remaining_text = read_text(saved_root).replace(edit["text"], "")
    assert remaining_text == read_text(original_root), "text that was not edited changed"
    assert_shape_is_moved(saved_root, edit)


def assert_shape_is_moved(slide_root, edit):
    [shape] = (shape for shape in slide_root.iter("{*}sp") if edit["text"] in read_text(shape))
    left_pixels = int(shape.find("{*}spPr/{*}xfrm/{*}off").get("x")) / 9525
    assert abs(left_pixels - edit["left"]) < 1, f"left={left_pixels}, expected {edit['left']}"


def assert_sections_list_all_slides(root):
    slide_ids = [entry.get("id") for entry in root.iterfind("{*}sldIdLst/{*}sldId")]
    section_ids = [entry.get("id") for entry in root.iterfind(".//{*}section//{*}sldId")]
    assert section_ids in ([], slide_ids), f"sections list {section_ids}, expected {slide_ids}"


def list_slide_parts(office_file):
    main_part = office_file.get_main_part()
    relationships = office_file.read_relationships(main_part)
    id_list = office_file.parse_part(main_part).find("{*}sldIdLst")
    relationship_ids = id_list.xpath("*/@*[contains(namespace-uri(), '/relationships')]")
    return [relationships[relationship_id][1] for relationship_id in relationship_ids]


def read_text(root):
    return "".join(root.itertext("{*}t", with_tail=False))
