"""Print what python-pptx reads from the .pptx file on standard input, as JSON."""

import io
import json
import sys

from pptx import Presentation


def describe_placeholder(shape):
    lengths = (shape.left, shape.top, shape.width, shape.height)
    return {
        "type": shape.placeholder_format.type.name,
        "frame": [length.pt for length in lengths],
        "content": shape.text if shape.has_text_frame else shape.image.size,
    }


def describe_slide(slide):
    notes = slide.notes_slide.notes_text_frame.text if slide.has_notes_slide else None
    return {
        "layoutName": slide.slide_layout.name,
        "title": slide.shapes.title.text,
        "placeholders": [describe_placeholder(shape) for shape in slide.placeholders],
        "notes": notes,
    }


presentation = Presentation(io.BytesIO(sys.stdin.buffer.read()))
description = {
    "title": presentation.core_properties.title,
    "size": [presentation.slide_width.pt, presentation.slide_height.pt],
    "masterCount": len(presentation.slide_masters),
    "slides": [describe_slide(slide) for slide in presentation.slides],
}
json.dump(description, sys.stdout)
