"""Prints the pptx file at the given path as JSON, read by python-pptx, for the browser tests."""

import json
import sys

import pptx


def describe_shape(shape):
    rows = shape.table.rows if getattr(shape, "has_table", False) else []
    return {
        "type": shape.shape_type and shape.shape_type.name,
        "text": shape.text_frame.text if shape.has_text_frame else "",
        "cells": [[cell.text for cell in row.cells] for row in rows],
        "left": shape.left,
        "top": shape.top,
        "width": shape.width,
        "height": shape.height,
        "rotation": shape.rotation,
        "xml": shape.element.xml,
    }


def describe_slide(slide):
    return {
        "shapes": [describe_shape(shape) for shape in slide.shapes],
        "notes": slide.notes_slide.notes_text_frame.text if slide.has_notes_slide else "",
        "background": "".join(slide.element.xpath("p:cSld/p:bg//a:srgbClr/@val")),
    }


if __name__ == "__main__":
    print(json.dumps([describe_slide(slide) for slide in pptx.Presentation(sys.argv[1]).slides]))
