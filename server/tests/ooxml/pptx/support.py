"""Builds small presentations with python-pptx, and edits them as the editor does."""

import io

import pptx
from lxml import etree
from PIL import Image
from pptx.chart.data import CategoryChartData
from pptx.enum.chart import XL_CHART_TYPE
from pptx.oxml.ns import nsdecls
from pycrdt import Map

from ranzen.ooxml.package import Package
from ranzen.ooxml.pptx import export_package, import_package
from ranzen.ooxml.pptx.shared_types import SharedMap, SharedText, write_map
from ranzen.ooxml.relationships import find_referenced_ids
from ranzen.ooxml.rich_text import Node, Text, read_nodes

CONTENT_LAYOUT_INDEX = 1
# Left, top, width and height in EMU: 100, 200, 300 and 400 pixels.
BOUNDS = (952500, 1905000, 2857500, 3810000)


def create_presentation(*titles):
    presentation = pptx.Presentation()
    for title in titles or ["Vulkane"]:
        slide = presentation.slides.add_slide(presentation.slide_layouts[CONTENT_LAYOUT_INDEX])
        slide.shapes.title.text = title
    return presentation


def save_presentation(presentation):
    output = io.BytesIO()
    presentation.save(output)
    return output.getvalue()


def create_image():
    output = io.BytesIO()
    Image.new("RGB", (4, 3), "red").save(output, "PNG")
    return output.getvalue()


def add_picture(slide):
    return slide.shapes.add_picture(io.BytesIO(create_image()), *BOUNDS)


def add_chart(slide):
    data = CategoryChartData()
    data.categories = ["Vesuv", "Stromboli"]
    data.add_series("Meter", [1281, 924])
    return slide.shapes.add_chart(XL_CHART_TYPE.COLUMN_CLUSTERED, *BOUNDS, data)


def append_xml(parent, xml):
    parent.extend(etree.fromstring(f"<root {nsdecls('a', 'p', 'r')}>{xml}</root>"))


def add_animations(slide, *targets):
    """Add an entrance on click for each `p:spTgt` in `targets`."""
    effects = "".join(
        '<p:par><p:cTn presetClass="entr" nodeType="clickEffect">'
        f"<p:childTnLst><p:set><p:cBhvr><p:cTn/><p:tgtEl>{target}</p:tgtEl>"
        "</p:cBhvr></p:set></p:childTnLst></p:cTn></p:par>"
        for target in targets
    )
    append_xml(
        slide.element,
        '<p:timing><p:tnLst><p:par><p:cTn><p:childTnLst><p:seq><p:cTn nodeType="mainSeq">'
        f"<p:childTnLst>{effects}</p:childTnLst>"
        "</p:cTn></p:seq></p:childTnLst></p:cTn></p:par></p:tnLst></p:timing>",
    )


def create_text(*lines):
    return SharedText([Node("paragraph", {}, [Text(line)]) for line in lines])


def clone_record(record):
    def clone_value(value):
        if isinstance(value, Map):
            return clone_record(value)
        return SharedText(read_nodes(value)) if hasattr(value, "children") else value

    return SharedMap({key: clone_value(value) for key, value in record.items()})


def list_ids(collection):
    return sorted(collection.keys(), key=lambda entry_id: collection[entry_id]["position"])


def find_broken_references(content):
    package = Package(content)
    problems = []
    for part_name in package.part_names:
        relationships = package.get_relationships(part_name)
        targets = [entry.target for entry in relationships.values() if not entry.is_external]
        problems += [target for target in targets if not package.has_part(target)]
        if part_name.endswith(".xml"):
            problems += find_referenced_ids(package.read_xml(part_name)) - relationships.keys()
    return problems


class EditedFile:
    """An imported file with its Yjs document."""

    def __init__(self, source, *, is_public=False):
        self.content = source if isinstance(source, bytes) else save_presentation(source)
        imported = import_package(self.content, is_public=is_public)
        self.document = imported.document
        self.resources = {resource.id: resource for resource in imported.resources}
        self.slides = self.document.get("slides", type=Map)
        self.design = self.document.get("design", type=Map).to_py()

    def get_slide(self, slide_index=0):
        return self.slides[list_ids(self.slides)[slide_index]]

    def get_shape(self, shape_index=0, slide_index=0):
        shapes = self.get_slide(slide_index)["shapes"]
        return shapes[list_ids(shapes)[shape_index]]

    def get_paragraph(self, shape_index=0, paragraph_index=0):
        return self.get_shape(shape_index)["text"].children[paragraph_index]

    def get_text_style(self, shape_index):
        style_index = self.get_shape(shape_index)["definition"]["textStyleIndex"]
        return self.design["textStyles"][int(style_index)]

    def add_shape(self, source, image_id=None, **fields):
        definition = {"source": source, "imageId": image_id}
        shape = SharedMap(position=99, definition=definition, **fields)
        write_map(self.get_slide()["shapes"], {"new-shape": shape})

    def add_slide(self, **fields):
        write_map(self.slides, {"new-slide": SharedMap({"position": 99, **fields})})

    def duplicate_slide(self, slide_index=0):
        self.add_slide(**clone_record(self.get_slide(slide_index)) | {"position": 99})

    def delete_slide(self, slide_index):
        del self.slides[list_ids(self.slides)[slide_index]]

    def delete_shape(self, shape_index):
        shapes = self.get_slide()["shapes"]
        del shapes[list_ids(shapes)[shape_index]]

    def export_content(self):
        return export_package(self.content, self.document, self.resources.get)

    def export_presentation(self):
        return pptx.Presentation(io.BytesIO(self.export_content()))

    def export_shapes(self):
        return list(self.export_presentation().slides[0].shapes)
